import { describe, expect, test } from 'vitest';
import { closingOn, countedDays, nextSchoolDay, updateRuledSpans } from '@/domain/calendar';
import { toIsoDate, weekOf } from '@/domain/dates';
import { march, standingOn, type Situation } from './standing';

test('the reason shown is the first of weekend, public holiday and the school’s own entry', () => {
  const { calendar } = standingOn('2027-02-01', {
    closed: ['2027-02-06', '2027-02-08', '2027-02-10'],
  });
  expect(closingOn(calendar, '2027-02-06')).toEqual({ reason: 'weekend' });
  expect(closingOn(calendar, '2027-02-08')).toMatchObject({
    reason: 'publicHoliday',
    label: '설날 연휴',
  });
  expect(closingOn(calendar, '2027-02-10')).toEqual({ reason: 'closure', label: 'Snow' });
  expect(closingOn(calendar, '2027-02-11')).toBeUndefined();
  expect(nextSchoolDay(calendar, '2027-02-05')).toBe('2027-02-11');
});

describe('counted days', () => {
  function counted(today: string, situation: Situation) {
    const { calendar, attendance } = standingOn(today, situation);
    return countedDays(calendar, attendance.seats, weekOf('2027-03-08'), today).map(toIsoDate);
  }

  test('include the joining and the leaving date, and not the time away', () => {
    const seats = [
      { from: '2027-03-09', through: '2027-03-10' },
      { from: '2027-03-12', through: null },
    ];
    expect(counted('2027-03-15', { seats })).toEqual(march(9, 10, 12));
  });

  test('leave out closures', () => {
    expect(counted('2027-03-15', { closed: march(10) })).toEqual(march(8, 9, 11, 12));
  });

  test('leave out a day without rules only once it is past', () => {
    const ruled = [{ from: '2027-03-08', through: '2027-03-08' }];
    expect(counted('2027-03-11', { ruled })).toEqual(march(8, 11, 12));
  });
});

test('a day on which a rule was active at any moment stays inside a span', () => {
  const [mon, tue, thu] = march(8, 9, 11) as [string, string, string];
  expect(updateRuledSpans([], false, mon)).toEqual([]);
  const on = updateRuledSpans([], true, mon);
  expect(updateRuledSpans(on, true, tue)).toEqual([{ from: mon, through: null }]);
  const off = updateRuledSpans(on, false, tue);
  expect(updateRuledSpans(off, false, thu)).toEqual([{ from: mon, through: tue }]);
  expect(updateRuledSpans(off, true, tue)).toEqual(on);
  expect(updateRuledSpans(off, true, thu)).toEqual([...off, { from: thu, through: null }]);
});
