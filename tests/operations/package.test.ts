import { execFile } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { PASSWORD } from '../support/backend';
import { scratchFolder } from '../support/scratchFolder';
import { serve } from './support/program';

const npm = (...args: string[]) => promisify(execFile)('npm', args);

test(
  'packed and installed elsewhere, it serves the API and the app',
  { timeout: 600_000 },
  async () => {
    const home = scratchFolder();
    await npm('pack', '--pack-destination', home);
    await npm('install', '--prefix', home, '--no-audit', join(home, readdirSync(home)[0]));
    expect(existsSync(join(home, 'node_modules/react-native'))).toBe(false);

    const server = await serve({}, { program: join(home, 'node_modules/.bin/school-check') });
    const { user } = await server.anyone('signUp', {
      body: {
        email: 'teacher@example.com',
        password: PASSWORD,
        nickname: '선생님',
        birthYear: 1980,
        role: 'teacher',
      },
    });
    expect(user.status).toBe('unjoined');

    const page = await (await fetch(server.origin)).text();
    const linked = [...page.matchAll(/(?:src|href)="([^"]+)"/g)].map(([, path]) => path);
    const script = await (
      await fetch(server.origin + linked.find((path) => path.endsWith('.js')))
    ).text();
    // Expo keeps some assets in a folder named node_modules, which npm is apt to leave out.
    const assets = script.match(/\/app\/assets\/[^"]+\.\w+/g)!;
    for (const path of [...linked, ...assets])
      expect((await fetch(server.origin + path, { method: 'HEAD' })).status, path).toBe(200);
  },
);
