import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { expect, test } from 'vitest';
import { signOut } from '@/frontend/application/signOut';
import { clockOffset } from '@/frontend/services/serverClock';
import { doCheck } from '../support/backend';
import { checkFromHome, openApp, press, resumeApp } from './support/app';
import { device } from './support/device';
import { phoneWithBackend } from './support/phone';

const phone = phoneWithBackend();

const plannedDates = () =>
  [...device.scheduled.values()].map(({ content }) => content.data.date).sort();
const tokensSent = () =>
  phone.api.requests
    .filter(({ line }) => line === 'PUT /me/push-token')
    .map(({ body }) => body.token);

async function openWithReminders() {
  const people = await phone.signInNewStudent();
  const app = openApp();
  await waitFor(() => expect(plannedDates()).toHaveLength(30));
  return { ...people, app };
}

test('30 school days get a reminder at 16:00 school time, by the device’s own clock', async () => {
  phone.backend.setTime('2027-05-04');
  await openWithReminders();
  // Children's Day is the Wednesday.
  expect(plannedDates().slice(0, 4)).toEqual([
    '2027-05-04',
    '2027-05-06',
    '2027-05-07',
    '2027-05-10',
  ]);
  const { trigger, content } = device.scheduled.get('reminder.2027-05-04')!;
  const onServer = trigger.date!.getTime() + clockOffset();
  expect(onServer / 60_000).toBeCloseTo(Date.parse('2027-05-04T16:00:00+09:00') / 60_000, 0);
  expect(content.title).toBe('Time for today’s check');
  expect(device.registeredTasks.size).toBe(1);
});

test('after 16:00 the first reminder is the next school day’s', async () => {
  phone.backend.setTime('2027-03-12', '16:01:00');
  await phone.signInNewStudent();
  await device.runBackgroundTask();
  expect(plannedDates()[0]).toBe('2027-03-15');
  // Today's holds one of the 30 places, since it may still be waiting to ring.
  expect(plannedDates()).toHaveLength(29);
});

test('a reminder that the phone rings late is kept until it has rung, and never set again', async () => {
  await phone.signInNewStudent();
  await device.runBackgroundTask();
  phone.backend.setTime('2027-03-08', '16:05:00');
  await device.runBackgroundTask();
  expect(plannedDates()[0]).toBe('2027-03-08');

  device.scheduled.delete('reminder.2027-03-08');
  await device.runBackgroundTask();
  expect(plannedDates()[0]).toBe('2027-03-09');
});

test('a check cancels a reminder that is overdue', async () => {
  const { student } = await phone.signInNewStudent();
  await device.runBackgroundTask();
  phone.backend.setTime('2027-03-08', '16:05:00');
  await doCheck(student);
  await device.runBackgroundTask();
  expect(plannedDates()[0]).toBe('2027-03-09');
});

test('a queued check cancels that day’s reminder', async () => {
  await openWithReminders();
  phone.api.become({ kind: 'unreachable' });
  await checkFromHome('OOO');
  await waitFor(() => expect(plannedDates()[0]).toBe('2027-03-09'));
});

test('acceptance check 8: a closure learnt on resume or in the background removes its reminder', async () => {
  const { school, app } = await openWithReminders();
  const close = (date: string) =>
    school.admin.call('closeDays', { params: { date }, body: { kind: 'closure', label: 'Snow' } });
  await close('2027-03-09');
  await resumeApp();
  await waitFor(() => expect(plannedDates().slice(0, 2)).toEqual(['2027-03-08', '2027-03-10']));

  await app.unmountAsync();
  await close('2027-03-10');
  await device.runBackgroundTask();
  expect(plannedDates().slice(0, 2)).toEqual(['2027-03-08', '2027-03-11']);
});

test('a school with no rules gets no reminders', async () => {
  await phone.signIn(await (await phone.backend.newSchool({ rules: '' })).addStudent());
  await device.runBackgroundTask();
  expect(plannedDates()).toEqual([]);
});

test('the switch in Settings clears the reminders and the server’s token, and brings them back', async () => {
  await openWithReminders();
  await waitFor(() => expect(tokensSent()).toEqual([expect.stringMatching(/^local:/)]));
  await press('Settings');
  const flip = async (checked: boolean) =>
    fireEvent.press(await screen.findByRole('switch', { name: /^Notifications/, checked }));

  await flip(true);
  await waitFor(() => expect([plannedDates(), tokensSent().at(-1)]).toEqual([[], null]));
  await flip(false);
  await waitFor(() => expect(plannedDates()).toHaveLength(30));
  await waitFor(() => expect(tokensSent().at(-1)).toMatch(/^local:/));
});

test('signing out clears the reminders', async () => {
  await openWithReminders();
  act(signOut);
  await waitFor(() => expect(plannedDates()).toEqual([]));
});

test('tapping a reminder opens the check, also when it starts the app', async () => {
  const { app } = await openWithReminders();
  const reminder = device.scheduled.get('reminder.2027-03-08')!;
  act(() => device.tapNotification(reminder));
  expect(await screen.findByText('Classroom rule 1')).toBeOnTheScreen();

  await app.unmountAsync();
  device.tapNotification(reminder);
  openApp();
  expect(await screen.findByText('Classroom rule 1')).toBeOnTheScreen();
});

test('refused permission is asked for once and hinted at once', async () => {
  device.willAllow = false;
  await phone.signInNewStudent();
  const app = openApp();
  await screen.findByText('Notifications are off');
  await press('Close');
  await app.unmountAsync();

  openApp();
  await waitFor(() => expect(tokensSent()).toEqual([null, null]));
  await screen.findByText('How was today?');
  expect(screen.queryByText('Notifications are off')).toBeNull();
  expect(device.timesAsked).toBe(1);
});

test('a closed app shows each new message once, at its background refresh', async () => {
  const { school } = await phone.signInNewStudent();
  const send = (title: string) =>
    school.admin.call('sendMessage', {
      body: { kind: 'notice', title, body: 'Text', audience: {} },
    });
  await send('First');
  await device.runBackgroundTask();
  await device.runBackgroundTask();
  phone.backend.setTime('2027-03-08', '11:00:00');
  await send('Second');
  await device.runBackgroundTask();
  expect(device.presented.map(({ content }) => content.title)).toEqual(['First', 'Second']);
});
