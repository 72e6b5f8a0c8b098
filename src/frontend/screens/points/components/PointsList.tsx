import Coins from 'lucide-react-native/icons/coins';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '@/frontend/components/calls/PagedList';
import { NothingHere } from '@/frontend/components/common/Placeholder';
import { usePagedCall } from '@/frontend/hooks/useCall';
import { PointRow } from './PointRow';

interface PointsListProps {
  /** Staff name a student; a student gets their own. */
  studentId?: string;
  header?: ReactNode;
}

/** Every transaction, newest first, as the body of a page. */
export function PointsList({ studentId, header }: PointsListProps): ReactElement {
  const { t } = useTranslation();
  const read = usePagedCall('listPoints', { query: { studentId } });
  return (
    <PagedList
      read={read}
      header={header}
      keyOf={({ id }) => id}
      renderItem={(entry) => <PointRow card entry={entry} />}
      empty={
        <NothingHere icon={Coins} title={t('points.empty')} detail={t('points.emptyDetail')} />
      }
    />
  );
}
