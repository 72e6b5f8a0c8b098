import type { TFunction } from 'i18next';
import type { FieldError } from 'react-hook-form';
import { PROBLEMS, type FailureCode, type FieldProblem, type Problem } from '@/contract/failures';

/** What the server refused with, or `unreachable` when no answer came. */
export interface WordedFailure extends Partial<FieldProblem> {
  code: FailureCode | 'unreachable';
}

const isProblem = (type: unknown): type is Problem => PROBLEMS.includes(type as Problem);

/** A form error that is worded only when drawn, so that it follows a change of language. */
export function toFieldError({ problem, limit }: FieldProblem): FieldError {
  return { type: problem, message: String(limit ?? '') };
}

/** The sentence for a form error. One that a screen set itself carries its own. */
export function problemText(
  t: TFunction,
  error: Partial<FieldError> | undefined,
): string | undefined {
  if (!error) return undefined;
  if (!isProblem(error.type)) return error.message;
  return t(`errors.problem.${error.type}`, { limit: Number(error.message) });
}

export function failureText(t: TFunction, { code }: WordedFailure): string {
  return t(`errors.code.${code}`);
}
