import type { Page } from 'playwright-core';
import { beforeAll, describe, test } from 'vitest';
import { en } from '@/frontend/i18n/locales/en';
import { ko } from '@/frontend/i18n/locales/ko';
import { doCheck, type TestSchool } from '../support/backend';
import { inspect, press, see } from './support/page';
import { tab } from './support/schoolLife';
import { openRow, sheet } from './support/staff';
import { LANGUAGES, webApp } from './support/webApp';

const web = webApp();

describe.each(LANGUAGES)('the staff screens and their sheets pass axe in %s', (language) => {
  const { calendar, common, dashboard, rules, schoolYear, staff, students } = { ko, en }[language];
  let school: TestSchool;
  const open = (path: string) => web.open(school.admin, { language, path });
  const look = (page: Page, name: string) => inspect(page, `${name}-${language}`);
  async function lookAtSheet(page: Page, name: string) {
    await sheet(page).getByRole('button').last().hover();
    await look(page, name);
    await press(sheet(page), common.close);
  }

  beforeAll(async () => {
    web.backend.setTime('2027-05-03');
    school = await web.backend.newSchool({ rules: '', name: '한빛초등학교' });
    await school.admin.call('addStarterRules', { body: { language } });
    await school.admin.call('setHomeroom', { body: { homeroom: { grade: 3, classNo: 1 } } });
    await school.admin.call('closeDays', {
      params: { date: '2027-05-24' },
      body: { kind: 'vacation', label: '봄방학', through: '2027-05-28' },
    });
    await school.addTeacher('teacher', { nickname: '김민지' });
    await school.addTeacher('pending', { nickname: '박준호' });
    const pupils = [];
    for (const [index, nickname] of ['하늘', '바다', '아름', '도윤'].entries())
      pupils.push(await school.addStudent({ nickname, classNo: index === 0 ? 2 : 1 }));
    for (const [day, count] of [
      ['04', 4],
      ['06', 3],
      ['07', 2],
    ] as const) {
      web.backend.setTime(`2027-05-${day}`);
      for (const pupil of pupils.slice(0, count)) await doCheck(pupil, 'OXOOX');
    }
  });

  test('Home', async () => {
    const page = await open('home');
    await see(page, '도윤');
    await see(page, '박준호');
    await look(page, 'dashboard');
    await page
      .getByText(dashboard.unchecked)
      .evaluate((caption) => caption.scrollIntoView({ block: 'center' }));
    await look(page, 'dashboard-homeroom');
    await page.getByRole('table').scrollIntoViewIfNeeded();
    await look(page, 'dashboard-classes');
  });

  test('Students and Student detail', async () => {
    const page = await open('students');
    await see(page, '아름');
    await look(page, 'students');
    await openRow(page, students.filter.title);
    await lookAtSheet(page, 'students-filter');
    await openRow(page, '바다');
    await see(page, students.detail.consent);
    await look(page, 'student');
    await press(page, students.seat.title);
    await lookAtSheet(page, 'student-seat');
    await press(page, students.left.title);
    await lookAtSheet(page, 'student-left');
    await press(page, students.reset.title);
    await press(page, students.reset.issue);
    await see(page, /^\d{4} \d{4}$/);
    await lookAtSheet(page, 'student-reset');
    await tab(page, students.detail.growth).click();
    await see(page, common.badge.streak7.name);
    await look(page, 'student-growth');
    await tab(page, students.detail.points).click();
    await see(page, '+100');
    await look(page, 'student-points');
  });

  test('Rules', async () => {
    const page = await open('rules');
    await press(page, rules.reorder);
    await look(page, 'rules-reorder');
    await press(page, common.done);
    await look(page, 'rules');
    const rule = (await school.admin.call('listRules')).places[0]!.rules[0]!;
    await press(page, rules.rule.editNamed.replace('{{text}}', rule.text));
    await lookAtSheet(page, 'rule');
    await press(page, rules.rule.deleteNamed.replace('{{text}}', rule.text));
    await lookAtSheet(page, 'rule-delete');
    await press(page, rules.place.add);
    await lookAtSheet(page, 'place');
  });

  test('Calendar', async () => {
    const page = await open('calendar');
    await page.getByRole('checkbox').nth(16).click();
    await page.getByRole('checkbox').nth(18).click();
    await look(page, 'calendar');
    await press(page, calendar.close);
    await see(page, calendar.effect.noChecks);
    await lookAtSheet(page, 'calendar-close');
    await press(page, calendar.clear);
    await openRow(page, '봄방학');
    await press(page, calendar.reopen);
    await see(page, calendar.effect.noChecks);
    await lookAtSheet(page, 'calendar-reopen');
  });

  test('Staff and the new school year', async () => {
    const page = await open('staff');
    await see(page, '김민지');
    await look(page, 'staff');
    await openRow(page, '김민지');
    await lookAtSheet(page, 'staff-actions');
    await openRow(page, '김민지');
    await press(page, staff.remove.title);
    await lookAtSheet(page, 'staff-remove');

    const year = await open('school-year');
    await see(year, schoolYear.headline);
    await look(year, 'year');
    await press(year, schoolYear.start);
    await lookAtSheet(year, 'year-confirm');
  });
});
