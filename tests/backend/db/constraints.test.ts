import { expect, test } from 'vitest';
import { backendForFile, doCheck } from '../support/harness';

const backend = await backendForFile();
const { school, student } = await backend.schoolWithStudent();
await school.addStudent();
await doCheck(student);

const copyOf = (table: string, changes: string) =>
  `insert into ${table} select (jsonb_populate_record(t, jsonb_build_object(${changes}))).* from ${table} t`;

test.each([
  ['a second check on a date', copyOf('checks', `'id', gen_random_uuid()`), /^checks_.*pk$/],
  ['a check’s id on a second date', copyOf('checks', `'date', '2027-03-09'`), /^checks_by_id$/],
  [
    'a second payment for a cause',
    copyOf('ledger', `'ordinal', gen_random_uuid()`),
    /^ledger_.*pk$/,
  ],
  [
    'a negative balance',
    copyOf('ledger', `'kind', 'exchangeHold', 'amount', -101`),
    /^members_points_not_negative$/,
  ],
  ['two students in a seat', 'update seats set number = 1', /^seats_one_student$/],
  [
    'two seats for a student',
    copyOf('seats', `'from_date', '2027-03-09', 'class_no', 2`),
    /^seats_one_at_a_time$/,
  ],
  [
    'a check by a stranger to the school',
    copyOf('checks', `'member_id', gen_random_uuid()`),
    /^checks_member$/,
  ],
])('the database itself refuses %s', async (_, statement, constraint) => {
  await expect(backend.query(statement)).rejects.toMatchObject({
    constraint: expect.stringMatching(constraint),
  });
});
