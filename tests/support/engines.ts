import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { PGlite } from '@electric-sql/pglite';
import pg from 'pg';
import type { Engine } from '@/backend/db/engine';
import { migrate } from '@/backend/db/migrate';
import { pgliteEngine } from '@/backend/db/pglite';
import { postgresEngine } from '@/backend/db/postgres';
import { dependencies } from '../../package.json';

/** Set to run the tests on a PostgreSQL server, in which each file makes a database of its own. */
const postgresUrl = process.env.TEST_DATABASE_URL;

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

const CACHE = new URL('../../node_modules/.cache/', import.meta.url);
const EMPTY_CLUSTER = new URL(`pglite-${dependencies['@electric-sql/pglite']}.tar`, CACHE);

/** Making an empty cluster takes seconds, so the first one made is kept and copied. */
async function emptyPglite() {
  if (existsSync(EMPTY_CLUSTER))
    return PGlite.create({ loadDataDir: new Blob([await readFile(EMPTY_CLUSTER)]) });
  const client = await PGlite.create();
  const draft = new URL(randomUUID(), CACHE);
  await mkdir(CACHE, { recursive: true });
  await writeFile(draft, Buffer.from(await (await client.dumpDataDir('none')).arrayBuffer()));
  await rename(draft, EMPTY_CLUSTER);
  return client;
}

async function emptyEngine(): Promise<Engine> {
  if (!postgresUrl) return pgliteEngine(await emptyPglite());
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
