import type { ReactElement } from 'react';
import type { PagedRead } from '@/frontend/hooks/useCall';
import { useOnline } from '@/frontend/hooks/useOnline';
import { ListBody, type ListBodyProps } from '../layout/ListBody';
import { NotLoaded, StaleNotice } from './Loaded';

interface PagedListProps<Item> extends Omit<
  ListBodyProps<Item>,
  'items' | 'loadingMore' | 'onEndReached'
> {
  read: PagedRead<Item>;
}

/** A paged call as the body of a page, with its loading, empty, failed and offline states. */
export function PagedList<Item>({
  read,
  header,
  empty,
  ...list
}: PagedListProps<Item>): ReactElement {
  const online = useOnline();
  const loaded = read.data !== undefined;
  const stale = loaded && (!online || read.failure !== null);
  return (
    <ListBody
      onRefresh={read.refresh}
      {...list}
      items={read.items}
      loadingMore={read.loadingMore}
      onEndReached={read.failure ? undefined : read.loadMore}
      empty={loaded ? empty : <NotLoaded read={read} />}
      header={
        (stale || header) && (
          <>
            <StaleNotice read={read} />
            {header}
          </>
        )
      }
    />
  );
}
