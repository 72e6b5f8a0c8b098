import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { databaseErrorOf } from '@/backend/db/errors';
import { SCHOOL_ROLE } from '@/backend/db/schema/tenancy';
import { inSchoolTransaction, transact } from '@/backend/db/transactions';
import { about, backendForFile, close, TUE } from '../support/harness';
import { furnishedSchool } from '../support/routes';

const backend = await backendForFile();
const [ours, theirs] = [
  await furnishedSchool(backend, 'Ours'),
  await furnishedSchool(backend, 'Theirs'),
];
for (const { id, admin, student } of [ours, theirs]) {
  await close(admin, TUE);
  await admin.call('issueStudentResetCode', about(student));
  await backend.query(
    `insert into badges select school_id, id, 'streak7', now() from members where school_id = $1`,
    [id],
  );
}

const ACCOUNT_TABLES = ['accounts', 'consents', 'reset_codes'];
const CLOSED_TO_SCHOOLS = ['sessions', 'attempts'];
const PUBLIC_AGGREGATES = ['school_scores', 'score_revisions'];

const tables = await backend.query<{ name: string; secured: boolean; firstKey: string }>(
  `select relname as name, relrowsecurity as secured, attname as "firstKey"
   from pg_class c
   left join pg_index on indrelid = c.oid and indisprimary
   left join pg_attribute on attrelid = c.oid and attnum = indkey[0]
   where relnamespace = 'public'::regnamespace and relkind in ('r', 'p')`,
);
// A new table counts as a school's own unless it is listed above.
const schoolTables = tables.filter(
  ({ name }) => ![...ACCOUNT_TABLES, ...CLOSED_TO_SCHOOLS, ...PUBLIC_AGGREGATES].includes(name),
);

const asOurSchool = (text: string) =>
  inSchoolTransaction(
    backend.engine,
    ours.id,
    'shared',
    async (orm) => ((await orm.execute(sql.raw(text))) as { rows: unknown[] }).rows,
  );
const errorCode = (attempt: Promise<unknown>) =>
  attempt.then(
    () => 'none',
    (error) => databaseErrorOf(error)?.code,
  );
const DENIED = '42501';

test.each(schoolTables)(
  '$name leads its key with the school, and a query without a filter finds one school',
  async ({ name, secured, firstKey }) => {
    expect({ secured, firstKey }).toEqual({
      secured: true,
      firstKey: name === 'schools' ? 'id' : 'school_id',
    });
    const everyone = `select distinct ${firstKey} as school from ${name}`;
    expect(await backend.query(everyone)).toHaveLength(2);
    expect(await asOurSchool(everyone)).toEqual([{ school: ours.id }]);
  },
);

test('a write without a filter stays in the school, and none can name another', async () => {
  await asOurSchool(`update rewards set name = 'Renamed'`);
  expect((await theirs.admin.call('listRewards')).items).toMatchObject([{ name: 'Sticker' }]);
  expect(
    await errorCode(
      asOurSchool(`insert into places values ('${theirs.id}', gen_random_uuid(), 'Gym', 1)`),
    ),
  ).toBe(DENIED);
  expect(await errorCode(asOurSchool(`update closures set school_id = '${theirs.id}'`))).toBe(
    DENIED,
  );
});

test('a school sees an account only through a present membership, and never its secrets', async () => {
  const leaver = await ours.addStudent();
  await leaver.call('leaveSchool');
  const present = [ours.admin, ours.teacher, ours.student].map(({ id }) => id).sort();
  expect(await asOurSchool('select id from accounts order by id')).toEqual(
    present.map((id) => ({ id })),
  );
  for (const table of ['consents', 'reset_codes'])
    expect(await asOurSchool(`select account_id from ${table}`)).toEqual([
      { account_id: ours.student.id },
    ]);
  for (const secret of [
    'password_hash from accounts',
    'birth_year from accounts',
    ...CLOSED_TO_SCHOOLS.map((table) => `* from ${table}`),
  ]) {
    expect(await errorCode(asOurSchool(`select ${secret}`)), secret).toBe(DENIED);
  }
});

test('the school role with no school named sees nothing', async () => {
  const { rows } = await transact(
    backend.engine,
    `begin; set local role ${SCHOOL_ROLE}`,
    ({ query }) => query('select * from members'),
  );
  expect(rows).toEqual([]);
});

test.each([
  'update members set points = 1000',
  'update ledger set amount = 1000',
  'update checks set score = 100',
  `update rule_sets set places = '[]'`,
  'delete from ledger',
  'delete from checks',
  'delete from badges',
  'delete from school_scores',
])('a school may not %s', async (statement) => {
  expect(await errorCode(asOurSchool(statement))).toBe(DENIED);
});
