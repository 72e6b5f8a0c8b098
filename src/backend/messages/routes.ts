import { spend } from '../accounts/rateLimits';
import { callerOf, changingOwn, changingSchool, reading, type Handlers } from '../http/handler';
import { listInbox, markInboxRead } from './inbox';
import { pushMessage } from './push';
import { sendMessage } from './sending';

export const messageRoutes = {
  async sendMessage(visit, { body }) {
    await spend(visit.services, [['messagesByAccount', callerOf(visit).accountId]]);
    const { id, recipients, toPush } = await changingSchool(sendMessage)(visit, body);
    // Not awaited: a slow or failing push never holds up the message.
    if (toPush) visit.services.background.add(pushMessage(visit.services, toPush));
    return { id, recipients };
  },
  inbox: reading((scope, { query }) => listInbox(scope, query.cursor)),
  markInboxRead: changingOwn((scope, { body }) => markInboxRead(scope, body.id)),
} satisfies Partial<Handlers>;
