import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { Writable } from 'node:stream';
import { gunzipSync, gzipSync } from 'node:zlib';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { writeBackup } from '@/backend/backup/dump';
import { saveBackup } from '@/backend/backup/file';
import { inspectBackup } from '@/backend/backup/format';
import { restoreBackup } from '@/backend/backup/restore';
import { bundledMigrations, latestVersion } from '@/backend/db/migrate';
import { doCheck, startBackend, type Backend, type Person } from '../../support/backend';
import { scratchFolder } from '../../support/scratchFolder';

let source: Backend;
let target: Backend;
let student: Person;

beforeAll(async () => {
  [source, target] = [await startBackend(), await startBackend()];
  const school = await source.newSchool();
  student = await school.addStudent({ nickname: '민지 🐰' });
  await doCheck(student, 'OOX');
  const body = 'a\u2028b\u2029c\nd\t"e" \\ \'f\'';
  await school.admin.call('sendMessage', {
    body: { kind: 'notice', title: '공지', body, audience: {} },
  });
  // More than one batch.
  await source.query(`insert into attempts select n, 1, now() from generate_series(1, 1200) n`);
});
afterAll(() => Promise.all([source.close(), target.close()]));

async function backUp({ engine, now }: Backend) {
  const file = join(scratchFolder(), 'school.backup');
  await saveBackup(file, false, (destination) => writeBackup(engine, now(), destination));
  return file;
}

const restore = async (file: string, replace = true, migrations = bundledMigrations()) =>
  restoreBackup(target.engine, { file, contents: await inspectBackup(file), replace }, migrations);

async function edited(change: (text: string) => string) {
  const file = await backUp(source);
  writeFileSync(file, gzipSync(change(String(gunzipSync(readFileSync(file))))));
  return file;
}

async function everyRow({ query }: Backend) {
  const tables = await query(`select tablename from pg_tables where schemaname = 'public'`);
  const rows: Record<string, unknown> = {};
  for (const { tablename } of tables)
    rows[String(tablename)] = await query(`select t::text from ${tablename} t order by 1`);
  return rows;
}

test('every row comes back as it was, and the triggers work again afterwards', async () => {
  await restore(await backUp(source));
  expect(await everyRow(target)).toEqual(await everyRow(source));

  target.setTime('2027-03-09');
  const restored = { ...student, call: target.clientFor(student.token) };
  await doCheck(restored);
  expect(await restored.call('me')).toMatchObject({ points: 200, streak: 2 });
  expect(await target.query('select checks from class_days')).toEqual([
    { checks: 1 },
    { checks: 1 },
  ]);
});

test('a file that is cut short or damaged anywhere is refused', async () => {
  const file = await backUp(source);
  const whole = readFileSync(file);
  const places = [0.01, 0.25, 0.5, 0.9, 0.9999].map((part) => Math.floor(whole.length * part));
  const broken = [
    Buffer.alloc(0),
    gzipSync('{"some":"other file"}\n'),
    gzipSync(String(gunzipSync(whole)).replace(/.*\n$/, '')),
    gzipSync(String(gunzipSync(whole)).replace(/\{"table":"ledger".*\n/, '')),
    ...places.map((place) => whole.subarray(0, place)),
    ...places.map((place) => whole.map((byte, index) => (index === place ? byte ^ 1 : byte))),
  ];
  for (const content of broken) {
    writeFileSync(file, content);
    await expect(inspectBackup(file)).rejects.toThrow('cut short, damaged or not');
  }
});

test('a restore that is refused, or fails part-way, changes nothing', async () => {
  await restore(await backUp(source));
  await target.newSchool();
  const before = await everyRow(target);
  await expect(restore(await backUp(source), false)).rejects.toThrow('already holds data');
  const impossible = await edited((text) => text.replace('"amount":100', '"amount":null'));
  await expect(restore(impossible)).rejects.toThrow('not-null');
  for (const field of ['formatVersion', 'schemaVersion']) {
    const future = await edited((text) => text.replace(`"${field}":`, `"${field}":9`));
    await expect(restore(future)).rejects.toThrow('newer');
  }
  expect(await everyRow(target)).toEqual(before);
});

test('a later release restores it and migrates its rows', async () => {
  const present = bundledMigrations();
  const sql = [
    'alter table members rename points to stars',
    'update members set stars = stars * 2',
  ];
  const later = { sql, hash: 'later', bps: true, folderMillis: latestVersion(present) + 1 };
  await restore(await backUp(source), true, [...present, later]);
  expect(await target.query(`select stars from members where role = 'student'`)).toEqual([
    { stars: 200 },
  ]);
});

test('a table that someone else added does not stop a restore, and is named', async () => {
  const file = await edited((text) => text.replaceAll('"table":"attempts"', '"table":"scribbles"'));
  expect(await restore(file)).toEqual(['scribbles']);
});

test('a backup that fails leaves no file, and the database usable', async () => {
  const folder = scratchFolder();
  const fullDisk = new Writable({ write: (_chunk, _encoding, done) => done(new Error('No room')) });
  await expect(
    saveBackup(join(folder, 'a'), false, () => writeBackup(source.engine, new Date(), fullDisk)),
  ).rejects.toThrow('No room');
  expect(readdirSync(folder)).toEqual([]);
  expect(await student.call('me')).toMatchObject({ points: 100 });
});
