import type { Answers, AskedRule } from '@/domain/rules';

export const packAnswers = (rules: AskedRule[], answers: Answers): string =>
  rules.map(({ id }) => (answers[id] ? '1' : '0')).join('');

export const unpackAnswers = (rules: AskedRule[], packed: string): Answers =>
  Object.fromEntries(rules.map(({ id }, index) => [id, packed[index] === '1']));
