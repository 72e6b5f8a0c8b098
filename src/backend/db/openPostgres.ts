import pg from 'pg';
import { OperatorError } from '../operatorError';
import type { Database } from './database';
import type { Engine } from './engine';
import { postgresEngine } from './postgres';

const OLDEST_VERSION = 15;
// Apart from the key spaces in transactions.ts.
const NAMED_LOCKS = 100;

async function checkServer(engine: Engine, description: string): Promise<void> {
  const { rows } = await engine
    .withConnection(({ query }) =>
      query<{ version: number; encoding: string }>(
        `select current_setting('server_version_num')::int / 10000 as version,
                current_setting('server_encoding') as encoding`,
      ),
    )
    .catch((error: Error) => {
      const { message, code } = (error.cause ?? error) as NodeJS.ErrnoException;
      throw new OperatorError(
        `Cannot connect to ${description}: ${message || code}. Check DATABASE_URL, and that PostgreSQL is running.`,
      );
    });
  const { version, encoding } = rows[0]!;
  if (version < OLDEST_VERSION) {
    throw new OperatorError(
      `${description} is version ${version}. School Check needs ${OLDEST_VERSION} or later.`,
    );
  }
  if (encoding !== 'UTF8') {
    throw new OperatorError(
      `${description} has the encoding ${encoding}. Create the database with ENCODING 'UTF8'.`,
    );
  }
}

export async function openPostgres(url: string, poolSize: number): Promise<Database> {
  const { host, port, database } = new pg.Client(url);
  const description = `PostgreSQL at ${host}:${port}/${database}`;
  const engine = postgresEngine(url, poolSize);
  await checkServer(engine, description);
  return {
    engine,
    description,
    // The lock has a connection of its own: it starves no request, and a crash releases it.
    async alone(name, work) {
      const holder = postgresEngine(url, 1);
      try {
        return await holder.withConnection(async ({ query }) => {
          await query('select pg_advisory_lock($1, hashtext($2))', [NAMED_LOCKS, name]);
          return work();
        });
      } finally {
        await holder.close();
      }
    },
  };
}
