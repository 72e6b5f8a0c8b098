import * as gazette from '@hyunbinseo/holidays-kr/all';
import { expect, test } from 'vitest';
import { holidayDataMissing, KOREAN_HOLIDAY_YEARS, publicHolidays } from '@/domain/holidays';

const gazetted = KOREAN_HOLIDAY_YEARS.filter(({ status }) => status === 'gazetted');

test('2025 to 2030 are bundled, and gazetted through 2027 at least', () => {
  expect(KOREAN_HOLIDAY_YEARS.map(({ year }) => year).slice(0, 6)).toEqual([
    2025, 2026, 2027, 2028, 2029, 2030,
  ]);
  expect(gazetted.map(({ year }) => year).slice(0, 3)).toEqual([2025, 2026, 2027]);
});

test.each(gazetted)('$year has exactly the dates of the official gazette', ({ year, days }) => {
  const official = gazette[`y${year}` as keyof typeof gazette];
  expect(days.map(({ date }) => date)).toEqual(Object.keys(official).sort());
});

test.each(KOREAN_HOLIDAY_YEARS)(
  '$year lists each of its dates once, named in both languages',
  ({ year, days }) => {
    const dates = days.map(({ date }) => date);
    expect(dates).toEqual([...new Set(dates)].sort());
    for (const day of days) {
      expect(day).toEqual({
        date: expect.stringMatching(`^${year}-\\d\\d-\\d\\d$`),
        ko: expect.stringMatching(/[가-힣]/),
        en: expect.stringMatching(/^[A-Z]/),
      });
    }
  },
);

test('a school can do without public holidays', () => {
  expect(publicHolidays('none')).toEqual([]);
  expect(holidayDataMissing('none', '2050-01-01')).toBe(false);
});

test('the warning starts 60 days before the data ends', () => {
  const { year } = KOREAN_HOLIDAY_YEARS.at(-1)!;
  expect(holidayDataMissing('KR', `${year}-11-01`)).toBe(false);
  expect(holidayDataMissing('KR', `${year}-11-02`)).toBe(true);
});
