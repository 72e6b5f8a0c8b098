import type { Translated } from '../../Translated';
import type { schoolCode as korean } from '../ko/schoolCode';

export const schoolCode: Translated<typeof korean> = {
  title: 'School code',
  digits: 'School code {{digits}}',
  qr: 'QR code of the school code',
  howTo: 'Sign up in School Check, then type this code or scan the QR code.',
  teachers: 'Teachers who join with this code see nothing until an admin approves them.',
  copy: 'Copy code',
  copied: 'Code copied',
  copyFailed: 'We couldn’t copy it. Please write the code down.',
  replace: 'Replace code',
  replaceTitle: 'Replace the school code?',
  replaceDetail: 'This code and its QR code stop working at once. Everyone who has joined stays.',
  replaced: 'The code was replaced',
};
