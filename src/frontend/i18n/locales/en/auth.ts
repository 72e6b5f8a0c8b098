import type { Translated } from '../../Translated';
import type { auth as korean } from '../ko/auth';

export const auth: Translated<typeof korean> = {
  tagline: 'One minute a day: mark O or X, and collect points',
  startAs: { student: 'Start as student', teacher: 'Start as teacher' },
  haveAccount: 'I already have an account',
  signUp: 'Sign up',
  signIn: 'Sign in',
  forms: 'Sign up or sign in',
  role: 'I am a',
  roleName: { student: 'Student', teacher: 'Teacher' },
  email: 'E-mail',
  password: 'Password',
  wrongPassword: 'That password is wrong.',
  newPassword: 'New password',
  passwordHint: 'At least {{least}} characters',
  nickname: 'Nickname',
  nicknameHint: {
    student: 'One your teacher will recognise',
    teacher: 'The name your students will see',
  },
  birthYear: 'Birth year',
  birthYearHint: 'Four digits, such as {{example}}',
  createAccount: 'Create account',
  remember: 'Stay signed in',
  rememberHint: 'Leave this off on a shared computer',
  forgot: 'Forgot password',
  consent: {
    title: 'Guardian consent',
    detail: 'Students under 14 need a guardian’s consent. Please look at this screen together.',
    forStudent: 'For the student',
    student: 'I read this with my guardian',
    forGuardian: 'For the guardian',
    guardian: 'I am this student’s legal guardian, and I consent to this collection and use',
    guardianNote:
      'We record only that you agreed and when, and nothing about you. Without consent, the account is not created.',
    finish: 'Agree and create account',
  },
  reset: {
    title: 'Reset password',
    detail: 'Students get a reset code from a teacher, and teachers from an admin.',
    code: 'Reset code',
    codeHint: '8 digits, good once within 24 hours',
    submit: 'Set password and sign in',
    operator: 'Admins, and anyone not yet in a school, ask the person who runs the server.',
  },
  data: {
    what: {
      title: 'What is collected',
      detail: 'E-mail, password, nickname, birth year, school, and grade, class and number',
    },
    why: {
      title: 'What it is for',
      detail:
        'Signing in, keeping your checks, points, reward requests and messages, and sending notifications.',
    },
    who: {
      title: 'Who can see it',
      detail:
        'You, your school’s teachers and whoever runs the server. Other schools see only the whole school’s score.',
    },
    until: {
      title: 'How long it is kept',
      detail: 'Until you delete your account. Checks and points then stay, with no name on them.',
    },
    ads: { title: 'No ads', detail: 'There are no ads and no ad tracking.' },
  },
};
