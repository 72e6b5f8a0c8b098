import type { CalendarDay } from '@/contract/calls/calendar';
import type { Closing, ClosureKind } from '@/domain/calendar';
import {
  addDays,
  addMonths,
  earlierOf,
  laterOf,
  type IsoDate,
  type IsoMonth,
  type Period,
} from '@/domain/dates';

export type OwnEntry = NonNullable<CalendarDay['entry']>;

/** Consecutive days that are closed for the same reason. */
export interface DaysOff extends Period, Closing {
  reason: ClosureKind;
  /** Set where the school entered them itself, and so may change them. */
  entry?: OwnEntry;
}

type Cause = Omit<DaysOff, keyof Period>;

function runsOf(days: CalendarDay[], causeOf: (day: CalendarDay) => Cause | undefined): DaysOff[] {
  const runs: DaysOff[] = [];
  for (const day of days) {
    const cause = causeOf(day);
    if (!cause) continue;
    const last = runs.at(-1);
    const goesOn =
      last?.through === addDays(day.date, -1) &&
      last.reason === cause.reason &&
      last.label === cause.label;
    if (goesOn) last.through = day.date;
    else runs.push({ ...cause, from: day.date, through: day.date });
  }
  return runs;
}

const ownCause = ({ entry }: CalendarDay): Cause | undefined =>
  entry && { reason: entry.kind, label: entry.label, entry };

function nationalCause({ reason, label, labelEn, entry }: CalendarDay): Cause | undefined {
  const enteredBySchool = entry?.kind === reason && entry?.label === label && !labelEn;
  return reason === 'publicHoliday' && !enteredBySchool ? { reason, label, labelEn } : undefined;
}

/** A vacation stays one run across the weekends and public holidays inside it. */
export const daysOffIn = (days: CalendarDay[]): DaysOff[] =>
  [...runsOf(days, ownCause), ...runsOf(days, nationalCause)].sort((a, b) =>
    a.from.localeCompare(b.from),
  );

export const overlaps = (a: Period, b: Period): boolean =>
  a.from <= b.through && b.from <= a.through;

/** The first tap picks a day, the second makes it a range, and a third starts again. */
export function afterTap(picked: Period | undefined, date: IsoDate): Period | undefined {
  if (!picked || picked.from !== picked.through) return { from: date, through: date };
  if (picked.from === date) return undefined;
  return { from: earlierOf(picked.from, date), through: laterOf(picked.from, date) };
}

const MARGIN_DAYS = 150;

/** The month's quarter and five months either side, so that a long vacation is seen whole. */
export function spanAround(month: IsoMonth): { from: IsoDate; to: IsoDate } {
  const first = addMonths(month, -((Number(month.slice(5)) - 1) % 3));
  return {
    from: addDays(`${first}-01`, -MARGIN_DAYS),
    to: addDays(`${addMonths(first, 3)}-01`, MARGIN_DAYS),
  };
}
