import { afterAll, beforeAll, expect, test } from 'vitest';
import { doCheck, type Actor } from '@/backend/demo/cast';
import { seedDemoSchool, type DemoCast } from '@/backend/demo/seed';
import { startBackend, type Backend } from '../support/backend';

let backend: Backend;
let cast: DemoCast;

beforeAll(async () => {
  let now = new Date();
  backend = await startBackend({ clock: () => now, demo: true });
  cast = await seedDemoSchool(backend, (next) => (now = next));
}, 240_000);
afterAll(() => backend.close());

const points = async ({ call }: Actor) => (await call('me')).points;

test('the demo says that it is one', async () => {
  expect(await backend.anyone('health')).toEqual({ status: 'ok', demo: true });
});

test('every list has something in it', async () => {
  const { student, teacher, admin } = cast;
  for (const name of ['listRewards', 'listExchanges', 'inbox', 'listPoints'] as const) {
    expect((await student.call(name)).items.length, name).toBeGreaterThan(1);
  }
  for (const level of ['class', 'grade', 'school', 'national'] as const) {
    const { items } = await student.call('rankings', { query: { level } });
    expect(items.filter(({ rank }) => rank).length, level).toBeGreaterThan(2);
  }
  const { insights, badges } = await student.call('growth');
  expect([insights.best.length, insights.attention.length]).toEqual([3, 3]);
  expect(badges).not.toEqual([]);
  expect((await teacher.call('dashboard')).class?.today.checks).toBeGreaterThan(0);
  expect((await admin.call('dashboard')).admin?.pendingStaff).toBe(1);
});

test('the demo student is one check from the bonus', async () => {
  const before = await points(cast.student);
  await doCheck(cast.student, 1);
  expect(await points(cast.student)).toBe(before + 600);
});
