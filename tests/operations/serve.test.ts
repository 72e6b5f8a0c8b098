import { once } from 'node:events';
import { statSync, writeFileSync } from 'node:fs';
import { Agent, request } from 'node:http';
import { createServer, type AddressInfo } from 'node:net';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { describe, expect, onTestFinished, test } from 'vitest';
import { version } from '../../package.json';
import { freePort } from '../../scripts/postgres';
import { PASSWORD, refusal } from '../support/backend';
import { scratchFolder } from '../support/scratchFolder';
import { run, serve } from './support/program';
import { ENGINES, inside, seedSchool, stores } from './support/stores';

const { empty } = stores();
const stopsWith = (text: string, code = 1) => ({ code, output: expect.stringContaining(text) });

describe.each(ENGINES)('%s', (engine) => {
  test('SIGTERM finishes a check in flight, which is there after a restart', async () => {
    const store = await empty(engine);
    const { students, check } = await seedSchool(store, 1);
    const server = await serve(store);
    const sent = request(`${server.origin}/checkins`, {
      method: 'POST',
      agent: new Agent({ keepAlive: true }),
      headers: {
        authorization: `Bearer ${students[0].token}`,
        'content-type': 'application/json',
        expect: '100-continue',
      },
    });
    await once(sent, 'continue');
    const stopped = server.stop('SIGTERM');
    await server.prints(/Finishing the requests/);
    const [response] = await once(sent.end(JSON.stringify(check)), 'response');

    expect(await json(response)).toMatchObject({ points: 100 });
    expect((await stopped).code).toBe(0);
    expect(await (await serve(store)).as(students[0])('me')).toMatchObject({ points: 100 });
  });

  test('a database from a newer release is refused', async () => {
    const store = await empty(engine);
    await inside(store, ({ query }) =>
      query(`insert into drizzle.__drizzle_migrations (hash, created_at) values ('', 9e12)`),
    );
    expect(await run(['serve'], { ...store, PORT: '0' })).toEqual(stopsWith('newer'));
  });

  test('the log holds no personal data or token, even when the database quotes them', async () => {
    const store = await empty(engine);
    const { admin, students } = await seedSchool(store, 1);
    await inside(store, ({ query }) =>
      query(`alter table accounts add check (nickname::int > 0) not valid`),
    );
    const server = await serve(store);
    const [{ email, nickname, token }] = students;
    const body = { email: 'new@example.com', password: PASSWORD, nickname, birthYear: 1980 };
    const signUp = server.anyone('signUp', { body: { ...body, role: 'teacher' } });
    expect(await refusal(signUp)).toMatchObject({ status: 500 });
    await refusal(server.anyone('signIn', { body: { email, password: 'a wrong guess' } }));
    await server.as(admin)('listStudents', { query: { search: nickname } });
    for (const path of [`/nowhere/${email}`, `/app/${email}`, `/%zz${token}`])
      await fetch(server.origin + path);

    const { output } = await server.stop();
    expect(output).toContain('Request failed');
    for (const secret of [email, nickname, token, admin.token, body.email, PASSWORD, 'argon2'])
      expect(output).not.toContain(secret);
    expect(output).not.toContain(store.DATABASE_URL ?? 'postgres://');
  });
});

describe('the embedded database', () => {
  test('is made in ./data for its owner alone, and a second server is turned away', async () => {
    const cwd = scratchFolder();
    const first = await serve({}, { cwd });
    for (const name of ['.', 'database', 'control'])
      expect(statSync(join(cwd, 'data', name)).mode & 0o077, name).toBe(0);
    expect(await run(['serve'], { PORT: '0' }, { cwd })).toEqual(stopsWith('Another School Check'));
    expect(await first.anyone('health')).toMatchObject({ status: 'ok' });
  });

  test('is not loaded by a server on PostgreSQL', async () => {
    const traced = { NODE_DEBUG: 'esm', ...(await empty('postgres')) };
    const { output } = await (await serve(traced)).stop();
    expect(output).toContain('node_modules/fastify');
    expect(output).not.toContain('node_modules/@electric-sql/pglite');
  });

  test('stops the server, acknowledging nothing, when the disk fails', async () => {
    const store = await empty('embedded');
    const { students, check } = await seedSchool(store, 1);
    const preload = new URL('support/failingDisk.mjs', import.meta.url).href;
    const marker = join(scratchFolder(), 'failed');
    const server = await serve({
      ...store,
      NODE_OPTIONS: `--import ${preload}`,
      TEST_DISK_FAILED: marker,
    });
    writeFileSync(marker, '');
    await expect(server.as(students[0])('submitCheck', { body: check })).rejects.toThrow();
    expect(await server.ended).toEqual(stopsWith('The embedded database stopped: could not fsync'));

    const call = (await serve(store)).as(students[0]);
    expect(await call('submitCheck', { body: check })).toMatchObject({ points: 100 });
  });

  test('says what to do when its files are damaged', async () => {
    const store = await empty('embedded');
    await seedSchool(store, 1);
    writeFileSync(join(store.DATA_DIR, 'database/global/pg_control'), 'damaged');
    expect(await run(['serve'], { ...store, PORT: '0' })).toEqual(stopsWith('restore a backup'));
  });

  test('needs a folder', async () => {
    const file = join(scratchFolder(), 'file');
    writeFileSync(file, '');
    expect(await run(['serve'], { DATA_DIR: file })).toEqual(
      stopsWith('DATA_DIR must be a folder'),
    );
  });
});

describe('start-up', () => {
  test('reads .env, and the environment wins over it', async () => {
    const cwd = scratchFolder();
    const { DATABASE_URL } = await empty('postgres');
    writeFileSync(join(cwd, '.env'), `PORT=nonsense\nDATABASE_URL=${DATABASE_URL}\n`);
    expect(await run(['serve'], {}, { cwd })).toEqual(stopsWith('PORT must be a whole number'));
    expect((await (await serve({}, { cwd })).stop()).output).toContain('using PostgreSQL');
  });

  test('names a port that is in use', async () => {
    const holder = createServer().listen(0, '127.0.0.1');
    onTestFinished(() => void holder.close());
    await once(holder, 'listening');
    const PORT = String((holder.address() as AddressInfo).port);
    expect(await run(['serve'], { ...(await empty('postgres')), PORT })).toEqual(
      stopsWith(`Port ${PORT} is already in use`),
    );
  });

  test('says why PostgreSQL cannot be used, without the password', async () => {
    const { DATABASE_URL } = await empty('postgres');
    const cases = [
      [{ password: 'hunter2' }, 'password authentication failed'],
      [{ pathname: 'absent' }, '"absent" does not exist'],
      [{ port: String(await freePort()) }, 'ECONNREFUSED'],
    ] as const;
    for (const [change, cause] of cases) {
      const url = Object.assign(new URL(DATABASE_URL), change);
      const result = await run(['serve'], { DATABASE_URL: url.href });
      expect(result).toEqual(stopsWith(cause));
      expect(result.output).not.toContain(url.password);
    }
  });
});

test('the command line explains itself', async () => {
  expect(await run(['--version'])).toEqual({ code: 0, output: `${version}\n` });
  expect(await run(['--help'])).toEqual(stopsWith('restore <file> [--replace]', 0));
  expect(await run([])).toEqual(stopsWith('Commands:', 2));
  expect(await run(['toString'])).toEqual(stopsWith('no command "toString"', 2));
  expect(await run(['serve', '--port', '1'])).toEqual(stopsWith('no option --port', 2));
  expect(await run(['restore', 'a', '--replace=no'])).toEqual(stopsWith('no option', 2));
  expect(await run(['backup'])).toEqual(stopsWith('Usage: school-check backup <file>', 2));
});
