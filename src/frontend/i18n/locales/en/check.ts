import type { Translated } from '../../Translated';
import type { check as korean } from '../ko/check';

export const check: Translated<typeof korean> = {
  honest: 'Be honest: X earns as much as O.',
  kept: 'I did',
  notKept: 'Not today',
  progress: '{{answered}} of {{total}} answered',
  left_one: '{{count}} left',
  left_other: '{{count}} left',
  jump: 'go to the first unanswered rule',
  submit: 'Submit',
  rulesChanged: 'The rules have just changed. Answers that still apply are kept.',
  toHome: 'Back to Home',
  result: {
    title: 'Check complete!',
    saved: 'Saved on this device',
    score: 'Score',
    tally: 'You kept {{kept}} of {{asked}}.',
    perfect: 'You kept every rule!',
    honest: 'Thanks for being honest.',
    bonus: 'Weekly bonus',
    bonusDetail: 'You checked on every school day this week!',
    badge: 'New badge: {{name}}',
    answers: 'Answers can’t be changed once submitted.',
  },
};
