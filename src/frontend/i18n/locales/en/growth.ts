import type { Translated } from '../../Translated';
import type { growth as korean } from '../ko/growth';

export const growth: Translated<typeof korean> = {
  score: 'Score',
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  trend: {
    title: 'Scores in the last 30 days',
    gaps: 'Days without a check are left blank.',
    empty: 'No checks in the last 30 days',
    emptyDetail: 'The charts appear after the next check.',
  },
  radar: 'Average by value',
  calendar: {
    title: 'Participation calendar',
    checked: 'Checked',
    missed: 'Missed',
    today: 'Today',
    closed: 'Day off',
  },
  insights: {
    title: 'Rule by rule',
    best: 'Rules kept well',
    attention: 'Rules that need attention',
    kept: 'Kept {{kept}} of {{answers}} times',
    notEnough: 'Not enough data yet',
    notEnoughDetail: 'A rule is listed once it has {{least}} answers within 30 days.',
  },
  badges: { title: 'Badges {{earned}}/{{all}}', earned: 'Earned {{date}}', notYet: 'Not yet' },
};
