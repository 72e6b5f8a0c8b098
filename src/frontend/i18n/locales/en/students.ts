import type { Translated } from '../../Translated';
import type { students as korean } from '../ko/students';

export const students: Translated<typeof korean> = {
  filter: {
    title: 'Grade and class',
    wholeSchool: 'Whole school',
    noClasses: 'No one in this grade has picked a class yet.',
  },
  search: 'Search by nickname or number',
  uncheckedOnly: 'Not checked today',
  noClass: 'Grade {{grade}}, no class yet',
  today: { done: 'Checked', open: 'Not yet', closed: 'No check' },
  empty: {
    title: 'No students yet',
    detail: 'Show the school code so that students can join.',
    noMatch: 'No students match',
    noMatchDetail: 'Try another grade, class or search.',
    searchAll: 'Look in the whole school',
    allChecked: 'No one is left to check',
  },
  detail: {
    views: 'Student views',
    overview: 'Overview',
    growth: 'Growth',
    points: 'Points',
    balance: 'Points',
    streak: 'Streak',
    week: 'This week',
    manage: 'Manage',
    consent: 'Guardian consent',
    consentOn: 'Given on {{date}}',
    noConsent: 'No record. Signed up as 14 or older.',
    denied: 'You can’t view this student',
    deniedDetail: 'Only students of your own school can be viewed. This one may have left.',
    toList: 'Go to Students',
  },
  seat: {
    title: 'Change grade, class or number',
    taken: 'Another student has this number. Change theirs first.',
    reason: 'Reason',
    mistake: 'Entered by mistake',
    mistakeDetail: 'Checks made in the current seat move to the new class.',
    moved: 'Moved class or number',
    movedDetail: 'Checks made so far stay with the old class.',
  },
  left: {
    title: 'Mark as left',
    question: 'Mark {{nickname}} as left?',
    detail:
      'They leave the student list and their number is freed. Waiting requests are cancelled and refunded. If they join this school again, their points and history come back.',
    done: '{{nickname}} is marked as left',
  },
  reset: {
    title: 'Password reset code',
    issue: 'Issue a code',
    detail:
      'The code sets a new password for {{nickname}}, so give it to no one else. Any earlier code stops working.',
    code: 'Reset code {{digits}}',
    howTo:
      'On the sign-in screen, open Forgot password and enter this e-mail and code. It works once, until {{until}}, and isn’t shown again after you close this.',
  },
};
