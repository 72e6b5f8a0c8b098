import { withCheck, type Attendance, type Standing } from '@/domain/attendance';
import { buildCalendar } from '@/domain/calendar';
import type { DateSpan } from '@/domain/dates';
import { publicHolidays } from '@/domain/holidays';

const ALWAYS: DateSpan[] = [{ from: '2025-01-01', through: null }];

export interface Situation {
  checked?: string[];
  closed?: string[];
  seats?: DateSpan[];
  ruled?: DateSpan[];
}

/** A student of a Korean school that has had rules all along, seated since 2027-03-08. */
export function standingOn(
  today: string,
  {
    checked = [],
    closed = [],
    seats = [{ from: '2027-03-08', through: null }],
    ruled = ALWAYS,
  }: Situation = {},
): Standing {
  const own = closed.map((date) => ({ date, reason: 'closure' as const, label: 'Snow' }));
  const unmarked: Attendance = { seats, since: seats[0]!.from, marks: '' };
  return {
    today,
    calendar: buildCalendar([...publicHolidays('KR'), ...own], ruled),
    attendance: checked.reduce(withCheck, unmarked),
  };
}

/** Dates of March 2027, in which the 8th is a Monday. */
export const march = (...days: number[]) =>
  days.map((day) => `2027-03-${String(day).padStart(2, '0')}`);
