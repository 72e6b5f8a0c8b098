import { streaksOf } from '@/domain/attendance';
import { streakBadges } from '@/domain/badges';
import { earlierOf, mondaysIn, weekOf, type IsoDate, type Period } from '@/domain/dates';
import { WEEKLY_BONUS } from '@/domain/points';
import { isBonusDue } from '@/domain/week';
import { activeStudents, standingOf } from '../people/members';
import type { SchoolScope } from '../schools/scope';
import { award, type Payment } from './awards';

export const bonusFor = (memberId: string, monday: IsoDate, announced: boolean): Payment => ({
  memberId,
  kind: 'weeklyBonus',
  cause: monday,
  amount: WEEKLY_BONUS,
  announced,
});

/** Pays every bonus due in the period's weeks, and every streak badge, in two queries. */
export async function settleSchool(scope: SchoolScope, { from, through }: Period): Promise<void> {
  const thisWeek = weekOf(scope.today);
  if (from > thisWeek.through) return;
  const weeks = mondaysIn({ from, through: earlierOf(through, thisWeek.through) }).map(weekOf);
  const students = await activeStudents(scope);
  await award(scope, {
    payments: students.flatMap((student) =>
      weeks
        .filter((week) => isBonusDue(standingOf(scope, student), week))
        .map((week) => bonusFor(student.id, week.from, false)),
    ),
    badges: students.flatMap((student) =>
      streakBadges(streaksOf(standingOf(scope, student)).longest).map((type) => ({
        memberId: student.id,
        type,
      })),
    ),
  });
}
