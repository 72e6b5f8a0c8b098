import { expect, test } from 'vitest';
import { JOBS } from '@/backend/jobs';
import { startScheduler } from '@/backend/jobs/scheduler';
import {
  about,
  addReward,
  backendForFile,
  deleteAccount,
  doCheck,
  join,
  MON,
  outcomes,
  praise,
  refused,
  request,
  TUE,
  WED,
} from '../support/harness';
import { dumpTables } from '../support/tables';

const backend = await backendForFile();

const tablesHolding = async (text: string) =>
  Object.entries(await dumpTables(backend)).flatMap(([table, rows]) =>
    rows.some((row) => row.includes(text)) ? [table] : [],
  );

/** Leaves in the job queue's own tables whatever a run of every job does. */
async function runJobsThroughQueue() {
  const { engine, services, query } = backend;
  const stop = await startScheduler(
    { engine, description: 'scratch', alone: (_, work) => work() },
    services,
    JOBS,
  );
  const names = Object.keys(JOBS);
  const finished = () =>
    query(`select distinct name from pgboss.job where state = 'completed' and name = any($1)`, [
      names,
    ]);
  await expect.poll(finished, { timeout: 40_000, interval: 200 }).toHaveLength(names.length);
  await stop();
}

test('deleting asks for the password', async () => {
  const student = await backend.signUp('student');
  expect(await refused(student.call('deleteAccount', { body: { password: 'wrong' } }))).toBe(
    '401 wrong_credentials',
  );
  await deleteAccount(student);
  expect(await refused(student.call('me'))).toBe('401 unauthenticated');
  expect(await refused(backend.signIn(student))).toBe('401 wrong_credentials');
});

test('no table keeps anything that names the student, in this school or a former one', async () => {
  const [former, school] = [await backend.newSchool(), await backend.newSchool()];
  const student = await former.addStudent({ nickname: '지울이름', number: 77 });
  await praise(former.admin, [student], '지울이름, 잘했어요');
  await student.call('leaveSchool');
  await join(student, school, [3, 1, 77]);
  await doCheck(student);
  await student.call('setPushToken', { body: { token: 'their-device' } });
  await request(student, await addReward(school.admin, 10));
  await school.admin.call('issueStudentResetCode', about(student));
  await outcomes([backend.signIn(student, 'wrong')]);
  backend.pushes.failing = true;
  await praise(school.admin, [student], '지울이름 최고');
  await school.admin.call('sendMessage', {
    body: {
      kind: 'notice',
      body: '지울이름, 교무실로 오세요',
      audience: { userIds: [student.id] },
    },
  });
  backend.setTime(MON, '16:00:00');
  await runJobsThroughQueue();
  expect(await tablesHolding(student.nickname)).toEqual(
    expect.arrayContaining(['public.accounts', 'public.messages']),
  );

  await deleteAccount(student);
  for (const trace of [student.email, student.nickname, student.id, 'their-device'])
    expect(await tablesHolding(trace), trace).toEqual([]);
  expect(await backend.query('select * from seats where number = 77')).toEqual([]);
});

test('figures to date do not move, the seat is freed, and requests are cancelled', async () => {
  const { school, admin, student } = await backend.schoolWithStudent();
  await doCheck(await school.addStudent());
  await backend.checkOn(student, [MON, TUE], 'OXX');
  await request(student, await addReward(admin, 10));
  const figures = async () => ({
    rankings: await Promise.all(
      (['class', 'grade', 'school'] as const).map((level) =>
        admin.call('rankings', { query: { level } }),
      ),
    ),
    school: (await admin.call('dashboard')).school,
  });
  const before = await figures();
  await deleteAccount(student);
  expect(await figures()).toEqual(before);
  expect((await admin.call('listExchanges')).items).toMatchObject([
    { status: 'rejected', cancelled: true, student: null },
  ]);
  expect((await admin.call('listStudents')).items).toHaveLength(1);
  backend.setTime(WED);
  expect((await admin.call('dashboard')).school.today.students).toBe(1);
  const successor = await school.addStudent({ email: student.email, number: 1 });
  expect(await successor.call('me')).toMatchObject({ points: 0, streak: 0 });
});

test('classmates keep praise that they shared, and students keep a deleted teacher’s messages', async () => {
  const { school, student } = await backend.schoolWithStudent();
  const [classmate, teacher] = [
    await school.addStudent(),
    await school.addTeacher('teacher', { nickname: '떠난선생님' }),
  ];
  await praise(teacher, [student, classmate]);
  await deleteAccount(student);
  await deleteAccount(teacher);
  expect((await classmate.call('inbox')).items).toMatchObject([
    { body: 'Well done', sender: null },
  ]);
  expect(await tablesHolding(teacher.nickname)).toEqual([]);
});
