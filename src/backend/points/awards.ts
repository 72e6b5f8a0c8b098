import { sql } from 'drizzle-orm';
import { v7 as nextOrdinal } from 'uuid';
import type { BadgeType } from '@/domain/badges';
import type { PointKind } from '@/domain/points';
import { param, statement } from '../db/statements';
import type { SchoolScope } from '../schools/scope';

export interface Payment {
  memberId: string;
  kind: PointKind;
  cause: string;
  amount: number;
  rewardName?: string;
  /** False for a bonus that the student is not there to see. */
  announced?: boolean;
}

export interface Awards {
  payments: Payment[];
  badges?: { memberId: string; type: BadgeType }[];
}

export type AwardValues = Record<'schoolId' | 'now' | 'payments' | 'badges', string>;

/** The writes for any number of awards, as parts of a WITH clause. Repeats are skipped. */
export const awardWrites = sql`
  paid as (
    insert into ledger (school_id, member_id, kind, cause, ordinal, amount, reward_name, announced, created_at)
    select ${param('schoolId')}::uuid, "memberId", kind, cause, ordinal, amount, "rewardName", announced, ${param('now')}::timestamptz
    from json_to_recordset(${param('payments')}::text::json)
      as payment("memberId" uuid, kind text, cause text, ordinal uuid, amount int, "rewardName" text, announced boolean)
    on conflict do nothing
  ), awarded as (
    insert into badges (school_id, member_id, type, earned_at)
    select ${param('schoolId')}::uuid, "memberId", type, ${param('now')}::timestamptz
    from json_to_recordset(${param('badges')}::text::json) as badge("memberId" uuid, type text)
    on conflict do nothing
  )`;

export const awardValues = (
  scope: SchoolScope,
  { payments, badges = [] }: Awards,
): AwardValues => ({
  schoolId: scope.school.id,
  now: scope.now.toISOString(),
  payments: JSON.stringify(
    payments.map((payment) => ({ announced: true, ...payment, ordinal: nextOrdinal() })),
  ),
  badges: JSON.stringify(badges),
});

const insertAwards = statement<AwardValues>('award', sql`with ${awardWrites} select`);

export async function award(scope: SchoolScope, awards: Awards): Promise<void> {
  await insertAwards(scope.orm, awardValues(scope, awards));
}
