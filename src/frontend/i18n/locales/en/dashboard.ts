import type { Translated } from '../../Translated';
import type { dashboard as korean } from '../ko/dashboard';

export const dashboard: Translated<typeof korean> = {
  participation: '{{rate}} checked today',
  checkedOf: '{{checks}} of {{students}} at {{school}}.',
  noStudents: 'Waiting for students',
  noStudentsDetail: 'Participation shows here once students join {{school}}.',
  nextSchoolDay: 'No check today. The next school day is {{date}}.',
  noRules: 'Students can check once at least one rule is switched on.',
  requests_one: '{{count}} reward request is waiting',
  requests_other: '{{count}} reward requests are waiting',
  setHomeroom: 'Set your homeroom',
  setHomeroomDetail: 'See your class’s participation and who hasn’t checked.',
  changeHomeroom: 'Change homeroom',
  rate: 'Participation',
  noCheck: 'There is no check today.',
  allRequests_one: 'See {{count}} request to join',
  allRequests_other: 'See all {{count}} requests to join',
  homeroomToday: 'Today in {{seat}}',
  unchecked: 'Not checked yet',
  allChecked: 'Everyone has checked!',
  emptyHomeroom: 'No one has joined this class yet.',
  more: 'Show more',
  setup: {
    title: 'Getting started: {{done}} of {{total}}',
    rules: { title: 'Set the rules', detail: 'The starter set takes one tap.' },
    calendar: {
      title: 'Enter vacations and closures',
      detail: 'Days off don’t count against the weekly bonus.',
    },
    students: { title: 'Share the school code', detail: 'Students and teachers join with it.' },
    secondAdmin: {
      title: 'Add a second admin',
      detail: 'So the school can be managed when you’re away.',
    },
  },
  trends: {
    participation: 'Participation, last two weeks',
    values: 'Score by value, last two weeks',
    none: 'Nothing recorded yet.',
  },
  classes: {
    title: 'Classes this month',
    name: 'Class',
    rate: 'Rate',
    average: 'Average',
    score: 'Score',
    none: 'Classes show here once students join.',
  },
  links: 'Go to',
  storeAdmin: 'Store admin',
};
