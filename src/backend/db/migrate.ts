import { fileURLToPath } from 'node:url';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { PgDialect, type PgSession } from 'drizzle-orm/pg-core';
import type { Engine } from './engine';

const MIGRATION_LOCK = 7_240_001;
const migrationsFolder = fileURLToPath(new URL('./migrations', import.meta.url));

/** Brings the schema up to date. Processes that start together take turns. */
export function migrate(engine: Engine): Promise<void> {
  return engine.withConnection(async ({ orm, script }) => {
    await script(`select pg_advisory_lock(${MIGRATION_LOCK})`);
    try {
      const config = { migrationsFolder };
      await new PgDialect().migrate(readMigrationFiles(config), orm._.session as PgSession, config);
    } finally {
      await script(`select pg_advisory_unlock(${MIGRATION_LOCK})`);
    }
  });
}
