import { fileURLToPath } from 'node:url';
import { readMigrationFiles, type MigrationMeta } from 'drizzle-orm/migrator';
import { OperatorError } from '../operatorError';
import type { Connection, Engine } from './engine';
import { BEGIN_WRITE, transact } from './transactions';

const MIGRATION_LOCK = 7_240_001;
const migrationsFolder = fileURLToPath(new URL('./migrations', import.meta.url));

/** A schema is known by the timestamp of its last migration. An empty database has this one. */
export const NO_SCHEMA = 0;

export type Migrations = MigrationMeta[];

export const bundledMigrations = (): Migrations => readMigrationFiles({ migrationsFolder });

export const latestVersion = (migrations: Migrations): number =>
  migrations.at(-1)?.folderMillis ?? NO_SCHEMA;

export async function schemaVersion({ query }: Connection): Promise<number> {
  const history = await query(
    `select from pg_tables where schemaname = 'drizzle' and tablename = '__drizzle_migrations'`,
  );
  if (history.rows.length === 0) return NO_SCHEMA;
  const { rows } = await query<{ version: number | null }>(
    'select max(created_at)::float8 as version from drizzle.__drizzle_migrations',
  );
  return rows[0]?.version ?? NO_SCHEMA;
}

/** The migrations that lead to a version. `subject` names what has it, should it be unknown. */
export function migrationsThrough(all: Migrations, version: number, subject: string): Migrations {
  const through = all.filter(({ folderMillis }) => folderMillis <= version);
  if (latestVersion(through) !== version) {
    throw new OperatorError(
      `${subject} comes from a newer or different release of School Check than this one. Install that release or a later one.`,
    );
  }
  return through;
}

/**
 * Applies those not yet applied, and keeps Drizzle's history table. Drizzle's own migrator commits
 * by itself, so a restore could not load its rows between two migrations and stay all or nothing.
 */
export async function applyMigrations(connection: Connection, all: Migrations): Promise<void> {
  const applied = migrationsThrough(all, await schemaVersion(connection), 'The database');
  if (applied.length === 0) {
    await connection.script(`
      create schema if not exists drizzle;
      create table if not exists drizzle.__drizzle_migrations
        (id serial primary key, hash text not null, created_at bigint)`);
  }
  for (const { sql, hash, folderMillis } of all.slice(applied.length)) {
    for (const statement of sql) await connection.script(statement);
    await connection.query(
      'insert into drizzle.__drizzle_migrations (hash, created_at) values ($1, $2)',
      [hash, folderMillis],
    );
  }
}

/** One transaction for changing the schema. Processes that start together take turns. */
export const changingSchema = <T>(
  engine: Engine,
  work: (connection: Connection) => Promise<T>,
): Promise<T> =>
  transact(engine, `${BEGIN_WRITE};select pg_advisory_xact_lock(${MIGRATION_LOCK})`, work);

export const migrate = (engine: Engine): Promise<void> =>
  changingSchema(engine, (connection) => applyMigrations(connection, bundledMigrations()));
