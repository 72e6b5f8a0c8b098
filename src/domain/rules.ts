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

export const tallyByValue = (rules: AskedRule[], answers: Answers): Record<RuleValue, Tally> =>
  perValue((value) =>
    tallyOf(
      rules.filter((rule) => rule.value === value),
      answers,
    ),
  );

export const exactScore = ({ kept, asked }: Tally): number => (kept * 100) / asked;

/** Rounded half up, as it is shown. */
export const shownScore = (tally: Tally): number => Math.round(exactScore(tally));

/** The mean score of the tallies that asked anything, or null if none did. */
export function meanScore(tallies: Tally[]): number | null {
  const scores = tallies.filter(({ asked }) => asked > 0).map(exactScore);
  return scores.length === 0 ? null : scores.reduce((sum, score) => sum + score) / scores.length;
}

/** The answers that still apply after a rule change: same rule, same wording. */
export function carryAnswers(before: AskedRule[], after: AskedRule[], answers: Answers): Answers {
  const unchanged = (id: string): boolean => {
    const now = after.find((rule) => rule.id === id);
    return now !== undefined && now.text === before.find((rule) => rule.id === id)?.text;
  };
  return Object.fromEntries(Object.entries(answers).filter(([id]) => unchanged(id)));
}
