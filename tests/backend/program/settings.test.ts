import { readFileSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { parseEnv } from 'node:util';
import { expect, onTestFinished, test, vi } from 'vitest';
import { loadEnvironment, readAddress, readSettings } from '@/backend/cli/settings';
import { startBackend } from '../../support/backend';
import { scratchFolder } from '../../support/scratchFolder';

const DEFAULTS = {
  port: 8080,
  host: '127.0.0.1',
  dataDir: resolve('data'),
  poolSize: 10,
  trustProxy: 'loopback',
};

test('unset and blank settings take their defaults, which .env.example states', () => {
  expect(readSettings({})).toEqual(DEFAULTS);
  expect(readSettings({ PORT: '', DATABASE_URL: ' ', DATA_DIR: '' })).toEqual(DEFAULTS);
  expect(readSettings(parseEnv(readFileSync('.env.example', 'utf8')))).toEqual(DEFAULTS);
});

test.each([
  ['PORT', ['eighty', '-1', '65536', '80.5', '0x50']],
  ['HOST', ['http://school.example', 'localhost:8080', 'two words']],
  ['DATABASE_URL', ['mysql://localhost/school', 'school', 'postgres://me:pa#ss@localhost/school']],
  ['DATABASE_POOL_SIZE', ['0', '201', 'many']],
  ['TRUST_PROXY', ['true', '1', '0.0.0.0/0', '10.0.0.0/33', 'loopback,', 'proxy.example']],
])('a bad %s is named, and its value is not repeated', (name, values) => {
  for (const value of values) {
    expect(() => readSettings({ [name]: value }), value).toThrow(new RegExp(`^${name} must`));
    expect(() => readSettings({ [name]: value })).not.toThrow('pa#ss');
  }
});

test('every bad setting is named at once', () => {
  expect(() => readSettings({ PORT: 'x', TRUST_PROXY: 'x' })).toThrow(/^PORT .*\nTRUST_PROXY /);
});

test.each(['postgresql://me:pa%23ss@db:5432/school?sslmode=verify-full', 'postgres://me@/school'])(
  'DATABASE_URL may be %s',
  (url) => expect(readSettings({ DATABASE_URL: url }).databaseUrl).toBe(url),
);

test('the server takes each form of TRUST_PROXY', async () => {
  expect(readSettings({ TRUST_PROXY: 'none' }).trustProxy).toBe(false);
  const { trustProxy } = readSettings({ TRUST_PROXY: 'uniquelocal, 192.0.2.1,2001:db8::/32' });
  const backend = await startBackend({ trustProxy });
  expect(await backend.anyone('health')).toMatchObject({ status: 'ok' });
  await backend.close();
});

test('the demo reads only the address', () => {
  expect(readAddress({ PORT: '9', HOST: '::', DATABASE_URL: 'x' })).toEqual({
    port: 9,
    host: '::',
  });
});

test.each([
  ['a byte-order mark', '\ufeffDATA_DIR=학교 자료\n'],
  ['Windows line ends', '# Ours\r\nDATA_DIR=학교 자료\r\n'],
  ['lower-case names', 'data_dir=학교 자료'],
  ['spaces and quotes', '\n  DATA_DIR = "학교 자료" \n'],
])('a .env with %s names the same database', (_, text) => {
  vi.stubEnv('DATA_DIR', undefined);
  onTestFinished(() => void vi.unstubAllEnvs());
  const file = join(scratchFolder(), '.env');
  writeFileSync(file, text);
  expect(readSettings(loadEnvironment(file)).dataDir).toBe(resolve('학교 자료'));
});
