import { expect, test } from 'vitest';
import {
  about,
  backendForFile,
  close,
  deleteAccount,
  refused,
  TUE,
  type Person,
} from '../support/harness';

const backend = await backendForFile();

const setRole = (admin: Person, person: Person, role: 'teacher' | 'admin') =>
  admin.call('changeStaff', { ...about(person), body: { role } });

test('a teacher who joins with the code sees nothing until approved', async () => {
  const school = await backend.newSchool();
  const { admin } = school;
  const [colleague, newcomer] = [await school.addTeacher(), await school.addTeacher('pending')];
  await admin.call('sendMessage', {
    body: { kind: 'notice', body: 'Staff meeting', audience: {} },
  });
  expect(await newcomer.call('me')).toMatchObject({
    status: 'pending',
    school: { code: null },
    latestMessageId: null,
  });
  expect((await admin.call('dashboard')).admin?.pendingStaff).toBe(1);
  expect((await admin.call('listStaff')).items[0]).toMatchObject({
    id: newcomer.id,
    status: 'pending',
    email: newcomer.email,
  });
  expect((await colleague.call('listStaff')).items).toMatchObject([
    { email: null },
    { email: null },
  ]);
  expect(await refused(setRole(admin, newcomer, 'admin'))).toBe('400 invalid');

  expect(
    await admin.call('changeStaff', { ...about(newcomer), body: { status: 'active' } }),
  ).toMatchObject({ id: newcomer.id, role: 'teacher', status: 'active' });
  expect((await newcomer.call('me')).school?.code).toBe(school.code);
});

test('a change of role applies on the next request', async () => {
  const school = await backend.newSchool();
  const teacher = await school.addTeacher();
  await setRole(school.admin, teacher, 'admin');
  await close(teacher, TUE);
  await setRole(teacher, school.admin, 'teacher');
  expect(await refused(close(school.admin, TUE))).toBe('403 forbidden');
});

test('a removed admin who joins again is a pending teacher', async () => {
  const school = await backend.newSchool();
  const former = await school.addTeacher('admin');
  await school.admin.call('removeStaff', about(former));
  expect(await former.call('me')).toMatchObject({
    status: 'unjoined',
    role: 'teacher',
    school: null,
  });
  expect(await refused(setRole(school.admin, former, 'admin'))).toBe('403 forbidden');
  expect(await former.call('joinSchool', { body: { code: school.code } })).toMatchObject({
    status: 'pending',
    role: 'teacher',
  });
});

test('a student cannot be made staff', async () => {
  const { admin, student } = await backend.schoolWithStudent();
  expect(await refused(setRole(admin, student, 'admin'))).toBe('403 forbidden');
});

test('the last admin cannot step down, leave or delete the account while anyone else belongs', async () => {
  const { school, admin } = await backend.schoolWithStudent();
  await (await school.addTeacher('admin')).call('leaveSchool');
  for (const attempt of [
    () => setRole(admin, admin, 'teacher'),
    () => admin.call('leaveSchool'),
    () => admin.call('removeStaff', about(admin)),
    () => deleteAccount(admin),
  ]) {
    expect(await refused(attempt())).toBe('409 last_admin');
  }
  await school.addTeacher('admin');
  expect((await admin.call('leaveSchool')).status).toBe('unjoined');
});
