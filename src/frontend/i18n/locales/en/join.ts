import type { Translated } from '../../Translated';
import type { join as korean } from '../ko/join';

export const join: Translated<typeof korean> = {
  title: 'Join your school',
  askStudent: 'Enter the school code from your teacher.',
  askTeacher: 'Enter the school code from a colleague.',
  code: 'School code',
  codeHint: '6 digits',
  find: 'Find school',
  scan: {
    open: 'Scan QR code',
    aim: 'Hold the school’s QR code inside the square.',
    notOurs: 'That isn’t a school QR code. Try another.',
    noCamera: 'The camera isn’t available. Allow it in your device’s settings, or type the code.',
    type: 'Type the code',
  },
  confirmTitle: 'Is this your school?',
  otherSchool: 'Not my school',
  join: 'Join this school',
  ask: 'Ask to join',
  approvalNote: 'To protect students’ records, an admin approves each teacher first.',
  register: {
    prompt: 'Is your school not here yet?',
    title: 'Register new school',
    detail: 'You get a school code and become the school’s admin.',
    name: 'School name',
    level: 'Level',
    region: 'Region',
    abroad: 'We don’t follow Korea’s time or holidays',
    timeZone: 'Time zone',
    timeZoneHint: 'Such as Asia/Tokyo. It can’t be changed later.',
    holidays: 'Public holidays',
    holidaySet: { KR: 'South Korea', none: 'We’ll enter our own' },
    submit: 'Register school',
  },
  waiting: {
    title: 'Waiting for approval',
    detail:
      'Your request is on the admins’ Home screen. This page moves on by itself once one of them approves.',
    check: 'Check again',
    still: 'Not approved yet',
    withdraw: 'Withdraw request',
    withdrawTitle: 'Withdraw your request?',
    withdrawDetail: 'You can ask again with the school code at any time.',
  },
  pickClass: {
    title: 'Pick your class',
    detail: 'Welcome to {{grade}}! Your points and badges are still here.',
    submit: 'Start in this class',
  },
};
