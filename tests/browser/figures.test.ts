import type { Page } from 'playwright-core';
import { beforeEach, expect, test } from 'vitest';
import { doCheck } from '../support/backend';
import { button, cutOffApi, press, see } from './support/page';
import { addClass, checkDaily, tab } from './support/schoolLife';
import { webApp } from './support/webApp';

const web = webApp();
beforeEach(() => web.backend.setTime('2027-03-08'));

const entry = (page: Page, name: string) => page.getByRole('group', { name, exact: true });
const chart = (page: Page, name: RegExp) => page.getByRole('img', { name });

test('acceptance check 9: 10 checks at 80 in a class of 20 score 40', async () => {
  const school = await web.backend.newSchool({ rules: 'MRSMR', name: 'Hanbit' });
  const students = await addClass(school, 20, 3, 1);
  for (const student of students.slice(0, 10)) await doCheck(student, 'OOOOX');
  const page = await web.open(students[0]!, { path: 'rankings' });
  const figures = 'Score 40, Participation 50% · Avg. 80';
  await entry(page, `Rank 1, Grade 3, Class 1, My class, ${figures}`).waitFor();
  await tab(page, 'Grade').click();
  await entry(page, `Rank 1, Grade 3, My grade, ${figures}`).waitFor();
  for (const level of ['School', 'National']) {
    await tab(page, level).click();
    await entry(page, `Rank 1, Hanbit, My school, ${figures}`).waitFor();
  }
});

test('one’s own entry stays in view, and missing figures give their reason', async () => {
  const school = await web.backend.newSchool();
  for (let classNo = 1; classNo <= 14; classNo += 1) await school.addStudent({ grade: 1, classNo });
  const student = await school.addStudent({ grade: 6, classNo: 1 });
  const [first, ...rest] = await addClass(school, 3, 2, 1);
  for (const other of [first!, ...rest]) await doCheck(other);
  const page = await web.open(student, { path: 'rankings' });
  await entry(page, 'Grade 1, Class 1, Hidden for privacy: too few students').waitFor();

  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, 2000);
  await see(page, 'Grade 1, Class 14');
  const box = await entry(page, 'My class, Rank 2, Score 0').boundingBox();
  expect(box!.y).toBeGreaterThan(0);
  expect(box!.y + box!.height).toBeLessThan(page.viewportSize()!.height);

  await tab(page, 'School').click();
  await press(page, 'Previous month');
  await see(page, 'February 2027');
  await see(page, 'No data for this month');
});

test('offline, every ranking shows its saved copy under a banner', async () => {
  const school = await web.backend.newSchool({ name: 'Hanbit' });
  const student = await school.addStudent();
  await doCheck(student);
  const page = await web.open(student, { path: 'rankings' });
  const visitAll = async () => {
    for (const [level, own] of Object.entries({
      Class: 'class',
      School: 'school',
      Grade: 'grade',
      National: 'school',
    })) {
      await tab(page, level).click();
      await entry(page, `My ${own}, Rank 1, Score 100`).waitFor();
    }
  };
  await visitAll();
  await cutOffApi(page);
  await page.reload();
  await see(page, 'Offline');
  await visitAll();
});

test('growth leaves a gap for a missed day, draws a zero, and lists rules from five answers', async () => {
  const school = await web.backend.newSchool({ rules: 'MR' });
  const student = await school.addStudent();
  await checkDaily(web.backend, student, '2027-03-08', '2027-03-09', () => 'OX');
  await checkDaily(web.backend, student, '2027-03-11', '2027-03-12', () => 'XX');
  const page = await web.open(student, { path: 'growth' });
  const line = chart(page, /Score: Mar 8 50, Mar 9 50, Mar 11 0, Mar 12 0$/);
  await expect.poll(() => line.locator('polyline').count()).toBe(2);
  await chart(page, /Courtesy 50, Responsibility 0, Safety No data$/).waitFor();
  await chart(page, /Checked: Mar 8, Mar 9, Mar 11, Mar 12\. Missed: Mar 10\./).waitFor();
  await see(page, 'Not enough data yet');
  await see(page, 'Badges 0/6');

  await checkDaily(web.backend, student, '2027-03-15', '2027-04-01', () => 'OX');
  await page.reload();
  await see(page, 'Rules kept well');
  await see(page, 'Kept 0 of 18 times');
  await see(page, 'Earned Mar 19');
  expect(await button(page, 'Next month').isDisabled()).toBe(true);
  await press(page, 'Previous month');
  await chart(page, /^March 2027\..*Missed: Mar 10\./).waitFor();
});
