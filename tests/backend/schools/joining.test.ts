import { expect, test, vi } from 'vitest';
import { drawDigits } from '@/backend/secrets';
import { backendForFile, deleteAccount, join, refusal, refused } from '../support/harness';

vi.mock('@/backend/secrets', { spy: true });

const backend = await backendForFile();

test('a school is in Seoul with Korean holidays unless the teacher says otherwise', async () => {
  const schoolOf = async (form: object) =>
    (await (await backend.newSchool(form)).admin.call('me')).school;
  expect(await schoolOf({ region: '부산광역시' })).toMatchObject({
    timeZone: 'Asia/Seoul',
    holidays: 'KR',
    region: 'Busan',
  });
  expect(await schoolOf({ timeZone: 'europe/berlin', holidays: 'none' })).toMatchObject({
    timeZone: 'Europe/Berlin',
    holidays: 'none',
  });
  expect(await refusal(schoolOf({ timeZone: 'Berlin' }))).toMatchObject({
    code: 'invalid',
    field: 'timeZone',
  });
});

test('a code that is in use is silently drawn again', async () => {
  const taken = (await backend.newSchool()).code;
  const drawNext = (...codes: string[]) =>
    codes.forEach((code) => vi.mocked(drawDigits).mockReturnValueOnce(code));
  drawNext(taken, taken, '000042');
  const school = await backend.newSchool();
  expect(school.code).toBe('000042');
  drawNext('000042', taken, '000043');
  expect(await school.admin.call('replaceSchoolCode')).toEqual({ code: '000043' });
});

test('a code shows the school’s name before joining, and nothing more', async () => {
  const { code } = await backend.newSchool({ name: '한빛초' });
  const student = await backend.signUp('student');
  expect(await student.call('findSchool', { body: { code } })).toEqual({
    name: '한빛초',
    level: 'elem',
    region: 'Seoul',
  });
});

test('a student needs a free seat in a grade that the school has', async () => {
  const school = await backend.newSchool({ level: 'middle' });
  await school.addStudent({ grade: 3, classNo: 2, number: 15 });
  const student = await backend.signUp('student');
  expect(await refused(join(student, school, [3, 2, 15]))).toBe('409 seat_taken');
  expect(await refusal(join(student, school, [4, 2, 15]))).toMatchObject({
    code: 'invalid',
    field: 'grade',
    limit: 3,
  });
  expect(
    await refusal(student.call('joinSchool', { body: { code: school.code, grade: 3 } })),
  ).toMatchObject({ code: 'invalid', field: 'classNo' });
  expect((await student.call('me')).status).toBe('unjoined');
  expect(await join(student, school, [3, 2, 16])).toMatchObject({
    status: 'active',
    schoolId: school.id,
    grade: 3,
    classNo: 2,
    number: 16,
    school: { code: null },
  });
});

test('replacing the code keeps the members', async () => {
  const { school, admin, student } = await backend.schoolWithStudent();
  const { code } = await admin.call('replaceSchoolCode');
  expect((await student.call('me')).status).toBe('active');
  expect((await join(await backend.signUp('student'), { ...school, code })).schoolId).toBe(
    school.id,
  );
});

test.each(['leaves', 'deletes their account'])(
  'the code stops working when the last member %s',
  async (how) => {
    const school = await backend.newSchool();
    await (how === 'leaves' ? school.admin.call('leaveSchool') : deleteAccount(school.admin));
    expect(await refused(school.addStudent())).toBe('404 school_not_found');
  },
);
