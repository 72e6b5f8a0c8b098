/** A calendar date written `YYYY-MM-DD`. These compare correctly as strings. */
export type IsoDate = string;
/** A calendar month written `YYYY-MM`. */
export type IsoMonth = string;
/** Days since 1970-01-01, for loops over years of history. */
export type DayNumber = number;

/** Both ends are included; a null end means that it goes on. */
export interface DateSpan {
  from: IsoDate;
  through: IsoDate | null;
}

export interface Period {
  from: IsoDate;
  through: IsoDate;
}

const MS_PER_DAY = 86_400_000;

export const toDayNumber = (date: IsoDate): DayNumber => Date.parse(date) / MS_PER_DAY;

export const toIsoDate = (day: DayNumber): IsoDate =>
  new Date(day * MS_PER_DAY).toISOString().slice(0, 10);

export const addDays = (date: IsoDate, days: number): IsoDate =>
  toIsoDate(toDayNumber(date) + days);

/** Monday is 0 and Sunday is 6. Day 0 was a Thursday. */
export const weekdayOf = (day: DayNumber): number => (day + 3) % 7;

export const mondayOf = (date: IsoDate): IsoDate => addDays(date, -weekdayOf(toDayNumber(date)));

export const weekOf = (date: IsoDate): Period => {
  const from = mondayOf(date);
  return { from, through: addDays(from, 6) };
};

export const earlierOf = (a: IsoDate, b: IsoDate): IsoDate => (a < b ? a : b);
export const laterOf = (a: IsoDate, b: IsoDate): IsoDate => (a > b ? a : b);

export const lengthInDays = ({ from, through }: Period): number =>
  toDayNumber(through) - toDayNumber(from) + 1;

export const lastDays = (count: number, today: IsoDate): Period => ({
  from: addDays(today, 1 - count),
  through: today,
});

export function datesIn(period: Period): IsoDate[] {
  const first = toDayNumber(period.from);
  return Array.from({ length: lengthInDays(period) }, (_, index) => toIsoDate(first + index));
}

export const mondaysIn = (period: Period): IsoDate[] => [...new Set(datesIn(period).map(mondayOf))];

export const monthOf = (date: IsoDate): IsoMonth => date.slice(0, 7);

export function addMonths(month: IsoMonth, months: number): IsoMonth {
  const first = new Date(`${month}-01`);
  first.setUTCMonth(first.getUTCMonth() + months);
  return first.toISOString().slice(0, 7);
}

export const monthPeriod = (month: IsoMonth): Period => ({
  from: `${month}-01`,
  through: addDays(`${addMonths(month, 1)}-01`, -1),
});

export const spanCovers = (span: DateSpan, date: IsoDate): boolean =>
  span.from <= date && (span.through === null || date <= span.through);
