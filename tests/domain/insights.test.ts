import fc from 'fast-check';
import { expect, test } from 'vitest';
import { insightsOf } from '@/domain/insights';

/** Rule `i` is kept in the first `timesKept[i]` of the checks. */
function checksKeeping(timesKept: number[], checks = 10) {
  const rules = timesKept.map((_, index) => ({
    id: `${index}`,
    value: 'M' as const,
    text: 'Rule',
  }));
  return Array.from({ length: checks }, (_, day) => ({
    rules,
    answers: Object.fromEntries(timesKept.map((kept, index) => [index, day < kept])),
  }));
}

const ids = (rules: { id: string }[]) => rules.map(({ id }) => id);

test('lists the top 3, best first, and the bottom 3, worst first', () => {
  const { best, attention } = insightsOf(checksKeeping([5, 9, 1, 10, 3, 8, 2, 6]));
  expect(ids(best)).toEqual(['3', '1', '5']);
  expect(ids(attention)).toEqual(['2', '6', '4']);
  expect(best[1]).toMatchObject({ keptRate: 0.9, answers: 10 });
});

test('a rule needs five answers', () => {
  expect(insightsOf(checksKeeping([4, 0], 4))).toEqual({ best: [], attention: [] });
  expect(insightsOf(checksKeeping([5, 0], 5))).toMatchObject({
    best: [{ id: '0' }],
    attention: [{ id: '1' }],
  });
});

test('a reworded rule is listed with its latest wording', () => {
  const checks = checksKeeping([10]);
  checks[9]!.rules = [{ id: '0', value: 'M', text: 'Reworded' }];
  expect(insightsOf(checks).best).toMatchObject([{ text: 'Reworded', answers: 10 }]);
});

test('no rule is in both lists or on the wrong side', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 0, max: 10 }), { minLength: 1 }), (timesKept) => {
      const { best, attention } = insightsOf(checksKeeping(timesKept));
      const listed = ids([...best, ...attention]);
      expect(listed).not.toEqual([]);
      expect(listed).toEqual([...new Set(listed)]);
      const lowestOfBest = Math.min(1, ...best.map(({ keptRate }) => keptRate));
      expect(lowestOfBest).toBeGreaterThan(0);
      for (const { keptRate } of attention) {
        expect(keptRate).toBeLessThan(1);
        expect(keptRate).toBeLessThanOrEqual(lowestOfBest);
      }
    }),
    { seed: 3 },
  );
});
