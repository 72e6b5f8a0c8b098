import { expect, test } from 'vitest';
import { EngineUnavailable } from '@/backend/db/engine';
import { backendForFile, draftCheck, pointsOf, praise, refusal, refused } from '../support/harness';

const lines: string[] = [];
const backend = await backendForFile({
  logger: { level: 'trace', stream: { write: (line: string) => void lines.push(line) } },
  push: {
    send: (audience, payload) => Promise.reject(new Error(JSON.stringify([audience, payload]))),
  },
});

/** Runs `work` while the database refuses every new row of a table. */
async function whileBroken<T>(table: string, work: () => Promise<T>) {
  await backend.query(`alter table ${table} add constraint broken check (false) not valid`);
  return work().finally(() => backend.query(`alter table ${table} drop constraint broken`));
}

test('a failure is logged with its cause, and neither log nor answer holds personal data', async () => {
  const form = { email: 'private@example.com', nickname: '비밀이름', password: 'private password' };
  const answer = await whileBroken('accounts', () => refusal(backend.signUp('student', form)));
  expect(answer).toMatchObject({ status: 500, code: 'internal' });
  expect(lines.map((line) => JSON.parse(line))).toMatchObject([
    { route: '/auth/signup', code: '23514', constraint: 'broken' },
  ]);

  const { admin, student } = await backend.schoolWithStudent();
  await student.call('setPushToken', { body: { token: 'private-device' } });
  await admin.call('listStudents', { query: { search: 'private' } });
  await praise(admin, [student], 'Well done\n    at private lessons');
  expect(lines).toHaveLength(2);
  const written = lines.join() + JSON.stringify(answer);
  for (const secret of ['private', form.nickname, 'argon2', student.id, admin.token, '127.0.0.1'])
    expect(written).not.toContain(secret);
});

test('a check that fails part way leaves nothing behind, and its retry is paid', async () => {
  const { student } = await backend.schoolWithStudent();
  const body = await draftCheck(student);
  expect(
    await whileBroken('class_days', () => refused(student.call('submitCheck', { body }))),
  ).toBe('500 internal');
  expect([await pointsOf(student), (await student.call('today')).status]).toEqual([0, 'open']);
  expect(await student.call('submitCheck', { body: { ...body, queued: true } })).toMatchObject({
    points: 100,
  });
});

test('a bonus that cannot be paid takes its calendar edit back with it', async () => {
  const { admin, student } = await backend.schoolWithStudent();
  await backend.checkOn(student, ['2027-03-08']);
  const edit = {
    params: { date: '2027-03-09' },
    body: { kind: 'vacation', label: 'Spring', through: '2027-03-12' },
  } as const;
  expect(await whileBroken('ledger', () => refused(admin.call('closeDays', edit)))).toBe(
    '500 internal',
  );
  expect((await admin.call('dashboard')).nextSchoolDay).toBe('2027-03-09');
});

const unreachable = await backendForFile({
  engine: { ...backend.engine, withConnection: () => Promise.reject(new EngineUnavailable()) },
});

test('without its database the server says to try again, and does not sign anyone out', async () => {
  expect(await refused(unreachable.anyone('health'))).toBe('503 unavailable');
  expect(
    (await unreachable.app.inject({ url: '/me', headers: { authorization: 'Bearer any' } }))
      .statusCode,
  ).toBe(503);
});
