import { join } from 'node:path';
import pg from 'pg';
import { expect, test } from 'vitest';
import { scratchFolder } from '../support/scratchFolder';
import { run, serve } from './support/program';
import { seedSchool, stores } from './support/stores';

// In a file of its own: the server must be one on which no superuser has made the school role.
const { postgres } = stores();

async function ownedDatabase(name: string, rights: string, options = '') {
  const superuser = new pg.Client(postgres().url);
  await superuser.connect();
  await superuser.query(`create user ${name} password 'secret' ${rights}`);
  await superuser.query(`create database ${name} owner ${name} ${options}`);
  await superuser.end();
  const owner = { username: name, password: 'secret', pathname: name };
  return { DATABASE_URL: Object.assign(new URL(postgres().url), owner).href, PORT: '0' };
}

test('a user without CREATEROLE is told so', async () => {
  const { code, output } = await run(['serve'], await ownedDatabase('weak', ''));
  expect([code, output]).toEqual([1, expect.stringContaining('have CREATEROLE')]);
});

test('a database that cannot hold Korean is refused', async () => {
  const store = await ownedDatabase('latin', 'createrole', `encoding 'LATIN1' template template0`);
  const { code, output } = await run(['serve'], store);
  expect([code, output]).toEqual([1, expect.stringContaining("ENCODING 'UTF8'")]);
});

test('an owner with CREATEROLE can migrate, serve, back up and restore, on one connection', async () => {
  const store = { ...(await ownedDatabase('school', 'createrole')), DATABASE_POOL_SIZE: '1' };
  const file = join(scratchFolder(), 'school.backup');
  const [server] = await Promise.all([serve(store), serve(store), serve(store)]);
  const { students, check } = await seedSchool(store, 2);
  await server.as(students[0])('submitCheck', { body: check });
  expect((await run(['backup', file], store)).code).toBe(0);
  expect((await run(['restore', file, '--replace'], store)).code).toBe(0);

  const next = await serve(store);
  expect(await next.as(students[0])('me')).toMatchObject({ points: 100 });
  expect(await next.as(students[1])('submitCheck', { body: check })).toMatchObject({ points: 100 });
});
