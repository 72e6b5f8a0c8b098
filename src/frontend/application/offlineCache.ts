import type { InfiniteData, Query, QueryKey } from '@tanstack/react-query';
import type { CallName } from '@/contract';
import { parseStored } from '@/frontend/services/deviceStorage';
import { cached, queryClient } from './queries';
import type { Session } from './sessionReducer';
import { shelfOf } from './sessionVault';

const KEPT_FOR_ALL: CallName[] = ['me', 'today', 'rankings', 'listRewards', 'calendar'];
// For staff these calls hold students' records, which are never written to a device.
const KEPT_FOR_STUDENTS: CallName[] = [
  ...KEPT_FOR_ALL,
  'listPoints',
  'growth',
  'inbox',
  'listExchanges',
];
const MOST_KEPT = 40;

type SavedCall = [key: QueryKey, data: unknown];

const keyOf = ({ userId }: Session): string => `cache.${userId}`;

function isKept({ queryKey, state }: Query): boolean {
  const names = cached('me')?.role === 'student' ? KEPT_FOR_STUDENTS : KEPT_FOR_ALL;
  return state.data !== undefined && names.includes(queryKey[0] as CallName);
}

// Only a list's first page: a browser's storage is small, and the queue must always fit.
function toSaved({ queryKey, state: { data } }: Query): SavedCall {
  const { pages, pageParams } = data as Partial<InfiniteData<unknown>>;
  return [
    queryKey,
    pages ? { pages: pages.slice(0, 1), pageParams: pageParams?.slice(0, 1) } : data,
  ];
}

function save(session: Session): void {
  const importance = ({ queryKey: [name], state }: Query): number =>
    name === 'me' || name === 'today' ? Number.MAX_SAFE_INTEGER : state.dataUpdatedAt;
  const kept = queryClient
    .getQueryCache()
    .findAll({ predicate: isKept })
    .sort((a, b) => importance(b) - importance(a))
    .slice(0, MOST_KEPT);
  shelfOf(session).write(keyOf(session), JSON.stringify(kept.map(toSaved)));
}

/** Restores the session's saved answers at once and keeps saving. Returns a function that erases them. */
export function openOfflineCache(session: Session): () => void {
  for (const name of KEPT_FOR_STUDENTS) queryClient.setQueryDefaults([name], { gcTime: Infinity });
  const saved = parseStored<SavedCall[]>(shelfOf(session).read(keyOf(session))) ?? [];
  // Marked as old, so that they are shown first and then loaded again.
  for (const [key, data] of saved) queryClient.setQueryData(key, data, { updatedAt: 1 });

  const stopSaving = queryClient.getQueryCache().subscribe((event) => {
    const loaded = event.type === 'updated' && event.action.type === 'success';
    if ((loaded || event.type === 'removed') && isKept(event.query)) save(session);
  });
  return () => {
    stopSaving();
    queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'health' });
    shelfOf(session).remove(keyOf(session));
  };
}
