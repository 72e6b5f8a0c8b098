import { expect, test } from 'vitest';
import { planReminders } from '@/domain/reminders';
import { march, standingOn, type Situation } from './standing';

const planned = (situation: Situation) =>
  planReminders(standingOn('2027-03-11', situation), 'Asia/Seoul');

test('plans 30 reminders, at 16:00 on school days only', () => {
  const reminders = planned({ closed: march(15) });
  expect(reminders).toHaveLength(30);
  expect(reminders.slice(0, 4).map(({ date }) => date)).toEqual(march(11, 12, 16, 17));
  for (const { date, at } of reminders) expect(at).toEqual(new Date(`${date}T16:00:00+09:00`));
});

test('today’s is dropped by a check or a closure', () => {
  expect(planned({ checked: march(11) })[0]?.date).toBe('2027-03-12');
  expect(planned({ closed: march(11) })[0]?.date).toBe('2027-03-12');
});

test('skips public holidays', () => {
  const [first] = planReminders(standingOn('2027-05-05'), 'Asia/Seoul');
  expect(first?.date).toBe('2027-05-06');
});

test('stays at 16:00 when the clocks change', () => {
  const [friday, monday] = planReminders(standingOn('2027-03-12'), 'America/Los_Angeles');
  expect([friday?.at, monday?.at]).toEqual([
    new Date('2027-03-12T16:00:00-08:00'),
    new Date('2027-03-15T16:00:00-07:00'),
  ]);
});
