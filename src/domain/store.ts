export const REWARD_KINDS = ['snack', 'stationery', 'privilege', 'freeTime', 'other'] as const;
export type RewardKind = (typeof REWARD_KINDS)[number];

export const EXCHANGE_STATUSES = ['pending', 'approved', 'rejected'] as const;
export type ExchangeStatus = (typeof EXCHANGE_STATUSES)[number];

export const MOST_PENDING_REQUESTS = 3;

export type RequestRefusal = 'not_enough_points' | 'out_of_stock' | 'too_many_pending';

export function requestRefusal(
  reward: { cost: number; stock: number | null },
  points: number,
  pendingRequests: number,
): RequestRefusal | null {
  if (points < reward.cost) return 'not_enough_points';
  if (reward.stock === 0) return 'out_of_stock';
  return pendingRequests >= MOST_PENDING_REQUESTS ? 'too_many_pending' : null;
}
