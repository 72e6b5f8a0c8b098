import { addMonths, earlierOf, monthOf, monthPeriod, type IsoDate } from './dates';

export const SCHOOL_LEVELS = ['elem', 'middle', 'high'] as const;
export type SchoolLevel = (typeof SCHOOL_LEVELS)[number];

export const ROLES = ['student', 'teacher', 'admin'] as const;
export type Role = (typeof ROLES)[number];

export const topGrade = (level: SchoolLevel): number => (level === 'elem' ? 6 : 3);

/** A birth year cannot tell 13 from 14, so both need a guardian's consent. */
export const needsGuardianConsent = (birthYear: number, thisYear: number): boolean =>
  thisYear - birthYear <= 14;

/** Six months after the last new school year was started. */
export function earliestNewYear(lastStartedOn: IsoDate): IsoDate {
  const month = addMonths(monthOf(lastStartedOn), 6);
  return earlierOf(`${month}${lastStartedOn.slice(7)}`, monthPeriod(month).through);
}
