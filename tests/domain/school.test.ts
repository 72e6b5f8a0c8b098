import { expect, test } from 'vitest';
import { LIMITS } from '@/contract/limits';
import { canonicalRegion } from '@/domain/regions';
import { earliestNewYear, needsGuardianConsent, SCHOOL_LEVELS, topGrade } from '@/domain/school';
import { LANGUAGES, starterRules } from '@/domain/starterRules';

test('elementary schools have six grades, the others three', () => {
  expect(SCHOOL_LEVELS.map(topGrade)).toEqual([6, 3, 3]);
});

test('consent is needed through the year in which a child turns 14', () => {
  expect([2014, 2013, 2012].map((year) => needsGuardianConsent(year, 2027))).toEqual([
    true,
    true,
    false,
  ]);
});

test('six months after the end of a month is the end of a shorter one', () => {
  expect(['2027-03-02', '2027-08-31', '2026-08-30'].map(earliestNewYear)).toEqual([
    '2027-09-02',
    '2028-02-29',
    '2027-02-28',
  ]);
});

test('every spelling of a region is the same region', () => {
  expect(new Set(['Seoul', 'SEOUL', '서울', '서울시', '서울특별시'].map(canonicalRegion))).toEqual(
    new Set(['Seoul']),
  );
  expect(canonicalRegion('Lisbon')).toBe('Lisbon');
});

test.each(SCHOOL_LEVELS)('the %s starter set has M, R and S in each of four places', (level) => {
  for (const language of LANGUAGES) {
    const places = starterRules(level, language);
    expect(places.map(({ rules }) => rules.map(({ value }) => value).join(''))).toEqual([
      'MRS',
      'MRS',
      'MRS',
      'MRS',
    ]);
    for (const { text } of places.flatMap(({ rules }) => rules)) {
      expect(text.length).toBeLessThanOrEqual(LIMITS.ruleText);
      expect(/[가-힣]/.test(text)).toBe(language === 'ko');
    }
  }
});
