import { expect, test } from 'vitest';
import { calls } from '@/contract';
import { SERVER_TIME_HEADER } from '@/contract/call';
import { backendForFile, MON, refused } from '../support/harness';
import { routesOf } from '../support/routes';

const backend = await backendForFile();

test('the OpenAPI document lists every call, the fixed ones among them', async () => {
  const names = (await routesOf(backend.app)).map(({ name }) => name);
  expect(names).toHaveLength(Object.keys(calls).length);
  const fixed = `GET /health, POST /auth/signup, POST /auth/signin, POST /auth/signout, GET /me, DELETE /me,
    POST /schools, POST /join, GET /staff, PATCH /staff/{userId}, GET /students, GET /students/{userId},
    POST /places, POST /rules, PATCH /rules/{id}, DELETE /rules/{id}, GET /check/today, POST /checkins,
    GET /points, GET /calendar, PUT /calendar/{date}, DELETE /calendar/{date}, GET /growth, GET /rankings,
    POST /rewards, GET /rewards, POST /exchanges, PATCH /exchanges/{id}, POST /messages, GET /inbox`;
  expect(names).toEqual(expect.arrayContaining(fixed.split(/,\s+/)));
});

test('answers and refusals carry the server’s time and are never cached', async () => {
  for (const [url, status] of [
    ['/health', 200],
    ['/me', 401],
  ] as const) {
    expect(await backend.app.inject(url)).toMatchObject({
      statusCode: status,
      headers: {
        [SERVER_TIME_HEADER]: String(backend.now().getTime()),
        'cache-control': 'no-store',
      },
    });
  }
});

test('no request can set the time', async () => {
  const { student } = await backend.schoolWithStudent();
  const later = new Date('2027-04-01');
  const headers = {
    authorization: `Bearer ${student.token}`,
    date: later.toUTCString(),
    [SERVER_TIME_HEADER]: String(later.getTime()),
  };
  expect(
    (await backend.app.inject({ url: '/check/today?date=2027-04-01', headers })).json().date,
  ).toBe(MON);
});

test.each([
  ['/nowhere', 404, 'not_found'],
  ['/students/%E0%A4%A', 400, 'invalid'],
])('%s is refused in the usual shape', async (url, status, code) => {
  const response = await backend.app.inject(url);
  expect([response.statusCode, response.json()]).toEqual([
    status,
    { code, message: expect.any(String) },
  ]);
});

test.each(['', 'Bearer', 'Bearer made-up', 'Basic YTpi'])(
  'the authorization %j is 401',
  async (authorization) => {
    expect((await backend.app.inject({ url: '/me', headers: { authorization } })).json().code).toBe(
      'unauthenticated',
    );
  },
);

// With nothing to send, axios on Node and `curl -d ''` both name the second.
test.each(['application/json', 'application/x-www-form-urlencoded'])(
  'a call with no body may name the content type %s',
  async (type) => {
    const student = await backend.signUp('student');
    const headers = {
      authorization: `Bearer ${student.token}`,
      'content-type': type,
      'content-length': '0',
    };
    expect(
      (await backend.app.inject({ method: 'POST', url: '/auth/signout', headers })).statusCode,
    ).toBe(200);
    expect(await refused(student.call('me'))).toBe('401 unauthenticated');
  },
);
