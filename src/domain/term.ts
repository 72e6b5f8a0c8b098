import { streaksOf, withCheck, type Attendance, type Standing } from './attendance';
import { buildCalendar, type ClosedDay } from './calendar';
import { spanCovers, type DateSpan, type IsoDate, type Period } from './dates';
import { publicHolidays, type HolidaySet } from './holidays';

/** What a device needs to work out days, the week and reminders with no connection. */
export interface Term extends Period {
  holidays: HolidaySet;
  /** Every closed weekday in the period. */
  closed: ClosedDay[];
  ruledSpans: DateSpan[];
  attendance: Attendance;
  /** Mondays of the period's weeks whose bonus has been paid. */
  paidWeeks: IsoDate[];
  /** The streak as the period began. The device lacks the older calendar to count it. */
  streakBefore: number;
}

/** The server's days rule inside the term, the bundled holidays beyond it. Queued checks count. */
export function standingFromTerm(term: Term, today: IsoDate, queuedDates: IsoDate[]): Standing {
  const beyond = publicHolidays(term.holidays).filter(({ date }) => !spanCovers(term, date));
  return {
    calendar: buildCalendar([...term.closed, ...beyond], term.ruledSpans),
    attendance: queuedDates.reduce(withCheck, term.attendance),
    today,
  };
}

export const streakInTerm = (term: Term, standing: Standing): number =>
  streaksOf(standing, { from: term.from, through: standing.today }, term.streakBefore).current;
