import { join } from 'node:path';
import { afterAll, beforeAll, expect } from 'vitest';
import { openDatabase } from '@/backend/cli/openDatabase';
import { readSettings } from '@/backend/cli/settings';
import { migrate } from '@/backend/db/migrate';
import { startPostgres, type ThrowawayPostgres } from '../../../scripts/postgres';
import { draftCheck, startBackend, type Backend, type Person } from '../../support/backend';
import { scratchDatabase } from '../../support/engines';
import { scratchFolder } from '../../support/scratchFolder';
import { type Variables } from './program';

export const ENGINES = ['embedded', 'postgres'] as const;

/** Call at the top of a file: gives it a PostgreSQL server, and empty stores of either kind. */
export function stores() {
  let postgres: ThrowawayPostgres;
  beforeAll(async () => void (postgres = await startPostgres()));
  afterAll(() => postgres.remove());
  return {
    postgres: () => postgres,
    /** The settings that point the program at it. */
    empty: async (engine: (typeof ENGINES)[number]): Promise<Variables> =>
      engine === 'embedded'
        ? { DATA_DIR: join(scratchFolder(), 'data') }
        : { DATABASE_URL: (await scratchDatabase(postgres.url)).url },
  };
}

/** Opens a store in this process. An embedded one must have no server running. */
export async function inside<T>(store: Variables, work: (backend: Backend) => Promise<T>) {
  const { engine } = await openDatabase(readSettings(store));
  try {
    await migrate(engine);
    return await work(await startBackend({ engine }));
  } finally {
    await engine.close();
  }
}

/** Puts a school in the store. `check` is a valid check for it, lacking a fresh id and date. */
export const seedSchool = (store: Variables, size: number) =>
  inside(store, async (backend) => {
    const school = await backend.newSchool();
    const students: Person[] = [];
    for (let index = 0; index < size; index += 1) {
      const seat = { classNo: 1 + Math.floor(index / 25), number: 1 + (index % 25) };
      students.push(await school.addStudent(seat));
    }
    const pending = await school.addTeacher('pending');
    return { admin: school.admin, pending, students, check: await draftCheck(students[0]) };
  });

/** Every balance equals its ledger, and every check was paid and tallied once. Gives their number. */
export async function auditBooks(store: Variables) {
  const [books] = await inside(store, ({ query }) =>
    query<Record<string, number>>(`select
      (select count(*)::int from members where points <>
        (select coalesce(sum(amount), 0) from ledger where member_id = members.id)) as wrong,
      (select count(*)::int from checks) as checks,
      (select count(*)::int from ledger where amount = 100) as paid,
      (select coalesce(sum(checks), 0)::int from class_days) as tallied`),
  );
  expect(books).toEqual({ ...books, wrong: 0, paid: books.checks, tallied: books.checks });
  return books.checks;
}
