/** Courtesy (manners), responsibility and safety. */
export const RULE_VALUES = ['M', 'R', 'S'] as const;
export type RuleValue = (typeof RULE_VALUES)[number];

export interface AskedRule {
  id: string;
  value: RuleValue;
  text: string;
}

export interface AskedPlace {
  id: string;
  name: string;
  rules: AskedRule[];
}

/** Rule id to O (true) or X (false). */
export type Answers = Record<string, boolean>;

export interface Tally {
  kept: number;
  asked: number;
}

export const rulesOf = (places: AskedPlace[]): AskedRule[] => places.flatMap(({ rules }) => rules);

export const perValue = <T>(make: (value: RuleValue) => T): Record<RuleValue, T> => ({
  M: make('M'),
  R: make('R'),
  S: make('S'),
});

export const answersExactly = (rules: AskedRule[], answers: Answers): boolean =>
  Object.keys(answers).length === rules.length && rules.every(({ id }) => id in answers);

export const tallyOf = (rules: AskedRule[], answers: Answers): Tally => ({
  kept: rules.filter(({ id }) => answers[id]).length,
  asked: rules.length,
});

export const exactScore = ({ kept, asked }: Tally): number => (kept * 100) / asked;

/** Rounded half up, as it is shown. */
export const shownScore = (tally: Tally): number => Math.round(exactScore(tally));

/** Each value's exact score in one check; null where none of its rules was asked. */
export const scoresByValue = (
  rules: AskedRule[],
  answers: Answers,
): Record<RuleValue, number | null> =>
  perValue((value) => {
    const tally = tallyOf(
      rules.filter((rule) => rule.value === value),
      answers,
    );
    return tally.asked === 0 ? null : exactScore(tally);
  });

/** The mean of the scores that are there, or null if none is. */
export function meanScore(scores: (number | null)[]): number | null {
  const given = scores.filter((score) => score !== null);
  return given.length === 0 ? null : given.reduce((sum, score) => sum + score) / given.length;
}

/** The answers that still apply after a rule change: same rule, same wording. */
export function carryAnswers(before: AskedRule[], after: AskedRule[], answers: Answers): Answers {
  const unchanged = (id: string): boolean => {
    const now = after.find((rule) => rule.id === id);
    return now !== undefined && now.text === before.find((rule) => rule.id === id)?.text;
  };
  return Object.fromEntries(Object.entries(answers).filter(([id]) => unchanged(id)));
}
