import { expect, test } from 'vitest';
import { seatCrowd } from './support/crowd';
import {
  about,
  addReward,
  backendForFile,
  close,
  decide,
  doCheck,
  draftCheck,
  inTurn,
  MON,
  PASSWORD,
  pointsOf,
  praise,
  refusal,
  refused,
  request,
  switchRule,
  TUE,
  WED,
} from './support/harness';

const backend = await backendForFile();

test('1. a teacher who registers a school gets a 6-digit code and is its admin', async () => {
  const teacher = await backend.signUp('teacher');
  const { id, code } = await teacher.call('registerSchool', {
    body: { name: '한빛초등학교', level: 'elem', region: '서울' },
  });
  expect(code).toMatch(/^\d{6}$/);
  expect(await teacher.call('me')).toMatchObject({
    role: 'admin',
    status: 'active',
    schoolId: id,
    school: { code },
  });
});

test('2. a wrong code finds no school and links nothing', async () => {
  const school = await backend.newSchool();
  const student = await backend.signUp('student');
  await school.admin.call('replaceSchoolCode');
  const body = { code: school.code, grade: 1, classNo: 1, number: 1 };
  expect(await refused(student.call('joinSchool', { body }))).toBe('404 school_not_found');
  expect(await student.call('me')).toMatchObject({ status: 'unjoined', schoolId: null });
});

test('3. a 12-year-old cannot finish signing up without consent', async () => {
  const body = {
    email: 'twelve@example.com',
    password: PASSWORD,
    nickname: '민지',
    birthYear: 2015,
    role: 'student' as const,
  };
  expect(await refused(backend.anyone('signUp', { body }))).toBe('400 consent_required');
  const { user } = await backend.anyone('signUp', { body: { ...body, guardianConfirmed: true } });
  expect(
    await backend.query(
      'select guardian_confirmed, confirmed_at from consents where account_id = $1',
      [user.id],
    ),
  ).toEqual([{ guardian_confirmed: true, confirmed_at: backend.now() }]);
});

test('4. with no rules the check is closed', async () => {
  const { student } = await backend.schoolWithStudent({ rules: '' });
  expect(await student.call('today')).toMatchObject({
    status: 'closed',
    reason: 'noRules',
    places: [],
  });
  expect(await refused(doCheck(student))).toBe('409 closed');
});

test('5. four rules with one switched off show as three, grouped by place', async () => {
  const { school, admin, student } = await backend.schoolWithStudent({ rules: '' });
  await school.addRules('MR', 'Hallway');
  const [switchedOff] = await school.addRules('SM', 'Cafeteria');
  await switchRule(admin, switchedOff!, false);
  expect(await student.call('today')).toMatchObject({
    status: 'open',
    places: [
      { name: 'Hallway', rules: [{ value: 'M' }, { value: 'R' }] },
      { name: 'Cafeteria', rules: [{ value: 'M', text: 'Cafeteria rule 2' }] },
    ],
  });
});

test('6. two O and one X score 67 and pay 100, once a day', async () => {
  const { student } = await backend.schoolWithStudent();
  expect(await doCheck(student, 'OOX')).toEqual({
    score: 67,
    earned: 100,
    bonus: 0,
    points: 100,
    streak: 1,
    badges: [],
  });
  expect(await refused(doCheck(student))).toBe('409 already_checked');
  expect(await pointsOf(student)).toBe(100);
});

test('7. a week whose Wednesday is a public holiday pays 500 on Friday', async () => {
  backend.setTime('2026-06-01');
  const { student } = await backend.schoolWithStudent();
  const results = await backend.checkOn(student, [
    '2026-06-01',
    '2026-06-02',
    '2026-06-04',
    '2026-06-05',
  ]);
  expect(results.map(({ bonus }) => bonus)).toEqual([0, 0, 0, 500]);
  expect(await pointsOf(student)).toBe(900);
});

test('8. a closure entered for tomorrow closes the check and sends no reminder', async () => {
  const { admin, student } = await backend.schoolWithStudent();
  const reminders = () =>
    backend.pushes.sent
      .filter(({ audience }) => audience.userIds.includes(student.id))
      .map(({ payload }) => payload);
  await close(admin, TUE);
  backend.setTime(TUE, '16:00:00');
  expect(await student.call('today')).toMatchObject({
    status: 'closed',
    reason: 'closure',
    label: 'Snow',
  });
  expect(await refused(student.call('submitCheck', { body: await draftCheck(student) }))).toBe(
    '409 closed',
  );
  await backend.runJob('reminders');
  backend.setTime(WED, '16:00:00');
  await backend.runJob('reminders');
  expect(reminders()).toEqual([{ kind: 'reminder', date: WED }]);
});

test('9. a class of 20 with 10 checks averaging 80 scores 40', async () => {
  const school = await backend.newSchool({ rules: 'MRSMR' });
  const students = await inTurn(20, () => school.addStudent());
  for (const [index, student] of students.slice(0, 10).entries())
    await doCheck(student, index % 2 ? 'XX' : '');
  const { items } = await students[0]!.call('rankings', { query: { level: 'class' } });
  expect(items).toMatchObject([
    { rank: 1, grade: 3, classNo: 1, score: 40, participationRate: 0.5, avgScore: 80, mine: true },
  ]);
});

test('10. a rejected request for 250 of 300 points returns the balance to 300', async () => {
  const { school, student } = await backend.schoolWithStudent();
  const teacher = await school.addTeacher();
  await backend.checkOn(student, [MON, TUE, WED]);
  const { id } = await request(student, await addReward(teacher, 250));
  expect(await pointsOf(student)).toBe(50);
  expect(await decide(teacher, id, 'rejected')).toEqual({ id, status: 'rejected' });
  expect(await pointsOf(student)).toBe(300);
});

test('11. praise for 61 students is refused, and praise for 60 reaches all 60', async () => {
  const school = await backend.newSchool();
  const students = await inTurn(60, (index) => school.addStudent({ classNo: 1 + (index % 3) }));
  const oneMore = await seatCrowd(backend, school, 1, MON);
  expect(await refusal(praise(school.admin, [...students, ...oneMore]))).toMatchObject({
    status: 400,
    code: 'invalid',
    limit: 60,
  });
  const { id } = await praise(school.admin, students);
  for (const student of students)
    expect((await student.call('inbox')).items).toMatchObject([
      { id, kind: 'praise', body: 'Well done' },
    ]);
});

test('12. a teacher is denied another school’s student', async () => {
  const teacher = await (await backend.newSchool()).addTeacher();
  const { student } = await backend.schoolWithStudent();
  const query = { studentId: student.id };
  expect(await refused(teacher.call('student', about(student)))).toBe('403 forbidden');
  expect(await refused(teacher.call('growth', { query }))).toBe('403 forbidden');
  expect(await refused(teacher.call('listPoints', { query }))).toBe('403 forbidden');
});
