import { expect, test } from 'vitest';
import {
  answersExactly,
  carryAnswers,
  exactScore,
  meanScore,
  scoresByValue,
  shownScore,
  type AskedRule,
} from '@/domain/rules';

const rules: AskedRule[] = [
  { id: 'a', value: 'M', text: 'Greet' },
  { id: 'b', value: 'M', text: 'Listen' },
  { id: 'c', value: 'S', text: 'Walk' },
];

test.each([
  [2, 3, 67],
  [1, 3, 33],
  [1, 8, 13],
  [23, 40, 58],
  [29, 200, 15],
  [0, 5, 0],
])('%i of %i is shown as %i, rounded half up', (kept, asked, shown) => {
  expect(shownScore({ kept, asked })).toBe(shown);
});

test('averages use the exact fraction, and skip values that were not asked', () => {
  expect(exactScore({ kept: 1, asked: 8 })).toBe(12.5);
  expect(scoresByValue(rules, { a: true, b: false, c: false })).toEqual({ M: 50, R: null, S: 0 });
  expect(meanScore([100, null, 0])).toBe(50);
  expect(meanScore([null])).toBeNull();
});

test('a check answers exactly the rules of its set', () => {
  expect(answersExactly(rules, { a: true, b: false, c: true })).toBe(true);
  expect(answersExactly(rules, { a: true, b: false })).toBe(false);
  expect(answersExactly(rules, { a: true, b: false, d: true })).toBe(false);
  expect(answersExactly(rules, { a: true, b: false, c: true, d: true })).toBe(false);
});

test('after a rule change, only answers to the same wording are kept', () => {
  const after = [rules[0]!, { ...rules[1]!, text: 'Share' }, { ...rules[2]!, id: 'd' }];
  expect(carryAnswers(rules, after, { a: false, b: true, c: true })).toEqual({ a: false });
});
