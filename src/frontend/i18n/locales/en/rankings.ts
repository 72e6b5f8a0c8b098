import type { Translated } from '../../Translated';
import type { rankings as korean } from '../ko/rankings';

export const rankings: Translated<typeof korean> = {
  levels: 'Ranking level',
  level: { class: 'Class', grade: 'Grade', school: 'School', national: 'National' },
  among: {
    class: 'The classes of our school.',
    grade: 'The grades of our school.',
    school: 'Schools of our level in our region.',
    national: 'Every school that uses School Check.',
  },
  own: { class: 'My class', grade: 'My grade', school: 'My school', national: 'My school' },
  formula: 'Score = participation × average score',
  rank: 'Rank {{rank}}',
  score: 'Score {{score}}',
  rate: 'Participation {{rate}}',
  average: 'Avg. {{score}}',
  reason: {
    tooFewStudents: 'Hidden for privacy: too few students',
    noData: 'No data for this month',
  },
  empty: 'No ranking for this month',
  emptyDetail: 'It appears once students have joined and checked.',
};
