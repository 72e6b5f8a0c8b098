import { expect, test } from 'vitest';
import { backendForFile, doCheck, MON, SAT, TUE, type Person } from '../support/harness';

const backend = await backendForFile();

async function runAt(date: string, time: string) {
  backend.setTime(date, time);
  await Promise.all([backend.runJob('reminders'), backend.runJob('reminders')]);
}

const remindersOf = ({ id }: Person) =>
  backend.pushes.sent.flatMap(({ audience, payload }) =>
    payload.kind === 'reminder' && audience.userIds.includes(id) ? [payload.date] : [],
  );

test('at 16:00 students who have not checked are reminded, once, and not in the Inbox', async () => {
  const { school, admin, student } = await backend.schoolWithStudent();
  const [done, gone] = [await school.addStudent(), await school.addStudent()];
  await doCheck(done);
  await gone.call('leaveSchool');
  await runAt(MON, '15:59:59');
  expect(remindersOf(student)).toEqual([]);
  await runAt(MON, '16:00:00');
  await runAt(MON, '16:05:00');
  expect([student, done, gone, admin].map(remindersOf)).toEqual([[MON], [], [], []]);
  expect((await student.call('inbox')).items).toEqual([]);
  await runAt(TUE, '16:00:00');
  expect([student, done].map(remindersOf)).toEqual([[MON, TUE], [TUE]]);
});

test('nobody is reminded on a weekend, on a public holiday or without rules', async () => {
  const [{ student }, unruled] = [
    await backend.schoolWithStudent(),
    await backend.schoolWithStudent({ rules: '' }),
  ];
  await runAt(SAT, '16:00:00');
  await runAt('2027-05-05', '16:00:00');
  await runAt('2027-05-06', '16:00:00');
  expect([student, unruled.student].map(remindersOf)).toEqual([['2027-05-06'], []]);
});

test('16:00 is the school’s own', async () => {
  const { student } = await backend.schoolWithStudent({ timeZone: 'America/Los_Angeles' });
  await runAt(TUE, '08:59:59');
  expect(remindersOf(student)).toEqual([]);
  await runAt(TUE, '09:00:00');
  expect(remindersOf(student)).toEqual([MON]);
});

test('after a failure or downtime it goes out late, but not at night', async () => {
  const { student } = await backend.schoolWithStudent();
  backend.pushes.failing = true;
  await runAt(MON, '16:00:00');
  backend.pushes.failing = false;
  await runAt(MON, '18:30:00');
  await runAt(TUE, '22:00:00');
  expect(remindersOf(student)).toEqual([MON]);
});
