import { and, eq, ne, sql, type SQL } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import type { Standing } from '@/domain/attendance';
import { members } from '../db/schema';
import { inOwnSchool, invalid, Refusal } from '../refusal';
import { own, type MemberScope, type SchoolScope } from '../schools/scope';
import { memberColumns, type Member, type Seat } from './memberColumns';

export type { Member, Seat };

export const isPresent = ne(members.status, 'left');
export const isActiveStudent = and(eq(members.role, 'student'), eq(members.status, 'active'));
// Written as the `members_staff` index is, so that the planner can match the two.
export const isPresentStaff = sql`${members.role} <> 'student' and ${members.status} <> 'left'`;

export const findMembers = (
  scope: SchoolScope,
  ...conditions: (SQL | undefined)[]
): Promise<Member[]> =>
  scope.orm
    .select(memberColumns)
    .from(members)
    .where(own(scope, members, ...conditions));

export const activeStudents = (scope: SchoolScope): Promise<Member[]> =>
  findMembers(scope, isActiveStudent);

export const studentByUserId = async (scope: SchoolScope, userId: string): Promise<Member> =>
  inOwnSchool((await findMembers(scope, eq(members.accountId, userId), isActiveStudent))[0]);

export const staffByUserId = async (scope: SchoolScope, userId: string): Promise<Member> =>
  inOwnSchool((await findMembers(scope, eq(members.accountId, userId), isPresentStaff))[0]);

/** Whose records a call is about: a student's own, or the student whom a teacher names. */
export async function studentInView(
  scope: MemberScope,
  studentId: string | undefined,
): Promise<Member> {
  const { member } = scope;
  if (member.role === 'student') {
    if (studentId && studentId !== member.accountId) throw new Refusal('forbidden');
    return member;
  }
  if (!studentId) throw invalid('studentId', 'required', 'Staff must name a student');
  return studentByUserId(scope, studentId);
}

export async function updateMember(
  scope: SchoolScope,
  member: Member,
  change: PgUpdateSetSource<typeof members>,
): Promise<void> {
  await scope.orm
    .update(members)
    .set(change)
    .where(own(scope, members, eq(members.id, member.id)));
}

export const currentSeat = (member: Member): Seat | undefined =>
  member.seats.find(({ through }) => through === null);

export const standingOf = ({ calendar, today }: SchoolScope, attendance: Member): Standing => ({
  calendar,
  attendance,
  today,
});
