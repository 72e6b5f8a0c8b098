import { expect, test } from 'vitest';
import { addDays } from '@/domain/dates';
import { about, backendForFile, MON, PASSWORD, refusal, refused } from '../support/harness';
import { dumpTables } from '../support/tables';

const backend = await backendForFile();

test('a new account belongs to no school', async () => {
  const { call, id } = await backend.signUp('student', { nickname: '민지' });
  expect(await call('me')).toMatchObject({
    id,
    role: 'student',
    status: 'unjoined',
    schoolId: null,
    nickname: '민지',
    grade: null,
    classNo: null,
    number: null,
    points: 0,
    streak: 0,
  });
  expect((await call('rename', { body: { nickname: '민지2' } })).nickname).toBe('민지2');
});

test('consent is needed up to 14 by birth year, whichever role is picked, and recorded only then', async () => {
  for (const role of ['student', 'teacher'] as const) {
    expect(await refused(backend.signUp(role, { birthYear: 2013, guardianConfirmed: false }))).toBe(
      '400 consent_required',
    );
  }
  const school = await backend.newSchool();
  const older = await backend.signUp('student', { birthYear: 2012, guardianConfirmed: false });
  await older.call('joinSchool', { body: { code: school.code, grade: 6, classNo: 1, number: 1 } });
  expect((await school.admin.call('student', about(older))).consentConfirmedAt).toBeNull();
  expect(
    (await school.admin.call('student', about(await school.addStudent()))).consentConfirmedAt,
  ).toBe(backend.now().toISOString());
});

test('a wrong password and an unknown e-mail get the same refusal', async () => {
  const person = await backend.signUp('teacher');
  const wrong = await refusal(backend.signIn(person, 'wrong'));
  expect(wrong).toMatchObject({ status: 401, code: 'wrong_credentials' });
  expect(await refusal(backend.signIn({ ...person, email: 'nobody@example.com' }))).toEqual(wrong);
});

test('signing out ends that session only', async () => {
  const phone = await backend.signUp('student');
  const tablet = await backend.signIn(phone);
  await tablet.call('signOut');
  expect(await refused(tablet.call('me'))).toBe('401 unauthenticated');
  expect((await phone.call('me')).id).toBe(phone.id);
});

test('a session lasts until 180 days without use', async () => {
  const used = await backend.signUp('student');
  const idle = await backend.signIn(used);
  backend.setTime(addDays(MON, 180), '09:59:59');
  await backend.runJob('cleanUp');
  await used.call('me');
  backend.setTime(addDays(MON, 181));
  expect(await refused(idle.call('me'))).toBe('401 unauthenticated');
  await backend.runJob('cleanUp');
  expect(
    await backend.query('select 1 from sessions where account_id = $1', [used.id]),
  ).toHaveLength(1);
  backend.setTime(addDays(MON, 359));
  expect((await used.call('me')).id).toBe(used.id);
});

test('changing the password needs the current one, and ends the other sessions', async () => {
  const phone = await backend.signUp('student');
  const tablet = await backend.signIn(phone);
  const change = (current: string) =>
    phone.call('changePassword', { body: { current, password: 'a new password' } });
  expect(await refusal(change('wrong'))).toMatchObject({
    code: 'wrong_credentials',
    field: 'current',
  });
  await change(PASSWORD);
  expect(await refused(tablet.call('me'))).toBe('401 unauthenticated');
  expect(await refused(backend.signIn(phone))).toBe('401 wrong_credentials');
  await phone.call('me');
  await backend.signIn(phone, 'a new password');
});

test('the database holds no password, session token or reset code', async () => {
  const { admin, student } = await backend.schoolWithStudent();
  const { code } = await admin.call('issueStudentResetCode', about(student));
  const dump = await dumpTables(backend);
  for (const secret of [PASSWORD, student.token])
    expect(JSON.stringify(dump)).not.toContain(secret);
  expect(dump['public.reset_codes']).toEqual([expect.not.stringContaining(code)]);
});
