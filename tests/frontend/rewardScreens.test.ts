import { fireEvent, screen } from '@testing-library/react-native';
import { expect, test } from 'vitest';
import { doCheck } from '../support/backend';
import { openApp, press } from './support/app';
import { phoneWithBackend } from './support/phone';

const phone = phoneWithBackend();

const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);
// A sheet or a menu is drawn after the screen under it, which may have a button of the same name.
const pressTopmost = async (name: string) =>
  fireEvent.press((await screen.findAllByRole('button', { name })).at(-1)!);

async function schoolWithReward() {
  const school = await phone.backend.newSchool();
  const { admin } = school;
  const student = await school.addStudent({ nickname: 'Haneul' });
  await doCheck(student, 'OOX');
  const reward = await admin.call('addReward', {
    body: { name: 'Jelly', kind: 'snack', cost: 60, stock: 2 },
  });
  return { admin, student, rewardId: reward.id };
}

test('a student reads growth and rankings, requests a reward and opens the inbox', async () => {
  const { admin, student } = await schoolWithReward();
  await admin.call('sendMessage', {
    body: { kind: 'praise', body: 'Well done', audience: { userIds: [student.id] } },
  });
  await phone.signIn(student);
  openApp();

  await press('Growth');
  await screen.findByLabelText(/Score: Mar 8 67$/);
  await screen.findByLabelText(/Courtesy 100, Responsibility 100, Safety 0$/);
  await screen.findByLabelText(/^March 2027\. Checked: Mar 8\./);

  await press('Rankings');
  await screen.findByLabelText('My class, Rank 1, Score 66.7');

  await press('Store');
  await press('Request: Jelly');
  await press('Send request');
  await screen.findByText('20P more to go');

  await press('Inbox, new messages');
  await screen.findByText('Praise');
  await expect.poll(async () => (await student.call('me')).unread).toBe(false);
});

test('a teacher approves a request and edits the reward', async () => {
  const { admin, student, rewardId } = await schoolWithReward();
  await student.call('requestReward', { body: { rewardId } });
  await phone.signIn(admin);
  openApp();

  await press('Store');
  await press('Approve: Haneul, Jelly');
  await pressTopmost('Approve');
  await screen.findByText('No requests are waiting');
  fireEvent.press(screen.getByRole('tab', { name: 'Rewards' }));
  await press('Edit: Jelly');
  await type('Cost in points', '1,200');
  await press('Save');
  await screen.findByText('1,200P');
  expect(phone.api.requests.find(({ line }) => line.startsWith('PATCH /rewards'))?.body).toEqual({
    cost: 1200,
  });
});

test('a teacher sends praise and a notice', async () => {
  const { admin, student } = await schoolWithReward();
  await phone.signIn(admin);
  openApp();

  await press('Menu');
  await pressTopmost('Praise');
  fireEvent.press(await screen.findByRole('checkbox', { name: /Haneul/ }));
  await type('Message', 'Well done');
  await press('Send');
  await screen.findByText('Sent to 1 student');

  await press('Menu');
  await pressTopmost('Notice');
  await type('Title', 'Sports day');
  await type('Message', 'Bring a hat');
  await press('Send');
  await expect
    .poll(async () => (await student.call('inbox', { query: {} })).items.map(({ body }) => body))
    .toEqual(['Bring a hat', 'Well done']);
});
