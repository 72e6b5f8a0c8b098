import { expect, test } from 'vitest';
import { seatCrowd } from '../support/crowd';
import {
  addReward,
  allPages,
  backendForFile,
  decide,
  doCheck,
  inTurn,
  MON,
  praise,
  refusal,
  request,
} from '../support/harness';

const backend = await backendForFile();
const { school, admin, student } = await backend.schoolWithStudent();
await doCheck(student);
await seatCrowd(backend, school, 99, MON);
await inTurn(51, async (index) => {
  await decide(
    admin,
    (await request(student, await addReward(admin, 1 + (index % 3)))).id,
    'rejected',
  );
  await praise(admin, [student], `Praise ${index}`);
  await school.addTeacher(index % 2 ? 'pending' : 'teacher');
});

const LISTS = [
  ['listStudents', admin, [50, 50]],
  ['listStaff', admin, [50, 2]],
  ['listRewards', student, [50, 1]],
  ['listExchanges', student, [50, 1]],
  ['listExchanges', admin, [50, 1]],
  ['listPoints', student, [50, 50, 3]],
  ['inbox', student, [50, 1]],
  ['inbox', admin, [50, 1]],
] as const;

test.each(LISTS)('%s gives every item once', async (list, person, expected) => {
  const { items, sizes } = await allPages<{ id: string }>((cursor) =>
    person.call(list, { query: { cursor } }),
  );
  expect(sizes).toEqual(expected);
  expect(new Set(items.map(({ id }) => id)).size).toBe(items.length);
});

test.each(LISTS)('%s refuses a cursor that it did not issue', async (list, person) => {
  const own = (await person.call(list)).next!;
  const another = (await student.call(list === 'inbox' ? 'listPoints' : 'inbox')).next;
  for (const cursor of ['', '50', own.slice(0, -4), `${own}=`, another]) {
    expect(await refusal(person.call(list, { query: { cursor } }))).toMatchObject({
      code: 'invalid',
      field: 'cursor',
    });
  }
});

test('an item added between pages neither repeats nor hides another', async () => {
  const { next } = await student.call('inbox');
  await praise(admin, [student]);
  expect((await student.call('inbox', { query: { cursor: next } })).items).toMatchObject([
    { body: 'Praise 0' },
  ]);
});
