import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startBackend, type Backend } from '../../support/backend';

const SCRIPT = '_expo/static/js/web/index-0123abcd.js';
const home = mkdtempSync(join(tmpdir(), 'school-check-'));
let backend: Backend;

beforeAll(async () => {
  const webDir = join(home, 'web');
  const files = ['index.html', 'page.css', 'fonts/a.woff2', SCRIPT, `${SCRIPT}.br`, `${SCRIPT}.gz`];
  for (const file of [...files, '../private.txt']) {
    mkdirSync(dirname(join(webDir, file)), { recursive: true });
    writeFileSync(join(webDir, file), `content of ${file}`);
  }
  backend = await startBackend({ webDir });
});
afterAll(() => backend.close().then(() => rmSync(home, { recursive: true })));

const get = (url: string, headers = {}) => backend.app.inject({ url, headers });

test.each(['/', '/app'])('%s leads to the app', async (url) => {
  expect((await get(url)).headers.location).toBe('/app/');
});

test.each(['/app/', '/app/check', '/app/students/1?from=a.b', '/app/fonts/', '/app/a.b/c'])(
  '%s is the page, which is always revalidated',
  async (url) => {
    const { body, headers } = await get(url);
    expect([body, headers['cache-control']]).toEqual(['content of index.html', 'no-cache']);
    expect((await get(url, { 'if-none-match': headers.etag })).statusCode).toBe(304);
  },
);

test.each([
  ['gzip, deflate, br', 'br', '.br'],
  ['gzip, deflate', 'gzip', '.gz'],
  ['identity', undefined, ''],
])('a script is cached for good, and sent as fits "%s"', async (accepted, encoding, suffix) => {
  const { body, headers } = await get(`/app/${SCRIPT}`, { 'accept-encoding': accepted });
  expect([body, headers['content-encoding']]).toEqual([`content of ${SCRIPT}${suffix}`, encoding]);
  expect(headers['content-type']).toContain('javascript');
  expect(headers['cache-control']).toContain('immutable');
  expect(String(headers.vary).toLowerCase()).toBe('accept-encoding');
});

test('files whose names outlast a release are not cached for good', async () => {
  expect((await get('/app/page.css')).headers['cache-control']).toBe('no-cache');
  expect((await get('/app/fonts/a.woff2')).headers['cache-control']).toBe('public, max-age=604800');
});

test('a missing file is 404, and is not cached', async () => {
  const { statusCode, headers } = await get('/app/_expo/gone.js', { 'accept-encoding': 'br' });
  expect([statusCode, headers['cache-control']]).toEqual([404, undefined]);
});

test.each(['/app/..%2fprivate.txt', '/app/%2e%2e/private.txt', '/app/a%00.js', '/app/%25.js'])(
  '%s is refused',
  async (url) => expect([400, 404]).toContain((await get(url)).statusCode),
);

test('the page may reach only its own server, and nothing demands HTTPS', async () => {
  const { headers } = await get('/app/');
  expect(headers).toMatchObject({
    'x-content-type-options': 'nosniff',
    'x-frame-options': 'DENY',
    'referrer-policy': 'no-referrer',
  });
  expect(String(headers['content-security-policy']).split(';')).toEqual(
    expect.arrayContaining([
      "default-src 'none'",
      "script-src 'self' 'wasm-unsafe-eval'",
      "connect-src 'self'",
      "frame-ancestors 'none'",
    ]),
  );
  expect(JSON.stringify(headers)).not.toMatch(/upgrade-insecure|strict-transport|https:/);
});

test.each(['/health', '/me', '/nowhere'])('no browser treats %s as a page', async (url) => {
  expect((await get(url)).headers).toMatchObject({
    'x-content-type-options': 'nosniff',
    'content-security-policy': expect.stringContaining("default-src 'none'"),
  });
});
