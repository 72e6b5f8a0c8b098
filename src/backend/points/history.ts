import { desc, eq, inArray, lt, sql } from 'drizzle-orm';
import type { PointEntry } from '@/contract/calls/checks';
import { id } from '@/contract/fields';
import type { IsoDate } from '@/domain/dates';
import { ledger } from '../db/schema';
import { ofMember, param, statement } from '../db/statements';
import { PAGE_PROBE, pager, type ListSlice } from '../paging';
import type { Member } from '../people/members';
import { own, type MemberScope, type SchoolScope } from '../schools/scope';

const pointsPager = pager('points', id);

export async function listPoints(
  scope: SchoolScope,
  student: Member,
  cursor: string | undefined,
): Promise<ListSlice<PointEntry>> {
  const before = pointsPager.after(cursor);
  const rows = await scope.orm
    .select()
    .from(ledger)
    .where(
      own(
        scope,
        ledger,
        eq(ledger.memberId, student.id),
        before ? lt(ledger.ordinal, before) : undefined,
      ),
    )
    .orderBy(desc(ledger.ordinal))
    .limit(PAGE_PROBE);
  return pointsPager.page(
    rows,
    ({ ordinal }) => ordinal,
    ({ ordinal, amount, kind, cause, rewardName, createdAt }) => ({
      id: ordinal,
      amount,
      kind,
      rewardName,
      date: kind === 'daily' || kind === 'weeklyBonus' ? cause : null,
      createdAt: createdAt.toISOString(),
    }),
  );
}

interface Bonuses {
  paidWeeks: IsoDate[];
  /** However old. */
  unannouncedWeeks: IsoDate[];
}

const selectBonuses = statement<{ schoolId: string; memberId: string; since: IsoDate }, Bonuses>(
  'bonuses',
  sql`select
    array(select cause from ledger where ${ofMember} and kind = 'weeklyBonus' and cause >= ${param('since')} order by cause) as "paidWeeks",
    array(select cause from ledger where ${ofMember} and not announced order by cause) as "unannouncedWeeks"`,
);

export async function bonusesSince(
  scope: SchoolScope,
  member: Member,
  since: IsoDate,
): Promise<Bonuses> {
  const [bonuses] = await selectBonuses(scope.orm, {
    schoolId: scope.school.id,
    memberId: member.id,
    since,
  });
  return bonuses!;
}

export async function acknowledgeBonuses(scope: MemberScope, weeks: IsoDate[]): Promise<void> {
  await scope.orm
    .update(ledger)
    .set({ announced: true })
    .where(
      own(
        scope,
        ledger,
        eq(ledger.memberId, scope.member.id),
        eq(ledger.kind, 'weeklyBonus'),
        inArray(ledger.cause, weeks),
      ),
    );
}
