import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import { EngineUnavailable, type Connection, type Engine } from './engine';
import { databaseErrorOf } from './errors';

const ignore = (): void => {};

export function postgresEngine(connectionString: string, poolSize = 10): Engine {
  const pool = new pg.Pool({
    connectionString,
    max: poolSize,
    connectionTimeoutMillis: 10_000,
    // A new connection has to prepare its statements again.
    idleTimeoutMillis: 300_000,
    keepAlive: true,
  });
  const connections = new WeakMap<pg.PoolClient, Connection>();
  const lost = new WeakSet<pg.PoolClient>();

  // A lost connection fails its own queries. Left unheard, its event would end the process.
  pool.on('error', ignore);
  pool.on('connect', (client) => {
    client.on('error', () => lost.add(client));
    connections.set(client, {
      orm: drizzle({ client, casing: 'snake_case' }),
      script: (statements) => client.query(statements).then(ignore),
      query: <Row>(text: string, values?: unknown[]) =>
        client.query<Row & pg.QueryResultRow>(text, values),
    });
  });

  return {
    kind: 'postgres',
    async withConnection(work) {
      const client = await pool.connect().catch((cause: unknown) => {
        throw new EngineUnavailable('Cannot connect to PostgreSQL', { cause });
      });
      try {
        return await work(connections.get(client)!);
      } catch (cause) {
        if (isShutdown(cause)) lost.add(client);
        throw lost.has(client) ? new EngineUnavailable('Lost PostgreSQL', { cause }) : cause;
      } finally {
        client.release(lost.has(client));
      }
    },
    close: () => pool.end(),
  };
}

/** SQLSTATE 57P is the server going down or ending this connection. */
const isShutdown = (error: unknown): boolean =>
  databaseErrorOf(error)?.code.startsWith('57P') ?? false;
