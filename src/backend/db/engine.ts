import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';

export type Orm = PgDatabase<PgQueryResultHKT>;

export interface Connection {
  orm: Orm;
  /** Runs several statements, without parameters, in one round trip. */
  script(statements: string): Promise<void>;
  query<Row>(text: string, values?: unknown[]): Promise<{ rows: Row[] }>;
}

/** PostgreSQL or the embedded database. All code above it is the same for both. */
export interface Engine {
  kind: 'postgres' | 'embedded';
  /** Lends one connection for the length of `work`, which must not ask for a second. */
  withConnection<T>(work: (connection: Connection) => Promise<T>): Promise<T>;
  close(): Promise<void>;
}

/** The database could not be reached, or was too busy; the same request may work later. */
export class EngineUnavailable extends Error {}
