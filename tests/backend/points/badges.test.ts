import { expect, test } from 'vitest';
import { datesIn } from '@/domain/dates';
import {
  backendForFile,
  close,
  draftCheck,
  MON,
  reopen,
  switchRule,
  type Person,
} from '../support/harness';

const backend = await backendForFile();

// These weeks have no public holiday.
const DAYS = datesIn({ from: MON, through: '2027-04-30' }).filter((_, index) => index % 7 < 5);

const shelfOf = async (student: Person) =>
  (await student.call('growth')).badges.map(({ type }) => type).sort();

/** For each badge, which of the checks earned it, counting from 1. */
const earnedAt = (results: { badges: string[] }[]) =>
  results.flatMap(({ badges }, index) => badges.map((type) => `${index + 1}:${type}`));

test('each of the six is earned once, by the check that completes it', async () => {
  const { student } = await backend.schoolWithStudent();
  const results = await backend.checkOn(student, DAYS.slice(0, 31));
  expect(earnedAt(results)).toEqual([
    '7:streak7',
    '10:perfect10',
    '20:catM',
    '20:catR',
    '20:catS',
    '30:streak30',
  ]);
  expect(await shelfOf(student)).toHaveLength(6);
});

test('the ten all-O checks need not be in a row', async () => {
  const { student } = await backend.schoolWithStudent();
  await backend.checkOn(student, DAYS.slice(0, 5));
  await backend.checkOn(student, DAYS.slice(6, 8), 'OOX');
  expect(earnedAt(await backend.checkOn(student, DAYS.slice(9, 15)))).toEqual(['5:perfect10']);
});

test('a category badge takes the latest 20 checks that asked the category', async () => {
  const { school, admin, student } = await backend.schoolWithStudent();
  const safety = school.ruleIds[2]!;
  const results = await backend.checkOn(student, DAYS.slice(0, 3), 'XOO');
  await switchRule(admin, safety, false);
  results.push(...(await backend.checkOn(student, DAYS.slice(3, 7), 'OO')));
  await switchRule(admin, safety, true);
  results.push(...(await backend.checkOn(student, DAYS.slice(7, 25))));
  // M is 85 over the first 20 and exactly 90 a day later. S was not asked on four days.
  expect(earnedAt(results).filter((badge) => badge.includes('cat'))).toEqual([
    '20:catR',
    '21:catM',
    '24:catS',
  ]);
});

test('a late sync that completes a streak earns its badge', async () => {
  const { student } = await backend.schoolWithStudent();
  await backend.checkOn(student, [...DAYS.slice(0, 5), DAYS[6]!]);
  const body = { ...(await draftCheck(student)), date: DAYS[5]!, queued: true };
  expect(await student.call('submitCheck', { body })).toMatchObject({
    streak: 7,
    badges: ['streak7'],
  });
});

test('so does a calendar edit, even for a streak that has since ended, and it is never taken back', async () => {
  const { admin, student } = await backend.schoolWithStudent();
  await backend.checkOn(student, [...DAYS.slice(0, 3), ...DAYS.slice(4, 8)]);
  backend.setTime(DAYS[15]!);
  expect(await shelfOf(student)).toEqual([]);
  await close(admin, DAYS[3]!);
  expect(await shelfOf(student)).toEqual(['streak7']);
  await reopen(admin, DAYS[3]!);
  expect(await shelfOf(student)).toEqual(['streak7']);
});
