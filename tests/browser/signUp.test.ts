import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { PASSWORD } from '../support/backend';
import {
  choose,
  field,
  fillSignIn,
  fillSignUp,
  findSchool,
  pick,
  pickSeat,
} from './support/account';
import { button, press, see } from './support/page';
import { webApp } from './support/webApp';

const web = webApp();

const signedIn = async (email: string, password = PASSWORD) =>
  (await web.backend.anyone('signIn', { body: { email, password } })).user;

async function agree(page: Page) {
  await page.getByRole('checkbox', { name: 'I read this with my guardian' }).click();
  await page.getByRole('checkbox', { name: 'legal guardian' }).click();
  await press(page, 'Agree and create account');
}

test('acceptance 1: a teacher registers a school, sees its code and QR code, and is admin', async () => {
  const page = await web.open(null);
  const email = await fillSignUp(page, 'teacher', 1988);
  await press(page, 'Create account');
  await press(page, /^Register new school/);
  await field(page, 'School name').fill('Hanbit Elementary');
  await choose(page, 'Elementary');
  await pick(page, 'Region', 'Busan');
  await press(page, 'Register school');

  await page.getByRole('img', { name: 'QR code of the school code' }).waitFor();
  const { role, school } = await signedIn(email);
  expect(role).toBe('admin');
  expect(school).toMatchObject({
    name: 'Hanbit Elementary',
    region: 'Busan',
    timeZone: 'Asia/Seoul',
    code: expect.stringMatching(/^\d{6}$/),
  });
  await see(page, `${school!.code!.slice(0, 3)} ${school!.code!.slice(3)}`);
});

test('acceptance 2: a wrong code shows "School not found" and links nothing', async () => {
  const student = await web.backend.signUp('student');
  const school = await web.backend.newSchool();
  await school.admin.call('replaceSchoolCode');
  const page = await web.open(student);
  await findSchool(page, school.code);

  await see(page, 'School not found');
  expect(await field(page, 'School code').inputValue()).toBe(school.code);
  expect(await student.call('me')).toMatchObject({ status: 'unjoined', schoolId: null });
});

test('acceptance 3: a 12-year-old cannot finish signing up without the consent step', async () => {
  const page = await web.open(null);
  const email = await fillSignUp(page, 'student', 2015);
  await press(page, 'Create account');

  await see(page, 'Guardian consent');
  const finish = button(page, 'Agree and create account');
  expect(await finish.isDisabled()).toBe(true);
  await page.getByRole('checkbox', { name: 'I read this with my guardian' }).press('Space');
  expect(await finish.isDisabled()).toBe(true);
  await expect(signedIn(email)).rejects.toThrow();

  await page.getByRole('checkbox', { name: 'legal guardian' }).click();
  await finish.click();
  await see(page, 'Join your school');
  expect(await signedIn(email)).toMatchObject({ role: 'student', nickname: '하늘' });
});

test('an e-mail refused after the consent step leads back to the filled-in form', async () => {
  const taken = await web.backend.signUp('student');
  const page = await web.open(null);
  await fillSignUp(page, 'student', 2018);
  await field(page, 'E-mail').fill(taken.email);
  await press(page, 'Create account');
  await agree(page);

  await see(page, 'This e-mail already has an account');
  expect(await field(page, 'Nickname').inputValue()).toBe('하늘');
  expect(await field(page, 'Birth year').inputValue()).toBe('2018');
});

test('each problem is named beside its field', async () => {
  const page = await web.open(null);
  await fillSignUp(page, 'student', 2031);
  await field(page, 'E-mail').fill('haneul');
  await field(page, 'Password').fill('short');
  await field(page, 'Nickname').fill('');
  await press(page, 'Create account');

  await expect
    .poll(() => page.getByRole('alert').allTextContents())
    .toEqual([
      'Write it like name@example.com.',
      'Use at least 8 characters.',
      'Please fill this in.',
      'Must be 2027 or less.',
    ]);
});

test('a server fault shows the retry banner and keeps the values', async () => {
  const page = await web.open(null);
  await page.route(
    '**/auth/signup',
    (route) => route.fulfill({ status: 502, body: 'Bad gateway' }),
    { times: 1 },
  );
  const email = await fillSignUp(page, 'teacher', 1990);
  await press(page, 'Create account');

  await button(page, 'Try again').waitFor();
  expect(await field(page, 'E-mail').inputValue()).toBe(email);
  expect(await field(page, 'Password').inputValue()).toBe(PASSWORD);
  await press(page, 'Try again');
  await see(page, 'Join your school');
});

test('a student sees the school’s name before joining, and is told when the seat is taken', async () => {
  const school = await web.backend.newSchool({ name: 'Saebom Middle', level: 'middle' });
  await school.addStudent({ grade: 2, classNo: 3, number: 14 });
  const student = await web.backend.signUp('student');
  const page = await web.open(student);
  await findSchool(page, `${school.code.slice(0, 3)}-${school.code.slice(3)}`);
  await see(page, 'Saebom Middle');
  expect(await page.getByRole('radio').allTextContents()).toEqual([
    'Grade 1',
    'Grade 2',
    'Grade 3',
  ]);

  await pickSeat(page, 2, 3, 14);
  await press(page, 'Join this school');
  await see(page, 'Please check with your teacher');
  await pick(page, 'Number', 15);
  await press(page, 'Join this school');
  await button(page, 'Check now').waitFor();
  expect(await student.call('me')).toMatchObject({ grade: 2, classNo: 3, number: 15 });
});

test('a teacher who joins by code waits until an admin approves', async () => {
  const school = await web.backend.newSchool();
  const teacher = await web.backend.signUp('teacher');
  const page = await web.open(teacher);
  await findSchool(page, school.code);
  await press(page, 'Ask to join');
  await press(page, 'Check again');
  await see(page, 'Not approved yet');

  await school.admin.call('changeStaff', {
    params: { userId: teacher.id },
    body: { status: 'active' },
  });
  await press(page, 'Check again');
  await button(page.getByRole('navigation'), 'Students').waitFor();
});

test.each([
  { stay: false, nextTab: 'Start as student' },
  { stay: true, nextTab: 'Check now' },
])('a session outlives its tab only by choice: stay $stay', async ({ stay, nextTab }) => {
  const student = await (await web.backend.newSchool()).addStudent();
  const page = await web.open(null);
  await fillSignIn(page, student.email);
  await page.getByRole('checkbox', { name: 'Stay signed in' }).setChecked(stay);
  await press(page, 'Sign in');
  await button(page, 'Check now').waitFor();
  await page.reload();
  await button(page, 'Check now').waitFor();

  const next = await page.context().newPage();
  await page.close();
  await next.goto(`${web.origin}/app/`);
  await button(next, nextTab).waitFor();
  const kept = await next.evaluate(() => JSON.stringify(localStorage));
  expect(kept.includes(student.email)).toBe(stay);
});

test('a forgotten password is replaced with a teacher’s reset code', async () => {
  const school = await web.backend.newSchool();
  const student = await school.addStudent();
  const { code } = await school.admin.call('issueStudentResetCode', {
    params: { userId: student.id },
  });
  const page = await web.open(null);
  await fillSignIn(page, student.email, 'not this one');
  await press(page, 'Sign in');
  await see(page, 'The e-mail or password is wrong.');

  await press(page, 'Forgot password');
  await field(page, 'E-mail').fill(student.email);
  await field(page, 'Reset code').fill(code);
  await field(page, 'New password').fill('a new password');
  await press(page, 'Set password and sign in');
  await button(page, 'Check now').waitFor();
  expect((await signedIn(student.email, 'a new password')).id).toBe(student.id);
});
