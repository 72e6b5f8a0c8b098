import { expect, test } from 'vitest';
import {
  about,
  backendForFile,
  close,
  draftCheck,
  FRI,
  join,
  MON,
  NEXT_MON,
  pointsOf,
  SAT,
  switchRule,
  THU,
  TUE,
  WED,
} from '../support/harness';

const backend = await backendForFile();

async function checkedThroughThursday() {
  const made = await backend.schoolWithStudent({ rules: 'M' });
  await backend.checkOn(made.student, [MON, TUE, WED, THU]);
  return made;
}

test('the history is newest first, names each date and week, and adds up to the balance', async () => {
  const { student } = await checkedThroughThursday();
  await backend.checkOn(student, [FRI]);
  const { items } = await student.call('listPoints');
  expect(items.map(({ kind, amount, date }) => [kind, amount, date])).toEqual([
    ['weeklyBonus', 500, MON],
    ...[FRI, THU, WED, TUE, MON].map((date) => ['daily', 100, date]),
  ]);
  expect(await student.call('today')).toMatchObject({
    unannouncedWeeks: [],
    term: { paidWeeks: [MON] },
  });
});

test('closing the rest of the week pays at once, and reopening it pays no second bonus', async () => {
  const { admin, student } = await checkedThroughThursday();
  await close(admin, FRI, '2027-04-30');
  expect(await pointsOf(student)).toBe(900);
  await admin.call('reopenDays', { params: { date: FRI } });
  expect(await backend.checkOn(student, [FRI])).toMatchObject([{ bonus: 0, points: 1000 }]);
});

test('a bonus paid by a calendar edit is announced until the student has seen it, however much later', async () => {
  const { admin, student } = await checkedThroughThursday();
  backend.setTime('2027-05-10');
  await close(admin, FRI);
  backend.setTime('2027-07-05');
  expect((await student.call('today')).unannouncedWeeks).toEqual([MON]);
  await student.call('acknowledgeBonuses', { body: { weeks: [MON] } });
  expect((await student.call('today')).unannouncedWeeks).toEqual([]);
});

test('so is one paid by a late sync, also in the week after', async () => {
  const { student } = await checkedThroughThursday();
  backend.setTime(SAT);
  await student.call('submitCheck', {
    body: { ...(await draftCheck(student)), date: FRI, queued: true },
  });
  backend.setTime(NEXT_MON);
  expect((await student.call('today')).unannouncedWeeks).toEqual([MON]);
});

test.each([
  ['the night after', SAT],
  ['after a month of downtime', '2027-04-13'],
])('a Friday without rules is settled by the nightly job %s, once', async (_, date) => {
  const { school, admin, student } = await checkedThroughThursday();
  await switchRule(admin, school.ruleIds[0]!, false);
  backend.setTime(FRI, '23:59:59');
  await backend.runJob('settlement');
  expect(await pointsOf(student)).toBe(400);
  backend.setTime(date, '00:00:00');
  await Promise.all([backend.runJob('settlement'), backend.runJob('settlement')]);
  expect(await student.call('me')).toMatchObject({ points: 900, streak: 4 });
});

test('a day on which a rule was active for a moment is counted', async () => {
  const { school, admin, student } = await checkedThroughThursday();
  backend.setTime(FRI, '00:00:01');
  await switchRule(admin, school.ruleIds[0]!, false);
  backend.setTime(SAT);
  await backend.runJob('settlement');
  expect(await student.call('me')).toMatchObject({ points: 400, streak: 0 });
});

test('a student who has left is paid nothing until they hold a seat again', async () => {
  const { school, admin, student } = await checkedThroughThursday();
  await admin.call('markStudentLeft', about(student));
  backend.setTime(SAT);
  await backend.runJob('settlement');
  expect((await join(student, school)).points).toBe(400);
  backend.setTime(NEXT_MON);
  await backend.runJob('settlement');
  expect(await pointsOf(student)).toBe(900);
});
