import { expect, test } from 'vitest';
import { typedNumber } from '@/contract/fields';

test.each([
  ['250', 250],
  [' 250 ', 250],
  ['1,000,000', 1_000_000],
  ['1 000', 1000],
  ['２５０', 250],
  ['007', 7],
  ['-5', -5],
  ['', undefined],
  ['1,5', NaN],
  ['1.5', NaN],
  ['1e3', NaN],
  ['12a', NaN],
])('%j in a number field is %s', (typed, number) => {
  expect(typedNumber(typed)).toBe(number);
});
