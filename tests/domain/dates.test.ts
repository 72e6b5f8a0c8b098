import { addDays as addLocalDays, format, startOfISOWeek } from 'date-fns';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  addDays,
  addMonths,
  datesIn,
  lastDays,
  mondaysIn,
  monthPeriod,
  spanCovers,
  weekOf,
} from '@/domain/dates';

test('a week runs Monday to Sunday, across a new year too', () => {
  const week = { from: '2026-12-28', through: '2027-01-03' };
  for (const date of datesIn(week)) expect(weekOf(date)).toEqual(week);
  expect(weekOf('2027-01-04').from).toBe('2027-01-04');
});

test('days and weeks agree with date-fns on any date of the century', () => {
  const written = (date: Date) => format(date, 'yyyy-MM-dd');
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 36_500 }), (offset) => {
      const noon = addLocalDays(new Date(2000, 0, 1, 12), offset);
      expect(addDays('2000-01-01', offset)).toBe(written(noon));
      expect(weekOf(written(noon)).from).toBe(written(startOfISOWeek(noon)));
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('months know their length', () => {
  expect(monthPeriod('2028-02').through).toBe('2028-02-29');
  expect(monthPeriod('2027-02').through).toBe('2027-02-28');
  expect(monthPeriod('2027-12')).toEqual({ from: '2027-12-01', through: '2027-12-31' });
  expect([addMonths('2027-01', -1), addMonths('2027-08', 6)]).toEqual(['2026-12', '2028-02']);
});

test('periods and spans include both ends', () => {
  expect(lastDays(14, '2027-03-14')).toEqual({ from: '2027-03-01', through: '2027-03-14' });
  expect(mondaysIn({ from: '2027-03-07', through: '2027-03-15' })).toEqual([
    '2027-03-01',
    '2027-03-08',
    '2027-03-15',
  ]);
  const span = { from: '2027-03-09', through: '2027-03-10' };
  expect(
    datesIn({ from: '2027-03-08', through: '2027-03-11' }).map((date) => spanCovers(span, date)),
  ).toEqual([false, true, true, false]);
  expect(spanCovers({ ...span, through: null }, '2099-01-01')).toBe(true);
});
