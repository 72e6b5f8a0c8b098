import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { buildServer } from '@/backend/http/server';
import { permits, type CallerKind } from '@/contract/access';
import { about, backendForFile, type Person } from '../support/harness';
import {
  furnishedSchool,
  routesOf,
  sampleInput,
  send,
  spareToken,
  withoutCommits,
  type ApiRoute,
} from '../support/routes';

const backend = await backendForFile();
const rehearsal = await backendForFile({ engine: withoutCommits(backend.engine) });
const routes = await routesOf(backend.app);
const school = await furnishedSchool(backend, 'Ours');
const other = await furnishedSchool(backend, 'Theirs');
const removed = await school.addTeacher('admin');
await school.admin.call('removeStaff', about(removed));
const leaver = await school.addStudent({ number: 2 });
await school.admin.call('markStudentLeft', about(leaver));

const CALLERS: [label: string, kind: CallerKind, person?: Person][] = [
  ['nobody', 'nobody'],
  ['an unjoined student', 'unjoinedStudent', await backend.signUp('student')],
  ['an unjoined teacher', 'unjoinedTeacher', await backend.signUp('teacher')],
  ['a student who has left', 'unjoinedStudent', leaver],
  ['a removed teacher', 'unjoinedTeacher', removed],
  ['a pending teacher', 'pending', await school.addTeacher('pending')],
  ['a student', 'student', school.student],
  ['a teacher', 'teacher', school.teacher],
  ['an admin', 'admin', school.admin],
];

async function call(route: ApiRoute, input: Parameters<typeof send>[2], person?: Person) {
  // Signing up must commit before it can answer.
  const { app } = route.access === 'anyone' ? backend : rehearsal;
  const response = await send(app, route, input, person && (await spareToken(backend, person)));
  return { status: response.statusCode, code: response.json().code as string, text: response.body };
}

describe.each(routes)('$name', (route) => {
  test('lets in exactly the callers that it declares', async () => {
    for (const [label, kind, person] of CALLERS) {
      const { status, code } = await call(route, sampleInput(route, school).input, person);
      if (permits(route.access, kind)) {
        expect(status, label).toBeLessThan(500);
        expect(['unauthenticated', 'forbidden'], label).not.toContain(code);
      } else
        expect([status, code], label).toEqual(
          person ? [403, 'forbidden'] : [401, 'unauthenticated'],
        );
    }
  });

  test('gives another school’s people nothing of ours', async () => {
    const nowhere = {
      ...school,
      ids: Object.fromEntries(Object.keys(school.ids).map((kind) => [kind, randomUUID()])),
    };
    for (const person of [other.admin, other.teacher, other.student]) {
      const { input, named } = sampleInput(route, school);
      const answer = await call(route, input, person);
      for (const ours of [...Object.values(school.ids), school.student.email, school.admin.id])
        expect(answer.text).not.toContain(ours);
      if (named.length === 0) continue;
      expect(answer.status).toBe(403);
      // An id that exists elsewhere cannot be told from one that exists nowhere.
      expect(await call(route, sampleInput(route, nowhere).input, person)).toEqual(answer);
    }
  });
});

describe('who is declared for what', () => {
  const gained = (kind: CallerKind, over?: CallerKind) =>
    routes
      .filter(({ access }) => permits(access, kind) && !(over && permits(access, over)))
      .map(({ name }) => name)
      .sort();

  test('without an account, only getting in', () => {
    expect(gained('nobody')).toEqual([
      'GET /health',
      'POST /auth/reset',
      'POST /auth/signin',
      'POST /auth/signup',
    ]);
  });

  test('a pending teacher reaches only their own account', () => {
    expect(gained('pending', 'nobody').filter((name) => !/ \/(me|auth)\b/.test(name))).toEqual([]);
  });

  test('a student reaches no list of people, and changes only their own things', () => {
    const reached = gained('student', 'pending');
    expect(
      reached.filter((name) => /\/(students|staff|classes|dashboard|school)\b/.test(name)),
    ).toEqual([]);
    expect(reached.filter((name) => !name.startsWith('GET'))).toEqual([
      'POST /checkins',
      'POST /exchanges',
      'POST /inbox/read',
      'POST /points/announced',
      'PUT /me/seat',
    ]);
  });

  test('changing rules, places, the calendar, staff, the code and the year is for admins, and nothing else is', () => {
    const writes = (names: string[]) => names.filter((name) => !name.startsWith('GET'));
    const reserved = routes
      .map(({ name }) => name)
      .filter((name) => / \/(rules|places|calendar|staff|school)\b/.test(name));
    expect(writes(gained('admin', 'teacher'))).toEqual(writes(reserved).sort());
  });

  test('a route with no declaration stops the server from starting', async () => {
    const { app } = await buildServer(backend.services);
    void app.register(async (plugin) => void plugin.get('/forgotten', () => 'secret'));
    await expect(app.ready()).rejects.toThrow('GET /forgotten does not say who may call it');
  });
});

test('a student cannot read a classmate’s records', async () => {
  const classmate = await school.addStudent({ grade: 1, number: 3 });
  for (const route of routes.filter(({ method }) => method === 'GET')) {
    const { input, named } = sampleInput(route, school);
    const { status, text } = await call(route, input, classmate);
    if (named.length > 0) expect(status, route.name).toBe(403);
    for (const kind of ['students', 'exchanges', 'inbox'])
      expect(text, route.name).not.toContain(school.ids[kind]);
  }
});
