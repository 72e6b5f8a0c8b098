import { readdirSync } from 'node:fs';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { inspectBackup, readBackup } from '@/backend/backup/format';
import { restoreBackup } from '@/backend/backup/restore';
import { JOBS, type JobName } from '@/backend/jobs';
import { version } from '../../../package.json';
import { doCheck, startBackend, type Backend, type Person } from '../../support/backend';

const fixtures = readdirSync('tests/fixtures').filter((name) => name.endsWith('.backup'));

test('this release has a fixture: scripts/makeBackupFixture.ts makes it', () => {
  expect(fixtures).toContain(`server-${version}.backup`);
});

describe.each(fixtures)('%s', (name) => {
  const file = `tests/fixtures/${name}`;
  let backend: Backend;
  let leftOut: string[];

  beforeAll(async () => {
    const contents = await inspectBackup(file);
    backend = await startBackend({ clock: () => new Date(contents.createdAt) });
    leftOut = await restoreBackup(backend.engine, { file, contents, replace: false });
  });
  afterAll(() => backend.close());

  async function signIn(role: string): Promise<Person> {
    const body = { email: `${role}@example.com`, password: 'demo1234' };
    const { token, user } = await backend.anyone('signIn', { body });
    return { ...user, token, call: backend.clientFor(token) };
  }

  // A migration that reshapes a table must say here where its rows and columns went.
  test('every value of every row is restored', async () => {
    expect(leftOut).toEqual([]);
    const saved: Record<string, unknown[]> = {};
    for await (const entry of readBackup(file))
      if ('rows' in entry) (saved[entry.table] ??= []).push(...entry.rows);
    for (const [table, rows] of Object.entries(saved)) {
      const columns = Object.keys(rows[0] as object).map((column) => `"${column}"`);
      const [differences] = await backend.query(
        `with saved as (select ${columns} from json_populate_recordset(null::${table}, $1::text::json))
         select (select count(*)::int from ${table}) as rows,
                (select count(*)::int from (table saved except select ${columns} from ${table}) t) as lost`,
        [JSON.stringify(rows)],
      );
      expect(differences, table).toEqual({ rows: rows.length, lost: 0 });
    }
  });

  test('staff sign in and find their school', async () => {
    const [teacher, admin] = [await signIn('teacher'), await signIn('admin')];
    expect((await teacher.call('dashboard')).class?.today.checks).toBeGreaterThan(0);
    expect((await admin.call('listStaff')).items.length).toBeGreaterThan(2);
    expect((await admin.call('listStudents')).items.length).toBeGreaterThan(20);
  });

  test('a student finds their history, and earns the bonus that they were one check from', async () => {
    const student = await signIn('student');
    for (const list of ['listRewards', 'listExchanges', 'inbox', 'listPoints'] as const)
      expect((await student.call(list)).items, list).not.toEqual([]);
    expect((await student.call('growth')).badges).not.toEqual([]);

    const { points } = await student.call('me');
    for (const job of Object.keys(JOBS) as JobName[]) await backend.runJob(job);
    expect(await doCheck(student)).toMatchObject({ bonus: 500, points: points + 600 });
  });
});
