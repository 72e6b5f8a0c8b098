import { expect, test } from 'vitest';
import { i18n } from '@/frontend/i18n';
import { formatsFor } from '@/frontend/i18n/format';
import { en } from '@/frontend/i18n/locales/en';
import { ko } from '@/frontend/i18n/locales/ko';

const flatten = (texts: object, prefix = ''): [string, string][] =>
  Object.entries(texts).flatMap(([key, text]) =>
    typeof text === 'string'
      ? [[prefix + key, text] as [string, string]]
      : flatten(text, `${prefix}${key}.`),
  );

const blanks = (text: string) => new Set(text.match(/{{\w+}}/g));

test('English fills in the same values as Korean', () => {
  const english = new Map(flatten(en));
  for (const [key, korean] of flatten(ko))
    expect(blanks(english.get(key)!), key).toEqual(blanks(korean));
});

test('Korean adds no title to a teacher’s nickname, which usually ends in one', () => {
  for (const [key, text] of flatten({ staff: ko.staff, reset: ko.students.reset }))
    expect(text, key).not.toMatch(/{{nickname}} (선생)?님/);
});

test('dates keep their day, and instants take the school’s zone', () => {
  const korean = formatsFor('ko', i18n.getFixedT('ko'));
  const english = formatsFor('en', i18n.getFixedT('en'));
  expect(korean.dayLong('2027-03-08')).toBe('3월 8일 월요일');
  expect(korean.month('2027-01')).toBe('2027년 1월');
  expect(english.instant('2027-03-07T23:30:00Z', 'Asia/Seoul')).toMatch(/^Mar 8, 8:30\sAM$/);
  expect(english.pointsChange(-1250)).toBe('−1,250P');
  expect(korean.seat({ grade: 3, classNo: null })).toBe('3학년');
});
