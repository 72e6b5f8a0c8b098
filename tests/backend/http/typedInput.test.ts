import { expect, test } from 'vitest';
import { backendForFile, join, refusal, refused } from '../support/harness';

const backend = await backendForFile();

test('e-mail ignores case, stray spaces and full-width letters', async () => {
  const person = await backend.signUp('teacher', { email: ' Kim.Teacher@Example.COM ' });
  expect(person.email).toBe('kim.teacher@example.com');
  expect(
    (await (await backend.signIn({ ...person, email: 'KIM.teacher＠example.com' })).call('me')).id,
  ).toBe(person.id);
  expect(await refused(backend.signUp('teacher', { email: 'kim.teacher@EXAMPLE.com' }))).toBe(
    '409 email_taken',
  );
});

test('a password is matched however its Hangul was composed, and its spaces count', async () => {
  const password = ' 비밀번호는 여덟 자 ';
  const person = await backend.signUp('student', { password: password.normalize('NFD') });
  await backend.signIn(person, password);
  expect(await refused(backend.signIn(person, password.trim()))).toBe('401 wrong_credentials');
});

test.each([
  ['  민지  ', '민지'],
  ['가나다라마바사아자차카타'.normalize('NFD'), '가나다라마바사아자차카타'],
  ['😀'.repeat(12), '😀'.repeat(12)],
  ['Min\r\nji', 'Min ji'],
])('the nickname %j is kept as %j', async (nickname, kept) => {
  expect((await backend.signUp('student', { nickname })).nickname).toBe(kept);
});

test.each([
  ['nickname', '😀', { problem: 'tooShort', limit: 2 }],
  ['nickname', ' 민 ', { problem: 'tooShort', limit: 2 }],
  ['nickname', '가'.repeat(13), { problem: 'tooLong', limit: 12 }],
  ['nickname', 'Min\0ji', { problem: 'badCharacters' }],
  ['nickname', undefined, { problem: 'required' }],
  ['password', '1234567', { problem: 'tooShort', limit: 8 }],
  ['email', 'minji', { problem: 'notEmail' }],
  ['email', 'minji@naver', { problem: 'notEmail' }],
  ['birthYear', 2028, { problem: 'tooLarge', limit: 2027 }],
  ['birthYear', 16, { problem: 'tooSmall' }],
  ['birthYear', '2016', { problem: 'notWholeNumber' }],
  ['role', 'admin', {}],
])('%s %j is refused with its field and cause', async (field, value, cause) => {
  expect(await refusal(backend.signUp('student', { [field]: value }))).toMatchObject({
    status: 400,
    code: 'invalid',
    field,
    message: expect.stringContaining(field),
    ...cause,
  });
});

test('a school code may start with 0 and be typed with spaces, a hyphen or full-width digits', async () => {
  const school = await backend.newSchool({ name: 'Zero' });
  await backend.query(`update schools set code = '012345' where id = $1`, [school.id]);
  const student = await backend.signUp('student');
  for (const code of [
    '012345',
    ' 012 345 ',
    '012-345',
    '０１２－３４５',
    '012\u3000345',
    '012–345',
  ]) {
    expect((await student.call('findSchool', { body: { code } })).name).toBe('Zero');
  }
  expect(await refusal(student.call('findSchool', { body: { code: '12345' } }))).toMatchObject({
    field: 'code',
    problem: 'notSchoolCode',
  });
  expect((await join(student, { ...school, code: '０１２ ３４５' })).schoolId).toBe(school.id);
});

test('a notice keeps its line breaks and is stored as typed', async () => {
  const { admin, student } = await backend.schoolWithStudent();
  await admin.call('sendMessage', {
    body: {
      kind: 'notice',
      title: `Tom's "100%" <b>day</b>`,
      body: '첫째 줄\r\n\r\n둘째 줄\n',
      audience: {},
    },
  });
  expect((await student.call('inbox')).items).toMatchObject([
    { title: `Tom's "100%" <b>day</b>`, body: '첫째 줄\n\n둘째 줄' },
  ]);
});
