import type { Translated } from '../../Translated';
import type { store as korean } from '../ko/store';

export const store: Translated<typeof korean> = {
  views: 'Store views',
  view: { rewards: 'Rewards', mine: 'My requests', pending: 'Waiting', history: 'History' },
  balance: 'Points to spend',
  waiting_one: '{{count}} request is waiting for a teacher.',
  waiting_other: '{{count}} requests are waiting for a teacher.',
  kind: {
    snack: 'Snack',
    stationery: 'Stationery',
    privilege: 'Privilege',
    freeTime: 'Free time',
    other: 'Other',
  },
  unlimited: 'Unlimited',
  left: '{{stock}} left',
  soldOut: 'None left',
  cannot: {
    points: '{{missing}} more to go',
    waiting: 'Up to {{most}} requests at a time',
  },
  request: {
    action: 'Request',
    question: 'Request this reward?',
    detail: '{{points}} will be held now. If your teacher says no, you get it all back.',
    confirm: 'Send request',
    done: 'Requested. A teacher will look at it soon.',
  },
  status: {
    pending: 'Waiting',
    approved: 'Approved',
    rejected: 'Rejected',
    cancelled: 'Cancelled',
  },
  returned: '{{points}} returned',
  formerStudent: 'A former student',
  decide: {
    approved: {
      action: 'Approve',
      question: 'Approve this request?',
      detail:
        'The {{points}} held is spent, and a limited stock goes down by one. This can’t be undone.',
      done: 'Request approved',
    },
    rejected: {
      action: 'Reject',
      question: 'Reject this request?',
      detail: 'The {{points}} held goes back to the student.',
      done: 'Request rejected and points returned',
    },
    noStock: 'There are none left. Raise the stock under Rewards, or reject this request.',
  },
  edit: {
    add: 'Add a reward',
    change: 'Edit reward',
    name: 'Name',
    kind: 'Kind',
    cost: 'Cost in points',
    costHint: 'A student earns {{daily}}P for each check.',
    stock: 'Stock',
    stockHint: 'Leave it empty for no limit.',
  },
  remove: {
    question: 'Delete this reward?',
    detail: 'Requests that are waiting for it are cancelled, and their points returned.',
    done: 'Reward deleted',
  },
  empty: {
    rewards: 'No rewards yet',
    rewardsDetail: 'Keep collecting points until your teachers add some.',
    editorDetail: 'Add something that students can trade their points for.',
    requests: 'No requests yet',
    mineDetail: 'Pick something you like under Rewards.',
    pending: 'No requests are waiting',
    schoolDetail: 'When a student requests a reward, it shows up here.',
  },
};
