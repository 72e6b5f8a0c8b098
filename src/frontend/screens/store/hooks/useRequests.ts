import { useIsFocused } from '@react-navigation/native';
import type { Exchange } from '@/contract/calls/store';
import type { ExchangeStatus } from '@/domain/store';
import { usePagedCall, type PagedRead } from '@/frontend/hooks/useCall';

const POLL_MS = 15_000;

/** Requests are made and decided on other devices, so the list keeps loading while it is in view. */
export function useRequests(status?: ExchangeStatus): PagedRead<Exchange> {
  const inView = useIsFocused();
  return usePagedCall(
    'listExchanges',
    { query: { status } },
    { everyMs: inView ? POLL_MS : undefined },
  );
}
