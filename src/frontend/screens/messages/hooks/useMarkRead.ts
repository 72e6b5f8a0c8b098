import { useEffect, useState } from 'react';
import type { Message } from '@/contract/calls/messages';
import { refreshCalls } from '@/frontend/application/queries';
import { useMe } from '@/frontend/hooks/useMe';
import { useOnline } from '@/frontend/hooks/useOnline';
import { request } from '@/frontend/services/api';

/** Marks the messages as read. Returns the ids that were unread, which stay "new" for this visit. */
export function useMarkRead(messages: readonly Message[]): ReadonlySet<string> {
  const [newIds, setNewIds] = useState<ReadonlySet<string>>(new Set());
  const unreadIds = messages.filter(({ unread }) => unread).map(({ id }) => id);
  if (unreadIds.some((id) => !newIds.has(id))) setNewIds(new Set([...newIds, ...unreadIds]));

  const online = useOnline();
  const due = (useMe().unread || unreadIds.length > 0) && online;
  const newestId = messages[0]?.id;
  useEffect(() => {
    if (!due || !newestId) return;
    // A failure only leaves the dot on the bell, and the next visit tries again.
    void request('markInboxRead', { body: { id: newestId } }).then(({ ok }) =>
      ok ? refreshCalls(['me', 'inbox']) : undefined,
    );
  }, [due, newestId]);

  return newIds;
}
