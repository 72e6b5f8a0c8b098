import type { Translated } from '../../Translated';
import type { points as korean } from '../ko/points';

export const points: Translated<typeof korean> = {
  balance: 'My points',
  weekOf: 'Week of {{monday}}',
  kind: {
    daily: 'Daily check',
    weeklyBonus: 'Weekly bonus',
    exchangeHold: 'Reward request',
    exchangeRefund: 'Points returned',
  },
  empty: 'No points yet',
  emptyDetail: 'Points arrive with each daily check.',
};
