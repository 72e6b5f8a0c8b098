import { describe, expect, test } from 'vitest';
import { networkOf, RATE_LIMITS } from '@/backend/accounts/rateLimits';
import {
  about,
  backendForFile,
  inTurn,
  join,
  MON,
  outcomes,
  PASSWORD,
  refused,
  times,
  type Backend,
} from '../support/harness';

const backend = await backendForFile();
const second = await backendForFile({ engine: backend.engine, clock: backend.now });
const unproxied = await backendForFile({
  engine: backend.engine,
  clock: backend.now,
  trustProxy: false,
});
const either = (index: number) => (index % 2 ? backend : second);
const LIMITED = '429 too_many_attempts';

describe('across two servers on one database', () => {
  test('ten wrong passwords lock that account alone, for 15 minutes', async () => {
    const [student, classmate] = [await backend.signUp('student'), await backend.signUp('student')];
    expect(await outcomes(times(12, (index) => either(index).signIn(student, 'wrong')))).toEqual({
      wrong_credentials: 10,
      too_many_attempts: 2,
    });
    await backend.signIn(classmate);
    backend.setTime(MON, '10:14:59');
    expect(await refused(second.signIn(student))).toBe(LIMITED);
    backend.setTime(MON, '10:15:00');
    await second.signIn(student);
  });

  test('school codes are limited, whether looked up or joined with', async () => {
    const school = await backend.newSchool();
    const { code } = await school.admin.call('replaceSchoolCode');
    const student = await backend.signUp('student');
    const guesses = times(12, (index) =>
      either(index).clientFor(student.token)(index < 6 ? 'findSchool' : 'joinSchool', {
        body: { code: school.code },
      }),
    );
    expect(await outcomes(guesses)).toEqual({ school_not_found: 10, too_many_attempts: 2 });
    expect(await refused(join(student, { ...school, code }))).toBe(LIMITED);
  });

  test('reset codes are limited', async () => {
    const { admin, student } = await backend.schoolWithStudent();
    const { code, email } = await admin.call('issueStudentResetCode', about(student));
    const reset = (index: number, guess: string) =>
      either(index).anyone('resetPassword', { body: { email, code: guess, password: PASSWORD } });
    const wrong = code.replace(/\d/, (digit) => String((Number(digit) + 1) % 10));
    expect(await outcomes(times(12, (index) => reset(index, wrong)))).toEqual({
      wrong_reset_code: 10,
      too_many_attempts: 2,
    });
    expect(await refused(reset(0, code))).toBe(LIMITED);
  });
});

test('an open session is no way round the limit on passwords', async () => {
  const { call } = await backend.signUp('student');
  const guesses = times(12, (index) =>
    index % 2
      ? call('deleteAccount', { body: { password: 'wrong' } })
      : call('changePassword', { body: { current: 'wrong', password: PASSWORD } }),
  );
  expect(await outcomes(guesses)).toEqual({ wrong_credentials: 10, too_many_attempts: 2 });
});

test('right answers are not counted, nor is a seat that is taken', async () => {
  const { school } = await backend.schoolWithStudent();
  const student = await backend.signUp('student');
  await inTurn(11, async () => {
    await backend.signIn(student);
    expect(await refused(join(student, school, [3, 1, 1]))).toBe('409 seat_taken');
  });
});

describe('the ceiling per address', () => {
  async function guessFrom({ app }: Backend, remoteAddress: string, forwardedFor?: string) {
    const payload = { email: `${crypto.randomUUID()}@example.com`, password: 'wrong' };
    const headers = forwardedFor ? { 'x-forwarded-for': forwardedFor } : {};
    return (
      await app.inject({ method: 'POST', url: '/auth/signin', remoteAddress, headers, payload })
    ).statusCode;
  }

  /** As if this client had used up its guesses. */
  async function exhaust(...client: Parameters<typeof guessFrom>) {
    await backend.query('delete from attempts');
    await guessFrom(...client);
    await backend.query('update attempts set count = $1', [RATE_LIMITS.secretByAddress.most]);
  }

  test('behind a proxy it follows the client, whatever the client adds to the header', async () => {
    await exhaust(backend, '127.0.0.1', '203.0.113.7');
    expect(await guessFrom(second, '127.0.0.1', '203.0.113.7')).toBe(429);
    expect(await guessFrom(second, '127.0.0.1', '198.51.100.1, 203.0.113.7')).toBe(429);
    expect(await guessFrom(second, '203.0.113.7', '198.51.100.1')).toBe(429);
    expect(await guessFrom(second, '127.0.0.1', '203.0.113.8')).toBe(401);
  });

  test('with no proxy trusted the header is ignored', async () => {
    await exhaust(unproxied, '127.0.0.1', '203.0.113.7');
    expect(await guessFrom(unproxied, '127.0.0.1', '203.0.113.8')).toBe(429);
  });

  test('an IPv6 subscriber is one address, and a mapped IPv4 address is itself', () => {
    expect(networkOf('2001:db8:1:2::1')).toBe(networkOf('2001:db8:1:2:ffff::9'));
    expect(networkOf('2001:db8:1:2::1')).not.toBe(networkOf('2001:db8:1:3::1'));
    expect(networkOf('::ffff:203.0.113.7')).toBe(networkOf('203.0.113.7'));
  });

  test('a proxy that forwards the port too does not merge its clients', async () => {
    await exhaust(backend, '127.0.0.1', '203.0.113.7:50001');
    expect(await guessFrom(backend, '127.0.0.1', '203.0.113.7:50002')).toBe(429);
    expect(await guessFrom(backend, '127.0.0.1', '203.0.113.8:50001')).toBe(401);
    expect(networkOf('[2001:db8::1]:443')).toBe(networkOf('2001:db8::1'));
  });
});
