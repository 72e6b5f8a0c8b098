import { FAILURES, type Failure, type FailureCode, type Problem } from '@/contract/failures';

/** A request that is refused for a reason the caller can act on. It rolls the transaction back. */
export class Refusal extends Error {
  readonly failure: Failure;

  constructor(code: FailureCode, details: Partial<Omit<Failure, 'code'>> = {}) {
    super(code);
    this.failure = { code, message: FAILURES[code][1], ...details };
  }
}

export const invalid = (field: string, problem: Problem, cause: string, limit?: number): Refusal =>
  new Refusal('invalid', { field, problem, limit, message: `${field}: ${cause}` });

/** An id that is not in the caller's school is forbidden, whether or not it exists elsewhere. */
export function inOwnSchool<Row>(row: Row | undefined): Row {
  if (row === undefined) throw new Refusal('forbidden');
  return row;
}

export function notDeleted<Row extends { deleted: boolean }>(row: Row): Row {
  if (row.deleted) throw new Refusal('not_found', { message: 'This has been deleted.' });
  return row;
}
