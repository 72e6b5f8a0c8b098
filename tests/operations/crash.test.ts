import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import pLimit from 'p-limit';
import { expect, test } from 'vitest';
import { CallFailed } from '@/backend/http/inProcess';
import { addDays } from '@/domain/dates';
import { launch, MONDAY, serve } from './support/program';
import { auditBooks, ENGINES, seedSchool, stores } from './support/stores';

const KILLS = Number(process.env.KILLS ?? 3);
const STUDENTS = 150;
const { empty, postgres } = stores();

function inBurst<Item>(items: Item[], work: (item: Item, index: number) => Promise<void>) {
  const limit = pLimit(32);
  return Promise.all(items.map((item, index) => limit(work, item, index)));
}

const nthWeekday = (index: number) => addDays(MONDAY, Math.floor(index / 5) * 7 + (index % 5));

test.each(ENGINES)(
  `${KILLS} kills during a burst lose no acknowledged check: %s`,
  { timeout: 120_000 + KILLS * 60_000 },
  async (engine) => {
    const store = await empty(engine);
    const { students, check } = await seedSchool(store, STUDENTS);

    for (let round = 0; round < KILLS; round += 1) {
      const date = nthWeekday(round);
      const bodies = students.map(() => ({ ...check, id: randomUUID(), date }));
      const killAfter = 10 + ((round * 37) % 60);
      const acknowledged = new Map<number, unknown>();

      const doomed = await serve(store, { date });
      await inBurst(students, async (student, index) => {
        try {
          acknowledged.set(index, await doomed.as(student)('submitCheck', { body: bodies[index] }));
          if (acknowledged.size === killAfter) void doomed.stop('SIGKILL');
        } catch (error) {
          if (error instanceof CallFailed) throw error;
        }
      });
      await doomed.ended;
      expect(acknowledged.size).toBeLessThan(STUDENTS);

      const server = await serve(store, { date });
      await inBurst(students, async (student, index) => {
        const call = server.as(student);
        if (acknowledged.has(index)) expect((await call('today')).status).toBe('done');
        const retried = await call('submitCheck', { body: { ...bodies[index], queued: true } });
        expect(retried).toMatchObject(acknowledged.get(index) ?? { earned: 100 });
      });
      expect((await server.stop()).code).toBe(0);
    }
    expect(await auditBooks(store)).toBe(KILLS * STUDENTS);
  },
);

test('a kill while the embedded database is first created does not stop the next start', async () => {
  const store = await empty('embedded');
  const first = launch(['serve'], { ...store, PORT: '0' });
  await expect
    .poll(() => readdirSync(store.DATA_DIR).join(), { interval: 10 })
    .toContain('unfinished');
  await first.stop('SIGKILL');

  const server = await serve(store);
  expect(await server.anyone('health')).toMatchObject({ status: 'ok' });
  expect(readdirSync(store.DATA_DIR).sort()).toEqual(['control', 'database', 'lock']);
});

test.each(['fast', 'immediate'] as const)(
  'two servers outlive a restart of PostgreSQL, and pay nothing twice: %s',
  async (mode) => {
    const store = await empty('postgres');
    const { students, check } = await seedSchool(store, STUDENTS);
    const servers = await Promise.all([serve(store), serve(store)]);
    const failures = new Set<string>();
    let accepted = 0;
    let restart: Promise<void> | undefined;

    await inBurst(students, async (student, index) => {
      const body = { ...check, id: randomUUID() };
      // As the app does, but each attempt goes to the other server.
      for (let attempt = 0; ; attempt += 1) {
        const call = servers[(index + attempt) % 2].as(student);
        try {
          const result = await call('submitCheck', { body: { ...body, queued: attempt > 0 } });
          expect(result.points).toBe(100);
          if ((accepted += 1) === 30) restart = postgres().restart(mode);
          return;
        } catch (error) {
          if (!(error instanceof CallFailed) || error.status < 500) throw error;
          failures.add(`${error.status} ${error.failure.code}`);
          await new Promise((resolve) => setTimeout(resolve, 50));
        }
      }
    });
    await restart;

    expect([...failures]).toEqual(['503 unavailable']);
    for (const server of servers) {
      expect(await server.as(students[0])('me')).toMatchObject({ points: 100 });
      expect((await server.stop()).code).toBe(0);
    }
    expect(await auditBooks(store)).toBe(STUDENTS);
  },
);
