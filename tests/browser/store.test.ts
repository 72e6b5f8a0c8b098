import { expect, test } from 'vitest';
import type { Person } from '../support/backend';
import { button, cutOffApi, gone, press, resume, see } from './support/page';
import { checkDaily, tab, textbox } from './support/schoolLife';
import { webApp } from './support/webApp';
import { watchPosts } from './support/writes';

const web = webApp();

/** A student with 300 points, and a store with one reward. */
async function openStore({ cost = 250, stock = 5 } = {}) {
  web.backend.setTime('2027-03-08');
  const school = await web.backend.newSchool();
  const student = await school.addStudent({ nickname: 'Haneul' });
  await checkDaily(web.backend, student, '2027-03-08', '2027-03-10');
  const { admin } = school;
  const { id: rewardId } = await admin.call('addReward', {
    body: { name: 'Jelly', kind: 'snack', cost, stock },
  });
  return { school, admin, student, rewardId };
}

const requestsOf = async (person: Person) =>
  (await person.call('listExchanges', { query: {} })).items;
const rewardsOf = async (person: Person) => (await person.call('listRewards', { query: {} })).items;

test('acceptance check 10: a rejected request for 250 returns the balance to 300', async () => {
  const { school, student } = await openStore();
  const phone = await web.open(student, { path: 'store' });
  await phone.getByRole('heading', { name: '300P' }).waitFor();
  await press(phone, 'Request: Jelly');
  await press(phone, 'Send request');
  await phone.getByRole('heading', { name: '50P' }).waitFor();
  await see(phone, '200P more to go');
  expect(await button(phone, 'Request: Jelly').isDisabled()).toBe(true);

  const desk = await web.open(await school.addTeacher(), { path: 'store' });
  await press(desk, 'Reject: Haneul, Jelly');
  await press(desk, 'Reject');
  await see(desk, 'No requests are waiting');

  await resume(phone);
  await phone.getByRole('heading', { name: '300P' }).waitFor();
  await tab(phone, 'My requests').click();
  await see(phone, 'Rejected');
  await see(phone, '250P returned');
});

test('a double tap sends one request', async () => {
  const { student } = await openStore({ cost: 100 });
  const page = await web.open(student, { path: 'store' });
  const posts = await watchPosts(page, '/exchanges');
  await press(page, 'Request: Jelly');
  await button(page, 'Send request').evaluate((element: HTMLElement) => [
    element.click(),
    element.click(),
  ]);
  await see(page, '1 request is waiting');
  expect(posts.count).toBe(1);
});

test('retries after lost responses hold the cost once, and a later request is a new one', async () => {
  const { student } = await openStore({ cost: 100 });
  const page = await web.open(student, { path: 'store' });
  await press(page, 'Request: Jelly');
  const posts = await watchPosts(page, '/exchanges', { lost: 1 });
  await press(page, 'Send request');
  await see(page, 'We couldn’t reach the server');
  await press(page, 'Send request');
  await page.getByRole('heading', { name: '200P' }).waitFor();
  await see(page, '1 request is waiting');
  expect(posts.count).toBe(2);
  expect(await requestsOf(student)).toHaveLength(1);

  await press(page, 'Request: Jelly');
  await press(page, 'Send request');
  await see(page, '2 requests are waiting');
});

test('a cost that changed meanwhile is shown before anything is held', async () => {
  const { admin, student, rewardId } = await openStore({ cost: 100 });
  const page = await web.open(student, { path: 'store' });
  await press(page, 'Request: Jelly');
  await admin.call('changeReward', { params: { id: rewardId }, body: { cost: 200 } });
  await press(page, 'Send request');
  await see(page, 'The cost has changed');
  await see(page, '200P will be held');
  expect(await requestsOf(student)).toEqual([]);
  await press(page, 'Send request');
  await page.getByRole('heading', { name: '100P' }).waitFor();
});

test('says why a request is not possible', async () => {
  const { admin, student, rewardId } = await openStore({ cost: 10 });
  await admin.call('addReward', {
    body: { name: 'Pencil', kind: 'stationery', cost: 20, stock: 0 },
  });
  for (let count = 0; count < 3; count += 1)
    await student.call('requestReward', { body: { rewardId } });
  const page = await web.open(student, { path: 'store' });
  await see(page, 'Up to 3 requests at a time');
  await see(page, 'None left');
  for (const name of ['Jelly', 'Pencil'])
    expect(await button(page, `Request: ${name}`).isDisabled()).toBe(true);
});

test('offline, the store shows its saved copy under a banner', async () => {
  const { student } = await openStore();
  const page = await web.open(student, { path: 'store' });
  await see(page, 'Jelly');
  const reconnect = await cutOffApi(page);
  await page.reload();
  await see(page, 'Offline');
  await see(page, 'Jelly');
  await page.getByRole('heading', { name: '300P' }).waitFor();
  await reconnect();
  await resume(page);
  await gone(page, 'Offline');
});

test('a teacher adds a reward, approves the last one, and deletes it', async () => {
  const { admin, student } = await openStore();
  const page = await web.open(admin, { path: 'store' });
  await tab(page, 'Rewards').click();
  await press(page, 'Add a reward');
  await textbox(page, 'Name').fill('Sticker');
  await press(page, 'Save');
  await see(page, 'Please fill this in');
  await page.getByRole('radio', { name: 'Stationery' }).click();
  await textbox(page, 'Cost in points').fill('100');
  await textbox(page, 'Stock').fill('1');
  await press(page, 'Save');
  await see(page, 'Stationery · 1 left');

  const [sticker] = await rewardsOf(admin);
  for (let count = 0; count < 2; count += 1)
    await student.call('requestReward', { body: { rewardId: sticker!.id } });
  await page.reload();
  await button(page, 'Approve: Haneul, Sticker').first().click();
  await press(page, 'Approve');
  await expect.poll(() => button(page, 'Approve: Haneul, Sticker').count()).toBe(1);
  await press(page, 'Approve: Haneul, Sticker');
  await press(page, 'Approve');
  await see(page, 'Raise the stock');
  await press(page, 'Cancel');

  await tab(page, 'Rewards').click();
  await press(page, 'Delete: Sticker');
  await press(page, 'Delete');
  await gone(page, 'Sticker');
  await tab(page, 'History').click();
  await see(page, 'Cancelled');
  expect((await student.call('me')).points).toBe(200);
});

test('editing a reward keeps a stock that was not touched, and can lift its limit', async () => {
  const { admin, student, rewardId } = await openStore({ stock: 5 });
  const page = await web.open(admin, { path: 'store' });
  await tab(page, 'Rewards').click();
  await press(page, 'Edit: Jelly');
  const { id } = await student.call('requestReward', { body: { rewardId } });
  await admin.call('decideExchange', { params: { id }, body: { status: 'approved' } });
  await textbox(page, 'Name').fill('Gummies');
  await press(page, 'Save');
  await see(page, 'Snack · 4 left');

  await press(page, 'Edit: Gummies');
  await textbox(page, 'Stock').fill('');
  await press(page, 'Save');
  await see(page, 'Unlimited');
  expect(await rewardsOf(admin)).toMatchObject([{ name: 'Gummies', cost: 250, stock: null }]);
});
