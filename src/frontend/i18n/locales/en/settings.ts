import type { Translated } from '../../Translated';
import type { settings as korean } from '../ko/settings';

export const settings: Translated<typeof korean> = {
  profile: 'Profile',
  preferences: 'Preferences',
  account: 'Account',
  editNickname: 'Edit nickname',
  homeroom: {
    title: 'Homeroom',
    none: 'None',
    detail: 'Home and the student list show this class first.',
    clear: 'I have no homeroom',
  },
  language: { title: 'Language', system: 'Device language', ko: '한국어', en: 'English' },
  notifications: {
    title: 'Notifications',
    student: 'The 4 PM reminder and new messages',
    web: 'Notifications arrive in the phone app.',
  },
  password: {
    title: 'Change password',
    current: 'Current password',
    detail: 'Your other devices will be signed out.',
    changed: 'Password changed',
  },
  privacy: 'What the app collects',
  leave: {
    title: 'Leave school',
    question: 'Leave this school?',
    student:
      'This is for when you change schools. Waiting requests are refunded, and a new school starts from 0 points. If you rejoin this one, your points and history come back.',
    staff:
      'You will no longer see this school’s records, and need an admin’s approval to come back. When the last member leaves, the school code stops working.',
    queued: 'A check is still waiting to be sent. Connect so that it goes first, then leave.',
  },
  signOut: {
    title: 'Sign out',
    question: 'Sign out?',
    detail: 'You’ll need your e-mail and password to sign in again.',
    queuedTitle: 'A check hasn’t been sent yet',
    queued: 'To get its points, sign in again on this device by 11:59 PM on {{day}}.',
    anyway: 'Sign out anyway',
  },
  remove: {
    title: 'Delete account',
    question: 'Delete your account?',
    student:
      'Your e-mail, nickname, birth year, number and praise are erased, and your points are gone. Checks stay in the school’s totals with no name. This can’t be undone.',
    staff:
      'Your e-mail, nickname and birth year are erased. The school’s rules and records stay. This can’t be undone.',
    confirm: 'Delete for good',
    done: 'Your account was deleted',
  },
};
