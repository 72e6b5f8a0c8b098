import { eq, type SQL } from 'drizzle-orm';
import { exchanges } from '../db/schema';
import { award } from '../points/awards';
import { own, type SchoolScope } from '../schools/scope';

export const isPending = eq(exchanges.status, 'pending');

/** Rejects the matching pending requests and returns their points. No decider means cancelled. */
export async function refundPending(
  scope: SchoolScope,
  which: SQL,
  decidedBy: string | null,
): Promise<void> {
  const refunded = await scope.orm
    .update(exchanges)
    .set({ status: 'rejected', decidedBy, decidedAt: scope.now })
    .where(own(scope, exchanges, isPending, which))
    .returning();
  await award(scope, {
    payments: refunded.map(({ memberId, id, cost, rewardName }) => ({
      memberId,
      kind: 'exchangeRefund',
      cause: id,
      amount: cost,
      rewardName,
    })),
  });
}
