import { meanScore, type RuleValue } from './rules';

export const BADGE_TYPES = ['streak7', 'streak30', 'perfect10', 'catM', 'catR', 'catS'] as const;
export type BadgeType = (typeof BADGE_TYPES)[number];

export const PERFECT_CHECKS = 10;
export const CATEGORY_CHECKS = 20;
const CATEGORY_SCORE = 90;
// A mean of exactly 90 can come out a hair below it in floating point.
const ROUNDING_SLACK = 1e-9;

export const categoryBadge = (value: RuleValue): BadgeType => `cat${value}`;

export function streakBadges(longestStreak: number): BadgeType[] {
  if (longestStreak >= 30) return ['streak7', 'streak30'];
  return longestStreak >= 7 ? ['streak7'] : [];
}

/** `latest` is the category's score in the checks that asked it, newest first. */
export function earnsCategoryBadge(latest: number[]): boolean {
  if (latest.length < CATEGORY_CHECKS) return false;
  return (meanScore(latest.slice(0, CATEGORY_CHECKS)) ?? 0) >= CATEGORY_SCORE - ROUNDING_SLACK;
}
