import type { ClosedDay } from '../calendar';
import { addDays, type IsoDate } from '../dates';
import y2025 from './2025.json';
import y2026 from './2026.json';
import y2027 from './2027.json';
import y2028 from './2028.json';
import y2029 from './2029.json';
import y2030 from './2030.json';

export const HOLIDAY_SETS = ['KR', 'none'] as const;
export type HolidaySet = (typeof HOLIDAY_SETS)[number];

export const KOREAN_HOLIDAY_YEARS = [y2025, y2026, y2027, y2028, y2029, y2030];
const WARNING_DAYS = 60;

const koreanHolidays: ClosedDay[] = KOREAN_HOLIDAY_YEARS.flatMap(({ days }) =>
  days.map(({ date, ko, en }) => ({ date, reason: 'publicHoliday', label: ko, labelEn: en })),
);

export const publicHolidays = (set: HolidaySet): ClosedDay[] =>
  set === 'KR' ? koreanHolidays : [];

/** True when some of the coming 60 days fall in a year that is not bundled. */
export const holidayDataMissing = (set: HolidaySet, today: IsoDate): boolean =>
  set === 'KR' &&
  [today, addDays(today, WARNING_DAYS)].some(
    (date) => !KOREAN_HOLIDAY_YEARS.some(({ year }) => date.startsWith(`${year}-`)),
  );
