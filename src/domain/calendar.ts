import {
  toDayNumber,
  toIsoDate,
  weekdayOf,
  type DateSpan,
  type DayNumber,
  type IsoDate,
  type Period,
} from './dates';

export const CLOSURE_KINDS = ['vacation', 'closure', 'publicHoliday'] as const;
export type ClosureKind = (typeof CLOSURE_KINDS)[number];

export const CLOSED_REASONS = ['weekend', ...CLOSURE_KINDS, 'noRules'] as const;
export type ClosedReason = (typeof CLOSED_REASONS)[number];

/** Why a day is closed. Only bundled holidays have a second, English label. */
export interface Closing {
  reason: ClosedReason;
  label?: string;
  labelEn?: string;
}

export interface ClosedDay extends Closing {
  date: IsoDate;
}

type DayRange = readonly [first: DayNumber, last: DayNumber];

export interface SchoolCalendar {
  closed: ReadonlyMap<DayNumber, Closing>;
  /** The days on which the school had an active rule at some moment. */
  ruled: readonly DayRange[];
}

const toRange = ({ from, through }: DateSpan): DayRange => [
  toDayNumber(from),
  through === null ? Infinity : toDayNumber(through),
];

const within = (ranges: readonly DayRange[], day: DayNumber): boolean =>
  ranges.some((range) => range[0] <= day && day <= range[1]);

/** Where a date is listed twice, the first entry gives the reason. */
export function buildCalendar(closedDays: ClosedDay[], ruledSpans: DateSpan[]): SchoolCalendar {
  const closed = new Map<DayNumber, Closing>();
  for (const { date, ...closing } of closedDays) {
    const day = toDayNumber(date);
    if (!closed.has(day)) closed.set(day, closing);
  }
  return { closed, ruled: ruledSpans.map(toRange) };
}

const WEEKEND: Closing = { reason: 'weekend' };

const closingOfDay = (calendar: SchoolCalendar, day: DayNumber): Closing | undefined =>
  weekdayOf(day) >= 5 ? WEEKEND : calendar.closed.get(day);

/** Undefined on a school day. */
export const closingOn = (calendar: SchoolCalendar, date: IsoDate): Closing | undefined =>
  closingOfDay(calendar, toDayNumber(date));

export const isSchoolDay = (calendar: SchoolCalendar, date: IsoDate): boolean =>
  closingOn(calendar, date) === undefined;

export function nextSchoolDay(calendar: SchoolCalendar, after: IsoDate): IsoDate {
  let day = toDayNumber(after) + 1;
  while (closingOfDay(calendar, day)) day += 1;
  return toIsoDate(day);
}

/**
 * The days of a period that count for someone who held these seats: school days with a seat,
 * less past days without a rule. Bonus, streak and participation all rest on this.
 */
export function countedDays(
  calendar: SchoolCalendar,
  seats: DateSpan[],
  period: Period,
  today: IsoDate,
): DayNumber[] {
  const seated = seats.map(toRange);
  const todayNumber = toDayNumber(today);
  const last = toDayNumber(period.through);
  const days: DayNumber[] = [];
  for (let day = toDayNumber(period.from); day <= last; day += 1) {
    if (closingOfDay(calendar, day) || !within(seated, day)) continue;
    if (day >= todayNumber || within(calendar.ruled, day)) days.push(day);
  }
  return days;
}

/** The spans with active rules, after a rule change made today. */
export function updateRuledSpans(spans: DateSpan[], hasRules: boolean, today: IsoDate): DateSpan[] {
  const last = spans.at(-1);
  const earlier = spans.slice(0, -1);
  if (last?.through === null) return hasRules ? spans : [...earlier, { ...last, through: today }];
  if (!hasRules) return spans;
  return last?.through === today
    ? [...earlier, { ...last, through: null }]
    : [...spans, { from: today, through: null }];
}
