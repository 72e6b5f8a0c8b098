import { describe, expect, test } from 'vitest';
import { issueOperatorResetCode, makeAdmin } from '@/backend/accounts/operator';
import {
  about,
  backendForFile,
  join,
  outcomes,
  refused,
  times,
  TUE,
  type Person,
} from '../support/harness';

const backend = await backendForFile();
const NEW_PASSWORD = 'a new password';
const WRONG = '400 wrong_reset_code';

const reset = ({ email, code }: { email: string; code: string }) =>
  backend.anyone('resetPassword', { body: { email, code, password: NEW_PASSWORD } });
const issue = (teacher: Person, student: Person) =>
  teacher.call('issueStudentResetCode', about(student));

test('a teacher’s code sets a new password once, and ends the account’s sessions', async () => {
  const { school, student } = await backend.schoolWithStudent();
  const issued = await issue(await school.addTeacher(), student);
  await student.call('me');
  const { user } = await reset({
    ...issued,
    code: `${issued.code.slice(0, 4)} ${issued.code.slice(4)}`,
  });
  expect(user).toMatchObject({ id: student.id, schoolId: school.id });
  expect(await refused(student.call('me'))).toBe('401 unauthenticated');
  expect(await refused(backend.signIn(student))).toBe('401 wrong_credentials');
  await backend.signIn(student, NEW_PASSWORD);
  expect(await refused(reset(issued))).toBe(WRONG);
});

test('a code opens only its own account, and only until another is issued', async () => {
  const { school, admin, student } = await backend.schoolWithStudent();
  const classmate = await school.addStudent();
  const first = await issue(admin, student);
  await issue(admin, classmate);
  expect(await refused(reset({ ...first, email: classmate.email }))).toBe(WRONG);
  await issue(admin, student);
  expect(await refused(reset(first))).toBe(WRONG);
});

test('a code expires in 24 hours', async () => {
  const { school, admin, student } = await backend.schoolWithStudent();
  const [inTime, tooLate] = [
    await issue(admin, student),
    await issue(admin, await school.addStudent()),
  ];
  backend.setTime(TUE, '09:59:59');
  await backend.runJob('cleanUp');
  await reset(inTime);
  backend.setTime(TUE, '10:00:00');
  expect(await refused(reset(tooLate))).toBe(WRONG);
});

test('a code dies when its holder leaves, so an old school cannot follow them into a new one', async () => {
  const { admin, student } = await backend.schoolWithStudent();
  const issued = await issue(admin, student);
  await student.call('leaveSchool');
  await join(student, await backend.newSchool());
  expect(await refused(reset(issued))).toBe(WRONG);
  expect(await refused(issue(admin, student))).toBe('403 forbidden');
});

test('using a code clears the guessing limit, which never ended the open session', async () => {
  const { admin, student } = await backend.schoolWithStudent();
  await outcomes(times(10, () => backend.signIn(student, 'wrong')));
  expect(await refused(backend.signIn(student))).toBe('429 too_many_attempts');
  await student.call('me');
  await reset(await issue(admin, student));
  await backend.signIn(student, NEW_PASSWORD);
});

test('admins issue codes to approved teachers only, and a promotion ends the code', async () => {
  const school = await backend.newSchool();
  const teacher = await school.addTeacher();
  const issueTo = (person: Person) => school.admin.call('issueStaffResetCode', about(person));
  for (const person of [
    school.admin,
    await school.addTeacher('admin'),
    await school.addTeacher('pending'),
  ]) {
    expect(await refused(issueTo(person))).toBe('403 forbidden');
    expect(await refused(issue(teacher, person))).toBe('403 forbidden');
  }
  await reset(await issueTo(teacher));
  const issued = await issueTo(teacher);
  await school.admin.call('changeStaff', { ...about(teacher), body: { role: 'admin' } });
  expect(await refused(reset(issued))).toBe(WRONG);
});

describe('the operator', () => {
  test('issues a code for any account, even one locked by guesses', async () => {
    for (const person of [(await backend.newSchool()).admin, await backend.signUp('student')]) {
      await outcomes(times(10, () => reset({ email: person.email, code: '00000000' })));
      expect(
        (await reset(await issueOperatorResetCode(backend.services, person.email))).user.id,
      ).toBe(person.id);
    }
  });

  test('makes any teacher of a school an admin', async () => {
    const pending = await (await backend.newSchool({ name: 'Hanbit' })).addTeacher('pending');
    expect(await makeAdmin(backend.services, pending.email)).toBe('Hanbit');
    expect(await pending.call('me')).toMatchObject({ role: 'admin', status: 'active' });
  });

  test('is told when that cannot be done', async () => {
    for (const { email } of [
      (await backend.schoolWithStudent()).student,
      await backend.signUp('teacher'),
    ]) {
      await expect(makeAdmin(backend.services, email)).rejects.toMatchObject({
        failure: { code: 'forbidden' },
      });
    }
    await expect(
      issueOperatorResetCode(backend.services, 'nobody@example.com'),
    ).rejects.toMatchObject({ failure: { code: 'not_found' } });
  });
});
