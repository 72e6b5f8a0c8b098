import { beforeEach, expect, test } from 'vitest';
import { doCheck } from '../support/backend';
import { field } from './support/account';
import { press, see } from './support/page';
import { calendarDay, openRow, sheet } from './support/staff';
import { webApp } from './support/webApp';

const web = webApp();
beforeEach(() => web.backend.setTime('2027-03-08'));

test('acceptance check 8: tomorrow, closed on the calendar, has no check and no reminder', async () => {
  const school = await web.backend.newSchool();
  const student = await school.addStudent();
  const page = await web.open(school.admin, { path: 'calendar', timezoneId: 'Pacific/Kiritimati' });
  await see(page, '22 school days');
  await calendarDay(page, 'March 9').click();
  await press(page, 'Mark as days off');
  await field(page, 'Label').fill('Founders’ day');
  await see(page, '1 school day will close.');
  await press(page, 'Save');
  await see(page, '21 school days');

  web.backend.setTime('2027-03-09', '16:00:00');
  await web.backend.runJob('reminders');
  expect(web.backend.pushes.sent).toEqual([]);
  const home = await web.open(student);
  await see(home, 'Founders’ day');
  expect(await home.getByRole('button', { name: 'Check now' }).count()).toBe(0);
});

test('a vacation across months shows its effect first, and is edited and reopened as one', async () => {
  const school = await web.backend.newSchool();
  await doCheck(await school.addStudent());
  const page = await web.open(school.admin, { path: 'calendar' });
  await calendarDay(page, 'March 8').click();
  await press(page, 'Next month');
  await calendarDay(page, 'April 2').click();
  await press(page, 'Mark as days off');
  await see(page, '20 school days will close.');
  await see(page, '1 check was made on those days.');
  await field(page, 'Label').fill('Spring break');
  await press(page, 'Save');
  await see(page, 'Mar 8 – Apr 2 · Vacation');

  await openRow(page, 'Spring break');
  await field(page, 'Label').fill('Building work');
  await press(page, 'Save');
  await press(page, 'Previous month');
  await see(page, '4 school days');
  await openRow(page, 'Building work');
  await press(page, 'Reopen');
  await see(page, '20 school days will reopen.');
  await press(sheet(page), 'Reopen');
  await see(page, '22 school days');
});

test('students and teachers only read it, and only admins are warned of missing holidays', async () => {
  const school = await web.backend.newSchool();
  for (const person of [await school.addStudent(), await school.addTeacher()]) {
    const page = await web.open(person, { path: 'calendar' });
    await see(page, 'Monday, March 1 · Public holiday');
    expect(await page.getByRole('checkbox').count()).toBe(0);
  }
  web.backend.setTime('2030-12-02');
  const later = await web.backend.newSchool();
  await see(await web.open(later.admin, { path: 'calendar' }), 'Public holidays are missing');
});

test('each day is a 44-point target on a 320-wide phone', async () => {
  const { admin } = await web.backend.newSchool();
  const page = await web.open(admin, { path: 'calendar', viewport: { width: 320, height: 640 } });
  const { x, width, height } = (await calendarDay(page, 'March 13').boundingBox())!;
  expect(Math.round(Math.min(width, height))).toBeGreaterThanOrEqual(44);
  expect(x + width).toBeLessThanOrEqual(320);
});
