import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import {
  backendForFile,
  close,
  doCheck,
  draftCheck,
  FRI,
  MON,
  pointsOf,
  refusal,
  refused,
  SAT,
  switchRule,
  THU,
  TUE,
  WED,
  type Person,
} from '../support/harness';

const backend = await backendForFile();

type Draft = Awaited<ReturnType<typeof draftCheck>> & { queued?: boolean };
const send = (student: Person, body: Draft) => student.call('submitCheck', { body });

test('X earns the same points as O', async () => {
  const { student } = await backend.schoolWithStudent();
  expect(await doCheck(student, 'XXX')).toMatchObject({
    score: 0,
    earned: 100,
    points: 100,
    streak: 1,
  });
});

test('the check is open from the first second of the school’s day to the last', async () => {
  const { student } = await backend.schoolWithStudent();
  backend.setTime(MON, '23:59:59');
  await doCheck(student);
  backend.setTime(TUE, '00:00:00');
  expect(await doCheck(student)).toMatchObject({ points: 200, streak: 2 });
});

test('the date is the school’s, in whichever zone it is', async () => {
  const { student } = await backend.schoolWithStudent({ timeZone: 'America/Los_Angeles' });
  // Clocks there go forward on 14 March, so Monday starts an hour earlier by Seoul's.
  backend.setTime('2027-03-15', '15:59:59');
  expect(await student.call('today')).toMatchObject({ date: '2027-03-14', reason: 'weekend' });
  backend.setTime('2027-03-15', '16:00:00');
  expect(await student.call('today')).toMatchObject({ date: '2027-03-15', status: 'open' });
});

describe('the id of a check', () => {
  test('returns the first result and pays nothing, however late and whatever else is sent', async () => {
    const { student } = await backend.schoolWithStudent();
    const check = await draftCheck(student, 'OXX');
    const first = await send(student, check);
    await backend.checkOn(student, [TUE]);
    backend.setTime('2027-06-01');
    expect(await send(student, check)).toEqual(first);
    expect(
      await send(student, {
        id: check.id.toUpperCase(),
        date: '2030-01-01',
        ruleSet: 'gone',
        answers: {},
      }),
    ).toEqual(first);
    expect(await pointsOf(student)).toBe(200);
  });

  test('means nothing to another student', async () => {
    const { school, student } = await backend.schoolWithStudent();
    const check = await draftCheck(student, 'XXX');
    await send(student, check);
    const classmate = await school.addStudent();
    expect(await send(classmate, { ...(await draftCheck(classmate)), id: check.id })).toMatchObject(
      { score: 100 },
    );
    expect(await pointsOf(classmate)).toBe(100);
  });
});

test('a check is invalid if dated in the future or before joining, or if it does not match its set', async () => {
  const school = await backend.newSchool();
  backend.setTime(TUE);
  const student = await school.addStudent();
  const check = await draftCheck(student);
  const [, ...allButOne] = Object.entries(check.answers);
  const foreign = await draftCheck((await backend.schoolWithStudent()).student);
  for (const [field, change] of [
    ['date', { date: WED }],
    ['date', { date: WED, queued: true }],
    ['date', { date: MON, queued: true }],
    ['answers', { answers: Object.fromEntries(allButOne) }],
    ['answers', { answers: { ...check.answers, [randomUUID()]: true } }],
    ['answers', { answers: { ...Object.fromEntries(allButOne), [randomUUID()]: true } }],
    ['ruleSet', { ruleSet: 'made up' }],
    ['ruleSet', { ...foreign, queued: true }],
  ] as const) {
    expect(await refusal(send(student, { ...check, ...change }))).toMatchObject({
      status: 400,
      code: 'invalid',
      field,
    });
  }
  expect(await pointsOf(student)).toBe(0);
});

test('refusals come in order: invalid, already_checked, late, closed, rules_changed', async () => {
  const { school, admin, student } = await backend.schoolWithStudent();
  const outdated = await draftCheck(student);
  await doCheck(student);
  await switchRule(admin, school.ruleIds[0]!, false);
  await close(admin, MON, WED);
  backend.setTime(WED);
  expect(await refused(send(student, { ...outdated, answers: {} }))).toBe('400 invalid');
  expect(await refused(send(student, outdated))).toBe('409 already_checked');
  expect(await refused(send(student, { ...outdated, date: TUE }))).toBe('409 late');
  expect(await refused(send(student, { ...outdated, date: WED }))).toBe('409 closed');
  backend.setTime(THU);
  expect(await refused(send(student, { ...outdated, date: THU }))).toBe('409 rules_changed');
});

describe('a queued check', () => {
  test('may be dated yesterday but no earlier, while an unqueued one may not', async () => {
    const { student } = await backend.schoolWithStudent();
    const check = await draftCheck(student);
    backend.setTime(WED, '00:00:00');
    expect(await refused(send(student, { ...check, queued: true }))).toBe('409 late');
    expect(await refused(send(student, { ...check, date: TUE }))).toBe('409 late');
    await send(student, { ...check, date: TUE, queued: true });
    expect((await student.call('today')).status).toBe('open');
    expect((await student.call('listPoints')).items).toMatchObject([{ date: TUE }]);
  });

  test('is scored with the set that the device had, even if no rule is left', async () => {
    const { school, admin, student } = await backend.schoolWithStudent();
    const check = await draftCheck(student, 'OOX');
    for (const id of school.ruleIds) await admin.call('deleteRule', { params: { id } });
    expect(await refused(send(student, check))).toBe('409 closed');
    expect(await send(student, { ...check, queued: true })).toMatchObject({
      score: 67,
      points: 100,
    });
  });

  test('is refused if that set was empty', async () => {
    const { school, student } = await backend.schoolWithStudent({ rules: '' });
    const empty = await draftCheck(student);
    await school.addRules('M');
    expect(await refused(send(student, { ...empty, queued: true }))).toBe('409 closed');
    expect(await refused(send(student, empty))).toBe('409 rules_changed');
  });

  test.each([TUE, WED])('keeps its points when its Tuesday was closed on %s', async (entered) => {
    const { admin, student } = await backend.schoolWithStudent();
    backend.setTime(entered);
    await close(admin, TUE);
    const check = { ...(await draftCheck(student)), date: TUE, queued: true };
    expect(await send(student, check)).toMatchObject({ points: 100, streak: 0 });
  });

  test('is refused when the closure was entered earlier, even if edited since', async () => {
    const { admin, student } = await backend.schoolWithStudent();
    await close(admin, TUE);
    backend.setTime(TUE);
    await close(admin, TUE, FRI);
    expect(await refused(send(student, { ...(await draftCheck(student)), queued: true }))).toBe(
      '409 closed',
    );
  });

  test.each([SAT, '2027-05-05'])('is refused on %s, which was never a school day', async (date) => {
    const { admin, student } = await backend.schoolWithStudent();
    backend.setTime(date);
    await close(admin, date);
    expect(await refused(send(student, { ...(await draftCheck(student)), queued: true }))).toBe(
      '409 closed',
    );
  });
});
