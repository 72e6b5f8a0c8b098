import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { PASSWORD, refusal } from '../support/backend';
import { choose, field, pick } from './support/account';
import { checkFromHome } from './support/check';
import { button, cutOffApi, gone, press, see } from './support/page';
import { webApp } from './support/webApp';

const web = webApp();

const sheet = (page: Page) => page.getByRole('dialog');

async function studentInSettings() {
  const student = await (await web.backend.newSchool()).addStudent();
  return { student, page: await web.open(student, { path: 'settings' }) };
}

test('a new nickname shows at once, and is not dropped without a question', async () => {
  const { student, page } = await studentInSettings();
  await press(page, 'Edit nickname');
  await field(page, 'Nickname').fill('바다');
  await page.keyboard.press('Escape');
  await press(page, 'Keep editing');
  await press(page, 'Save');

  await page.getByRole('heading', { name: '바다' }).waitFor();
  expect((await student.call('me')).nickname).toBe('바다');
});

test('a sheet keeps the focus, gives it back, and closes on Escape or a tap outside', async () => {
  const { page } = await studentInSettings();
  const focusIsIn = (selector: string) =>
    page.evaluate((within) => !!document.activeElement?.closest(within), selector);
  await button(page, 'Sign out').press('Enter');
  await sheet(page).waitFor();
  for (let presses = 0; presses < 6; presses += 1) {
    await page.keyboard.press('Tab');
    expect(await focusIsIn('[role=dialog]')).toBe(true);
  }
  await page.keyboard.press('Escape');
  await gone(page, 'Sign out?');

  await page.keyboard.press('Enter');
  await see(page, 'Sign out?');
  await page.mouse.click(100, 100);
  await gone(page, 'Sign out?');
});

test('a sheet taller than the window starts at its title and scrolls to its end', async () => {
  const { admin } = await web.backend.newSchool();
  const page = await web.open(admin, { path: 'settings' });
  await press(page, /^Homeroom/);
  await choose(page, 'Grade 4');
  await press(page, /^Class: /);
  const title = page.getByRole('heading', { name: 'Class', exact: true });
  await expect
    .poll(async () => (await title.boundingBox())!.y)
    .toSatisfy((y: number) => y > 0 && y < 100);
  await choose(page, '99');
  await pick(page, 'Class', 2);
  await press(page, 'Save');

  await see(page, 'Grade 4, Class 2');
  expect((await admin.call('me')).homeroom).toEqual({ grade: 4, classNo: 2 });
});

test('the chosen language overrides the device’s and survives a reload', async () => {
  const { page } = await studentInSettings();
  await press(page, /^Language/);
  await choose(page, '한국어');
  await page.reload();
  await see(page, '별명 바꾸기');
  expect(await page.locator('html').getAttribute('lang')).toBe('ko');
});

test('changing the password needs the current one', async () => {
  const { student, page } = await studentInSettings();
  await press(page, 'Change password');
  await field(page, 'Current password').fill('a wrong guess');
  await field(page, 'New password').fill('a new password');
  await press(page, 'Save');
  await see(page, 'That password is wrong.');

  await field(page, 'Current password').fill(PASSWORD);
  await press(page, 'Save');
  await see(page, 'Password changed');
  const { user } = await web.backend.anyone('signIn', {
    body: { email: student.email, password: 'a new password' },
  });
  expect(user.id).toBe(student.id);
});

test('with a check unsent, leaving is held back and signing out says by when to return', async () => {
  const student = await (await web.backend.newSchool()).addStudent();
  const page = await web.open(student);
  await button(page, 'Check now').waitFor();
  await cutOffApi(page);
  await checkFromHome(page, 'OOO');
  await page.goto(`${web.origin}/app/settings`);

  await press(page, 'Leave school');
  await press(sheet(page), 'Leave school');
  await see(page, 'A check is still waiting to be sent');
  await press(page, 'Cancel');

  await press(page, 'Sign out');
  await press(sheet(page), 'Sign out');
  await see(page, '11:59 PM on Tuesday, March 9');
  await press(page, 'Sign out anyway');
  await button(page, 'Start as student').waitFor();
});

test('a student who leaves is asked for a school code again', async () => {
  const { student, page } = await studentInSettings();
  await press(page, 'Leave school');
  await press(sheet(page), 'Leave school');
  await see(page, 'Join your school');
  expect((await student.call('me')).status).toBe('unjoined');
});

test('deleting the account asks for the password and leaves nothing on the device', async () => {
  const { student, page } = await studentInSettings();
  await press(page, 'Delete account');
  await field(page, 'Password').fill('a wrong guess');
  await press(page, 'Delete for good');
  await see(page, 'That password is wrong.');

  await field(page, 'Password').fill(PASSWORD);
  await press(page, 'Delete for good');
  await see(page, 'Your account was deleted');
  await button(page, 'Start as student').waitFor();
  expect((await refusal(student.call('me'))).status).toBe(401);
  expect(await page.evaluate(() => JSON.stringify([localStorage, sessionStorage]))).not.toContain(
    student.id,
  );
});

test('the last admin is told to hand over before deleting the account', async () => {
  const school = await web.backend.newSchool();
  await school.addStudent();
  const page = await web.open(school.admin, { path: 'settings' });
  await press(page, 'Delete account');
  await field(page, 'Password').fill(PASSWORD);
  await press(page, 'Delete for good');
  await see(page, 'Make another teacher an admin first');
  expect((await school.admin.call('me')).role).toBe('admin');
});

test('staff copy the school code, and only an admin replaces it', async () => {
  const school = await web.backend.newSchool();
  const teacher = await web.open(await school.addTeacher(), {
    path: 'school-code',
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await press(teacher, 'Copy code');
  await see(teacher, 'Code copied');
  expect(await teacher.evaluate(() => navigator.clipboard.readText())).toBe(school.code);
  expect(await button(teacher, 'Replace code').count()).toBe(0);

  const admin = await web.open(school.admin, { path: 'school-code' });
  await press(admin, 'Replace code');
  await press(sheet(admin), 'Replace code');
  await see(admin, 'The code was replaced');
  const code = (await school.admin.call('me')).school!.code!;
  expect(code).not.toBe(school.code);
  await see(admin, `${code.slice(0, 3)} ${code.slice(3)}`);
});
