import type { Translated } from '../../Translated';
import type { reminders as korean } from '../ko/reminders';

export const reminders: Translated<typeof korean> = {
  channel: 'Reminders and messages',
  title: 'Time for today’s check',
  body: 'Look back on your day and earn your points.',
  new: { notice: 'New notice', praise: 'You got praise' },
  denied: {
    title: 'Notifications are off',
    detail:
      'Messages still arrive in your Inbox. For the 4 PM reminder, allow notifications in your phone’s settings.',
    openSettings: 'Open phone settings',
  },
};
