import { randomUUID } from 'node:crypto';
import { eq, not, sql } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import * as z from 'zod';
import type { ValidInput } from '@/contract';
import type { Reward } from '@/contract/calls/store';
import { id as uuid } from '@/contract/fields';
import { LIMITS } from '@/contract/limits';
import { exchanges, rewards } from '../db/schema';
import { PAGE_PROBE, pager, type ListSlice } from '../paging';
import { inOwnSchool, notDeleted } from '../refusal';
import { requireRoom } from '../schools/room';
import { own, type SchoolScope } from '../schools/scope';
import { refundPending } from './refunds';

const rewardPager = pager('rewards', z.tuple([z.int32(), uuid]));

export async function listRewards(
  scope: SchoolScope,
  cursor: string | undefined,
): Promise<ListSlice<Reward>> {
  const after = rewardPager.after(cursor);
  const order = [rewards.cost, rewards.id];
  const rows = await scope.orm
    .select()
    .from(rewards)
    .where(own(scope, rewards, not(rewards.deleted), after && sql`${order} > ${after}`))
    .orderBy(...order)
    .limit(PAGE_PROBE);
  return rewardPager.page(
    rows,
    ({ cost, id }) => [cost, id],
    (reward) => reward,
  );
}

export async function rewardById(
  scope: SchoolScope,
  id: string,
): Promise<typeof rewards.$inferSelect> {
  const [reward] = await scope.orm
    .select()
    .from(rewards)
    .where(own(scope, rewards, eq(rewards.id, id)));
  return inOwnSchool(reward);
}

export async function updateReward(
  scope: SchoolScope,
  id: string,
  change: PgUpdateSetSource<typeof rewards>,
): Promise<void> {
  await scope.orm
    .update(rewards)
    .set(change)
    .where(own(scope, rewards, eq(rewards.id, id)));
}

export async function addReward(
  scope: SchoolScope,
  { id = randomUUID(), stock = null, ...reward }: ValidInput<'addReward'>['body'],
): Promise<{ id: string }> {
  await scope.orm
    .insert(rewards)
    .values({ schoolId: scope.school.id, id, stock, ...reward })
    .onConflictDoUpdate({ target: [rewards.schoolId, rewards.id], set: { stock, ...reward } });
  await requireRoom(scope, rewards, LIMITS.rewards);
  return { id };
}

export async function changeReward(
  scope: SchoolScope,
  id: string,
  change: ValidInput<'changeReward'>['body'],
): Promise<void> {
  const { name } = notDeleted(await rewardById(scope, id));
  await updateReward(scope, id, { name, ...change });
}

export async function deleteReward(scope: SchoolScope, id: string): Promise<void> {
  await rewardById(scope, id);
  await updateReward(scope, id, { deleted: true });
  await refundPending(scope, eq(exchanges.rewardId, id), null);
}
