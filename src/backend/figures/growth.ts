import { between, eq } from 'drizzle-orm';
import type { CallAnswer } from '@/contract';
import { datesIn, lastDays, monthOf, monthPeriod, type IsoMonth } from '@/domain/dates';
import { insightsOf } from '@/domain/insights';
import { meanScore, perValue } from '@/domain/rules';
import { describeDays } from '@/domain/week';
import { unpackAnswers } from '../checks/answers';
import { badges, checks } from '../db/schema';
import { standingOf, type Member } from '../people/members';
import { ruleSetById } from '../rules/ruleSets';
import { own, type SchoolScope } from '../schools/scope';

const GROWTH_DAYS = 30;

export async function growthOf(
  scope: SchoolScope,
  student: Member,
  month: IsoMonth = monthOf(scope.today),
): Promise<CallAnswer<'growth'>> {
  const period = lastDays(GROWTH_DAYS, scope.today);
  const { date, ruleSetId, answers, score, scoreM, scoreR, scoreS } = checks;
  const recent = await scope.orm
    .select({ date, ruleSetId, answers, score, M: scoreM, R: scoreR, S: scoreS })
    .from(checks)
    .where(
      own(
        scope,
        checks,
        eq(checks.memberId, student.id),
        between(date, period.from, period.through),
      ),
    )
    .orderBy(date);
  const earned = await scope.orm
    .select()
    .from(badges)
    .where(own(scope, badges, eq(badges.memberId, student.id)))
    .orderBy(badges.earnedAt);

  const answered = [];
  for (const check of recent) {
    const { rules } = await ruleSetById(scope, check.ruleSetId);
    answered.push({ rules, answers: unpackAnswers(rules, check.answers) });
  }
  const scores = new Map(recent.map((check) => [check.date, check.score]));
  return {
    trend: datesIn(period).map((day) => ({ date: day, score: scores.get(day) ?? null })),
    radar: perValue((value) => meanScore(recent.map((check) => check[value]))),
    calendar: describeDays(standingOf(scope, student), monthPeriod(month)),
    insights: insightsOf(answered),
    badges: earned.map(({ type, earnedAt }) => ({ type, earnedAt: earnedAt.toISOString() })),
  };
}
