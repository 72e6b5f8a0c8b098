import { sql } from 'drizzle-orm';
import { countedDays } from '@/domain/calendar';
import {
  earlierOf,
  monthPeriod,
  toIsoDate,
  type IsoDate,
  type IsoMonth,
  type Period,
} from '@/domain/dates';
import { figuresOf, LEAST_OTHERS_SHOWN, type GroupFigures } from '@/domain/groupScore';
import { onDates, param, statement } from '../db/statements';
import type { SchoolScope } from '../schools/scope';

export interface ClassKey {
  grade: number;
  classNo: number;
}

/** The students of one class who held their seats for the same part of a period. */
export interface Cohort extends ClassKey, Period {
  students: number;
  /** Just enough of their ids to tell whether a group is too small to show. */
  someMembers: string[];
}

const selectCohorts = statement<{ schoolId: string; from: IsoDate; through: IsoDate }, Cohort>(
  'cohorts',
  sql`
    select grade, class_no as "classNo", first::text as "from", last::text as through, count(*)::int as students,
      to_json((array_agg(member_id))[1:${sql.raw(String(LEAST_OTHERS_SHOWN + 1))}]) as "someMembers"
    from (
      select grade, class_no, member_id, greatest(from_date, ${param('from')}) as first, least(through_date, ${param('through')}) as last
      from seats
      where school_id = ${param('schoolId')} and from_date <= ${param('through')}
        and (through_date is null or through_date >= ${param('from')})
    ) held
    group by grade, class_no, first, last`,
);

export const cohortsIn = async (scope: SchoolScope, period: Period): Promise<Cohort[]> =>
  period.from > period.through
    ? []
    : selectCohorts(scope.orm, { schoolId: scope.school.id, ...period });

/** The period's days that count for anyone who holds a seat on them. */
export const countedDates = ({ calendar, today }: SchoolScope, period: Period): IsoDate[] =>
  countedDays(calendar, [period], period, today).map(toIsoDate);

const selectClassSums = statement<
  { schoolId: string; dates: IsoDate[] },
  ClassKey & { checks: number; scoreSum: number }
>(
  'class_sums',
  sql`
    select grade, class_no as "classNo", sum(checks)::int as checks, sum(score_sum) as "scoreSum"
    from class_days where school_id = ${param('schoolId')} and ${onDates(param('dates'))}
    group by grade, class_no`,
);

export interface Group extends ClassKey, GroupFigures {
  /** All the students whom its figures cover, if they are few enough for that to matter. */
  someMembers: Set<string>;
}

/** Figures for each group that had a student in the period. `groupOf` merges classes into groups. */
export async function groupsIn(
  scope: SchoolScope,
  period: Period,
  groupOf: (key: ClassKey) => string,
): Promise<Group[]> {
  const groups = new Map<
    string,
    ClassKey & { studentDays: number; checks: number; scoreSum: number; someMembers: Set<string> }
  >();
  for (const cohort of await cohortsIn(scope, period)) {
    const { grade, classNo } = cohort;
    const group = groups.get(groupOf(cohort)) ?? {
      grade,
      classNo,
      studentDays: 0,
      checks: 0,
      scoreSum: 0,
      someMembers: new Set(),
    };
    const days = countedDays(scope.calendar, [cohort], period, scope.today).length;
    group.studentDays += cohort.students * days;
    // Students with no counted day are not in the figures, so they hide nobody.
    if (days > 0) for (const memberId of cohort.someMembers) group.someMembers.add(memberId);
    groups.set(groupOf(cohort), group);
  }
  for (const sums of await selectClassSums(scope.orm, {
    schoolId: scope.school.id,
    dates: countedDates(scope, period),
  })) {
    const group = groups.get(groupOf(sums));
    if (!group) continue;
    group.checks += sums.checks;
    group.scoreSum += sums.scoreSum;
  }
  return [...groups.values()].map(({ grade, classNo, someMembers, ...totals }) => ({
    grade,
    classNo,
    someMembers,
    ...figuresOf(totals),
  }));
}

export const monthSoFar = (month: IsoMonth, today: IsoDate): Period => {
  const { from, through } = monthPeriod(month);
  return { from, through: earlierOf(through, today) };
};

/** Undefined if the school had no student that month. */
export const wholeSchoolIn = async (
  scope: SchoolScope,
  month: IsoMonth,
): Promise<Group | undefined> =>
  (await groupsIn(scope, monthSoFar(month, scope.today), () => 'school'))[0];
