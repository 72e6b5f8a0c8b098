import { expect, test } from 'vitest';
import { seatCrowd } from '../support/crowd';
import { backendForFile, MON, praise, refusal, refused, type Person } from '../support/harness';

const backend = await backendForFile();

const notify = (teacher: Person, body: string, audience = {}) =>
  teacher.call('sendMessage', { body: { kind: 'notice', title: 'Notice', body, audience } });
const inboxOf = async (person: Person) =>
  (await person.call('inbox')).items.map(({ body }) => body);

test('a notice reaches its school, grade or class, newest first, and only those who had joined', async () => {
  const { school, admin, student } = await backend.schoolWithStudent();
  const [otherClass, otherGrade] = [
    await school.addStudent({ classNo: 2 }),
    await school.addStudent({ grade: 4 }),
  ];
  await notify(admin, 'school');
  await notify(admin, 'grade', { grade: 3 });
  await notify(admin, 'class', { grade: 3, classNo: 1 });
  expect(await inboxOf(student)).toEqual(['class', 'grade', 'school']);
  expect(await inboxOf(otherClass)).toEqual(['grade', 'school']);
  expect(await inboxOf(otherGrade)).toEqual(['school']);
  expect(await inboxOf(await school.addStudent())).toEqual([]);
  expect(await refusal(notify(admin, 'which?', { classNo: 1 }))).toMatchObject({
    code: 'invalid',
    field: 'audience.grade',
  });
});

test('a student never learns who else was praised, or how many', async () => {
  const { school, admin, student } = await backend.schoolWithStudent();
  const [classmate, unpraised] = [await school.addStudent(), await school.addStudent()];
  const { id, recipients } = await praise(admin, [student, classmate, student]);
  expect(recipients).toBe(2);
  expect((await student.call('inbox')).items).toEqual([
    {
      id,
      kind: 'praise',
      title: null,
      body: 'Well done',
      createdAt: backend.now().toISOString(),
      sender: admin.nickname,
      unread: true,
    },
  ]);
  expect(await inboxOf(unpraised)).toEqual([]);
});

test('praise is at most 200 characters, for 1 to 60 students however they are chosen', async () => {
  const { school, admin, student } = await backend.schoolWithStudent();
  await seatCrowd(backend, school, 61, MON);
  await praise(admin, [student], '👍'.repeat(200));
  expect(await refusal(praise(admin, [student], '👍'.repeat(201)))).toMatchObject({
    code: 'invalid',
    field: 'body',
    limit: 200,
  });
  for (const audience of [{ userIds: [] }, { grade: 6 }, { grade: 1 }, {}]) {
    expect(
      await refused(
        admin.call('sendMessage', { body: { kind: 'praise', body: 'Well done', audience } }),
      ),
    ).toBe('400 invalid');
  }
});

test('praise that names one outsider goes to nobody', async () => {
  const { admin, student } = await backend.schoolWithStudent();
  const outsider = (await backend.schoolWithStudent()).student;
  expect(await refused(praise(admin, [student, outsider]))).toBe('403 forbidden');
  expect([...(await inboxOf(student)), ...(await inboxOf(outsider))]).toEqual([]);
});

test('the unread dot lasts until the newest message is read', async () => {
  const { admin, student } = await backend.schoolWithStudent();
  const [first, second] = [await notify(admin, 'first'), await notify(admin, 'second')];
  const read = ({ id }: { id: string }) => student.call('markInboxRead', { body: { id } });
  await read(first);
  expect(await student.call('me')).toMatchObject({ unread: true, latestMessageId: second.id });
  expect((await student.call('inbox')).items.map(({ unread }) => unread)).toEqual([true, false]);
  await read(second);
  await read(first);
  expect((await student.call('me')).unread).toBe(false);
});

test('staff read all that was sent, and are alerted only to colleagues’ notices', async () => {
  const { school, admin, student } = await backend.schoolWithStudent();
  const teacher = await school.addTeacher();
  await praise(admin, [student]);
  expect((await teacher.call('me')).unread).toBe(false);
  await notify(admin, 'Trip', { grade: 3 });
  expect([(await teacher.call('me')).unread, (await admin.call('me')).unread]).toEqual([
    true,
    false,
  ]);
  expect((await teacher.call('inbox')).items).toMatchObject([
    { sentTo: { grade: 3, classNo: null, students: 1 } },
    { kind: 'praise' },
  ]);
});
