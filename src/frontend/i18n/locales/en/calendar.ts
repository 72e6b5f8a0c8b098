import type { Translated } from '../../Translated';
import type { calendar as korean } from '../ko/calendar';

export const calendar: Translated<typeof korean> = {
  previous: 'Previous month',
  next: 'Next month',
  thisMonth: 'Back to this month',
  schoolDay: 'School day',
  schoolDays_one: '{{count}} school day',
  schoolDays_other: '{{count}} school days',
  closedDays: 'Days off this month',
  noClosedDays: 'No days off apart from weekends.',
  period: '{{from}} – {{through}}',
  holidaysMissing: {
    title: 'Public holidays are missing',
    detail:
      'There is no holiday data for some of the next 60 days. Mark those holidays in the calendar yourself.',
  },
  pickFirst: 'Tap a day off, or the first and last day of a break.',
  pickLast: 'For a longer break, also tap its last day, in any month.',
  tooLong: 'Choose at most {{limit}} days at a time.',
  clear: 'Clear selection',
  close: 'Mark as days off',
  edit: 'Edit days off',
  reopen: 'Reopen',
  reopenQuestion: 'Reopen these days?',
  editWhole: 'Edit all of “{{label}}”',
  kind: 'Kind',
  label: 'Label',
  labelHint: 'Students see this name.',
  example: {
    vacation: 'Winter vacation',
    closure: 'Founders’ day',
    publicHoliday: 'Temporary holiday',
  },
  effect: {
    none: 'The number of school days doesn’t change.',
    close_one: '{{count}} school day will close.',
    close_other: '{{count}} school days will close.',
    reopen_one: '{{count}} school day will reopen.',
    reopen_other: '{{count}} school days will reopen.',
    noChecks: 'No checks were made on those days.',
    closeChecks_one:
      '{{count}} check was made on those days. It keeps its points, but no longer counts towards participation.',
    closeChecks_other:
      '{{count}} checks were made on those days. They keep their points, but no longer count towards participation.',
    reopenChecks_one: '{{count}} check made on those days will count towards participation again.',
    reopenChecks_other:
      '{{count}} checks made on those days will count towards participation again.',
    past: 'Reopening a past day breaks the streak of anyone who didn’t check on it. Bonuses already paid stay.',
  },
  reopened: 'Reopened',
};
