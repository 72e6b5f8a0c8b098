import type { Translated } from '../../Translated';
import type { messages as korean } from '../ko/messages';

export const messages: Translated<typeof korean> = {
  kind: { notice: 'Notice', praise: 'Praise' },
  sent_one: 'Sent to {{count}} student',
  sent_other: 'Sent to {{count}} students',
  inbox: {
    new: 'New',
    formerSender: 'A former teacher',
    sentTo: 'To: {{audience}}',
    empty: 'No messages yet',
    emptyFor: {
      student: 'Notices and praise from your teachers arrive here.',
      staff: 'Notices and praise sent from the round menu are kept here.',
    },
  },
  praise: {
    body: 'Message',
    hint: 'Students never see who else got it.',
    selectAll: 'Select all',
    chooseSome: 'Select 1 to {{most}} students',
    chosen_one: '{{count}} student selected',
    chosen_other: '{{count}} students selected',
    elsewhere: 'Including {{hidden}} in other classes',
    tooMany: 'At most {{most}} at a time. Remove {{over}}.',
    clear: 'Clear',
    someoneLeft: 'A selected student has left the school. Clear the selection and choose again.',
    empty: 'No students here',
    emptyDetail: 'Try another grade or class.',
  },
  notice: {
    audience: 'Send to',
    audienceHint: 'The whole school, one grade or one class.',
    title: 'Title',
    body: 'Message',
    final: 'It can’t be changed once it is sent.',
  },
};
