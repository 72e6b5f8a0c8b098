import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { rulesOf } from '@/domain/rules';
import {
  about,
  close,
  deleteAccount,
  inTurn,
  join,
  outcomes,
  reopen,
  switchRule,
  type Harness,
} from './harness';
import { dateOf, NaiveSchool, NaiveStudent, range, type NaiveSeat } from './naiveSchool';

export const STUDENTS = 6;

export type TermEvent =
  | { kind: 'join' | 'move' | 'correct'; student: number; seat: NaiveSeat }
  | { kind: 'leave' | 'delete'; student: number }
  | { kind: 'close' | 'reopen'; offset: number; length: number }
  | { kind: 'rules'; active: boolean[] }
  | { kind: 'newYear' };

/** A real school and a naive one, to which the same things happen. */
export async function startTerm(backend: Harness) {
  backend.setTime(dateOf(0));
  const school = await backend.newSchool({ rules: 'MMRS' });
  const { admin } = school;
  const people = await inTurn(STUDENTS, () => backend.signUp('student'));
  const naive = new NaiveSchool();
  naive.students = people.map(() => new NaiveStudent());
  const deleted = new Set<number>();
  let asked = await admin.call('today');
  let seatNumber = 0;
  let yearStarted = false;

  async function studentEvent(event: Extract<TermEvent, { student: number }>) {
    const [person, student] = [people[event.student]!, naive.students[event.student]!];
    if (deleted.has(event.student)) return;
    if (!('seat' in event)) {
      if (event.kind === 'delete') {
        await deleteAccount(person);
        deleted.add(event.student);
      } else if (student.seat) await admin.call('markStudentLeft', about(person));
      student.seat = null;
      return;
    }
    const seat = { ...event.seat };
    const number = (seatNumber += 1);
    const mistake = event.kind === 'correct';
    if (!student.seat) await join(person, school, [seat.grade, seat.classNo, number]);
    else if (event.kind === 'join') return;
    else await admin.call('changeSeat', { ...about(person), body: { ...seat, number, mistake } });
    if (student.seat && mistake) Object.assign(student.seat, seat);
    else naive.seat(student, seat);
  }

  async function happen(event: TermEvent) {
    if ('student' in event) return studentEvent(event);
    if ('offset' in event) {
      const first = naive.today + event.offset;
      const days = range(first, first + event.length - 1);
      await (event.kind === 'close' ? close : reopen)(admin, dateOf(first), dateOf(days.at(-1)!));
      for (const day of days) {
        if (event.kind === 'reopen') naive.closures.delete(day);
        else if (!naive.closures.has(day)) naive.closures.set(day, naive.today);
      }
      naive.settle(days);
    } else if (event.kind === 'rules') {
      for (const [index, id] of school.ruleIds.entries()) {
        await switchRule(admin, id, event.active[index]!);
        asked = await admin.call('today');
        naive.setRules(asked.places.length > 0);
      }
    } else if (!yearStarted) {
      yearStarted = true;
      await admin.call('startSchoolYear');
      for (const student of naive.students) {
        if (student.seat?.grade === 6) student.seat = null;
        else if (student.seat) naive.seat(student, { grade: student.seat.grade + 1, classNo: 0 });
      }
    }
  }

  /** Fills in today's check, one bit of `marks` a rule. The function that it gives sends it. */
  function fillIn(index: number, marks: number, queued: boolean) {
    const day = naive.today;
    const answers = rulesOf(asked.places).map((rule, bit) => ({
      ...rule,
      kept: Boolean(marks & (1 << bit)),
    }));
    const body = {
      id: randomUUID(),
      date: dateOf(day),
      ruleSet: asked.ruleSet,
      answers: Object.fromEntries(answers.map(({ id, kept }) => [id, kept])),
      queued,
    };
    return async () => {
      if (deleted.has(index)) return;
      const expected = naive.check(naive.students[index]!, day, queued, answers);
      const outcome = await outcomes([people[index]!.call('submitCheck', { body })]);
      expect(outcome, `student ${index}, check of ${body.date}`).toEqual({ [expected]: 1 });
    };
  }

  return { admin, people, naive, happen, fillIn };
}
