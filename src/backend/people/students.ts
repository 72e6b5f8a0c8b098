import { and, count, eq, isNull, ne, or, sql, type SQL } from 'drizzle-orm';
import * as z from 'zod';
import type { CallAnswer, ValidInput } from '@/contract';
import type { Student } from '@/contract/calls/people';
import { id } from '@/contract/fields';
import { checkStatus } from '@/domain/check';
import { mondayOf } from '@/domain/dates';
import { describeWeek } from '@/domain/week';
import { accounts, checks, consents, members, seats, UNSET } from '../db/schema';
import { PAGE_PROBE, pager, type ListSlice } from '../paging';
import { bonusesSince } from '../points/history';
import { inOwnSchool } from '../refusal';
import { own, type SchoolScope } from '../schools/scope';
import { memberColumns } from './memberColumns';
import { currentSeat, standingOf, studentByUserId, type Member } from './members';
import { presentUser } from './present';

const seatPart = z.int().min(0).max(99);
const studentPager = pager('students', z.tuple([seatPart, seatPart, seatPart, id]));

export const isHeld = isNull(seats.through);

export const inClass = ({
  grade,
  classNo,
}: {
  grade?: number;
  classNo?: number;
}): SQL | undefined =>
  and(
    grade === undefined ? undefined : eq(seats.grade, grade),
    classNo === undefined ? undefined : eq(seats.classNo, classNo),
  );

/** Reads "15", "15번", "3-2", "3학년 2반 15번" and the like. */
function seatNamedBy(search: string): SQL | undefined {
  const plain = search
    .normalize('NFKC')
    .replace(/학년|반|번/g, ' ')
    .trim();
  if (!/^\d{1,2}([^\p{L}\d]+\d{1,2}){0,2}$/u.test(plain)) return undefined;
  const [first, classNo, number] = plain.split(/\D+/).map(Number) as [number, number?, number?];
  if (classNo !== undefined)
    return and(
      inClass({ grade: first, classNo }),
      number === undefined ? undefined : eq(seats.number, number),
    );
  if (search.includes('학년')) return inClass({ grade: first });
  return search.includes('반') ? inClass({ classNo: first }) : eq(seats.number, first);
}

// As an array, so that the school is searched once whatever the planner expects it to find.
const matching = (scope: SchoolScope, search: string): SQL | undefined =>
  or(
    sql`${seats.memberId} = any(array(
      select id from members where school_id = ${scope.school.id} and status = 'active'
        and strpos(lower((select nickname from accounts where id = members.account_id)), lower(${search})) > 0))`,
    seatNamedBy(search),
  );

const presentStudent = (scope: SchoolScope, member: Member, nickname: string): Student => ({
  ...presentUser(scope, member, nickname),
  today: checkStatus(standingOf(scope, member), scope.hasRules).status,
});

export async function listStudents(
  scope: SchoolScope,
  query: ValidInput<'listStudents'>['query'],
): Promise<ListSlice<Student>> {
  const after = studentPager.after(query.cursor);
  const order = [seats.grade, seats.classNo, seats.number, seats.memberId];
  const checkedToday = own(
    scope,
    checks,
    eq(checks.memberId, seats.memberId),
    eq(checks.date, scope.today),
  );
  const rows = await scope.orm
    .select({ member: memberColumns, nickname: accounts.nickname })
    .from(seats)
    .innerJoin(members, and(eq(members.schoolId, seats.schoolId), eq(members.id, seats.memberId)))
    .innerJoin(accounts, eq(accounts.id, members.accountId))
    .where(
      own(
        scope,
        seats,
        isHeld,
        inClass(query),
        query.search ? matching(scope, query.search) : undefined,
        query.only && sql`not exists (select from ${checks} where ${checkedToday})`,
        after && sql`${order} > ${after}`,
      ),
    )
    .orderBy(...order)
    .limit(PAGE_PROBE);
  return studentPager.page(
    rows,
    ({ member }) => {
      const { grade, classNo, number } = inOwnSchool(currentSeat(member));
      return [grade, classNo, number, member.id];
    },
    ({ member, nickname }) => presentStudent(scope, member, nickname),
  );
}

export async function studentDetail(
  scope: SchoolScope,
  userId: string,
): Promise<CallAnswer<'student'>> {
  const member = await studentByUserId(scope, userId);
  const [account] = await scope.orm
    .select({ nickname: accounts.nickname, confirmedAt: consents.confirmedAt })
    .from(accounts)
    .leftJoin(consents, eq(consents.accountId, accounts.id))
    .where(eq(accounts.id, userId));
  const { nickname, confirmedAt } = inOwnSchool(account);
  const { paidWeeks } = await bonusesSince(scope, member, mondayOf(scope.today));
  return {
    ...presentStudent(scope, member, nickname),
    week: describeWeek(standingOf(scope, member), paidWeeks),
    consentConfirmedAt: confirmedAt?.toISOString() ?? null,
  };
}

export async function listClasses(scope: SchoolScope): Promise<CallAnswer<'listClasses'>> {
  const items = await scope.orm
    .select({ grade: seats.grade, classNo: seats.classNo, students: count() })
    .from(seats)
    .where(own(scope, seats, isHeld, ne(seats.classNo, UNSET)))
    .groupBy(seats.grade, seats.classNo)
    .orderBy(seats.grade, seats.classNo);
  return { items };
}
