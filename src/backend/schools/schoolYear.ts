import { eq, isNotNull, lt, type SQL } from 'drizzle-orm';
import type { CallAnswer } from '@/contract';
import type { IsoDate } from '@/domain/dates';
import { earliestNewYear, topGrade } from '@/domain/school';
import { members, seats, UNSET } from '../db/schema';
import { depart } from '../people/departure';
import { activeStudents, currentSeat, type Member } from '../people/members';
import { reseat } from '../people/seats';
import { isHeld } from '../people/students';
import { Refusal } from '../refusal';
import { own, updateSchool, type SchoolScope } from './scope';

const gradeOf = (student: Member): number => currentSeat(student)?.grade ?? 0;

function blockedUntil({ school, today }: SchoolScope): IsoDate | null {
  const earliest = school.yearStartedOn && earliestNewYear(school.yearStartedOn);
  return earliest && earliest > today ? earliest : null;
}

export async function previewSchoolYear(
  scope: SchoolScope,
): Promise<CallAnswer<'previewSchoolYear'>> {
  const top = topGrade(scope.school.level);
  const seated = (grades: SQL): Promise<number> =>
    scope.orm.$count(seats, own(scope, seats, isHeld, grades));
  return {
    leaving: await seated(eq(seats.grade, top)),
    movingUp: await seated(lt(seats.grade, top)),
    lastStartedOn: scope.school.yearStartedOn,
    blockedUntil: blockedUntil(scope),
  };
}

export async function startSchoolYear(scope: SchoolScope): Promise<CallAnswer<'startSchoolYear'>> {
  if (blockedUntil(scope)) throw new Refusal('too_soon');
  const students = await activeStudents(scope);
  const top = topGrade(scope.school.level);
  const leaving = students.filter((student) => gradeOf(student) === top);
  const movingUp = students.filter((student) => gradeOf(student) < top);
  await depart(scope, leaving);
  await reseat(
    scope,
    movingUp.map((member) => ({
      member,
      grade: gradeOf(member) + 1,
      classNo: UNSET,
      number: UNSET,
    })),
  );
  await scope.orm
    .update(members)
    .set({ homeroomGrade: null, homeroomClassNo: null })
    .where(own(scope, members, isNotNull(members.homeroomGrade)));
  await updateSchool(scope, { yearStartedOn: scope.today });
  return { leaving: leaving.length, movingUp: movingUp.length };
}
