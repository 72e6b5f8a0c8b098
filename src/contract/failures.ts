import * as z from 'zod';

/** Every code the server answers with: its status and its default message. */
export const FAILURES = {
  invalid: [400, 'The request is not valid.'],
  consent_required: [400, 'A guardian must confirm consent for a user of this age.'],
  wrong_reset_code: [400, 'The e-mail or reset code is wrong, or the code has expired.'],
  unauthenticated: [401, 'Sign in to make this call.'],
  wrong_credentials: [401, 'The e-mail or password is wrong.'],
  forbidden: [403, 'You may not do this.'],
  not_found: [404, 'There is no such thing.'],
  school_not_found: [404, 'School not found.'],
  email_taken: [409, 'This e-mail already has an account.'],
  seat_taken: [409, 'Another student holds this grade, class and number.'],
  last_admin: [409, 'The school needs an admin. Make someone else an admin first.'],
  too_soon: [409, 'A new school year was started less than six months ago.'],
  place_not_empty: [409, 'Move or delete the rules of this place first.'],
  limit_reached: [409, 'The school has as many of these as it may have.'],
  already_checked: [409, 'This date already has a check.'],
  closed: [409, 'The check is closed on this date.'],
  late: [409, 'This check arrived too late.'],
  rules_changed: [409, 'The rules have changed since this check was opened.'],
  not_enough_points: [409, 'The balance is below the cost.'],
  out_of_stock: [409, 'This reward is out of stock.'],
  too_many_pending: [409, 'Three requests are already waiting.'],
  cost_changed: [409, 'The cost of this reward has changed.'],
  already_decided: [409, 'This request has already been decided.'],
  too_large: [413, 'The request is too large.'],
  too_many_attempts: [429, 'Too many attempts. Wait, then try again.'],
  internal: [500, 'Something went wrong on the server. Try again.'],
  unavailable: [503, 'The server cannot answer just now. Try again.'],
} as const;

export type FailureCode = keyof typeof FAILURES;

/** What is wrong with one field. Those from `tooShort` to `tooMany` come with a limit. */
export const PROBLEMS = [
  'required',
  'tooShort',
  'tooLong',
  'tooSmall',
  'tooLarge',
  'tooFew',
  'tooMany',
  'notEmail',
  'notWholeNumber',
  'notSchoolCode',
  'notResetCode',
  'notTimeZone',
  'badCharacters',
  'endsBeforeStart',
  'malformed',
] as const;

export type Problem = (typeof PROBLEMS)[number];

export const failureSchema = z.object({
  code: z.enum(Object.keys(FAILURES) as FailureCode[]),
  message: z.string(),
  field: z.string().optional(),
  problem: z.enum(PROBLEMS).optional(),
  limit: z.number().optional(),
});

export type Failure = z.infer<typeof failureSchema>;

export interface FieldProblem {
  field?: string;
  problem: Problem;
  limit?: number;
}

/** Names a validation issue so that the server and the app's forms word it alike. */
export function problemOf(issue: z.core.$ZodIssue): FieldProblem {
  const field = issue.path.join('.') || undefined;
  switch (issue.code) {
    case 'too_small': {
      const limit = Number(issue.minimum);
      if (issue.origin === 'array') return { field, problem: 'tooFew', limit };
      if (issue.origin !== 'string') return { field, problem: 'tooSmall', limit };
      return limit === 1 ? { field, problem: 'required' } : { field, problem: 'tooShort', limit };
    }
    case 'too_big': {
      const limit = Number(issue.maximum);
      if (issue.origin === 'array') return { field, problem: 'tooMany', limit };
      return { field, problem: issue.origin === 'string' ? 'tooLong' : 'tooLarge', limit };
    }
    case 'custom':
      return { field, problem: (issue.params?.problem as Problem | undefined) ?? 'malformed' };
    case 'invalid_type':
      if (issue.message.endsWith('undefined')) return { field, problem: 'required' };
      return {
        field,
        problem: ['int', 'number'].includes(issue.expected) ? 'notWholeNumber' : 'malformed',
      };
    default:
      return { field, problem: 'malformed' };
  }
}
