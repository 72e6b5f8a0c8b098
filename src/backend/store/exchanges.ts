import { randomUUID } from 'node:crypto';
import { and, desc, eq, lt } from 'drizzle-orm';
import { v7 as nextOrdinal } from 'uuid';
import type { CallAnswer, ValidInput } from '@/contract';
import type { Exchange } from '@/contract/calls/store';
import { id as uuid } from '@/contract/fields';
import { requestRefusal } from '@/domain/store';
import { accounts, exchanges, members, seats } from '../db/schema';
import { PAGE_PROBE, pager, type ListSlice } from '../paging';
import { presentSeat } from '../people/present';
import { isHeld } from '../people/students';
import { award } from '../points/awards';
import { inOwnSchool, notDeleted, Refusal } from '../refusal';
import { own, type MemberScope } from '../schools/scope';
import { isPending, refundPending } from './refunds';
import { rewardById, updateReward } from './rewards';

type ExchangeState = CallAnswer<'requestReward'>;

const exchangePager = pager('exchanges', uuid);

export async function listExchanges(
  scope: MemberScope,
  { status, cursor }: ValidInput<'listExchanges'>['query'],
): Promise<ListSlice<Exchange>> {
  const before = exchangePager.after(cursor);
  const rows = await scope.orm
    .select({
      exchange: exchanges,
      account: { id: accounts.id, nickname: accounts.nickname },
      seat: { grade: seats.grade, classNo: seats.classNo, number: seats.number },
    })
    .from(exchanges)
    .innerJoin(
      members,
      and(eq(members.schoolId, exchanges.schoolId), eq(members.id, exchanges.memberId)),
    )
    .leftJoin(accounts, eq(accounts.id, members.accountId))
    .leftJoin(
      seats,
      and(eq(seats.schoolId, exchanges.schoolId), eq(seats.memberId, exchanges.memberId), isHeld),
    )
    .where(
      own(
        scope,
        exchanges,
        scope.member.role === 'student' ? eq(exchanges.memberId, scope.member.id) : undefined,
        status && eq(exchanges.status, status),
        before ? lt(exchanges.ordinal, before) : undefined,
      ),
    )
    .orderBy(desc(exchanges.ordinal))
    .limit(PAGE_PROBE);
  return exchangePager.page(
    rows,
    ({ exchange }) => exchange.ordinal,
    ({ exchange, account, seat }) => ({
      ...exchange,
      createdAt: exchange.createdAt.toISOString(),
      cancelled: exchange.status === 'rejected' && exchange.decidedBy === null,
      student: account && { ...account, ...presentSeat(seat) },
    }),
  );
}

async function findExchange(
  scope: MemberScope,
  id: string,
): Promise<typeof exchanges.$inferSelect | undefined> {
  const [exchange] = await scope.orm
    .select()
    .from(exchanges)
    .where(own(scope, exchanges, eq(exchanges.id, id)));
  return exchange;
}

export async function requestReward(
  scope: MemberScope,
  request: ValidInput<'requestReward'>['body'],
): Promise<ExchangeState> {
  const { orm, member } = scope;
  const { id = randomUUID(), rewardId } = request;
  const known = await findExchange(scope, id);
  if (known && known.memberId !== member.id) throw new Refusal('forbidden');
  if (known) return known;

  const reward = notDeleted(await rewardById(scope, rewardId));
  const { cost, name: rewardName } = reward;
  if (request.cost !== undefined && request.cost !== cost) throw new Refusal('cost_changed');
  const pending = await orm.$count(
    exchanges,
    own(scope, exchanges, eq(exchanges.memberId, member.id), isPending),
  );
  const refusal = requestRefusal(reward, member.points, pending);
  if (refusal) throw new Refusal(refusal);

  const inserted = await orm
    .insert(exchanges)
    .values({
      schoolId: scope.school.id,
      id,
      ordinal: nextOrdinal(),
      memberId: member.id,
      rewardId,
      rewardName,
      cost,
      status: 'pending',
      createdAt: scope.now,
    })
    .onConflictDoNothing()
    .returning({ id: exchanges.id });
  // Another student, under their own lock, has just used this id.
  if (inserted.length === 0) throw new Refusal('forbidden');
  await award(scope, {
    payments: [{ memberId: member.id, kind: 'exchangeHold', cause: id, amount: -cost, rewardName }],
  });
  return { id, status: 'pending' };
}

export async function decideExchange(
  scope: MemberScope,
  id: string,
  status: 'approved' | 'rejected',
): Promise<ExchangeState> {
  const exchange = inOwnSchool(await findExchange(scope, id));
  if (exchange.status !== 'pending') throw new Refusal('already_decided');
  const decidedBy = scope.member.id;
  if (status === 'rejected') {
    await refundPending(scope, eq(exchanges.id, id), decidedBy);
  } else {
    const { stock } = await rewardById(scope, exchange.rewardId);
    if (stock === 0) throw new Refusal('out_of_stock');
    if (stock !== null) await updateReward(scope, exchange.rewardId, { stock: stock - 1 });
    await scope.orm
      .update(exchanges)
      .set({ status, decidedBy, decidedAt: scope.now })
      .where(own(scope, exchanges, eq(exchanges.id, id)));
  }
  return { id, status };
}
