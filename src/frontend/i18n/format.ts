import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

interface SeatParts {
  grade?: number | null;
  classNo?: number | null;
  number?: number | null;
}

/** Dates are `YYYY-MM-DD` and never shift with the device's zone. */
export interface Formats {
  /** 3월 8일 · Mar 8 */
  day(date: string): string;
  /** 3월 8일 월요일 · Monday, March 8 */
  dayLong(date: string): string;
  /** 2027년 3월 8일 · Mar 8, 2027 */
  dayWithYear(date: string): string;
  /** 3. 8. · 3/8 */
  dayNumeric(date: string): string;
  /** 월 · Mon */
  weekday(date: string): string;
  /** 2027년 3월 · March 2027, from `YYYY-MM` or a date. */
  month(month: string): string;
  /** 3월 8일 오후 4:00 · Mar 8, 4:00 PM */
  instant(at: string | number | Date, timeZone: string): string;
  number(value: number, decimals?: number): string;
  /** A rate from 0 to 1. */
  percent(rate: number): string;
  /** 1,200P */
  points(amount: number): string;
  /** +100P */
  pointsChange(amount: number): string;
  /** As much of "3학년 2반 14번" as is known. */
  seat(seat: SeatParts): string;
}

// Building an Intl formatter costs far more than using one, and lists format every row.
const dateFormatters = new Map<string, Intl.DateTimeFormat>();

function formatDate(language: string, at: Date, options: Intl.DateTimeFormatOptions): string {
  const key = language + JSON.stringify(options);
  const formatter = dateFormatters.get(key) ?? new Intl.DateTimeFormat(language, options);
  dateFormatters.set(key, formatter);
  return formatter.format(at);
}

export function formatsFor(language: string, t: TFunction): Formats {
  const calendar =
    (options: Intl.DateTimeFormatOptions) =>
    (date: string): string =>
      formatDate(language, new Date(`${date}T00:00:00Z`), { ...options, timeZone: 'UTC' });
  const number = (value: number, decimals = 0): string =>
    value.toLocaleString(language, { maximumFractionDigits: decimals });
  const points = (amount: number): string => t('common.points', { amount: number(amount) });

  return {
    day: calendar({ month: 'short', day: 'numeric' }),
    dayLong: calendar({ month: 'long', day: 'numeric', weekday: 'long' }),
    dayWithYear: calendar({ year: 'numeric', month: 'short', day: 'numeric' }),
    dayNumeric: calendar({ month: 'numeric', day: 'numeric' }),
    weekday: calendar({ weekday: 'short' }),
    month: (month) => calendar({ year: 'numeric', month: 'long' })(`${month.slice(0, 7)}-01`),
    instant: (at, timeZone) =>
      formatDate(language, new Date(at), {
        month: 'short',
        day: 'numeric',
        hour: 'numeric',
        minute: '2-digit',
        timeZone,
      }),
    number,
    percent: (rate) => `${number(rate * 100)}%`,
    points,
    pointsChange: (amount) => `${amount < 0 ? '−' : '+'}${points(Math.abs(amount))}`,
    seat: ({ grade, classNo, number: seatNo }) => {
      if (grade == null) return '';
      if (classNo == null) return t('common.seat.grade', { grade });
      if (seatNo == null) return t('common.seat.gradeClass', { grade, classNo });
      return t('common.seat.full', { grade, classNo, number: seatNo });
    },
  };
}

export function useFormats(): Formats {
  const { t, i18n } = useTranslation();
  return useMemo(() => formatsFor(i18n.language, t), [i18n.language, t]);
}
