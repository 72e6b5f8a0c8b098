import { expect, test } from 'vitest';
import { addDays } from '@/domain/dates';
import {
  backendForFile,
  close,
  doCheck,
  FRI,
  MON,
  refusal,
  reopen,
  SUN,
  THU,
  TUE,
  WED,
  type Person,
} from '../support/harness';

const backend = await backendForFile();

const days = async (person: Person, from: string, to: string) =>
  (await person.call('calendar', { query: { from, to } })).items;
const reasons = async (person: Person, from: string, to: string) =>
  (await days(person, from, to)).map(({ reason }) => reason ?? '-').join(' ');

test('a range is closed in one action; weekends and public holidays still give the reason', async () => {
  const { admin, student } = await backend.schoolWithStudent();
  await admin.call('closeDays', {
    params: { date: '2027-02-05' },
    body: { kind: 'vacation', label: '겨울방학', through: '2027-02-10' },
  });
  expect(await reasons(student, '2027-02-04', '2027-02-11')).toBe(
    '- vacation weekend weekend publicHoliday publicHoliday vacation -',
  );
  expect(await days(student, '2027-02-09', '2027-02-11')).toMatchObject([
    { date: '2027-02-09', schoolDay: false, label: '대체공휴일(설날)' },
    { date: '2027-02-10', schoolDay: false, label: '겨울방학' },
    { date: '2027-02-11', schoolDay: true },
  ]);
});

test('an entry can be edited, and part of a range reopened', async () => {
  const { admin } = await backend.newSchool();
  await close(admin, MON, FRI);
  await admin.call('closeDays', {
    params: { date: FRI },
    body: { kind: 'publicHoliday', label: '임시공휴일' },
  });
  await reopen(admin, TUE, WED);
  expect(await reasons(admin, MON, FRI)).toBe('closure - - closure publicHoliday');
});

test('only what the school closed can be reopened, and only for that school', async () => {
  const [{ admin }, other] = [await backend.newSchool(), await backend.newSchool()];
  await close(other.admin, '2027-03-02');
  await reopen(admin, '2027-02-28', '2027-03-02');
  expect(await reasons(admin, '2027-02-28', '2027-03-02')).toBe('weekend publicHoliday -');
  expect(await reasons(other.admin, '2027-03-02', '2027-03-02')).toBe('closure');
});

test('the preview counts the school days that change and their checks, and changes nothing', async () => {
  const { school, admin, student } = await backend.schoolWithStudent();
  await doCheck(await school.addStudent({ grade: 4 }));
  await backend.checkOn(student, [MON, TUE, WED]);
  await close(admin, WED, THU);
  const preview = (change: 'close' | 'reopen', date: string, through?: string) =>
    admin.call('previewCalendarChange', { params: { date }, query: { change, through } });
  expect(await preview('close', MON, SUN)).toEqual({ schoolDays: 3, checks: 3 });
  expect(await preview('reopen', MON, SUN)).toEqual({ schoolDays: 2, checks: 1 });
  expect(await preview('close', '2027-03-01')).toEqual({ schoolDays: 0, checks: 0 });
  expect(await reasons(admin, MON, FRI)).toBe('- - closure closure -');
});

test('closing a day afterwards keeps its checks and points, and stops counting it', async () => {
  const { admin, student } = await backend.schoolWithStudent();
  await backend.checkOn(student, [MON, TUE]);
  await close(admin, TUE);
  expect(await student.call('me')).toMatchObject({ points: 200, streak: 1 });
  expect((await student.call('growth')).trend.at(-1)).toEqual({ date: TUE, score: 100 });
});

test('a span is at most 400 days and cannot run backwards', async () => {
  const { admin } = await backend.newSchool();
  await close(admin, MON, addDays(MON, 399));
  expect(await days(admin, MON, addDays(MON, 399))).toHaveLength(400);
  for (const through of [addDays(MON, 400), addDays(MON, -1)]) {
    expect(await refusal(days(admin, MON, through))).toMatchObject({
      code: 'invalid',
      field: 'to',
    });
    expect(await refusal(close(admin, MON, through))).toMatchObject({
      code: 'invalid',
      field: 'through',
    });
    expect(await refusal(reopen(admin, MON, through))).toMatchObject({
      code: 'invalid',
      field: 'through',
    });
  }
});

test.each([
  [MON, false],
  ['2090-01-02', true],
])('on %s the admin’s warning about holiday data is %s', async (date, missing) => {
  backend.setTime(date);
  const { admin } = await backend.newSchool();
  expect((await admin.call('dashboard')).admin?.holidayDataMissing).toBe(missing);
  expect(
    (await admin.call('calendar', { query: { from: date, to: date } })).holidayDataMissing,
  ).toBe(missing);
});
