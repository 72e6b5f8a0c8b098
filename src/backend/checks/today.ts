import { and, eq } from 'drizzle-orm';
import type { CallAnswer } from '@/contract';
import { streaksOf } from '@/domain/attendance';
import { checkStatus } from '@/domain/check';
import { addDays, mondayOf, toDayNumber, toIsoDate, type Period } from '@/domain/dates';
import type { ClosedDay } from '@/domain/calendar';
import { checks } from '../db/schema';
import { param, perConnection } from '../db/statements';
import { standingOf } from '../people/members';
import { bonusesSince } from '../points/history';
import { ruleSetById } from '../rules/ruleSets';
import type { MemberScope } from '../schools/scope';
import { unpackAnswers } from './answers';

type Today = CallAnswer<'today'>;

// Reaches past the longest vacation and 30 more school days of reminders.
const DAYS_AHEAD = 150;

const selectCheck = perConnection((orm) =>
  orm
    .select({
      id: checks.id,
      ruleSetId: checks.ruleSetId,
      answers: checks.answers,
      result: checks.result,
    })
    .from(checks)
    .where(
      and(
        eq(checks.schoolId, param('schoolId')),
        eq(checks.memberId, param('memberId')),
        eq(checks.date, param('date')),
      ),
    )
    .prepare('check_on_date'),
);

async function submittedToday(scope: MemberScope): Promise<Today['submitted']> {
  const [check] = await selectCheck(scope.orm).execute({
    schoolId: scope.school.id,
    memberId: scope.member.id,
    date: scope.today,
  });
  if (!check) return null;
  const { places, rules } = await ruleSetById(scope, check.ruleSetId);
  return {
    id: check.id,
    places,
    answers: unpackAnswers(rules, check.answers),
    result: check.result,
  };
}

function closedDaysIn({ calendar }: MemberScope, period: Period): ClosedDay[] {
  const [first, last] = [toDayNumber(period.from), toDayNumber(period.through)];
  const closed: ClosedDay[] = [];
  for (let day = first; day <= last; day += 1) {
    const closing = calendar.closed.get(day);
    if (closing) closed.push({ date: toIsoDate(day), ...closing });
  }
  return closed;
}

export async function todaysCheck(scope: MemberScope): Promise<Today> {
  const { school, member, today } = scope;
  const standing = standingOf(scope, member);
  const status = checkStatus(standing, scope.hasRules);
  const period = { from: addDays(mondayOf(today), -7), through: addDays(today, DAYS_AHEAD) };
  const { paidWeeks, unannouncedWeeks } = await bonusesSince(scope, member, period.from);
  return {
    date: today,
    ...status,
    ruleSet: school.ruleSetId,
    places: (await ruleSetById(scope, school.ruleSetId)).places,
    submitted: status.status === 'done' ? await submittedToday(scope) : null,
    term: {
      ...period,
      holidays: school.holidays,
      closed: closedDaysIn(scope, period),
      ruledSpans: scope.ruledSpans,
      attendance: member,
      paidWeeks,
      streakBefore: streaksOf(standing, { from: member.since, through: addDays(period.from, -1) })
        .current,
    },
    unannouncedWeeks,
  };
}
