import { QueryClient, type QueryKey } from '@tanstack/react-query';
import type { CallAnswer, CallName } from '@/contract';
import { request, type InputOf } from '@/frontend/services/api';
import { answerOf } from '@/frontend/services/failure';

const FRESH_MS = 10_000;

export const queryClient = new QueryClient({
  defaultOptions: {
    // Requests are always tried, since only a request can tell that the server is back.
    queries: { networkMode: 'always', refetchOnReconnect: true, retry: false, staleTime: FRESH_MS },
  },
});

export const callQuery = <Name extends CallName>(
  name: Name,
  input: InputOf<Name>,
): { queryKey: QueryKey; queryFn: () => Promise<CallAnswer<Name>> } => ({
  queryKey: [name, input],
  queryFn: async () => answerOf(await request(name, input)),
});

export type PagedCallName = {
  [Name in CallName]: CallAnswer<Name> extends { items: unknown[] } ? Name : never;
}[CallName];

interface PagedQuery<Page> {
  queryKey: QueryKey;
  queryFn: (context: { pageParam: string | null }) => Promise<Page>;
  initialPageParam: string | null;
  getNextPageParam: (page: Page) => string | undefined;
}

export const pagedQuery = <Name extends PagedCallName>(
  name: Name,
  input: InputOf<Name>,
): PagedQuery<CallAnswer<Name>> => ({
  queryKey: [name, input, 'pages'],
  queryFn: async ({ pageParam }) => {
    const query = { ...(input as { query?: object }).query, cursor: pageParam ?? undefined };
    return answerOf(await request(name, { ...input, query }));
  },
  initialPageParam: null,
  getNextPageParam: (page) => page.next,
});

type Inputless = 'me' | 'today';

export const cached = <Name extends Inputless>(name: Name): CallAnswer<Name> | undefined =>
  queryClient.getQueryData([name, {}]);

export function setCached<Name extends Inputless>(name: Name, answer: CallAnswer<Name>): void {
  // A request that is still under way would bring back what this replaces.
  void queryClient.cancelQueries({ queryKey: [name] });
  queryClient.setQueryData<unknown>([name, {}], answer);
}

/** Loads these calls again where they are on screen, and elsewhere when next shown. All by default. */
export const refreshCalls = (names?: readonly CallName[]): Promise<void> =>
  queryClient.invalidateQueries({
    predicate: ({ queryKey }) =>
      names?.includes(queryKey[0] as CallName) ?? queryKey[0] !== 'health',
  });
