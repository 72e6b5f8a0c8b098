import { expect, test } from 'vitest';
import { rulesOf } from '@/domain/rules';
import { standingFromTerm, streakInTerm } from '@/domain/term';
import { describeWeek } from '@/domain/week';
import { about, backendForFile, close, doCheck, MON, SAT, THU, TUE, WED } from '../support/harness';

const backend = await backendForFile();

test('a closed day gives its reason, and the rules for the offline cache', async () => {
  const { admin, student } = await backend.schoolWithStudent();
  await admin.call('closeDays', {
    params: { date: TUE },
    body: { kind: 'vacation', label: '봄방학' },
  });
  for (const [date, closing] of [
    [TUE, { reason: 'vacation', label: '봄방학' }],
    [SAT, { reason: 'weekend' }],
    ['2027-05-05', { reason: 'publicHoliday', label: '어린이날' }],
  ] as const) {
    backend.setTime(date);
    const today = await student.call('today');
    expect(today).toMatchObject({ date, status: 'closed', ...closing });
    expect(rulesOf(today.places)).toHaveLength(3);
  }
});

test('a school without public holidays checks on them', async () => {
  const { student } = await backend.schoolWithStudent({ holidays: 'none' });
  expect(await backend.checkOn(student, ['2027-05-05'])).toMatchObject([{ earned: 100 }]);
});

test('a finished check shows its answers with the rules as they were asked', async () => {
  const { school, admin, student } = await backend.schoolWithStudent();
  const [first, second, third] = school.ruleIds as [string, string, string];
  const { places } = await student.call('today');
  const result = await doCheck(student, 'OXO');
  await admin.call('changeRule', { params: { id: first }, body: { text: 'Reworded', value: 'S' } });
  await admin.call('deleteRule', { params: { id: second } });
  await admin.call('renamePlace', { params: { id: places[0]!.id }, body: { name: 'Gym' } });
  expect(await student.call('today')).toMatchObject({
    status: 'done',
    submitted: { places, result, answers: { [first]: true, [second]: false, [third]: true } },
  });
});

test('a device works out the same week from it as the server does, days later', async () => {
  const { admin, student } = await backend.schoolWithStudent();
  await close(admin, WED);
  await backend.checkOn(student, [MON]);
  const { term } = await student.call('today');
  backend.setTime(THU);
  const { week } = await admin.call('student', about(student));
  expect(describeWeek(standingFromTerm(term, THU, []), term.paidWeeks)).toEqual(week);
  expect(week.days.map(({ state }) => state)).toEqual([
    'checked',
    'missed',
    'closed',
    'today',
    'upcoming',
  ]);
});

test('a device counts a streak that began before the closures it knows of', async () => {
  const { admin, student } = await backend.schoolWithStudent();
  await close(admin, TUE, '2027-04-02');
  await backend.checkOn(student, [MON, '2027-04-05']);
  const { term } = await student.call('today');
  expect(streakInTerm(term, standingFromTerm(term, '2027-04-06', ['2027-04-06']))).toBe(3);
});
