import { expect, test } from 'vitest';
import { byScore, countAbove, figuresOf, isWithheld, NO_FIGURES } from '@/domain/groupScore';

test('the score is the participation rate times the average', () => {
  expect(figuresOf({ studentDays: 20, checks: 10, scoreSum: 800 })).toEqual({
    participationRate: 0.5,
    avgScore: 80,
    score: 40,
  });
});

test('no counted days is no data; days without checks are zero with no average', () => {
  expect(figuresOf({ studentDays: 0, checks: 0, scoreSum: 0 })).toEqual({
    participationRate: null,
    avgScore: null,
    score: null,
  });
  expect(figuresOf({ studentDays: 5, checks: 0, scoreSum: 0 })).toEqual({
    participationRate: 0,
    avgScore: null,
    score: 0,
  });
});

test('equal scores are equal whatever order they were added in', () => {
  const score = (scoreSum: number) => figuresOf({ studentDays: 3, checks: 3, scoreSum }).score;
  expect(score(0.1 + 0.2 + 0.3)).toBe(score(0.3 + 0.2 + 0.1));
});

test('equal scores share a rank, and groups with none come after zero', () => {
  const sorted = [null, 0, 80, 90, 80].map((score) => ({ ...NO_FIGURES, score })).sort(byScore);
  expect(sorted.map(({ score }) => [score, countAbove(sorted, score)])).toEqual([
    [90, 0],
    [80, 1],
    [80, 1],
    [0, 3],
    [null, 4],
  ]);
});

test('figures about one or two other students are withheld', () => {
  expect([0, 1, 2, 3].map(isWithheld)).toEqual([false, true, true, false]);
});
