import { FAILURES, type Failure, type FailureCode } from '@/contract/failures';

/** The server's codes, and `unreachable` for no connection or a timeout. */
export type CallFailureCode = FailureCode | 'unreachable';

export interface CallFailure extends Pick<Failure, 'field' | 'problem' | 'limit'> {
  code: CallFailureCode;
}

export type Outcome<Answer> = { ok: true; answer: Answer } | { ok: false; failure: CallFailure };

/** True when the same request may well succeed later. */
export function isTemporary({ code }: CallFailure): boolean {
  if (code === 'unreachable' || code === 'too_many_attempts') return true;
  return FAILURES[code][0] >= 500;
}

/** Carries a failure through TanStack Query, which expects a rejection. */
class FailedCall extends Error {
  constructor(readonly failure: CallFailure) {
    super(failure.code);
  }
}

export function answerOf<Answer>(outcome: Outcome<Answer>): Answer {
  if (!outcome.ok) throw new FailedCall(outcome.failure);
  return outcome.answer;
}

export function failureOf(error: Error | null): CallFailure | null {
  if (!error) return null;
  return error instanceof FailedCall ? error.failure : { code: 'internal' };
}
