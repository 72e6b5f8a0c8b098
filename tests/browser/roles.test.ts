import { expect, test } from 'vitest';
import { doCheck } from '../support/backend';
import { choose, field } from './support/account';
import { button, gone, press, resume, see } from './support/page';
import { openRow } from './support/staff';
import { webApp } from './support/webApp';

const web = webApp();

test('acceptance check 12: a teacher is denied a student of another school', async () => {
  const teacher = await (await web.backend.newSchool()).addTeacher();
  const stranger = await (await web.backend.newSchool()).addStudent();
  const statuses = new Set<number>();
  const page = await web.open(teacher, {
    path: `students/${stranger.id}`,
    prepare: async (tab) =>
      tab.on('response', (response) => {
        if (new URL(response.url()).pathname === `/students/${stranger.id}`)
          statuses.add(response.status());
      }),
  });
  await see(page, 'You can’t view this student');
  expect([...statuses]).toEqual([403]);
  expect(await page.content()).not.toContain(stranger.nickname);
});

test('a change of role and a removal reach an open app', async () => {
  const school = await web.backend.newSchool();
  const page = await web.open(await school.addTeacher('teacher', { nickname: 'Minji' }));
  await button(page, 'Staff').waitFor();
  expect(await button(page, 'Rules').count()).toBe(0);
  const office = await web.open(school.admin, { path: 'staff' });
  async function change(action: string) {
    await openRow(office, 'Minji');
    await press(office, action);
    await press(office, action);
    await office.getByRole('dialog').waitFor({ state: 'detached' });
    await resume(page);
  }

  await change('Make admin');
  await press(page, 'Rules');
  await see(page, 'Classroom rule 1');
  await change('Make teacher');
  await gone(page, 'Classroom rule 1');
  await change('Remove from school');
  await see(page, 'Join your school');

  await openRow(office, school.admin.nickname);
  await press(office, 'Step down as admin');
  await press(office, 'Step down as admin');
  await see(office, 'The school needs an admin.');
});

test('Home names who in the homeroom has not checked, and its set-up list goes when done', async () => {
  const school = await web.backend.newSchool();
  await doCheck(await school.addStudent({ nickname: 'Haneul' }));
  await school.addStudent({ nickname: 'Bada' });
  await school.addTeacher('pending', { nickname: 'Stranger' });
  await school.admin.call('setHomeroom', { body: { homeroom: { grade: 3, classNo: 1 } } });
  const page = await web.open(school.admin);
  await see(page, '50% checked today');
  await button(page, 'No. 2 Bada').waitFor();
  expect(await page.getByText('Haneul').count()).toBe(0);
  await see(page, 'Getting started: 2 of 4');

  await school.addTeacher('admin');
  await school.admin.call('closeDays', {
    params: { date: '2027-04-01' },
    body: { kind: 'closure', label: 'Trip' },
  });
  await press(page, 'Decline Stranger');
  await gone(page, 'Stranger asks');
  await gone(page, 'Getting started');
});

test('Students starts at the homeroom, and is narrowed by class, search and status', async () => {
  const school = await web.backend.newSchool();
  await doCheck(await school.addStudent({ nickname: 'Haneul' }));
  await school.addStudent({ nickname: 'Bada' });
  await school.addStudent({ nickname: 'Areum', grade: 5, number: 17 });
  await school.admin.call('setHomeroom', { body: { homeroom: { grade: 3, classNo: 1 } } });
  const page = await web.open(school.admin, { path: 'students' });
  const names = async () =>
    (
      await page
        .getByText(/^(Haneul|Bada|Areum)$/)
        .filter({ visible: true })
        .allTextContents()
    ).sort();

  await expect.poll(names).toEqual(['Bada', 'Haneul']);
  await openRow(page, 'Grade and class');
  await choose(page, 'Grade 5');
  await press(page, 'Done');
  await expect.poll(names).toEqual(['Areum']);
  await field(page, 'Search by nickname or number').fill('han');
  await press(page, 'Look in the whole school');
  await expect.poll(names).toEqual(['Haneul']);
  await field(page, 'Search by nickname or number').fill('');
  await page.getByRole('checkbox', { name: 'Not checked today' }).click();
  await expect.poll(names).toEqual(['Areum', 'Bada']);
});
