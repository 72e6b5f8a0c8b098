import { expect, test } from 'vitest';
import { addDays } from '@/domain/dates';
import {
  backendForFile,
  close,
  FRI,
  MON,
  NEXT_MON,
  refusal,
  THU,
  TUE,
  WED,
} from '../support/harness';

const backend = await backendForFile();

test('the trend is 30 days with gaps for missed ones, and the radar their mean by value', async () => {
  const { student } = await backend.schoolWithStudent({ rules: 'MMRR' });
  await backend.checkOn(student, [MON], 'XXXX');
  await backend.checkOn(student, [TUE], 'OXOO');
  await backend.checkOn(student, [THU], 'XXOO');
  backend.setTime(addDays(TUE, 29));
  const { trend, radar } = await student.call('growth');
  expect(trend).toHaveLength(30);
  expect(trend.slice(0, 3)).toEqual([
    { date: TUE, score: 75 },
    { date: WED, score: null },
    { date: THU, score: 50 },
  ]);
  expect(radar).toEqual({ M: 25, R: 100, S: null });
});

test('the calendar tells checked, missed, closed and before joining apart', async () => {
  const school = await backend.newSchool();
  backend.setTime(TUE);
  const student = await school.addStudent();
  await backend.checkOn(student, [TUE]);
  await close(school.admin, THU);
  backend.setTime(FRI);
  const { calendar } = await student.call('growth');
  expect(calendar).toHaveLength(31);
  expect(calendar.slice(7, 15).map(({ state }) => state)).toEqual([
    'notJoined',
    'checked',
    'missed',
    'closed',
    'today',
    'closed',
    'closed',
    'upcoming',
  ]);
  expect((await student.call('growth', { query: { month: '2027-02' } })).calendar).toHaveLength(28);
});

test('insights need five answers, follow a rule across sets, and keep a deleted rule’s text', async () => {
  const { school, admin, student } = await backend.schoolWithStudent({ rules: 'MR' });
  const [kept, broken] = school.ruleIds as [string, string];
  await backend.checkOn(student, [MON, TUE, WED, THU], 'OX');
  expect((await student.call('growth')).insights).toEqual({ best: [], attention: [] });
  await admin.call('orderRules', { body: { ids: [broken, kept] } });
  await backend.checkOn(student, [NEXT_MON], 'OX');
  await admin.call('deleteRule', { params: { id: broken } });
  expect((await student.call('growth')).insights).toEqual({
    best: [{ id: kept, value: 'M', text: 'Classroom rule 1', keptRate: 0.8, answers: 5 }],
    attention: [{ id: broken, value: 'R', text: 'Classroom rule 2', keptRate: 0.2, answers: 5 }],
  });
});

test('a teacher sees the same views for a student whom they name', async () => {
  const { school, student } = await backend.schoolWithStudent();
  const teacher = await school.addTeacher();
  await backend.checkOn(student, [MON], 'OXO');
  expect(await teacher.call('growth', { query: { studentId: student.id } })).toEqual(
    await student.call('growth'),
  );
  expect(await refusal(teacher.call('growth'))).toMatchObject({
    code: 'invalid',
    field: 'studentId',
  });
});
