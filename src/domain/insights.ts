import type { Answers, AskedRule } from './rules';

export interface RuleInsight extends AskedRule {
  keptRate: number;
  answers: number;
}

export const LEAST_ANSWERS = 5;
const LISTED = 3;

/** Checks come oldest first, so each rule carries its latest wording. */
export function insightsOf(checks: { rules: AskedRule[]; answers: Answers }[]): {
  best: RuleInsight[];
  attention: RuleInsight[];
} {
  const counts = new Map<string, { rule: AskedRule; kept: number; asked: number }>();
  for (const { rules, answers } of checks) {
    for (const rule of rules) {
      const { kept = 0, asked = 0 } = counts.get(rule.id) ?? {};
      counts.set(rule.id, { rule, kept: kept + Number(answers[rule.id]), asked: asked + 1 });
    }
  }
  const ranked = [...counts.values()]
    .filter(({ asked }) => asked >= LEAST_ANSWERS)
    .map(({ rule, kept, asked }) => ({ ...rule, keptRate: kept / asked, answers: asked }))
    .sort((a, b) => b.keptRate - a.keptRate);

  // With few rules the lists split them. One always kept, or never, cannot land on the wrong side.
  const isWeak = ({ keptRate }: RuleInsight, index: number): boolean =>
    keptRate === 0 || (keptRate < 1 && index >= ranked.length / 2);
  return {
    best: ranked.filter((rule, index) => !isWeak(rule, index)).slice(0, LISTED),
    attention: ranked.filter(isWeak).reverse().slice(0, LISTED),
  };
}
