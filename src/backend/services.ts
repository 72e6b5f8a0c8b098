import type { PushService } from '@/contract/push';
import type { Background } from './background';
import type { Engine } from './db/engine';

/** The only source of the time. No rule reads the database's clock or a request's. */
export type Clock = () => Date;

export interface Log {
  error(details: object, message: string): void;
}

export interface Services {
  engine: Engine;
  clock: Clock;
  push: Pick<PushService, 'send'>;
  log: Log;
  background: Background;
  demo: boolean;
}
