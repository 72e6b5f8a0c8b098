import { expect, test } from 'vitest';
import { earnsCategoryBadge, streakBadges } from '@/domain/badges';

const times = (count: number, score: number) => Array<number>(count).fill(score);

test('streak badges come at 7 and 30', () => {
  expect([6, 7, 29, 30].map(streakBadges)).toEqual([
    [],
    ['streak7'],
    ['streak7'],
    ['streak7', 'streak30'],
  ]);
});

test('a category badge needs all 20 checks, and looks no further back', () => {
  expect(earnsCategoryBadge(times(19, 100))).toBe(false);
  expect(earnsCategoryBadge([...times(20, 90), ...times(20, 0)])).toBe(true);
});

test('a mean of exactly 90 earns it, and one that only rounds to 90 does not', () => {
  expect(earnsCategoryBadge([...times(6, 200 / 3), ...times(14, 100)])).toBe(true);
  expect(earnsCategoryBadge([...times(12, 500 / 6), ...times(8, 100)])).toBe(true);
  expect(earnsCategoryBadge([...times(19, 90), 89])).toBe(false);
});
