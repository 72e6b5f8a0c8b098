import { hasChecked, takingPart, type Standing } from './attendance';
import { closingOn, type Closing } from './calendar';
import { datesIn, spanCovers, toDayNumber, weekOf, type IsoDate, type Period } from './dates';

export const DAY_STATES = [
  'checked',
  'today',
  'upcoming',
  'missed',
  'closed',
  'notJoined',
] as const;

export interface DayView extends Partial<Closing> {
  date: IsoDate;
  state: (typeof DAY_STATES)[number];
}

/** `due` is earned but not paid yet, as with a check that is still queued. */
export const BONUS_STATES = ['paid', 'due', 'withinReach', 'missed', 'noDays'] as const;

export interface WeekView {
  monday: IsoDate;
  /** Monday to Friday. */
  days: DayView[];
  bonus: (typeof BONUS_STATES)[number];
  /** Counted days from today on that still need a check. */
  daysToGo: number;
}

export function isBonusDue(standing: Standing, week: Period): boolean {
  if (!standing.attendance.seats.some((seat) => seat.through === null)) return false;
  const { counted, unchecked } = takingPart(standing, week);
  return counted.length > 0 && unchecked.length === 0;
}

export function describeDays(standing: Standing, period: Period): DayView[] {
  const { calendar, attendance, today } = standing;
  const counted = new Set(takingPart(standing, period).counted);
  return datesIn(period).map((date): DayView => {
    const closing = closingOn(calendar, date);
    if (hasChecked(attendance, date)) return { date, state: 'checked', ...closing };
    if (closing) return { date, state: 'closed', ...closing };
    if (!attendance.seats.some((seat) => spanCovers(seat, date)))
      return { date, state: 'notJoined' };
    if (!counted.has(toDayNumber(date))) return { date, state: 'closed', reason: 'noRules' };
    if (date === today) return { date, state: 'today' };
    return { date, state: date < today ? 'missed' : 'upcoming' };
  });
}

export function describeWeek(standing: Standing, paidMondays: IsoDate[]): WeekView {
  const week = weekOf(standing.today);
  const days = describeDays(standing, week).slice(0, 5);
  const daysToGo = days.filter(({ state }) => state === 'today' || state === 'upcoming').length;
  const view = (bonus: WeekView['bonus']): WeekView => ({
    monday: week.from,
    days,
    bonus,
    daysToGo,
  });

  if (paidMondays.includes(week.from)) return view('paid');
  if (isBonusDue(standing, week)) return view('due');
  if (days.some(({ state }) => state === 'missed')) return view('missed');
  return view(daysToGo > 0 ? 'withinReach' : 'noDays');
}
