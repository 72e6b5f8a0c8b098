import { sendQueuedChecks } from '@/frontend/application/checkSync';
import { changePreferences, preferencesOf } from '@/frontend/application/preferences';
import { cached, callQuery, queryClient } from '@/frontend/application/queries';
import { currentSession } from '@/frontend/application/session';
import { request } from '@/frontend/services/api';
import { devicePush } from './deviceNotifications';
import { replanReminders } from './reminders';

const MOST_AT_ONCE = 3;

async function surfaceNewMessages(): Promise<void> {
  const me = cached('me');
  if (me?.role !== 'student' || !me.unread) return;
  const { notifications, surfacedMessageId } = preferencesOf(me.id);
  if (!notifications || me.latestMessageId === surfacedMessageId) return;
  const inbox = await request('inbox', { query: {} });
  if (!inbox.ok || currentSession()?.userId !== me.id) return;

  const { items } = inbox.answer;
  const known = items.findIndex(({ id, unread }) => !unread || id === surfacedMessageId);
  const fresh = items.slice(0, known < 0 ? MOST_AT_ONCE : Math.min(known, MOST_AT_ONCE));
  for (const { id, kind, title, body } of fresh.reverse()) {
    await devicePush.send({ userIds: [me.id], tokens: [] }, { kind, messageId: id, title, body });
    changePreferences(me.id, { surfacedMessageId: id });
  }
}

/** What a closed app does when the system wakes it. */
export async function refreshInBackground(): Promise<void> {
  if (currentSession()) {
    await sendQueuedChecks();
    await Promise.all([
      queryClient.prefetchQuery({ ...callQuery('me', {}), staleTime: 0 }),
      queryClient.prefetchQuery({ ...callQuery('today', {}), staleTime: 0 }),
    ]);
  }
  await replanReminders();
  await surfaceNewMessages();
}
