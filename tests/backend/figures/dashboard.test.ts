import { expect, test } from 'vitest';
import { backendForFile, close, doCheck, MON, NEXT_MON, SAT } from '../support/harness';

const backend = await backendForFile();

test('the homeroom is the default class, and any other can be asked for', async () => {
  const { school, student } = await backend.schoolWithStudent();
  await school.addStudent();
  await school.addStudent({ classNo: 2 });
  await school.addStudent({ grade: 4 });
  await doCheck(student, 'OXO');
  const teacher = await school.addTeacher();
  expect(await teacher.call('dashboard')).toMatchObject({
    date: MON,
    school: { today: { students: 4, checks: 1, rate: 0.25 } },
    class: null,
    admin: null,
  });
  await teacher.call('setHomeroom', { body: { homeroom: { grade: 3, classNo: 1 } } });
  const classOf = async (query = {}) => (await teacher.call('dashboard', { query })).class;
  expect(await classOf()).toMatchObject({
    grade: 3,
    classNo: 1,
    today: { rate: 0.5 },
    radar: { M: 100, R: 0, S: 100 },
  });
  expect(await classOf({ grade: 3 })).toMatchObject({
    classNo: null,
    today: { students: 3, checks: 1 },
  });
  expect(await classOf({ grade: 4, classNo: 1 })).toMatchObject({
    today: { rate: 0 },
    radar: { M: null },
  });
});

test('a closed day has a reason and no rate', async () => {
  const { admin } = await backend.schoolWithStudent();
  backend.setTime(SAT);
  expect(await admin.call('dashboard')).toMatchObject({
    reason: 'weekend',
    nextSchoolDay: NEXT_MON,
    school: { today: { rate: null } },
  });
});

test('the set-up list follows what has been done', async () => {
  const school = await backend.newSchool({ rules: '' });
  const setup = async () => (await school.admin.call('dashboard')).admin?.setup;
  await school.addTeacher('pending');
  expect(await setup()).toEqual({
    rules: false,
    calendar: false,
    students: false,
    secondAdmin: false,
  });
  await school.addRules('M');
  await close(school.admin, NEXT_MON);
  await school.addStudent();
  await school.addTeacher('admin');
  expect(await setup()).toEqual({ rules: true, calendar: true, students: true, secondAdmin: true });
});
