import { expect, test } from 'vitest';
import { isSchoolDay } from '@/domain/calendar';
import { standingFromTerm, type Term } from '@/domain/term';
import { describeWeek } from '@/domain/week';
import { march, standingOn } from './standing';

const term: Term = {
  from: '2027-03-01',
  through: '2027-03-31',
  holidays: 'KR',
  closed: [{ date: '2027-03-10', reason: 'closure', label: 'Snow' }],
  ruledSpans: [{ from: '2027-03-01', through: null }],
  attendance: standingOn('2027-03-11', { checked: march(8, 9) }).attendance,
  paidWeeks: [],
  streakBefore: 0,
};

test('the server’s calendar overrides the bundled holidays as far as it reaches', () => {
  const { calendar } = standingFromTerm(term, '2027-03-11', []);
  expect(
    ['2027-03-01', '2027-03-10', '2027-05-05'].map((date) => isSchoolDay(calendar, date)),
  ).toEqual([true, false, false]);
});

test('queued checks count towards the week', () => {
  expect(describeWeek(standingFromTerm(term, '2027-03-12', march(11, 12)), []).bonus).toBe('due');
});
