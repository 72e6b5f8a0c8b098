import type { Connection, Engine } from '../db/engine';
import {
  applyMigrations,
  bundledMigrations,
  changingSchema,
  migrationsThrough,
  NO_SCHEMA,
  schemaVersion,
} from '../db/migrate';
import { OperatorError } from '../operatorError';
import { readBackup, type Contents } from './format';
import { quoted, tablesOf } from './tables';

// One mistyped password at a new server should not make it count as holding data.
const DISPOSABLE_TABLE = 'attempts';

async function refuseIfHoldingData(connection: Connection): Promise<void> {
  for (const table of await tablesOf(connection)) {
    if (table === DISPOSABLE_TABLE) continue;
    await connection.script(`lock table ${quoted(table)}`);
    const { rows } = await connection.query(`select from ${quoted(table)} limit 1`);
    if (rows.length > 0) {
      throw new OperatorError(
        'The database already holds data, so nothing was changed. Add --replace to erase it and restore the backup.',
      );
    }
  }
}

async function erase(connection: Connection): Promise<void> {
  if ((await schemaVersion(connection)) === NO_SCHEMA) return;
  await connection.script(`
    drop schema public, drizzle cascade;
    create schema public;
    grant usage on schema public to public`);
}

async function loadRows(connection: Connection, file: string, tables: string[]): Promise<void> {
  const switchTriggers = (how: 'disable' | 'enable'): Promise<void> =>
    connection.script(
      tables.map((table) => `alter table ${quoted(table)} ${how} trigger user`).join(';'),
    );

  // Balances and class totals are in the backup. Their triggers would count everything twice.
  await switchTriggers('disable');
  for await (const entry of readBackup(file)) {
    if ('format' in entry || !tables.includes(entry.table)) continue;
    const table = quoted(entry.table);
    await connection.query(
      `insert into ${table} select * from json_populate_recordset(null::${table}, $1::text::json)`,
      [JSON.stringify(entry.rows)],
    );
  }
  await switchTriggers('enable');
}

/**
 * Builds the schema as it was when the backup was made, loads the rows, and migrates them to the
 * present, all in one transaction. Gives the tables left out because they are not School Check's.
 */
export async function restoreBackup(
  engine: Engine,
  { file, contents, replace }: { file: string; contents: Contents; replace: boolean },
  migrations = bundledMigrations(),
): Promise<string[]> {
  const ofItsTime = migrationsThrough(migrations, contents.schemaVersion, file);
  return changingSchema(engine, async (connection) => {
    if (!replace) await refuseIfHoldingData(connection);
    await erase(connection);
    await applyMigrations(connection, ofItsTime);
    const tables = await tablesOf(connection);
    await loadRows(connection, file, tables);
    await applyMigrations(connection, migrations);
    await connection.script(`analyze ${(await tablesOf(connection)).map(quoted).join()}`);
    return Object.keys(contents.rowsByTable).filter((table) => !tables.includes(table));
  });
}
