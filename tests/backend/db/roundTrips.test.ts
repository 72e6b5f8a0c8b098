import { expect, test, vi } from 'vitest';
import type { Engine } from '@/backend/db/engine';
import { seatCrowd } from '../support/crowd';
import { backendForFile, close, draftCheck, FRI, MON, THU, TUE, WED } from '../support/harness';

const backend = await backendForFile();
let roundTrips = 0;

type Driver = Record<'query' | 'exec', () => unknown>;

// Counted at the driver, under the ORM.
const counting: Engine = {
  ...backend.engine,
  withConnection: (work) =>
    backend.engine.withConnection(async (connection) => {
      const driver = (connection.orm as unknown as { $client: Driver }).$client;
      const spies = (['query', 'exec'] as const)
        .filter((name) => name in driver)
        .map((name) => vi.spyOn(driver, name));
      return work(connection).finally(() => {
        for (const spy of spies) {
          roundTrips += spy.mock.calls.length;
          spy.mockRestore();
        }
      });
    }),
};
const counted = await backendForFile({ engine: counting, clock: backend.now });

async function tripsOf(work: () => Promise<unknown>) {
  roundTrips = 0;
  await work();
  expect(roundTrips).toBeGreaterThan(0);
  return roundTrips;
}

test('a check takes at most 6 round trips, with a bonus or a badge too', async () => {
  const { student } = await backend.schoolWithStudent();
  const call = counted.clientFor(student.token);
  for (const date of [MON, TUE, WED, THU, FRI, '2027-03-15', '2027-03-16']) {
    backend.setTime(date);
    const body = await draftCheck(student);
    expect(await tripsOf(() => call('submitCheck', { body }))).toBeLessThanOrEqual(6);
  }
  expect(await student.call('growth')).toMatchObject({ badges: [{ type: 'streak7' }] });
});

test('closing a day, and starting a year, take as many queries for 2,000 students as for 2', async () => {
  const trips = [];
  for (const students of [2, 2000]) {
    backend.setTime(MON);
    const school = await backend.newSchool();
    await seatCrowd(backend, school, students, MON, '1111');
    backend.setTime(FRI);
    await school.admin.call('today');
    const admin = { ...school.admin, call: counted.clientFor(school.admin.token) };
    trips.push([
      await tripsOf(() => close(admin, FRI)),
      await tripsOf(() => admin.call('startSchoolYear')),
    ]);
    expect(
      await backend.query('select id from members where school_id = $1 and points = 500', [
        school.id,
      ]),
    ).toHaveLength(students);
  }
  expect(trips[1]).toEqual(trips[0]);
});
