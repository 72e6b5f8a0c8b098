import { sql, type SQL } from 'drizzle-orm';
import type { CheckResult } from '@/contract/calls/checks';
import { CATEGORY_CHECKS, categoryBadge, PERFECT_CHECKS, type BadgeType } from '@/domain/badges';
import type { IsoDate } from '@/domain/dates';
import { RULE_VALUES, type RuleValue } from '@/domain/rules';
import type { Orm } from '../db/engine';
import { ofMember, param, statement } from '../db/statements';

/** What a student's history says about a new check. */
export interface PastRecord extends Record<RuleValue, number[] | null> {
  /** The first result, if this id has been seen. */
  known: CheckResult | null;
  bonusPaid: boolean;
  badges: BadgeType[];
  /** Null, like each value's latest scores, where the new check cannot earn that badge. */
  perfectChecks: number | null;
}

type RecordValues = Record<RuleValue, boolean> & {
  schoolId: string;
  memberId: string;
  checkId: string;
  monday: IsoDate;
  perfect: boolean;
};

const literal = (value: string | number): SQL =>
  sql.raw(typeof value === 'string' ? `'${value}'` : String(value));

function latestScores(value: RuleValue): SQL {
  const column = sql.raw(`score_${value.toLowerCase()}`);
  return sql`case when ${param(value)} and ${literal(categoryBadge(value))} <> all(held.badges) then to_json(array(
    select ${column} from checks where ${ofMember} and ${column} is not null order by date desc limit ${literal(CATEGORY_CHECKS - 1)}
  )) end as ${sql.identifier(value)}`;
}

const selectRecord = statement<RecordValues, PastRecord>(
  'past_record',
  sql`
    with held as materialized (select array(select type from badges where ${ofMember}) as badges)
    select held.badges,
      (select result from checks where ${ofMember} and id = ${param('checkId')}) as known,
      exists (select from ledger where ${ofMember} and kind = 'weeklyBonus' and cause = ${param('monday')}) as "bonusPaid",
      case when ${param('perfect')} and 'perfect10' <> all(held.badges) then (
        select count(*)::int from (select from checks where ${ofMember} and score = 100 limit ${literal(PERFECT_CHECKS)}) perfect
      ) end as "perfectChecks",
      ${sql.join(RULE_VALUES.map(latestScores), sql`, `)}
    from held`,
);

export const pastRecord = async (orm: Orm, values: RecordValues): Promise<PastRecord> =>
  (await selectRecord(orm, values))[0]!;
