import { countedDays, type SchoolCalendar } from './calendar';
import { toDayNumber, type DateSpan, type DayNumber, type IsoDate, type Period } from './dates';

/** When a student held a seat and when they checked. */
export interface Attendance {
  seats: DateSpan[];
  since: IsoDate;
  /** One character a day from `since`: "1" for a check. Days past its end have none. */
  marks: string;
}

/** One student against their school's calendar, as of a date. */
export interface Standing {
  calendar: SchoolCalendar;
  attendance: Attendance;
  today: IsoDate;
}

function checkedTest({ since, marks }: Attendance): (day: DayNumber) => boolean {
  const first = toDayNumber(since);
  return (day) => marks[day - first] === '1';
}

export const hasChecked = (attendance: Attendance, date: IsoDate): boolean =>
  checkedTest(attendance)(toDayNumber(date));

export function withCheck(attendance: Attendance, date: IsoDate): Attendance {
  const index = toDayNumber(date) - toDayNumber(attendance.since);
  if (index < 0) return attendance;
  const marks = attendance.marks.padEnd(index, '0');
  return { ...attendance, marks: `${marks.slice(0, index)}1${marks.slice(index + 1)}` };
}

/** The counted days of a period, and those among them that have no check. */
export function takingPart(
  { calendar, attendance, today }: Standing,
  period: Period,
): { counted: DayNumber[]; unchecked: DayNumber[] } {
  const counted = countedDays(calendar, attendance.seats, period, today);
  const checked = checkedTest(attendance);
  return { counted, unchecked: counted.filter((day) => !checked(day)) };
}

export interface Streaks {
  current: number;
  longest: number;
}

/** Over the whole history, or over part of it with the streak carried into that part. */
export function streaksOf(
  { calendar, attendance, today }: Standing,
  history: Period = { from: attendance.since, through: today },
  carried = 0,
): Streaks {
  const checked = checkedTest(attendance);
  const todayNumber = toDayNumber(today);
  let current = carried;
  let longest = carried;
  for (const day of countedDays(calendar, attendance.seats, history, today)) {
    if (checked(day)) current += 1;
    else if (day !== todayNumber) current = 0;
    longest = Math.max(longest, current);
  }
  return { current, longest };
}
