import { isNotNull } from 'drizzle-orm';
import type { CallAnswer } from '@/contract';
import type { IsoDate } from '@/domain/dates';
import { earliestNewYear, topGrade } from '@/domain/school';
import { members, UNSET } from '../db/schema';
import { depart } from '../people/departure';
import { activeStudents, currentSeat, type Member } from '../people/members';
import { reseat } from '../people/seats';
import { Refusal } from '../refusal';
import { own, updateSchool, type SchoolScope } from './scope';

const gradeOf = (student: Member): number => currentSeat(student)?.grade ?? 0;

async function sortStudents(
  scope: SchoolScope,
): Promise<{ leaving: Member[]; movingUp: Member[] }> {
  const students = await activeStudents(scope);
  const top = topGrade(scope.school.level);
  return {
    leaving: students.filter((student) => gradeOf(student) === top),
    movingUp: students.filter((student) => gradeOf(student) < top),
  };
}

function blockedUntil({ school, today }: SchoolScope): IsoDate | null {
  const earliest = school.yearStartedOn && earliestNewYear(school.yearStartedOn);
  return earliest && earliest > today ? earliest : null;
}

export async function previewSchoolYear(
  scope: SchoolScope,
): Promise<CallAnswer<'previewSchoolYear'>> {
  const { leaving, movingUp } = await sortStudents(scope);
  return {
    leaving: leaving.length,
    movingUp: movingUp.length,
    lastStartedOn: scope.school.yearStartedOn,
    blockedUntil: blockedUntil(scope),
  };
}

export async function startSchoolYear(scope: SchoolScope): Promise<CallAnswer<'startSchoolYear'>> {
  if (blockedUntil(scope)) throw new Refusal('too_soon');
  const { leaving, movingUp } = await sortStudents(scope);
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
