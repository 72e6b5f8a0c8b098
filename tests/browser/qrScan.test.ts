import { mkdtempSync, rmSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { field } from './support/account';
import { inspect, press, see } from './support/page';
import { webApp } from './support/webApp';

const folder = mkdtempSync(join(tmpdir(), 'school-check-camera-'));
// Chromium's fake camera plays this file, which it opens anew for each stream.
const film = join(folder, 'film.mjpeg');
const web = webApp({
  chromiumArgs: ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${film}`],
});

afterAll(() => rmSync(folder, { recursive: true }));

test('a student scans the projected QR code, and the app contacts only its own server', async () => {
  const school = await web.backend.newSchool({ name: 'Hanbit Elementary' });
  const board = await web.open(school.admin, {
    path: 'school-code',
    viewport: { width: 1280, height: 720 },
  });
  await board.getByRole('img', { name: 'QR code of the school code' }).waitFor();
  await inspect(board, 'school-code-projected');
  await writeFile(film, await board.screenshot({ type: 'jpeg' }));

  const requested: string[] = [];
  const blocked: string[] = [];
  const page = await web.open(await web.backend.signUp('student'), {
    permissions: ['camera'],
    async prepare(opening) {
      await opening.context().route('**', (route) => {
        const url = route.request().url();
        requested.push(url);
        return url.startsWith(`${web.origin}/`) ? route.continue() : route.abort();
      });
      // What the content policy stops never becomes a request.
      await opening.exposeFunction('reportBlocked', (what: string) => blocked.push(what));
      await opening.addInitScript(
        `addEventListener('securitypolicyviolation', (event) => reportBlocked(event.blockedURI))`,
      );
    },
  });
  await press(page, 'Scan QR code');

  await see(page, 'Hanbit Elementary');
  expect(requested.some((url) => url.endsWith('.wasm'))).toBe(true);
  expect(new Set(requested.map((url) => new URL(url).origin))).toEqual(new Set([web.origin]));
  expect(blocked).toEqual([]);
});

test('a camera that sees no school code keeps looking', async () => {
  const page = await web.open(await web.backend.signUp('student'), { permissions: ['camera'] });
  await writeFile(film, await page.screenshot({ type: 'jpeg' }));
  await press(page, 'Scan QR code');
  await see(page, 'inside the square');
  await inspect(page, 'scanner');
  expect(await page.locator('video').count()).toBe(1);
});

test('without the camera, the student is told to type the code', async () => {
  const page = await web.open(await web.backend.signUp('student'), { permissions: [] });
  await press(page, 'Scan QR code');
  await see(page, 'The camera isn’t available');
  await press(page, 'Type the code');
  expect(await field(page, 'School code').isEditable()).toBe(true);
});
