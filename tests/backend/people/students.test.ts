import { describe, expect, test } from 'vitest';
import {
  about,
  addReward,
  backendForFile,
  doCheck,
  join,
  MON,
  refused,
  request,
  THU,
  TUE,
  WED,
  type Person,
} from '../support/harness';

const backend = await backendForFile();

const moveTo = (teacher: Person, student: Person, classNo: number, mistake: boolean, number = 1) =>
  teacher.call('changeSeat', { ...about(student), body: { grade: 3, classNo, number, mistake } });

async function classScores(teacher: Person) {
  const { items } = await teacher.call('rankings', { query: { level: 'class' } });
  return Object.fromEntries(items.map(({ name, score }) => [name, score]));
}

test('the list is in seat order, and is filtered by class, nickname, number and today’s status', async () => {
  const school = await backend.newSchool();
  await school.addStudent({ grade: 4, classNo: 1, number: 2, nickname: 'Minji' });
  await school.addStudent({ grade: 3, classNo: 2, number: 15, nickname: '서준' });
  await doCheck(await school.addStudent({ grade: 3, classNo: 2, number: 2, nickname: '하준' }));
  const found = async (query: object) =>
    (await school.admin.call('listStudents', { query })).items
      .map(({ nickname }) => nickname)
      .join(' ');
  for (const [query, nicknames] of [
    [{}, '하준 서준 Minji'],
    [{ grade: 3 }, '하준 서준'],
    [{ grade: 4, classNo: 2 }, ''],
    [{ only: 'unchecked' }, '서준 Minji'],
    [{ search: ' minJI ' }, 'Minji'],
    [{ search: '준'.normalize('NFD') }, '하준 서준'],
    [{ search: '2' }, '하준 Minji'],
    [{ search: '１５번' }, '서준'],
    [{ search: '3-2' }, '하준 서준'],
    [{ search: '3학년 2반 15번' }, '서준'],
    [{ search: '4학년' }, 'Minji'],
    [{ search: '%' }, ''],
  ] as const)
    expect(await found(query), JSON.stringify(query)).toBe(nicknames);
  expect((await school.admin.call('listStudents')).items.map(({ today }) => today)).toEqual([
    'done',
    'open',
    'open',
  ]);
  expect((await school.admin.call('listClasses')).items).toEqual([
    { grade: 3, classNo: 2, students: 2 },
    { grade: 4, classNo: 1, students: 1 },
  ]);
});

describe('a change of seat', () => {
  test('leaves checks with the class in which they were made, today’s too', async () => {
    const { admin, student } = await backend.schoolWithStudent();
    await backend.checkOn(student, [MON, TUE]);
    await moveTo(admin, student, 2, false);
    expect((await student.call('me')).classNo).toBe(2);
    expect(await backend.checkOn(student, [WED], 'XXX')).toMatchObject([{ streak: 3 }]);
    expect(await classScores(admin)).toEqual({ '3-1': 100, '3-2': 0 });
  });

  test('takes them along if the seat was a mistake', async () => {
    const { admin, student } = await backend.schoolWithStudent();
    await backend.checkOn(student, [MON, TUE]);
    await moveTo(admin, student, 2, true);
    expect(await classScores(admin)).toEqual({ '3-2': 100 });
  });

  test('saved unchanged is no move, so a later correction still reaches every check', async () => {
    const { admin, student } = await backend.schoolWithStudent();
    await backend.checkOn(student, [MON, TUE]);
    await moveTo(admin, student, 1, false);
    await moveTo(admin, student, 2, true);
    expect(await classScores(admin)).toEqual({ '3-2': 100 });
  });

  test.each([true, false])('cannot take another student’s seat (mistake: %s)', async (mistake) => {
    const { school, admin, student } = await backend.schoolWithStudent();
    await school.addStudent({ classNo: 2, number: 1 });
    expect(await refused(moveTo(admin, student, 2, mistake))).toBe('409 seat_taken');
    expect(await student.call('me')).toMatchObject({ classNo: 1, number: 1 });
  });
});

test('leaving frees the seat and refunds requests; another school starts from zero; coming back restores everything', async () => {
  const { school, admin, student } = await backend.schoolWithStudent();
  await backend.checkOn(student, [MON, TUE]);
  await request(student, await addReward(admin, 150));
  await admin.call('markStudentLeft', about(student));
  expect(await student.call('me')).toMatchObject({ status: 'unjoined', points: 0, grade: null });
  expect(await refused(admin.call('student', about(student)))).toBe('403 forbidden');
  await school.addStudent({ number: 1 });

  backend.setTime(WED);
  expect(await join(student, await backend.newSchool())).toMatchObject({ points: 0, streak: 0 });
  await doCheck(student);
  expect((await student.call('listPoints')).items).toHaveLength(1);
  await student.call('leaveSchool');

  backend.setTime(THU);
  expect(await join(student, school)).toMatchObject({ points: 200, streak: 2 });
  expect(
    (await admin.call('listPoints', { query: { studentId: student.id } })).items.map(
      ({ amount }) => amount,
    ),
  ).toEqual([150, -150, 100, 100]);
});

test('leaving and rejoining gives no second check that day', async () => {
  const { school, student } = await backend.schoolWithStudent();
  await doCheck(student);
  await student.call('leaveSchool');
  await join(student, school);
  expect(await refused(doCheck(student))).toBe('409 already_checked');
});
