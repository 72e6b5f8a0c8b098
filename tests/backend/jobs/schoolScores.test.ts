import { expect, test } from 'vitest';
import { seatCrowd } from '../support/crowd';
import {
  allPages,
  backendForFile,
  close,
  doCheck,
  draftCheck,
  inTurn,
  MON,
  type Person,
} from '../support/harness';

const backend = await backendForFile();

const ranking = (person: Person, level: 'school' | 'national', month?: string) =>
  person.call('rankings', { query: { level, month } });
const entryOf = async (viewer: Person, name: string, month?: string) =>
  (await ranking(viewer, 'national', month)).items.find((entry) => entry.name === name);

/** Four students, of whom one can sign in. */
async function schoolOfFour(form: Parameters<typeof backend.newSchool>[0], since = MON) {
  const made = await backend.schoolWithStudent(form);
  await seatCrowd(backend, made.school, 3, since);
  return made;
}

test('other schools are read from the aggregates, and one’s own is live', async () => {
  const [ours, theirs] = [
    await schoolOfFour({ name: 'Ours', region: 'Jeju' }),
    await schoolOfFour({ name: 'Theirs', region: '제주' }),
  ];
  await schoolOfFour({ name: 'Other level', region: 'Jeju', level: 'high' });
  await schoolOfFour({ name: 'Other region', region: 'Busan' });
  await backend.runJob('scores');
  await doCheck(ours.student, 'OOX');
  await doCheck(theirs.student);
  expect((await ranking(ours.student, 'school')).items).toMatchObject([
    { name: 'Ours', rank: 1, mine: true, participationRate: 0.25 },
    { name: 'Theirs', rank: 2, mine: false, score: 0, avgScore: null },
  ]);
  await backend.runJob('scores');
  expect((await ranking(ours.student, 'school')).items).toMatchObject([
    { name: 'Theirs', rank: 1, score: 25, avgScore: 100 },
    { name: 'Ours', rank: 2 },
  ]);
  expect((await ranking(ours.student, 'national')).items.map(({ rank }) => rank)).toEqual([
    1, 2, 3, 3,
  ]);
});

test('the job publishes a school’s name and figures, and no figures of a school of one or two', async () => {
  const { school, admin, student } = await backend.schoolWithStudent({ name: 'Tiny' });
  await school.addStudent();
  await doCheck(student);
  await backend.runJob('scores');
  expect(
    await backend.query('select * from school_scores where school_id = $1', [school.id]),
  ).toEqual([
    {
      school_id: school.id,
      month: '2027-03',
      name: 'Tiny',
      level: 'elem',
      region: 'Seoul',
      score: null,
      participation_rate: null,
      avg_score: null,
      withheld: true,
      updated_at: backend.now(),
    },
  ]);
  const withheld = { rank: null, score: null, reason: 'tooFewStudents' };
  expect(await entryOf((await backend.newSchool()).admin, 'Tiny')).toMatchObject(withheld);
  expect(await entryOf(student, 'Tiny')).toMatchObject(withheld);
  expect(await entryOf(admin, 'Tiny')).toMatchObject({ score: 50, mine: true });
});

test('a late sync and a calendar edit reach a month that is over', async () => {
  backend.setTime('2027-06-29');
  const { admin, student } = await schoolOfFour({ name: 'June' }, '2027-06-29');
  const viewer = (await backend.newSchool()).admin;
  const publishedRate = async () => {
    await backend.runJob('scores');
    return (await entryOf(viewer, 'June', '2027-06'))?.participationRate;
  };
  backend.setTime('2027-07-01');
  expect(await publishedRate()).toBe(0);
  await student.call('submitCheck', {
    body: { ...(await draftCheck(student)), date: '2027-06-30', queued: true },
  });
  backend.setTime('2027-07-02', '00:00:00');
  expect(await publishedRate()).toBe(1 / 8);
  backend.setTime('2027-08-10');
  await backend.runJob('scores');
  await close(admin, '2027-06-29');
  expect(await publishedRate()).toBe(1 / 4);
});

test('the job passes one batch of schools, and one’s own entry is given on every page', async () => {
  backend.setTime('2028-03-06');
  const template = await backend.newSchool();
  const copies = await backend.query<{ id: string }>(
    `insert into schools select (jsonb_populate_record(s, jsonb_build_object('id', gen_random_uuid(), 'code', 'copy' || n, 'region', 'Ulsan'))).*
     from schools s, generate_series(1, 210) n where id = $1 returning id`,
    [template.id],
  );
  await inTurn(copies.length, (index) =>
    seatCrowd(backend, { ...template, ...copies[index] }, 3, '2028-03-06'),
  );
  await backend.runJob('scores');
  const { admin } = await backend.newSchool({ region: 'Ulsan' });
  const { items, sizes } = await allPages((cursor) =>
    admin.call('rankings', { query: { level: 'school', cursor } }),
  );
  expect(sizes).toEqual([50, 50, 50, 50, 11]);
  expect(new Set(items.map(({ key }) => key)).size).toBe(211);
  expect((await ranking(admin, 'school')).own).toEqual(items.at(-1));
});
