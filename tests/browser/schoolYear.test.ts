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
import { checkFromHome } from './support/check';
import { button, gone, press, resume, see } from './support/page';
import { openRow, openStudent, sheet } from './support/staff';
import { webApp } from './support/webApp';

const web = webApp();
const STARTER_ANSWERS = 'O'.repeat(12);

async function signUp(role: 'student' | 'teacher', nickname: string) {
  const page = await web.open(null);
  const email = await fillSignUp(page, role, role === 'student' ? 2017 : 1988);
  await field(page, 'Nickname').fill(nickname);
  await press(page, 'Create account');
  if (role === 'student') {
    await page.getByRole('checkbox', { name: 'I read this with my guardian' }).click();
    await page.getByRole('checkbox', { name: 'legal guardian' }).click();
    await press(page, 'Agree and create account');
  }
  return { page, email };
}

async function signIn(email: string, password = PASSWORD) {
  const page = await web.open(null);
  await fillSignIn(page, email, password);
  await press(page, 'Sign in');
  return page;
}

test('a school lives a whole year through the screens', { timeout: 300_000 }, async () => {
  const { page: founder } = await signUp('teacher', 'Founder');
  await openRow(founder, 'Register new school');
  await field(founder, 'School name').fill('Hanbit Elementary');
  await choose(founder, 'Elementary');
  await pick(founder, 'Region', 'Busan');
  await press(founder, 'Register school');
  const code = (await founder.getByText(/^\d{3} \d{3}$/).textContent())!;
  await press(founder, 'Back');
  await openRow(founder, 'Set the rules');
  await press(founder, 'Add the starter set');
  await see(founder, '12 of 12');

  const minji = await signUp('teacher', 'Minji');
  await findSchool(minji.page, code);
  await press(minji.page, 'Ask to join');
  await see(minji.page, 'Waiting for approval');
  await founder.goto(`${web.origin}/app/home`);
  await press(founder, 'Approve Minji');
  await see(founder, 'Minji is approved');
  await resume(minji.page);
  await see(minji.page, 'Waiting for students');

  async function enrol(nickname: string, classNo: number, number: number) {
    const student = await signUp('student', nickname);
    await findSchool(student.page, code);
    await pickSeat(student.page, 3, classNo, number);
    await press(student.page, 'Join this school');
    await button(student.page, 'Check now').waitFor();
    return student;
  }
  const haneul = await enrol('Haneul', 2, 7);
  const bada = await enrol('Bada', 1, 8);
  await checkFromHome(haneul.page, STARTER_ANSWERS);
  await see(haneul.page, 'Check complete!');

  // Haneul picked the wrong class.
  await openStudent(minji.page, web.origin, 'Haneul');
  await see(minji.page, 'Given on Mar 8, 2027');
  await press(minji.page, 'Change grade, class or number');
  await pick(minji.page, 'Class', 1);
  await pick(minji.page, 'Number', 8);
  await choose(minji.page, 'Entered by mistake');
  await press(minji.page, 'Save');
  await see(minji.page, 'Change theirs first.');
  await pick(minji.page, 'Number', 7);
  await press(minji.page, 'Save');
  await see(minji.page, 'Grade 3, Class 1, No. 7');

  // And forgot the password.
  await press(minji.page, 'Password reset code');
  await press(minji.page, 'Issue a code');
  const resetCode = (await sheet(minji.page)
    .getByText(/^\d{4} \d{4}$/)
    .textContent())!;
  const tablet = await web.open(null);
  await press(tablet, 'I already have an account');
  await press(tablet, 'Forgot password');
  await field(tablet, 'E-mail').fill(haneul.email);
  await field(tablet, 'Reset code').fill(resetCode);
  await field(tablet, 'New password').fill('a new password');
  await press(tablet, 'Set password and sign in');
  await see(tablet, '100P');

  // Bada transfers out.
  await openStudent(minji.page, web.origin, 'Bada');
  await press(minji.page, 'Mark as left');
  await press(sheet(minji.page), 'Mark as left');
  await see(minji.page, 'Bada is marked as left');
  await resume(bada.page);
  await see(bada.page, 'Join your school');

  // The founder hands the school over.
  await founder.goto(`${web.origin}/app/staff`);
  for (const [who, action] of [
    ['Minji', 'Make admin'],
    ['Founder', 'Step down as admin'],
  ] as const) {
    await openRow(founder, who);
    await press(founder, action);
    await press(founder, action);
    await sheet(founder).waitFor({ state: 'detached' });
  }
  await gone(founder, minji.email);

  web.backend.setTime('2028-03-02');
  const office = await signIn(minji.email);
  await press(office, 'New school year');
  await press(office, 'Start the new school year');
  await see(office, '0 students will leave and 1 student will move up.');
  await press(office, 'Start now');
  await see(office, 'The new school year has started');

  const phone = await signIn(haneul.email, 'a new password');
  await see(phone, 'Welcome to Grade 4!');
  await pick(phone, 'Class', 3);
  await pick(phone, 'Number', 11);
  await press(phone, 'Start in this class');
  await checkFromHome(phone, STARTER_ANSWERS);
  await see(phone, 'Check complete!');

  await openStudent(office, web.origin, 'Haneul');
  await see(office, 'Grade 4, Class 3, No. 11');
  await see(office, '200P');
  await office.goto(`${web.origin}/app/school-year`);
  await see(office, 'from Sep 2, 2028');
  expect(await button(office, 'Start the new school year').isDisabled()).toBe(true);
});
