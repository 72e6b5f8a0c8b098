import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { CallAnswer, CallName } from '@/contract';
import { callQuery, pagedQuery, type PagedCallName } from '@/frontend/application/queries';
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
  /** A request is under way. */
  fetching: boolean;
  refresh: () => Promise<unknown>;
}

/** Reads one call of the contract. Pass `{}` for a call that takes nothing. */
export function useCall<Name extends CallName>(
  name: Name,
  input: InputOf<Name>,
  { enabled, keepPrevious, everyMs }: ReadOptions = {},
): Read<CallAnswer<Name>> {
  const { data, error, isFetching, refetch } = useQuery<CallAnswer<Name>>({
    ...callQuery(name, input),
    enabled,
    refetchInterval: everyMs,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });
  return { data, failure: failureOf(error), fetching: isFetching, refresh: () => refetch() };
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
  const paged = useInfiniteQuery({
    ...pagedQuery(name, input),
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
    fetching: paged.isFetching,
    refresh: () => paged.refetch(),
    hasMore: paged.hasNextPage,
    loadingMore: paged.isFetchingNextPage,
    loadMore: () => {
      if (paged.hasNextPage && !paged.isFetchingNextPage) void paged.fetchNextPage();
    },
  };
}
