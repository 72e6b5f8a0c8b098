import { expect, test } from 'vitest';
import { checkStatus, lastSyncDate } from '@/domain/check';
import { march, standingOn } from './standing';

test('the check is open on a school day with rules, until it is done', () => {
  expect(checkStatus(standingOn('2027-03-08'), true)).toEqual({ status: 'open' });
  expect(checkStatus(standingOn('2027-03-08'), false)).toEqual({
    status: 'closed',
    reason: 'noRules',
  });
  expect(checkStatus(standingOn('2027-03-13'), false)).toEqual({
    status: 'closed',
    reason: 'weekend',
  });
});

test('a check that was made stays done when its day is closed or the rules go', () => {
  const standing = standingOn('2027-03-08', { checked: march(8), closed: march(8) });
  expect(checkStatus(standing, false)).toEqual({ status: 'done' });
});

test('a queued check has until the end of the next day, school day or not', () => {
  expect(lastSyncDate('2027-12-31')).toBe('2028-01-01');
});
