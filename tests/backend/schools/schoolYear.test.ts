import { expect, test } from 'vitest';
import {
  addReward,
  backendForFile,
  doCheck,
  join,
  MON,
  refused,
  request,
  TUE,
  WED,
  type Person,
} from '../support/harness';

const backend = await backendForFile();

const pick = (student: Person, classNo: number, number: number) =>
  student.call('pickClass', { body: { classNo, number } });

test.each([
  ['elem', 6],
  ['high', 3],
] as const)(
  'in %s, grade %i leaves and the others move up with their points',
  async (level, top) => {
    const school = await backend.newSchool({ level });
    const { admin } = school;
    const [senior, junior] = [
      await school.addStudent({ grade: top }),
      await school.addStudent({ grade: top - 1 }),
    ];
    await admin.call('setHomeroom', { body: { homeroom: { grade: top, classNo: 1 } } });
    await doCheck(senior);
    await doCheck(junior);
    await request(senior, await addReward(admin, 10));
    backend.setTime(TUE);

    expect(await admin.call('previewSchoolYear')).toEqual({
      leaving: 1,
      movingUp: 1,
      lastStartedOn: null,
      blockedUntil: null,
    });
    expect((await senior.call('me')).status).toBe('active');
    expect(await admin.call('startSchoolYear')).toEqual({ leaving: 1, movingUp: 1 });
    expect((await senior.call('me')).status).toBe('unjoined');
    expect(await junior.call('me')).toMatchObject({
      status: 'active',
      grade: top,
      classNo: null,
      number: null,
      points: 100,
      streak: 1,
    });
    expect(await admin.call('dashboard')).toMatchObject({ pendingRequests: 0, class: null });
    expect(await join(senior, await backend.newSchool({ level: 'middle' }))).toMatchObject({
      points: 0,
    });
  },
);

test('a student with no class yet can check, and picks a free seat once', async () => {
  const { school, admin, student } = await backend.schoolWithStudent();
  const classmate = await school.addStudent();
  await admin.call('startSchoolYear');
  await doCheck(student);
  backend.setTime(TUE);
  expect(await pick(student, 2, 7)).toMatchObject({ grade: 4, classNo: 2, number: 7 });
  await pick(student, 2, 7);
  expect(await refused(pick(student, 3, 7))).toBe('403 forbidden');
  expect(await refused(pick(classmate, 2, 7))).toBe('409 seat_taken');
  expect(await doCheck(student)).toMatchObject({ points: 200, streak: 2 });
  const ranked = async (level: 'class' | 'grade') =>
    (await admin.call('rankings', { query: { level } })).items;
  expect(await ranked('class')).toMatchObject([{ name: '4-2', participationRate: 1 }]);
  expect(await ranked('grade')).toMatchObject([{ grade: 4, participationRate: 0.5 }]);
});

test('a check queued before the new year is still paid, to the old class', async () => {
  const { admin, student } = await backend.schoolWithStudent();
  await backend.checkOn(student, [MON]);
  backend.setTime(WED);
  await admin.call('startSchoolYear');
  const { ruleSet, places } = await student.call('today');
  const answers = Object.fromEntries(places[0]!.rules.map(({ id }) => [id, true]));
  await student.call('submitCheck', {
    body: { id: crypto.randomUUID(), date: TUE, ruleSet, answers, queued: true },
  });
  expect((await admin.call('rankings', { query: { level: 'class' } })).items).toMatchObject([
    { name: '3-1', participationRate: 1 },
  ]);
});

test('another new year is refused for six months', async () => {
  const { admin } = await backend.newSchool();
  await admin.call('startSchoolYear');
  backend.setTime('2027-06-01');
  await admin.call('me');
  backend.setTime('2027-09-07', '23:59:59');
  expect(await admin.call('previewSchoolYear')).toMatchObject({
    lastStartedOn: MON,
    blockedUntil: '2027-09-08',
  });
  expect(await refused(admin.call('startSchoolYear'))).toBe('409 too_soon');
  backend.setTime('2027-09-08', '00:00:00');
  await admin.call('startSchoolYear');
});
