import * as z from 'zod';
import { EXCHANGE_STATUSES, REWARD_KINDS } from '@/domain/store';
import { byId, created, listOf, nothing, paging, retryId, type Call } from '../call';
import { id, line } from '../fields';
import { LIMITS } from '../limits';
import { figure, instant } from '../shapes';

const cost = z.int().min(1).max(LIMITS.rewardCost);

const rewardFields = z.object({
  name: line(LIMITS.rewardName),
  kind: z.enum(REWARD_KINDS),
  cost,
  /** Null or absent is unlimited. When editing, absent leaves it as it is. */
  stock: z.int().min(0).max(LIMITS.rewardStock).nullish(),
});

const reward = z.object({
  id: z.string(),
  name: z.string(),
  kind: z.enum(REWARD_KINDS),
  cost: z.number(),
  stock: figure,
});
export type Reward = z.infer<typeof reward>;

const exchangeState = z.object({ id: z.string(), status: z.enum(EXCHANGE_STATUSES) });

const exchange = exchangeState.extend({
  rewardId: z.string(),
  rewardName: z.string(),
  cost: z.number(),
  createdAt: instant,
  /** Refunded with no teacher's decision: the reward was deleted or the student left. */
  cancelled: z.boolean(),
  /** Null once the student has left. */
  student: z
    .object({
      id: z.string(),
      nickname: z.string(),
      grade: figure,
      classNo: figure,
      number: figure,
    })
    .nullable(),
});
export type Exchange = z.infer<typeof exchange>;

export const storeCalls = {
  listRewards: {
    method: 'GET',
    path: '/rewards',
    access: 'member',
    summary: 'Rewards, cheapest first',
    query: z.object(paging),
    answer: listOf(reward),
  },
  addReward: {
    method: 'POST',
    path: '/rewards',
    access: 'staff',
    summary: 'Add a reward',
    body: rewardFields.extend({ id: retryId }),
    answer: created,
  },
  changeReward: {
    method: 'PATCH',
    path: '/rewards/:id',
    access: 'staff',
    summary: 'Edit a reward',
    params: byId,
    body: rewardFields.partial(),
    answer: nothing,
  },
  deleteReward: {
    method: 'DELETE',
    path: '/rewards/:id',
    access: 'staff',
    summary: 'Delete a reward and refund its pending requests',
    params: byId,
    answer: nothing,
  },
  listExchanges: {
    method: 'GET',
    path: '/exchanges',
    access: 'member',
    summary: 'Requests, newest first: a student’s own, or for staff the school’s',
    query: z.object({ status: z.enum(EXCHANGE_STATUSES).optional(), ...paging }),
    answer: listOf(exchange),
  },
  requestReward: {
    method: 'POST',
    path: '/exchanges',
    access: 'student',
    summary: 'Request a reward and hold its cost',
    /** `cost` is the one that the student saw. The request is refused if it has changed. */
    body: z.object({ id: retryId, rewardId: id, cost: cost.optional() }),
    answer: exchangeState,
  },
  decideExchange: {
    method: 'PATCH',
    path: '/exchanges/:id',
    access: 'staff',
    summary: 'Approve or reject a request',
    params: byId,
    body: z.object({ status: z.enum(['approved', 'rejected']) }),
    answer: exchangeState,
  },
} as const satisfies Record<string, Call>;
