import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/frontend/components/common/Button';
import type { PagedRead } from '@/frontend/hooks/useCall';

/** For a paged list inside a page that scrolls as a whole. */
export function MoreButton({ read }: { read: PagedRead<unknown> }): ReactElement | null {
  const { t } = useTranslation();
  if (!read.hasMore) return null;
  return (
    <Button
      compact
      kind="quiet"
      label={t('dashboard.more')}
      busy={read.loadingMore}
      onPress={read.loadMore}
    />
  );
}
