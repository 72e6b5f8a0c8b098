import { NavigationContext } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery, useQuery, type QueryKey } from '@tanstack/react-query';
import { useContext, useEffect, useEffectEvent, useMemo } from 'react';
import type { CallAnswer, CallName } from '@/contract';
import {
  callQuery,
  pagedQuery,
  queryClient,
  type PagedCallName,
} from '@/frontend/application/queries';
import type { InputOf } from '@/frontend/services/api';
import { failureOf, type CallFailure } from '@/frontend/services/failure';

export interface ReadOptions {
  enabled?: boolean;
  /** Goes on showing the last answer while a changed filter loads. */
  keepPrevious?: boolean;
  /** Loads again this often while the app is in front. */
  everyMs?: number;
}

export interface Read<Data> {
  /** Stays set when a later load fails. */
  data: Data | undefined;
  failure: CallFailure | null;
  refresh: () => Promise<unknown>;
}

// Tabs, and screens lower in the stack, stay mounted, so coming back to one mounts nothing.
function useReloadOnReturn(queryKey: QueryKey): void {
  const navigation = useContext(NavigationContext);
  const reload = useEffectEvent(() =>
    queryClient.refetchQueries({ queryKey, exact: true, stale: true }, { cancelRefetch: false }),
  );
  useEffect(() => navigation?.addListener('focus', () => void reload()), [navigation]);
}

/** Reads one call of the contract. Pass `{}` for a call that takes nothing. */
export function useCall<Name extends CallName>(
  name: Name,
  input: InputOf<Name>,
  { enabled, keepPrevious, everyMs }: ReadOptions = {},
): Read<CallAnswer<Name>> {
  const query = callQuery(name, input);
  useReloadOnReturn(query.queryKey);
  const { data, error, refetch } = useQuery<CallAnswer<Name>>({
    ...query,
    enabled,
    refetchInterval: everyMs,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });
  return { data, failure: failureOf(error), refresh: () => refetch() };
}

export type ItemOf<Name extends PagedCallName> = CallAnswer<Name>['items'][number];

/** `data` is the first page, for what the answer holds beside its items. */
export interface PagedRead<Item, FirstPage = unknown> extends Read<FirstPage> {
  items: Item[];
  hasMore: boolean;
  loadingMore: boolean;
  loadMore: () => void;
}

export function usePagedCall<Name extends PagedCallName>(
  name: Name,
  input: InputOf<Name>,
  { enabled, keepPrevious, everyMs }: ReadOptions = {},
): PagedRead<ItemOf<Name>, CallAnswer<Name>> {
  const query = pagedQuery(name, input);
  useReloadOnReturn(query.queryKey);
  const paged = useInfiniteQuery({
    ...query,
    enabled,
    refetchInterval: everyMs,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });
  const pages = paged.data?.pages;
  const items = useMemo(() => pages?.flatMap<ItemOf<Name>>((page) => page.items) ?? [], [pages]);

  return {
    data: pages?.[0],
    items,
    failure: failureOf(paged.error),
    refresh: () => paged.refetch(),
    hasMore: paged.hasNextPage,
    loadingMore: paged.isFetchingNextPage,
    loadMore: () => {
      if (paged.hasNextPage && !paged.isFetchingNextPage) void paged.fetchNextPage();
    },
  };
}
