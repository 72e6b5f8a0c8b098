import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import type { Person } from '../support/backend';
import { button, gone, press, see } from './support/page';
import { addClass, textbox } from './support/schoolLife';
import { webApp } from './support/webApp';
import { watchPosts } from './support/writes';

const web = webApp();

const inboxOf = async (person: Person) =>
  (await person.call('inbox', { query: {} })).items.map(({ body }) => body);
const checkbox = (page: Page, name: string | RegExp) => page.getByRole('checkbox', { name });

async function filterBy(page: Page, ...choices: string[]) {
  await press(page, /^Grade and class:/);
  for (const name of choices) await page.getByRole('radio', { name, exact: true }).click();
  await press(page, 'Done');
}

async function writeNotice(teacher: Person, body: string) {
  const page = await web.open(teacher, { path: 'notice' });
  await textbox(page, 'Title').fill('Sports day');
  await textbox(page, 'Message').fill(body);
  return page;
}

test('acceptance check 11: Send is disabled at 61 students across filters, and at 60 all get the praise', async () => {
  const school = await web.backend.newSchool();
  // The first class is longer than a page.
  const chosen = await addClass(school, 55, 3, 1);
  const [leftOut, ...others] = await addClass(school, 6, 4, 2);
  const page = await web.open(school.admin, { path: 'praise' });
  await textbox(page, 'Message').fill('Well done!');
  expect(await button(page, 'Send').isDisabled()).toBe(true);

  await filterBy(page, 'Grade 3', 'Class 1');
  await checkbox(page, 'Select all').click();
  await see(page, '55 students selected');
  await filterBy(page, 'Grade 4', 'Class 2');
  await checkbox(page, 'Select all').click();
  await see(page, '61 students selected');
  await see(page, 'At most 60 at a time');
  expect(await button(page, 'Send').isDisabled()).toBe(true);

  await checkbox(page, /Class 2, No\. 1$/).click();
  await see(page, '60 students selected');
  await press(page, 'Send');
  await see(page, 'Sent to 60 students');
  for (const student of [...chosen, ...others])
    expect(await inboxOf(student)).toEqual(['Well done!']);
  expect(await inboxOf(leftOut!)).toEqual([]);
});

test('praise is limited to 200 characters, and survives a chosen student leaving', async () => {
  const school = await web.backend.newSchool();
  const [stays, leaves] = await addClass(school, 2, 3, 1);
  const page = await web.open(school.admin, { path: 'praise' });
  await checkbox(page, 'Select all').click();
  await textbox(page, 'Message').fill('참'.repeat(201));
  await press(page, 'Send');
  await see(page, 'Use at most 200 characters');

  await textbox(page, 'Message').fill('참'.repeat(200));
  await school.admin.call('markStudentLeft', { params: { userId: leaves!.id } });
  await press(page, 'Send');
  await see(page, 'has left the school');
  await press(page, 'Clear');
  await checkbox(page, /No\. 1$/).click();
  await press(page, 'Send');
  await see(page, 'Sent to 1 student');
  expect(await inboxOf(stays!)).toEqual(['참'.repeat(200)]);
});

test('a notice reaches an open app, with the unread dot and on Home, until it is read', async () => {
  const school = await web.backend.newSchool();
  const student = await school.addStudent({ grade: 3 });
  const older = await school.addStudent({ grade: 4 });
  await school.admin.call('sendMessage', {
    body: { kind: 'notice', title: 'Welcome', body: 'Hello.', audience: {} },
  });
  const phone = await web.open(student, { path: 'inbox' });
  await see(phone, 'Hello.');
  await press(phone, 'Back');
  await button(phone, 'Inbox').waitFor();

  const desk = await writeNotice(school.admin, 'Bring a hat.');
  await filterBy(desk, 'Grade 3');
  await press(desk, 'Send');
  await see(desk, 'Sent to 1 student');

  await see(phone, 'Bring a hat.');
  await press(phone, 'Inbox, new messages');
  const cards = phone.getByRole('article');
  await expect
    .poll(() => cards.allInnerTexts())
    .toEqual([expect.stringMatching(/Sports day[^]*New/), expect.not.stringContaining('New')]);
  await press(phone, 'Back');
  await button(phone, 'Inbox').waitFor();
  expect(await inboxOf(older)).toEqual(['Hello.']);

  await press(desk, 'Inbox');
  await see(desk, 'To: Grade 3 · 1 student');
  await see(desk, 'To: Whole school · 2 students');
});

test('a double tap sends one notice', async () => {
  const school = await web.backend.newSchool();
  const student = await school.addStudent();
  const page = await writeNotice(school.admin, 'Once');
  const posts = await watchPosts(page, '/messages');
  await button(page, 'Send').evaluate((element: HTMLElement) => [element.click(), element.click()]);
  await see(page, 'Sent to 1 student');
  expect(posts.count).toBe(1);
  expect(await inboxOf(student)).toEqual(['Once']);
});

test.each([
  { name: 'a retry sends nothing twice', retyped: 'At nine', inbox: ['At nine'] },
  { name: 'a corrected text is still delivered', retyped: 'At ten', inbox: ['At ten', 'At nine'] },
])('after a lost response, $name', async ({ retyped, inbox }) => {
  const school = await web.backend.newSchool();
  const student = await school.addStudent();
  const page = await writeNotice(school.admin, 'At nine');
  await watchPosts(page, '/messages', { lost: 1 });
  await press(page, 'Send');
  await see(page, 'We couldn’t reach the server');
  await textbox(page, 'Message').fill(retyped);
  await press(page, 'Try again');
  await see(page, 'Sent to 1 student');
  expect(await inboxOf(student)).toEqual(inbox);
});

test('a half-written notice is not lost without a question', async () => {
  const { admin } = await web.backend.newSchool();
  const page = await writeNotice(admin, 'Draft');
  await press(page, 'Back');
  await press(page, 'Keep editing');
  await gone(page, 'Discard what you typed?');
  expect(await textbox(page, 'Message').inputValue()).toBe('Draft');
});
