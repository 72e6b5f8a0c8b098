import type { Engine } from './engine';

/** A database as one process holds it open. */
export interface Database {
  engine: Engine;
  /** Where the data is, for the operator. Holds no password. */
  description: string;
  /** Runs `work` once no other work of that name is running, in any process. */
  alone<T>(name: string, work: () => Promise<T>): Promise<T>;
}
