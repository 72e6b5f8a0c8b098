import type { Translated } from '../../Translated';
import type { home as korean } from '../ko/home';

export const home: Translated<typeof korean> = {
  open: {
    title: 'How was today?',
    detail_one: 'Hi, {{nickname}}! Look back on {{count}} rule and earn {{points}}.',
    detail_other: 'Hi, {{nickname}}! Look back on {{count}} rules and earn {{points}}.',
    action: 'Check now',
  },
  done: { title: 'Done for today!', detail: 'Well done, {{nickname}}.', action: 'See my answers' },
  closed: {
    weekend: 'There is no check at the weekend.',
    publicHoliday: 'There is no check on a public holiday.',
    vacation: 'There is no check during vacation.',
    closure: 'School is closed, so there is no check.',
    noRules: 'The check opens when your teachers add rules.',
  },
  next: 'Next school day: {{date}}',
  offline: 'You can still check. It is sent when you’re back online.',
  streak: 'Streak',
  week: {
    title: 'This week',
    day: {
      checked: 'Done',
      today: 'Today',
      upcoming: 'Soon',
      missed: 'Missed',
      closed: 'Day off',
      notJoined: 'Not\njoined',
    },
    withinReach_one: '{{count}} more day to {{bonus}}',
    withinReach_other: '{{count}} more days to {{bonus}}',
    paid: 'This week’s {{bonus}} bonus is earned!',
    due: 'The week is complete! {{bonus}} is on its way.',
    missed: 'That’s okay. The {{bonus}} bonus starts again on Monday.',
    noDays: 'There are no days to check this week.',
  },
  waiting: {
    title: '{{points}} waiting',
    detail: 'Open the app online by 11:59 PM on {{date}}.',
    overdue: 'Go online to find out whether it still counts.',
  },
  refused: {
    title: 'Your {{date}} check wasn’t saved',
    late: 'It arrived too late. A check must be sent by the end of the next day.',
    closed: 'There was no check on that day.',
    already_checked: 'You had already checked that day. Your first check and its points are safe.',
    other: 'Your school couldn’t take this check. Please tell your teacher.',
  },
  lateBonus: {
    title: 'A weekly bonus arrived: {{bonus}}',
    detail: 'You checked on every school day in the week of {{mondays}}.',
  },
  latest: { title: 'Latest message', notice: 'Notice', praise: 'You got praise', unread: 'New' },
};
