import { sql } from 'drizzle-orm';
import type { CallAnswer, ValidInput } from '@/contract';
import type { GroupSummary } from '@/contract/calls/figures';
import { nextSchoolDay } from '@/domain/calendar';
import { checkStatus } from '@/domain/check';
import { datesIn, lastDays, spanCovers, type IsoDate } from '@/domain/dates';
import { holidayDataMissing } from '@/domain/holidays';
import { perValue, type RuleValue } from '@/domain/rules';
import { onDates, param, statement } from '../db/statements';
import { standingOf } from '../people/members';
import { homeroomOf } from '../people/present';
import { invalid } from '../refusal';
import type { MemberScope } from '../schools/scope';
import { cohortsIn, countedDates, type Cohort } from './totals';

const TREND_DAYS = 14;

type DaySums = Record<`sum${RuleValue}` | `checks${RuleValue}` | 'checks', number> & {
  date: IsoDate;
  chosen: boolean;
};

const selectDaySums = statement<
  { schoolId: string; dates: IsoDate[]; grade: number | null; classNo: number | null },
  DaySums
>(
  'day_sums',
  sql`
    select date::text, coalesce(grade = ${param('grade')} and class_no = coalesce(${param('classNo')}, class_no), false) as chosen,
      sum(checks)::int as checks, sum(sum_m) as "sumM", sum(sum_r) as "sumR", sum(sum_s) as "sumS",
      sum(checks_m)::int as "checksM", sum(checks_r)::int as "checksR", sum(checks_s)::int as "checksS"
    from class_days where school_id = ${param('schoolId')} and ${onDates(param('dates'))}
    group by date, chosen`,
);

const selectWaiting = statement<
  { schoolId: string },
  Record<'requests' | 'teachers' | 'admins', number>
>(
  'waiting',
  sql`
    select
      (select count(*)::int from exchanges where school_id = ${param('schoolId')} and status = 'pending') as requests,
      count(*) filter (where status = 'pending')::int as teachers,
      count(*) filter (where role = 'admin')::int as admins
    from members where school_id = ${param('schoolId')} and role <> 'student' and status <> 'left'`,
);

const total = <Row>(rows: Row[], pick: (row: Row) => number): number =>
  rows.reduce((sum, row) => sum + pick(row), 0);

function summarise(
  dates: IsoDate[],
  counted: IsoDate[],
  cohorts: Cohort[],
  sums: DaySums[],
): GroupSummary {
  const days = dates.map((date) => {
    const students = total(cohorts, (cohort) => (spanCovers(cohort, date) ? cohort.students : 0));
    const checks = total(sums, (day) => (day.date === date ? day.checks : 0));
    return {
      date,
      students,
      checks,
      rate: students > 0 && counted.includes(date) ? checks / students : null,
    };
  });
  return {
    today: days.at(-1)!,
    trend: days,
    radar: perValue((value) => {
      const checks = total(sums, (day) => day[`checks${value}`]);
      return checks === 0 ? null : total(sums, (day) => day[`sum${value}`]) / checks;
    }),
  };
}

export async function dashboard(
  scope: MemberScope,
  filter: ValidInput<'dashboard'>['query'],
): Promise<CallAnswer<'dashboard'>> {
  const { orm, school, member, today } = scope;
  if (filter.classNo && !filter.grade)
    throw invalid('grade', 'required', 'A class needs its grade');
  const { grade = null, classNo = null } = filter.grade ? filter : (homeroomOf(member) ?? filter);
  const period = lastDays(TREND_DAYS, today);
  const dates = datesIn(period);
  const counted = countedDates(scope, period);
  const cohorts = await cohortsIn(scope, period);
  const sums = await selectDaySums(orm, { schoolId: school.id, dates: counted, grade, classNo });
  const waiting = (await selectWaiting(orm, { schoolId: school.id }))[0]!;

  const chosenCohorts = cohorts.filter(
    (cohort) => cohort.grade === grade && cohort.classNo === (classNo ?? cohort.classNo),
  );
  return {
    date: today,
    ...checkStatus(standingOf(scope, member), scope.hasRules),
    nextSchoolDay: nextSchoolDay(scope.calendar, today),
    school: summarise(dates, counted, cohorts, sums),
    class:
      grade === null
        ? null
        : {
            grade,
            classNo,
            ...summarise(
              dates,
              counted,
              chosenCohorts,
              sums.filter(({ chosen }) => chosen),
            ),
          },
    pendingRequests: waiting.requests,
    admin:
      member.role === 'admin'
        ? {
            pendingStaff: waiting.teachers,
            holidayDataMissing: holidayDataMissing(school.holidays, today),
            setup: {
              rules: scope.hasRules,
              calendar: scope.closures.size > 0,
              students: cohorts.length > 0,
              secondAdmin: waiting.admins > 1,
            },
          }
        : null,
  };
}
