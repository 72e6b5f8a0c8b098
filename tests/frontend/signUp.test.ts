import { act, fireEvent, screen } from '@testing-library/react-native';
import { expect, test } from 'vitest';
import { PASSWORD } from '../support/backend';
import { openApp, press } from './support/app';
import { device } from './support/device';
import { phoneWithBackend } from './support/phone';

const phone = phoneWithBackend();

const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);
const tick = async (name: RegExp) => fireEvent.press(await screen.findByRole('checkbox', { name }));
const choose = async (name: string) => fireEvent.press(await screen.findByRole('radio', { name }));
const signUps = () => phone.api.requests.filter(({ line }) => line === 'POST /auth/signup');

async function fillSignUp(role: string, email: string, birthYear: string) {
  openApp();
  await press(`Start as ${role}`);
  await type('E-mail', email);
  await type('Password', PASSWORD);
  await type('Nickname', '하늘');
  await type('Birth year', birthYear);
}

test('a child signs up with consent, scans the code, picks a seat and reaches Home', async () => {
  const school = await phone.backend.newSchool({ name: 'Hanbit Elementary' });
  await fillSignUp('student', 'haneul@example.com', '2018');
  expect(screen.queryByText('Stay signed in')).toBeNull();
  await press('Create account');

  await tick(/I read this/);
  expect(screen.getByRole('button', { name: 'Agree and create account' })).toBeDisabled();
  expect(signUps()).toEqual([]);
  await tick(/legal guardian/);
  await press('Agree and create account');

  await press('Scan QR code');
  await screen.findByText(/inside the square/);
  const scan = (data: string) =>
    act(async () =>
      screen.UNSAFE_getByType('CameraView' as never).props.onBarcodeScanned({ data }),
    );
  await scan('a milk carton');
  await screen.findByText(/isn’t a school QR code/);
  await scan(school.code);
  await screen.findByText('Hanbit Elementary');

  await choose('Grade 2');
  await press(/^Class: /);
  await choose('3');
  await press(/^Number: /);
  await choose('14');
  await press('Join this school');

  await screen.findByRole('button', { name: 'Check now' });
  const { items } = await school.admin.call('listStudents', { query: {} });
  expect(items).toMatchObject([{ nickname: '하늘', grade: 2, classNo: 3, number: 14 }]);
  const { token } = phone.api.requests.at(-1)!;
  expect([...device.keychain.values()].join()).toContain(token);
  expect([...device.storage.values()].join()).not.toContain(token);
});

test('an adult skips the consent step, and keeps the form when the server is unreachable', async () => {
  await fillSignUp('teacher', 'teacher@example.com', '1988');
  phone.api.become({ kind: 'unreachable' });
  await press('Create account');

  await screen.findByText(/couldn’t reach the server/);
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('teacher@example.com');
  phone.api.become({ kind: 'working' });
  await press('Try again');

  await screen.findByText('Register new school');
  expect(signUps().at(-1)!.body).toMatchObject({ role: 'teacher', guardianConfirmed: false });
});
