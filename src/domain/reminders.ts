import { hasChecked, type Standing } from './attendance';
import { isSchoolDay, nextSchoolDay } from './calendar';
import type { IsoDate } from './dates';
import { instantAt } from './schoolTime';

export const REMINDER_HOUR = 16;
const MOST_PLANNED = 30;

export interface Reminder {
  date: IsoDate;
  at: Date;
}

/** One reminder for each school day from today on that has no check. Today's time may have passed. */
export function planReminders(standing: Standing, timeZone: string): Reminder[] {
  const { calendar, attendance, today } = standing;
  const reminders: Reminder[] = [];
  let date = isSchoolDay(calendar, today) ? today : nextSchoolDay(calendar, today);
  while (reminders.length < MOST_PLANNED) {
    if (!hasChecked(attendance, date))
      reminders.push({ date, at: instantAt(date, REMINDER_HOUR, timeZone) });
    date = nextSchoolDay(calendar, date);
  }
  return reminders;
}
