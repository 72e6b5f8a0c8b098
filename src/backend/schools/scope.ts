import { and, eq, type SQL } from 'drizzle-orm';
import type { AnyPgColumn, PgUpdateSetSource } from 'drizzle-orm/pg-core';
import type { IsoDate } from '@/domain/dates';
import { localDate } from '@/domain/schoolTime';
import { loadCalendar, type LoadedCalendar } from '../calendar/load';
import type { Orm } from '../db/engine';
import { members, schools } from '../db/schema';
import { param, perConnection } from '../db/statements';
import { memberColumns, type Member } from '../people/memberColumns';
import { inOwnSchool } from '../refusal';

const schoolColumns = {
  id: schools.id,
  name: schools.name,
  level: schools.level,
  region: schools.region,
  timeZone: schools.timeZone,
  holidays: schools.holidays,
  code: schools.code,
  ruleSetId: schools.ruleSetId,
  revision: schools.revision,
  yearStartedOn: schools.yearStartedOn,
};

export type School = Pick<typeof schools.$inferSelect, keyof typeof schoolColumns>;

/** All that an operation gets: one school's transaction, and the time there. */
export interface SchoolScope extends LoadedCalendar {
  orm: Orm;
  school: School;
  now: Date;
  today: IsoDate;
}

export interface MemberScope extends SchoolScope {
  member: Member;
}

/** The school filter. Row-level security would catch a query without it, but it leads every index. */
export const own = (
  scope: SchoolScope,
  table: { schoolId: AnyPgColumn },
  ...conditions: (SQL | undefined)[]
): SQL | undefined => and(eq(table.schoolId, scope.school.id), ...conditions);

async function scopeOf(orm: Orm, school: School, now: Date): Promise<SchoolScope> {
  return {
    orm,
    school,
    now,
    today: localDate(now, school.timeZone),
    ...(await loadCalendar(orm, school)),
  };
}

export async function schoolScope(orm: Orm, schoolId: string, now: Date): Promise<SchoolScope> {
  const [school] = await orm.select(schoolColumns).from(schools).where(eq(schools.id, schoolId));
  return scopeOf(orm, inOwnSchool(school), now);
}

const selectMembership = perConnection((orm) =>
  orm
    .select({ school: schoolColumns, member: memberColumns })
    .from(members)
    .innerJoin(schools, eq(schools.id, members.schoolId))
    .where(and(eq(members.schoolId, param('schoolId')), eq(members.accountId, param('accountId'))))
    .prepare('membership'),
);

export async function memberScope(
  orm: Orm,
  schoolId: string,
  accountId: string,
  now: Date,
): Promise<MemberScope | undefined> {
  const [found] = await selectMembership(orm).execute({ schoolId, accountId });
  return found && { ...(await scopeOf(orm, found.school, now)), member: found.member };
}

export async function updateSchool(
  scope: SchoolScope,
  change: PgUpdateSetSource<typeof schools>,
): Promise<void> {
  await scope.orm.update(schools).set(change).where(eq(schools.id, scope.school.id));
}
