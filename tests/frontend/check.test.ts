import { act, screen, waitFor } from '@testing-library/react-native';
import { expect, test } from 'vitest';
import { chooseLanguage } from '@/frontend/application/language';
import { doCheck } from '../support/backend';
import { answerRules, checkFromHome, openApp, press, resumeApp } from './support/app';
import { device } from './support/device';
import { phoneWithBackend } from './support/phone';

const phone = phoneWithBackend();

const submitButton = () => screen.getByRole('button', { name: 'Submit' });

test('a check is submitted only when complete, then shows its result and cannot be edited', async () => {
  const { student } = await phone.signInNewStudent();
  openApp();
  await press('Check now');
  await answerRules('OO');
  expect(submitButton()).toBeDisabled();
  await answerRules('OOX');
  await press('Submit');

  await screen.findByText('Check complete!');
  expect(screen.getByText('+100P')).toBeOnTheScreen();
  expect(screen.getByText('67')).toBeOnTheScreen();
  expect(screen.queryAllByRole('radio')).toEqual([]);
  expect(screen.getAllByLabelText('I did')).toHaveLength(2);
  expect((await student.call('me')).points).toBe(100);
});

test('the result celebrates a bonus and a badge', async () => {
  phone.backend.setTime('2027-03-11');
  const student = await (await phone.backend.newSchool()).addStudent();
  for (const day of ['11', '12', '15', '16', '17', '18']) {
    phone.backend.setTime(`2027-03-${day}`);
    await doCheck(student);
  }
  phone.backend.setTime('2027-03-19');
  await phone.signIn(student);
  openApp();
  await screen.findByText('1 more day to +500P');
  await checkFromHome('OOO');

  await screen.findByText('Weekly bonus');
  expect(screen.getByText('+500P')).toBeOnTheScreen();
  expect(screen.getByText('New badge: 7-day streak')).toBeOnTheScreen();
  expect(screen.getByText('7 days')).toBeOnTheScreen();
});

test('a draft survives closing the app', async () => {
  await phone.signInNewStudent();
  const first = openApp();
  await press('Check now');
  await answerRules('XO');
  await first.unmountAsync();

  openApp();
  await press('Check now');
  const chosen = await screen.findAllByRole('radio', { checked: true });
  expect(chosen.map(({ props }) => props.accessibilityLabel)).toEqual(['X, Not today', 'O, I did']);
});

test('a double tap on a slow connection sends one check', async () => {
  await phone.signInNewStudent();
  const release = phone.api.hold('POST /checkins');
  openApp();
  await checkFromHome('OOO');
  await press('Submit');
  expect(submitButton()).toBeBusy();
  release();

  await screen.findByText('Check complete!');
  expect(phone.api.requests.filter(({ line }) => line === 'POST /checkins')).toHaveLength(1);
});

test('changed rules keep the answers that still apply', async () => {
  const { school } = await phone.signInNewStudent();
  openApp();
  await press('Check now');
  await answerRules('OXO');
  await school.admin.call('changeRule', {
    params: { id: school.ruleIds[2]! },
    body: { text: 'Reworded' },
  });
  await press('Submit');

  await screen.findByText('Reworded');
  await waitFor(() => expect(submitButton()).not.toBeBusy());
  expect(screen.getByText(/The rules have just changed/)).toBeOnTheScreen();
  expect(screen.getAllByRole('radio', { checked: true })).toHaveLength(2);
  await answerRules('OXX');
  await press('Submit');
  await screen.findByText('33');
});

test.each([
  ['the connection returns', () => act(async () => device.setConnected(true))],
  ['the app is resumed', resumeApp],
])('an offline check waits, and is sent when %s', async (_, wake) => {
  const { student } = await phone.signInNewStudent();
  phone.api.become({ kind: 'unreachable' });
  openApp();
  await checkFromHome('OOX');
  await screen.findByText('+100P waiting');

  phone.api.become({ kind: 'working' });
  await wake();
  await screen.findByText('Check complete!');
  expect(screen.queryByText('+100P waiting')).toBeNull();
  expect((await student.call('me')).points).toBe(100);
});

test('the check works in Korean', async () => {
  await phone.signInNewStudent();
  chooseLanguage('ko');
  openApp();
  await press('지금 체크하기');
  await answerRules('OOO');
  await press('다 했어요');
  expect(await screen.findByText('체크 완료!')).toBeOnTheScreen();
});
