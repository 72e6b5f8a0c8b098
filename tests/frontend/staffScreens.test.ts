import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { expect, test } from 'vitest';
import { openApp, press } from './support/app';
import { phoneWithBackend } from './support/phone';

const phone = phoneWithBackend();

async function openAsAdmin() {
  const school = await phone.backend.newSchool();
  const student = await school.addStudent({ nickname: 'Haneul' });
  await school.addTeacher('pending', { nickname: 'Minji' });
  await school.admin.call('setHomeroom', { body: { homeroom: { grade: 3, classNo: 1 } } });
  await phone.signIn(school.admin);
  openApp();
  await screen.findByText('0% checked today');
  return { school, student };
}

test('Home leads to a student who has not checked, and to a reset code', async () => {
  const { student } = await openAsAdmin();
  await press(/Haneul/);
  await press('Password reset code');
  await press('Issue a code');
  expect(await screen.findByText(student.email)).toBeOnTheScreen();
});

test('a teacher approved on Home is listed under Staff', async () => {
  await openAsAdmin();
  await press('Approve Minji');
  await screen.findByText('Minji is approved');
  await press('Staff');
  expect(await screen.findByRole('button', { name: /^Minji/ })).toBeOnTheScreen();
});

test('a rule is switched off', async () => {
  const { student } = await openAsAdmin();
  await press('Rules');
  fireEvent.press(await screen.findByRole('switch', { name: 'Classroom rule 2' }));
  await waitFor(async () => expect((await student.call('today')).places[0]!.rules).toHaveLength(2));
});

test('a day picked on the calendar shows what closing it would do', async () => {
  await openAsAdmin();
  await press('Calendar');
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Tuesday, March 9, School day' }));
  await press('Mark as days off');
  expect(await screen.findByText('1 school day will close.')).toBeOnTheScreen();
});

test('a new school year is previewed', async () => {
  await openAsAdmin();
  await press('New school year');
  await press('Start the new school year');
  expect(await screen.findByText(/1 student will move up/)).toBeOnTheScreen();
});
