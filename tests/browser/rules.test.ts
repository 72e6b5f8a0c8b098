import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import type { TestSchool } from '../support/backend';
import { choose, field } from './support/account';
import { cutOffApi, gone, press, see } from './support/page';
import { sheet } from './support/staff';
import { webApp } from './support/webApp';

const web = webApp();

const savedOrder = async ({ admin }: TestSchool) =>
  (await admin.call('listRules')).places.map(
    ({ name, rules }) => `${name} ${rules.map(({ text }) => text.at(-1)).join('')}`,
  );

async function save(page: Page) {
  await press(page, 'Save');
  await sheet(page).waitFor({ state: 'detached' });
}

test('acceptance check 5: of 4 rules with one switched off, the check shows 3 by place', async () => {
  const school = await web.backend.newSchool({ rules: '' });
  const page = await web.open(school.admin, { path: 'rules' });
  for (const place of ['Hallway', 'Cafeteria']) {
    await press(page, 'Add place');
    await field(page, 'Place name').fill(place);
    await save(page);
    for (const [index, value] of ['M Courtesy', 'S Safety'].entries()) {
      await press(page, `Add rule to ${place}`);
      await field(page, 'Rule').fill(`${place} rule ${index + 1}`);
      await choose(page, value);
      await save(page);
    }
  }
  const saved = page.waitForResponse((response) => response.request().method() === 'PATCH');
  await page.getByRole('switch', { name: 'Hallway rule 2' }).click();
  await saved;

  const check = await web.open(await school.addStudent());
  await press(check, 'Check now');
  await see(check, 'Cafeteria rule 2');
  expect(await check.getByText(/^(Hallway|Cafeteria)( rule \d)?$/).allTextContents()).toEqual([
    'Hallway',
    'Hallway rule 1',
    'Cafeteria',
    'Cafeteria rule 1',
    'Cafeteria rule 2',
  ]);
});

test('rules are dragged into order, also far down the page and twice running', async () => {
  const school = await web.backend.newSchool({ rules: 'MRSMRSMRS' });
  await school.addRules('MRS', 'Gym');
  const page = await web.open(school.admin, { path: 'rules' });
  const handle = (number: number) => page.getByTestId(`handle Gym rule ${number}`);
  async function drag(moved: number, onto: number) {
    await handle(onto).hover();
    await handle(moved).hover();
    const target = (await handle(onto).boundingBox())!;
    await page.mouse.down();
    await page.mouse.move(target.x + 20, target.y + target.height / 2, { steps: 30 });
    await page.mouse.up();
  }

  await drag(1, 3);
  await expect.poll(() => savedOrder(school)).toEqual(['Classroom 123456789', 'Gym 231']);
  await drag(1, 3);
  await expect.poll(() => savedOrder(school)).toEqual(['Classroom 123456789', 'Gym 213']);
});

test('rules and places are reordered without dragging, renamed and deleted', async () => {
  const school = await web.backend.newSchool();
  await school.addRules('M', 'Gym');
  const page = await web.open(school.admin, { path: 'rules' });
  await press(page, 'Reorder');
  await press(page, 'Move Classroom rule 3 up');
  await press(page, 'Move Classroom rule 3 up');
  await press(page, 'Move Gym up');
  await expect.poll(() => savedOrder(school)).toEqual(['Gym 1', 'Classroom 312']);

  await press(page, 'Done');
  await press(page, 'Delete Classroom rule 1');
  await press(page, 'Delete');
  await gone(page, 'Classroom rule 1');
  await press(page, 'Edit Gym');
  await press(page, 'Delete place');
  await see(page, 'Move or delete this place’s rules first.');
  await field(page, 'Place name').fill('Yard');
  await save(page);
  expect(await savedOrder(school)).toEqual(['Yard 1', 'Classroom 32']);
});

test('a switch moves before the server answers, and moves back if it cannot be saved', async () => {
  const school = await web.backend.newSchool();
  const page = await web.open(school.admin, { path: 'rules' });
  const toggle = (checked: boolean) =>
    page.getByRole('switch', { name: 'Classroom rule 1', checked });
  let answer = () => {};
  const held = new Promise<void>((done) => (answer = done));
  await page.route('**/rules/*', (route) => held.then(() => route.continue()), { times: 1 });
  for (const checked of [true, false, true]) await toggle(checked).click();
  await toggle(false).waitFor();
  let saves = 0;
  page.on('response', (response) => (saves += Number(response.request().method() === 'PATCH')));
  answer();
  await expect.poll(() => saves).toBe(3);
  expect((await school.admin.call('listRules')).places[0]!.rules[0]!.active).toBe(false);

  await page.reload();
  await toggle(false).waitFor();
  await cutOffApi(page);
  await toggle(false).click();
  await see(page, 'We couldn’t reach the server');
  await toggle(false).waitFor();
});
