import { expect, test } from 'vitest';
import { weekOf } from '@/domain/dates';
import { describeWeek, isBonusDue } from '@/domain/week';
import { march, standingOn, type Situation } from './standing';

const seatFrom = (from: string) => [{ from, through: null }];

test.each<[string, string, Situation, string, string, number]>([
  [
    'under way',
    '2027-03-10',
    { checked: march(8, 9) },
    'checked checked today upcoming upcoming',
    'withinReach',
    3,
  ],
  [
    'with a miss',
    '2027-03-10',
    { checked: march(8, 10) },
    'checked missed checked upcoming upcoming',
    'missed',
    2,
  ],
  [
    'joined midweek',
    '2027-03-10',
    { seats: seatFrom('2027-03-10'), closed: march(11) },
    'notJoined notJoined today closed upcoming',
    'withinReach',
    2,
  ],
  [
    'complete early',
    '2027-03-11',
    { checked: march(8, 9, 10, 11), closed: march(12) },
    'checked checked checked checked closed',
    'due',
    0,
  ],
  [
    'before the first rule',
    '2027-03-09',
    { ruled: seatFrom('2027-03-09') },
    'closed today upcoming upcoming upcoming',
    'withinReach',
    4,
  ],
  [
    'all vacation',
    '2027-03-10',
    { closed: march(8, 9, 10, 11, 12) },
    'closed closed closed closed closed',
    'noDays',
    0,
  ],
  [
    'joined on Saturday',
    '2027-03-13',
    { seats: seatFrom('2027-03-13') },
    'notJoined notJoined notJoined notJoined notJoined',
    'noDays',
    0,
  ],
])('a week %s', (_, today, situation, states, bonus, daysToGo) => {
  const week = describeWeek(standingOn(today, situation), []);
  expect(week.days.map(({ state }) => state).join(' ')).toBe(states);
  expect(week).toMatchObject({ monday: '2027-03-08', bonus, daysToGo });
});

test('a closed day carries its name', () => {
  const { days } = describeWeek(standingOn('2027-03-08', { closed: march(9) }), []);
  expect(days[1]).toEqual({
    date: '2027-03-09',
    state: 'closed',
    reason: 'closure',
    label: 'Snow',
  });
});

test('a paid bonus stays paid when a day of its week is reopened', () => {
  expect(describeWeek(standingOn('2027-03-13', { checked: march(8) }), ['2027-03-08']).bonus).toBe(
    'paid',
  );
});

test('leaving does not complete a week', () => {
  const seats = [{ from: '2027-03-08', through: '2027-03-09' }];
  expect(
    isBonusDue(standingOn('2027-03-13', { seats, checked: march(8, 9) }), weekOf('2027-03-08')),
  ).toBe(false);
});
