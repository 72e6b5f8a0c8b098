import * as z from 'zod';
import { canonicalTimeZone } from '@/domain/schoolTime';
import type { Problem } from './failures';
import { LIMITS } from './limits';

export const countCodePoints = (text: string): number => [...text].length;

export const flagged = (
  problem: Problem,
  message: string,
): { message: string; params: { problem: Problem } } => ({
  message,
  params: { problem },
});

// Control characters other than a line break, and halves of surrogate pairs.
const UNSTORABLE = /[\u0000-\u0009\u000b-\u001f\u007f\ud800-\udfff]/u;

function limited(schema: z.ZodString, least: number, most: number): z.ZodString {
  return schema
    .check(({ value: input, issues }) => {
      const length = countCodePoints(input);
      if (length < least)
        issues.push({
          code: 'too_small',
          origin: 'string',
          minimum: least,
          inclusive: true,
          input,
        });
      if (length > most)
        issues.push({ code: 'too_big', origin: 'string', maximum: most, inclusive: true, input });
    })
    .refine((text) => !UNSTORABLE.test(text), flagged('badCharacters', 'Holds a control character'))
    .meta({ minLength: least, maxLength: most });
}

/** One line of text. Pasted tabs and line breaks become spaces. */
export const line = (most: number, least = 1): z.ZodString =>
  limited(
    z
      .string()
      .overwrite((text) => text.replace(/[\t\r\n]+/g, ' '))
      .trim()
      .normalize('NFC'),
    least,
    most,
  );

export const paragraphs = (most: number): z.ZodString =>
  limited(
    z
      .string()
      .overwrite((text) => text.replace(/\r\n?/g, '\n').replace(/\t/g, ' '))
      .trim()
      .normalize('NFC'),
    1,
    most,
  );

export const email = limited(
  z.string().normalize('NFKC').trim().toLowerCase(),
  1,
  LIMITS.email,
).refine(
  (text) => z.regexes.html5Email.test(text) && /@.+\./.test(text),
  flagged('notEmail', 'Not an e-mail address'),
);

// Never trimmed, but normalised: keyboards compose Hangul differently.
export const newPassword = limited(
  z.string().normalize('NFC'),
  LIMITS.passwordLeast,
  LIMITS.password,
);
export const password = limited(z.string().normalize('NFC'), 1, LIMITS.password);
export const nickname = line(LIMITS.nickname, LIMITS.nicknameLeast);

/** Drops spaces and dashes, and turns full-width digits into plain ones. */
const plainDigits = (typed: string): string =>
  typed.normalize('NFKC').replace(/[\s\-\u2010-\u2015\u2212]/g, '');

const digits = (count: number, problem: Problem): z.ZodString =>
  z
    .string()
    .overwrite(plainDigits)
    .refine(
      (code) => code.length === count && /^\d+$/.test(code),
      flagged(problem, `Must be ${count} digits`),
    );

export const SCHOOL_CODE_DIGITS = 6;
export const RESET_CODE_DIGITS = 8;
export const schoolCode = digits(SCHOOL_CODE_DIGITS, 'notSchoolCode');
export const resetCode = digits(RESET_CODE_DIGITS, 'notResetCode');

export const id = z.guid().toLowerCase();

const inOurCentury = flagged('malformed', 'Must be in the years 2000 to 2099');
export const date = z.iso.date().refine((text) => text.startsWith('20'), inOurCentury);
export const month = z
  .string()
  .regex(/^20\d\d-(0[1-9]|1[0-2])$/, 'Must be a month written YYYY-MM');

export const timeZone = line(64)
  .refine(
    (name) => canonicalTimeZone(name) !== null,
    flagged('notTimeZone', 'Not an IANA time zone'),
  )
  .overwrite((name) => canonicalTimeZone(name) ?? name);

export const grade = z.int().min(1).max(6);
export const classNo = z.int().min(1).max(LIMITS.classNo);
export const seatNumber = z.int().min(1).max(LIMITS.seatNumber);

/** A number as it arrives in a query string. */
export const inQuery = (schema: z.ZodInt): z.ZodType<number, number> =>
  z.coerce.number<number>().pipe(schema);

/** Reads a form's number field: "1,000", " 250 " and full-width digits. Empty is undefined. */
export function typedNumber(typed: string): number | undefined {
  const plain = typed
    .normalize('NFKC')
    .trim()
    .replace(/[, ](?=\d{3}(\D|$))/g, '');
  if (plain === '') return undefined;
  return /^-?\d+$/.test(plain) ? Number(plain) : NaN;
}
