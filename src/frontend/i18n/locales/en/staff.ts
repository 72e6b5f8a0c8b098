import type { Translated } from '../../Translated';
import type { staff as korean } from '../ko/staff';

export const staff: Translated<typeof korean> = {
  asks: '{{nickname}} asks to join as a teacher',
  me: '{{nickname}} (you)',
  homeroom: 'Homeroom: {{seat}}',
  requestsDetail:
    'An approved teacher can see every student’s records. Check by the e-mail that you know them.',
  approve: 'Approve',
  approveWho: 'Approve {{nickname}}',
  approved: '{{nickname}} is approved',
  decline: 'Decline',
  declineWho: 'Decline {{nickname}}',
  declined: '{{nickname}} is declined',
  invite: 'Other teachers can ask to join with the school code.',
  empty: 'No staff yet',
  promote: {
    title: 'Make admin',
    question: 'Make {{nickname}} an admin?',
    detail:
      'They will be able to manage the rules, the calendar and the staff, and to start a new school year.',
  },
  demote: {
    title: 'Make teacher',
    question: 'Make {{nickname}} a teacher?',
    detail:
      'They will still see students, but no longer manage the rules, the calendar or the staff.',
  },
  stepDown: {
    title: 'Step down as admin',
    question: 'Step down as admin?',
    detail: 'You stay on as a teacher. Only another admin can undo this.',
  },
  remove: {
    title: 'Remove from school',
    question: 'Remove {{nickname}} from the school?',
    detail:
      'They will no longer see any of the school’s records. To come back they need approval again.',
  },
};
