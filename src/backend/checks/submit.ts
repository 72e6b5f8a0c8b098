import { sql } from 'drizzle-orm';
import type { ValidInput } from '@/contract';
import type { CheckResult } from '@/contract/calls/checks';
import { streaksOf, withCheck } from '@/domain/attendance';
import {
  categoryBadge,
  earnsCategoryBadge,
  PERFECT_CHECKS,
  streakBadges,
  type BadgeType,
} from '@/domain/badges';
import { refusalOf, type CheckRefusal } from '@/domain/check';
import { spanCovers, weekOf } from '@/domain/dates';
import { DAILY_POINTS, WEEKLY_BONUS } from '@/domain/points';
import {
  exactScore,
  perValue,
  RULE_VALUES,
  scoresByValue,
  shownScore,
  tallyOf,
  type RuleValue,
} from '@/domain/rules';
import { isBonusDue } from '@/domain/week';
import { closureDeciding } from '../calendar/days';
import { param, statement } from '../db/statements';
import { standingOf } from '../people/members';
import { awardValues, awardWrites, type AwardValues, type Payment } from '../points/awards';
import { bonusFor } from '../points/settlement';
import { inOwnSchool, invalid, Refusal } from '../refusal';
import { findRuleSet } from '../rules/ruleSets';
import type { MemberScope } from '../schools/scope';
import { packAnswers } from './answers';
import { pastRecord, type PastRecord } from './record';

const CHECK_VALUES = [
  'schoolId',
  'memberId',
  'date',
  'id',
  'ruleSetId',
  'answers',
  'score',
  'M',
  'R',
  'S',
  'grade',
  'classNo',
  'result',
  'now',
] as const;

// One statement for the check and all that it earns.
const saveCheck = statement<AwardValues & Record<(typeof CHECK_VALUES)[number] | 'marks', unknown>>(
  'save_check',
  sql`
    with ${awardWrites}, marked as (
      update members set marks = ${param('marks')} where school_id = ${param('schoolId')} and id = ${param('memberId')}
    )
    insert into checks (school_id, member_id, date, id, rule_set_id, answers, score, score_m, score_r, score_s, grade, class_no, result, submitted_at)
    values ${CHECK_VALUES.map((name) => param(name))}`,
);

function refuse(reason: CheckRefusal): Refusal {
  if (reason === 'futureDate') return invalid('date', 'malformed', 'Is in the future');
  if (reason === 'noSeat')
    return invalid('date', 'malformed', 'The student held no seat on this date');
  if (reason === 'wrongAnswers')
    return invalid('answers', 'malformed', 'Must answer exactly the rules of the rule set');
  return new Refusal(reason);
}

function badgesEarned(
  past: PastRecord,
  scores: Record<RuleValue, number | null>,
  longestStreak: number,
): BadgeType[] {
  const earned = streakBadges(longestStreak);
  if (past.perfectChecks !== null && past.perfectChecks + 1 >= PERFECT_CHECKS)
    earned.push('perfect10');
  for (const value of RULE_VALUES) {
    const [score, earlier] = [scores[value], past[value]];
    if (score !== null && earlier && earnsCategoryBadge([score, ...earlier]))
      earned.push(categoryBadge(value));
  }
  return earned.filter((type) => !past.badges.includes(type));
}

/** Runs under the student's lock, so what it reads of their history cannot change before it writes. */
export async function submitCheck(
  scope: MemberScope,
  check: ValidInput<'submitCheck'>['body'],
): Promise<CheckResult> {
  const { orm, school, member } = scope;
  const { id, date, answers, queued = false } = check;
  const memberId = member.id;
  const ruleSet = await findRuleSet(scope, check.ruleSet);
  const rules = ruleSet?.rules ?? [];
  const tally = tallyOf(rules, answers);
  const scores = scoresByValue(rules, answers);
  const week = weekOf(date);

  const past = await pastRecord(orm, {
    schoolId: school.id,
    memberId,
    checkId: id,
    monday: week.from,
    perfect: tally.kept === tally.asked,
    ...perValue((value) => scores[value] !== null),
  });
  if (past.known) return past.known;
  if (!ruleSet) throw invalid('ruleSet', 'malformed', 'Not a rule set of this school');
  const before = standingOf(scope, member);
  const refusal = refusalOf(before, {
    date,
    queued,
    answers,
    rules,
    isCurrentSet: ruleSet.id === school.ruleSetId,
    schoolHasRules: scope.hasRules,
    closureEnteredOn: closureDeciding(scope, date)?.enteredOn,
  });
  if (refusal) throw refuse(refusal);

  const after = { ...before, attendance: withCheck(member, date) };
  const streaks = streaksOf(after);
  const bonus = !past.bonusPaid && isBonusDue(after, week) ? WEEKLY_BONUS : 0;
  const result: CheckResult = {
    score: shownScore(tally),
    earned: DAILY_POINTS,
    bonus,
    points: member.points + DAILY_POINTS + bonus,
    streak: streaks.current,
    badges: badgesEarned(past, scores, streaks.longest),
  };

  const payments: Payment[] = [{ memberId, kind: 'daily', cause: date, amount: DAILY_POINTS }];
  if (bonus) payments.push(bonusFor(memberId, week.from, !queued));
  const { grade, classNo } = inOwnSchool(member.seats.find((seat) => spanCovers(seat, date)));
  await saveCheck(orm, {
    ...awardValues(scope, { payments, badges: result.badges.map((type) => ({ memberId, type })) }),
    ...scores,
    memberId,
    date,
    id,
    grade,
    classNo,
    ruleSetId: ruleSet.id,
    answers: packAnswers(rules, answers),
    score: exactScore(tally),
    result: JSON.stringify(result),
    marks: after.attendance.marks,
  });
  return result;
}
