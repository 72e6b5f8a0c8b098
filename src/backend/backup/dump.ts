import type { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import type { Connection, Engine } from '../db/engine';
import { schemaVersion } from '../db/migrate';
import { BEGIN_SNAPSHOT, transact } from '../db/transactions';
import { FORMAT, FORMAT_VERSION, type EndMark, type Header } from './format';
import { quoted, tablesOf } from './tables';

const ROWS_PER_BATCH = 500;

// With row security off, a user who may not see every row gets an error, not a backup with gaps.
const BEGIN_DUMP = `${BEGIN_SNAPSHOT};
  set local row_security = off; set local timezone = 'UTC'; set local extra_float_digits = 3`;

async function* dumpLines(connection: Connection, now: Date): AsyncGenerator<string> {
  const header: Header = {
    format: FORMAT,
    formatVersion: FORMAT_VERSION,
    schemaVersion: await schemaVersion(connection),
    createdAt: now.toISOString(),
  };
  yield `${JSON.stringify(header)}\n`;

  const end: EndMark = { totalRows: 0 };
  for (const table of await tablesOf(connection)) {
    await connection.script(
      `declare dump no scroll cursor for select to_json(t.*)::text as json from ${quoted(table)} t`,
    );
    for (;;) {
      const { rows } = await connection.query<{ json: string }>(`fetch ${ROWS_PER_BATCH} dump`);
      if (rows.length === 0) break;
      end.totalRows += rows.length;
      yield `{"table":${JSON.stringify(table)},"rows":[${rows.map(({ json }) => json).join()}]}\n`;
    }
    await connection.script('close dump');
  }
  yield `${JSON.stringify(end)}\n`;
}

/** Streams every table as of one moment. The job queue is left out: jobs find their own work. */
export function writeBackup(engine: Engine, now: Date, destination: Writable): Promise<void> {
  return transact(engine, BEGIN_DUMP, async (connection) => {
    const lines = dumpLines(connection, now);
    try {
      await pipeline(lines, createGzip(), destination);
    } finally {
      // If the destination broke, a statement may be under way. It must end before the rollback.
      await lines.return(undefined);
    }
  });
}
