import { describe, expect, test } from 'vitest';
import { about, backendForFile, doCheck, inTurn, MON, SAT, type Person } from '../support/harness';

const backend = await backendForFile();

const classes = (person: Person, month?: string) =>
  person.call('rankings', { query: { level: 'class', month } });
const WITHHELD = {
  rank: null,
  score: null,
  participationRate: null,
  avgScore: null,
  reason: 'tooFewStudents',
};

test('equal scores share a rank, and a class without checks has zero and no average', async () => {
  const school = await backend.newSchool();
  for (const [index, marks] of ['OOX', 'OOO', 'XOO'].entries())
    await doCheck(await school.addStudent({ classNo: index + 1 }), marks);
  await school.addStudent({ classNo: 4 });
  await school.admin.call('setHomeroom', { body: { homeroom: { grade: 3, classNo: 3 } } });
  expect((await classes(school.admin)).items).toMatchObject([
    { name: '3-2', rank: 1, mine: false },
    { name: '3-1', rank: 2, score: expect.closeTo(200 / 3, 6) },
    { name: '3-3', rank: 2, mine: true },
    { name: '3-4', rank: 4, score: 0, participationRate: 0, avgScore: null },
  ]);
});

test('with no counted day there is no data', async () => {
  backend.setTime(SAT);
  const { school, student } = await backend.schoolWithStudent();
  await school.addStudent();
  expect((await classes(student)).items).toMatchObject([
    { rank: null, score: null, participationRate: null, reason: 'noData', mine: true },
  ]);
  expect((await classes(student, '2027-04')).items).toEqual([]);
});

describe('figures that cover one or two students other than the viewer', () => {
  test('are withheld from students, with the reason and no rank, but not from staff', async () => {
    const school = await backend.newSchool();
    const classOf = (size: number) => inTurn(size, () => school.addStudent({ classNo: size }));
    const [[alone], , [oneOfThree]] = [
      await classOf(1),
      await classOf(2),
      await classOf(3),
      await classOf(4),
    ];
    const withheldFrom = async (person: Person) => {
      const hidden = (await classes(person)).items.filter(({ reason }) => reason);
      expect(hidden).toMatchObject(hidden.map(() => WITHHELD));
      return hidden.map(({ name }) => name);
    };
    expect(await withheldFrom(alone!)).toEqual(['3-2']);
    expect(await withheldFrom(oneOfThree!)).toEqual(['3-1', '3-2', '3-3']);
    expect(await withheldFrom(await school.addTeacher())).toEqual([]);
  });

  test('stay withheld when classmates join who have no counted day yet', async () => {
    const { school, student } = await backend.schoolWithStudent({ name: 'Weekend' });
    await doCheck(student, 'XXO');
    backend.setTime(SAT);
    const newcomers = await inTurn(3, () => school.addStudent());
    for (const level of ['class', 'grade', 'school'] as const) {
      expect((await newcomers[0]!.call('rankings', { query: { level } })).own).toMatchObject(
        WITHHELD,
      );
    }
    await backend.runJob('scores');
    const { items } = await (
      await backend.newSchool()
    ).admin.call('rankings', { query: { level: 'national' } });
    expect(items.find(({ name }) => name === 'Weekend')).toMatchObject(WITHHELD);
  });
});

test('in an earlier month, one’s own class is the one that one was in then', async () => {
  const { school, admin, student } = await backend.schoolWithStudent();
  await school.addStudent({ classNo: 2, number: 2 });
  await backend.checkOn(student, [MON]);
  backend.setTime('2027-04-05');
  await admin.call('changeSeat', {
    ...about(student),
    body: { grade: 3, classNo: 2, number: 1, mistake: false },
  });
  expect((await classes(student)).own?.name).toBe('3-2');
  expect((await classes(student, '2027-03')).own?.name).toBe('3-1');
});
