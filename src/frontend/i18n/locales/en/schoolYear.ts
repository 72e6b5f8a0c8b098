import type { Translated } from '../../Translated';
import type { schoolYear as korean } from '../ko/schoolYear';

export const schoolYear: Translated<typeof korean> = {
  headline: 'Everyone moves up a grade',
  intro: 'Do this once, before the first school day of the new year.',
  leaving: 'Leaving Grade {{grade}}',
  movingUp: 'Moving up',
  effects: 'What changes',
  effect: {
    leave: {
      title: 'Grade {{grade}} leaves the school',
      detail: 'Their waiting requests are cancelled and refunded.',
    },
    pick: {
      title: 'The others pick a new class',
      detail: 'They choose their class and number when they next open the app.',
    },
    homeroom: { title: 'Homerooms are cleared', detail: 'Each teacher sets a new one from Home.' },
    keep: {
      title: 'Points, badges and history stay',
      detail: 'So do the rules, the store and the calendar.',
    },
  },
  lastStarted: 'This school year was started on {{date}}.',
  blocked: 'The next can start six months later, from {{date}}.',
  start: 'Start the new school year',
  question: 'Start the new school year?',
  summary:
    '{{leaving}} will leave and {{movingUp}} will move up. This can’t be undone, or done again for six months.',
  confirm: 'Start now',
  started: 'The new school year has started',
  result: '{{leaving}} left and {{movingUp}} moved up.',
};
