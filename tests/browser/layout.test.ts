import type { Page } from 'playwright-core';
import { beforeAll, expect, test } from 'vitest';
import { LIMITS } from '@/contract/limits';
import { en } from '@/frontend/i18n/locales/en';
import { ko } from '@/frontend/i18n/locales/ko';
import { doCheck, type Person, type TestSchool } from '../support/backend';
import { fillSignUp, findSchool } from './support/account';
import { answerRules } from './support/check';
import { enlargeText, layoutFaults } from './support/layout';
import { button, press, screenshot } from './support/page';
import { tab } from './support/schoolLife';
import { sheet } from './support/staff';
import { webApp } from './support/webApp';

const web = webApp();

const longest = (limit: number) =>
  '복도와 계단에서는 오른쪽으로 천천히 걸어요 '.repeat(9).slice(0, limit).trim();
const nickname = '무지개빛깔아기호랑이친구';

// Names are at their longest, and so alike.
const pressFirst = (page: Page, start: string) =>
  button(page, new RegExp(`^${start}`))
    .first()
    .click();

let school: TestSchool;
let students: Person[];
let people: Record<'teacher' | 'pending' | 'newStudent' | 'newTeacher' | 'classless', Person>;

beforeAll(async () => {
  const { backend } = web;
  backend.setTime('2027-05-03');
  school = await backend.newSchool({ rules: '', name: longest(LIMITS.schoolName) });
  const { call } = school.admin;
  const place = await call('addPlace', { body: { name: longest(LIMITS.placeName) } });
  for (const value of ['M', 'R', 'S'] as const)
    await call('addRule', { body: { placeId: place.id, value, text: longest(LIMITS.ruleText) } });
  await call('setHomeroom', { body: { homeroom: { grade: 3, classNo: 1 } } });
  await call('closeDays', {
    params: { date: '2027-05-24' },
    body: { kind: 'vacation', label: longest(LIMITS.closureLabel), through: '2027-05-28' },
  });
  const name = longest(LIMITS.rewardName);
  await call('addReward', { body: { name, kind: 'privilege', cost: LIMITS.rewardCost } });
  const reward = await call('addReward', { body: { name, kind: 'snack', cost: 100, stock: 999 } });
  const pupils = [];
  for (const classNo of [1, 1, 1, 99, 99, 99])
    pupils.push(await school.addStudent({ nickname, classNo }));
  for (const day of ['04', '06']) {
    backend.setTime(`2027-05-${day}`);
    for (const pupil of pupils) await doCheck(pupil, 'OX');
  }
  backend.setTime('2027-05-07');
  students = pupils;
  for (const pupil of pupils) await pupil.call('requestReward', { body: { rewardId: reward.id } });
  await call('sendMessage', {
    body: { kind: 'notice', title: longest(LIMITS.noticeTitle), body: name, audience: {} },
  });
  const lastYear = await backend.newSchool();
  people = {
    teacher: await school.addTeacher('teacher', { nickname }),
    pending: await school.addTeacher('pending', { nickname: '아기호랑이친구무지개빛깔' }),
    newStudent: await backend.signUp('student', { nickname }),
    newTeacher: await backend.signUp('teacher', { nickname }),
    classless: await lastYear.addStudent({ nickname }),
  };
  await lastYear.admin.call('startSchoolYear');
});

// English is the longer language, so it gets both tight layouts.
const DEVICES = [
  { name: 'narrow', language: 'en', width: 320, height: 568 },
  { name: 'tablet', language: 'ko', width: 820, height: 1180 },
  { name: 'large-text', language: 'en', width: 390, height: 844 },
  { name: 'large-text', language: 'ko', width: 390, height: 844 },
] as const;

/** The steps of a visit on one device. Each `look` checks the screen as it stands. */
function tourOn({ name, language, ...viewport }: (typeof DEVICES)[number]) {
  const texts = { ko, en }[language];
  const prepare = name === 'large-text' ? enlargeText : undefined;
  const open = (person: Person | null, path?: string) =>
    web.open(person, { language, viewport, prepare, path });

  async function look(page: Page, screen: string) {
    await page.locator('h1:visible').first().waitFor();
    await page.waitForTimeout(200);
    await expect
      .poll(() => page.locator('[role=progressbar]:not([aria-valuenow]):visible').count())
      .toBe(0);
    await screenshot(page, `${name}-${language}-${screen}`);
    expect
      .soft([...new Set(await layoutFaults(page))], `${name} ${language} ${screen}`)
      .toEqual([]);
  }

  async function visit(page: Page, who: string, paths: string) {
    for (const path of paths.split(' ')) {
      // Changing the address in place spares loading the app again.
      await page.evaluate((address) => {
        history.pushState(null, '', address);
        dispatchEvent(new PopStateEvent('popstate'));
      }, `/app/${path}`);
      await page.waitForURL(`**/app/${path}*`);
      await look(page, `${who}-${path.replace('/', '-')}`);
    }
  }

  /** Opens a sheet with the button whose name starts so, looks at it and closes it. */
  async function lookAtSheet(page: Page, opener: string, screen: string) {
    await pressFirst(page, opener);
    await button(sheet(page), texts.common.close).hover();
    await look(page, `sheet-${screen}`);
    await press(sheet(page), texts.common.close);
  }

  return { texts, open, look, lookAtSheet, visit };
}

const onEveryDevice =
  (tour: (steps: ReturnType<typeof tourOn>, index: number) => Promise<void>) => () =>
    Promise.all(DEVICES.map((device, index) => tour(tourOn(device), index)));

test(
  'nothing is cut off before joining a school',
  onEveryDevice(async ({ texts, open, look, visit }) => {
    const page = await open(null);
    await look(page, 'welcome');
    await fillSignUp(page, 'student', 2018, texts);
    await look(page, 'sign-up');
    await press(page, texts.auth.createAccount);
    await look(page, 'consent');
    await page.goto(`${web.origin}/app/sign-in`);
    await look(page, 'sign-in');
    await visit(page, 'guest', 'forgot-password');
    await web.signIn(page, people.newStudent);
    await look(page, 'join');
    await findSchool(page, school.code, texts);
    await look(page, 'seat');
    for (const [who, path] of [
      ['newTeacher', 'register-school'],
      ['pending', 'waiting'],
      ['classless', 'pick-class'],
    ] as const) {
      await web.signIn(page, people[who], path);
      await look(page, path);
    }
  }),
);

test(
  'nothing is cut off for a student',
  onEveryDevice(async ({ texts: { check, store }, open, look, visit }, index) => {
    const page = await open(students[index]!);
    await look(page, 'student-home');
    await visit(page, 'student', 'check');
    await answerRules(page, 'OXO');
    await press(page, check.submit);
    await look(page, 'student-result');
    await visit(
      page,
      'student',
      'growth rankings points inbox calendar settings settings/privacy store',
    );
    await tab(page, store.view.mine).click();
    await look(page, 'student-requests');
  }),
);

test(
  'nothing is cut off for a teacher or an admin',
  onEveryDevice(async ({ texts, open, look, visit }) => {
    const { common, navigation, rules, store } = texts;
    const page = await open(people.teacher);
    await look(page, 'teacher-home');
    await web.signIn(page, school.admin);
    await look(page, 'admin-home');
    await press(page, navigation.menu);
    await look(page, 'admin-menu');
    await press(page, common.close);
    await visit(page, 'admin', 'inbox praise notice school-code staff school-year calendar');
    await page.getByRole('checkbox').nth(16).click();
    await look(page, 'admin-calendar-picked');
    await visit(page, 'admin', 'rules');
    await press(page, rules.reorder);
    await look(page, 'admin-reorder');
    await visit(page, 'admin', 'store');
    await tab(page, store.view.rewards).click();
    await look(page, 'admin-rewards');
    await visit(page, 'admin', 'students');
    await pressFirst(page, nickname);
    await look(page, 'admin-student');
  }),
);

test(
  'nothing is cut off in the sheets of Settings and the store',
  onEveryDevice(async ({ texts: { common, settings, store }, open, lookAtSheet, visit }) => {
    const page = await open(students[5]!, 'store');
    await lookAtSheet(page, store.request.action, 'request');
    await web.signIn(page, school.admin, 'store');
    await lookAtSheet(page, store.decide.approved.action, 'approve');
    await lookAtSheet(page, store.decide.rejected.action, 'reject');
    await tab(page, store.view.rewards).click();
    await lookAtSheet(page, store.edit.add, 'reward');
    await lookAtSheet(page, common.delete, 'reward-delete');
    await visit(page, 'admin', 'settings');
    await lookAtSheet(page, settings.editNickname, 'nickname');
    for (const row of ['homeroom', 'password', 'language', 'signOut', 'leave', 'remove'] as const)
      await lookAtSheet(page, settings[row].title, row);
  }),
);

test(
  'nothing is cut off in the sheets for running a school',
  onEveryDevice(async ({ texts, open, lookAtSheet, visit }) => {
    const { calendar, rules, schoolCode, schoolYear, staff, students } = texts;
    const named = (label: string) => label.replace('{{text}}', longest(LIMITS.ruleText));
    const page = await open(school.admin, 'rules');
    await lookAtSheet(page, named(rules.rule.editNamed), 'rule');
    await lookAtSheet(page, named(rules.rule.deleteNamed), 'rule-delete');
    await lookAtSheet(page, rules.place.add, 'place');
    await visit(page, 'admin', 'school-code');
    await lookAtSheet(page, schoolCode.replace, 'school-code');
    await visit(page, 'admin', 'school-year');
    await lookAtSheet(page, schoolYear.start, 'school-year');
    await visit(page, 'admin', 'staff');
    await lookAtSheet(page, nickname, 'staff');
    await pressFirst(page, nickname);
    await lookAtSheet(page, staff.remove.title, 'staff-remove');
    await visit(page, 'admin', 'calendar');
    await page.getByRole('checkbox').nth(16).click();
    await lookAtSheet(page, calendar.close, 'close-days');
    await press(page, calendar.clear);
    await pressFirst(page, longest(LIMITS.closureLabel));
    await lookAtSheet(page, calendar.reopen, 'reopen-days');
    await visit(page, 'admin', 'students');
    await lookAtSheet(page, students.filter.title, 'filter');
    await pressFirst(page, nickname);
    for (const action of ['seat', 'left', 'reset'] as const)
      await lookAtSheet(page, students[action].title, action);
  }),
);
