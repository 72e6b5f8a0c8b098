import { expect, test } from 'vitest';
import { hasChecked, streaksOf } from '@/domain/attendance';
import { march, standingOn, type Situation } from './standing';

test('checks can be recorded in any order', () => {
  const { attendance } = standingOn('2027-03-12', { checked: march(12, 8, 10, 10) });
  expect(march(7, 8, 9, 10, 11, 12, 13).filter((date) => hasChecked(attendance, date))).toEqual(
    march(8, 10, 12),
  );
});

test.each<[string, string, Situation, number, number]>([
  ['today does not break it', '2027-03-10', { checked: march(8, 9) }, 2, 2],
  ['a missed day that is over does', '2027-03-11', { checked: march(8, 9) }, 0, 2],
  ['a missed Friday is over on Saturday', '2027-03-13', { checked: march(8, 9, 10, 11) }, 0, 4],
  ['a weekend does not break it', '2027-03-15', { checked: march(11, 12, 15) }, 3, 3],
  ['nor does a closure', '2027-03-10', { checked: march(8, 10), closed: march(9) }, 2, 2],
  [
    'a check on a closed day adds nothing',
    '2027-03-10',
    { checked: march(8, 9, 10), closed: march(9) },
    2,
    2,
  ],
  [
    'time away from the school does not break it',
    '2027-03-12',
    {
      checked: march(8, 12),
      seats: [
        { from: '2027-03-08', through: '2027-03-08' },
        { from: '2027-03-12', through: null },
      ],
    },
    2,
    2,
  ],
])('streak: %s', (_, today, situation, current, longest) => {
  expect(streaksOf(standingOn(today, situation))).toEqual({ current, longest });
});
