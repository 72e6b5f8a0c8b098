import { expect, test } from 'vitest';
import { en } from '@/frontend/i18n/locales/en';
import { PASSWORD } from '../support/backend';
import { field, fillSignUp } from './support/account';
import { ruleChoice } from './support/check';
import { expectFocusSeen, hasFocus, operate, tabTo, typeInto } from './support/keyboard';
import { button, press, see } from './support/page';
import { tab } from './support/schoolLife';
import { calendarDay, sheet } from './support/staff';
import { webApp } from './support/webApp';

const web = webApp();
const { auth, calendar, check, common, home, navigation, rules, store } = en;
const viewport = { width: 320, height: 568 };

test('a student signs in, checks and visits the tabs by keyboard', async () => {
  const school = await web.backend.newSchool({ rules: 'MRSMRS' });
  for (const name of ['Jelly', 'Pencil', 'Sticker', 'Eraser'])
    await school.admin.call('addReward', { body: { name, kind: 'snack', cost: 100 } });
  const student = await school.addStudent();
  const page = await web.open(null, { viewport });
  await operate(button(page, auth.haveAccount));
  await typeInto(field(page, auth.email), student.email);
  await typeInto(field(page, auth.password), `${PASSWORD}\n`);

  await operate(button(page, home.open.action));
  for (const [index, mark] of [...'OXOOXO'].entries())
    await operate(ruleChoice(page, index, mark), 'Space');
  await operate(button(page, check.submit));
  await see(page, '4 of 6');
  await operate(button(page, check.toHome));

  for (const name of [navigation.tab.Growth, navigation.tab.Rankings, navigation.tab.Store])
    await operate(button(page, name));
  await operate(button(page, `${store.request.action}: Sticker`));
  await operate(button(sheet(page), store.request.confirm));
  await sheet(page).waitFor({ state: 'detached' });
  await operate(tab(page, store.view.mine), 'Space');
  await see(page, store.status.pending);
});

test('an admin reorders rules and closes a day by keyboard', async () => {
  const { admin, ruleIds } = await web.backend.newSchool({ rules: 'MRSMRS' });
  const page = await web.open(admin, { viewport });
  const fromMenu = async (name: string) => {
    await operate(button(page, navigation.menu));
    await operate(button(sheet(page), name));
  };
  const order = async () => (await admin.call('listRules')).places[0]!.rules.map(({ id }) => id);

  await fromMenu(navigation.title.Rules);
  await operate(button(page, rules.reorder));
  await tabTo(button(page, 'Move Classroom rule 1 down'));
  for (let place = 1; place < ruleIds.length; place += 1) {
    await page.keyboard.press('Enter');
    await expect.poll(async () => (await order())[place]).toBe(ruleIds[0]);
    await expectFocusSeen(page);
  }
  expect(await hasFocus(button(page, 'Move Classroom rule 1 up'))).toBe(true);
  await operate(button(page, common.back));

  await fromMenu(navigation.title.Calendar);
  await operate(calendarDay(page, 'March 24'), 'Space');
  await expectFocusSeen(page);
  await operate(button(page, calendar.close));
  await typeInto(field(page, calendar.label), 'Sports day');
  await operate(button(sheet(page), common.save));
  await sheet(page).waitFor({ state: 'detached' });
  await see(page, 'Sports day');
});

test('backing out of a filled sign-up form asks first', async () => {
  const page = await web.open(null);
  await press(page, auth.startAs.student);
  await press(page, common.back);

  const email = await fillSignUp(page, 'student', 2018);
  await press(page, common.back);
  await press(page, common.discard.keep);
  expect(await field(page, auth.email).inputValue()).toBe(email);
  expect(await field(page, auth.birthYear).inputValue()).toBe('2018');
  await press(page, common.back);
  await press(page, common.discard.confirm);
  await see(page, auth.haveAccount);
});
