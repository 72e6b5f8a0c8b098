import { randomUUID } from 'node:crypto';
import { PGlite } from '@electric-sql/pglite';
import pg from 'pg';
import type { Engine } from '@/backend/db/engine';
import { migrate } from '@/backend/db/migrate';
import { pgliteEngine } from '@/backend/db/pglite';
import { postgresEngine } from '@/backend/db/postgres';

/** Set to run the tests on a PostgreSQL server, in which each file makes a database of its own. */
export const postgresUrl = process.env.TEST_DATABASE_URL;

async function onServer(serverUrl: string, statement: string) {
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export async function scratchDatabase(serverUrl: string) {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await onServer(serverUrl, `create database ${name}`);
  const url = new URL(serverUrl);
  url.pathname = name;
  return { url: url.href, drop: () => onServer(serverUrl, `drop database ${name} with (force)`) };
}

async function emptyEngine(): Promise<Engine> {
  if (!postgresUrl) return pgliteEngine(await PGlite.create());
  const { url, drop } = await scratchDatabase(postgresUrl);
  const engine = postgresEngine(url);
  return { ...engine, close: () => engine.close().then(drop) };
}

/** A migrated database that is gone once closed. */
export async function scratchEngine() {
  const engine = await emptyEngine();
  await migrate(engine);
  return engine;
}
