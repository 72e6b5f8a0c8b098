import type { CallName } from '@/contract';
import type { Me } from '@/contract/shapes';

const placeOf = ({ schoolId, status, role, grade, classNo }: Me): string =>
  [schoolId, status, role, grade, classNo].join();

/** The calls whose answers are out of date once `/me` has changed like this. */
export function outdatedBy(before: Me, after: Me): CallName[] | 'all' {
  if (placeOf(before) !== placeOf(after)) return 'all';
  const outdated: CallName[] = [];
  if (before.school?.revision !== after.school?.revision)
    outdated.push('today', 'calendar', 'listRules', 'growth', 'rankings', 'dashboard', 'student');
  if (before.points !== after.points || before.streak !== after.streak)
    outdated.push('today', 'listPoints', 'growth', 'listExchanges', 'listRewards');
  if (before.latestMessageId !== after.latestMessageId || before.unread !== after.unread)
    outdated.push('inbox');
  return outdated;
}
