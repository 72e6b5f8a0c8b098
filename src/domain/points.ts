export const DAILY_POINTS = 100;
export const WEEKLY_BONUS = 500;

export const POINT_KINDS = ['daily', 'weeklyBonus', 'exchangeHold', 'exchangeRefund'] as const;
export type PointKind = (typeof POINT_KINDS)[number];
