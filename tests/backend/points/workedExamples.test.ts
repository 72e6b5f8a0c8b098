import { expect, test } from 'vitest';
import {
  backendForFile,
  close,
  doCheck,
  draftCheck,
  FRI,
  MON,
  NEXT_MON,
  pointsOf,
  refused,
  reopen,
  SAT,
  SUN,
  THU,
  TUE,
  WED,
} from '../support/harness';

const backend = await backendForFile();

async function checkedOn(joined: string, dates: string[]) {
  backend.setTime(joined);
  const { school, admin, student } = await backend.schoolWithStudent();
  const results = await backend.checkOn(student, dates);
  return {
    school,
    admin,
    student,
    bonuses: results.map(({ bonus }) => bonus),
    last: results.at(-1),
  };
}

const EARLIER = '2027-03-02';

test('1. a full week', async () => {
  const { bonuses, last } = await checkedOn(EARLIER, [MON, TUE, WED, THU, FRI]);
  expect(bonuses).toEqual([0, 0, 0, 0, 500]);
  expect(last).toMatchObject({ points: 1000, streak: 5 });
});

test('2. an election on Wednesday', async () => {
  const { bonuses, last } = await checkedOn('2026-05-26', [
    '2026-06-01',
    '2026-06-02',
    '2026-06-04',
    '2026-06-05',
  ]);
  expect(bonuses).toEqual([0, 0, 0, 500]);
  expect(last).toMatchObject({ points: 900, streak: 4 });
});

test('3. New Year’s Day on Friday', async () => {
  const { bonuses, last } = await checkedOn('2026-12-21', [
    '2026-12-28',
    '2026-12-29',
    '2026-12-30',
    '2026-12-31',
  ]);
  expect(bonuses).toEqual([0, 0, 0, 500]);
  expect(last?.points).toBe(900);
});

test('4. a week with one school day', async () => {
  expect((await checkedOn('2025-09-29', ['2025-10-10'])).last?.points).toBe(600);
});

test('5. joining on Wednesday', async () => {
  const school = await backend.newSchool();
  backend.setTime(WED);
  const results = await backend.checkOn(await school.addStudent(), [WED, THU, FRI]);
  expect(results.at(-1)?.points).toBe(800);
});

test('6. joining on Saturday, or a whole week of vacation', async () => {
  const { school, admin, student } = await checkedOn(EARLIER, [THU, FRI]);
  backend.setTime(SAT);
  const newcomer = await school.addStudent();
  await close(admin, NEXT_MON, '2027-03-19');
  for (const date of [SUN, '2027-03-17', '2027-03-22']) {
    backend.setTime(date);
    await backend.runJob('settlement');
    expect(await newcomer.call('me')).toMatchObject({ points: 0, streak: 0 });
    expect(await student.call('me')).toMatchObject({ points: 200, streak: 2 });
  }
});

test('7. Thursday’s queued check arrives after Friday’s', async () => {
  const { student } = await checkedOn(EARLIER, [MON, TUE, WED]);
  backend.setTime(THU);
  const thursday = { ...(await draftCheck(student)), queued: true };
  backend.setTime(FRI);
  expect(await doCheck(student)).toMatchObject({ bonus: 0, streak: 1 });
  expect(await student.call('submitCheck', { body: thursday })).toMatchObject({
    bonus: 500,
    streak: 5,
    points: 1000,
  });
});

test('8. Friday is closed for snow the Monday after', async () => {
  const { admin, student } = await checkedOn(EARLIER, [MON, TUE, WED, THU]);
  backend.setTime(NEXT_MON);
  expect(await student.call('me')).toMatchObject({ points: 400, streak: 0 });
  await close(admin, FRI);
  expect(await student.call('me')).toMatchObject({ points: 900, streak: 4 });
});

test('9. that Friday is reopened and closed again', async () => {
  const { admin, student } = await checkedOn(EARLIER, [MON, TUE, WED, THU]);
  backend.setTime(NEXT_MON);
  await close(admin, FRI);
  await reopen(admin, FRI);
  expect(await student.call('me')).toMatchObject({ points: 900, streak: 0 });
  await close(admin, FRI);
  expect(await student.call('me')).toMatchObject({ points: 900, streak: 4 });
});

test('10. a missed Wednesday', async () => {
  expect((await checkedOn(EARLIER, [MON, TUE, THU, FRI])).last).toMatchObject({
    points: 400,
    streak: 2,
  });
});

test('11. Friday’s queued check arrives just before, or just at, Sunday', async () => {
  const { school, student } = await checkedOn(EARLIER, []);
  const slower = await school.addStudent();
  backend.setTime(FRI);
  const body = { ...(await draftCheck(student)), queued: true };
  backend.setTime(SAT, '23:59:59');
  expect(await student.call('submitCheck', { body })).toMatchObject({ earned: 100 });
  backend.setTime(SUN, '00:00:00');
  expect(await refused(slower.call('submitCheck', { body }))).toBe('409 late');
});

test('12. the first rule is added the day after joining', async () => {
  const { school, student } = await backend.schoolWithStudent({ rules: '' });
  backend.setTime(TUE);
  await school.addRules('M');
  await backend.checkOn(student, [TUE, WED, THU, FRI]);
  expect(await pointsOf(student)).toBe(900);
});

test('13. Monday 08:30 in Seoul is Sunday in UTC', async () => {
  const { student } = await checkedOn(EARLIER, []);
  backend.setTime(MON, '08:30:00');
  await doCheck(student);
  expect((await student.call('listPoints')).items).toMatchObject([
    { date: MON, createdAt: '2027-03-07T23:30:00.000Z' },
  ]);
});
