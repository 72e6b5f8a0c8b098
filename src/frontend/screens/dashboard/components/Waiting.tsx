import CalendarX from 'lucide-react-native/icons/calendar-x';
import Gift from 'lucide-react-native/icons/gift';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AttentionRow } from '@/frontend/components/common/AttentionRow';
import { Button } from '@/frontend/components/common/Button';
import { usePagedCall } from '@/frontend/hooks/useCall';
import { useGo } from '@/frontend/navigation/routes';
import { JoinRequest } from '@/frontend/screens/staff/components/JoinRequest';
import type { Dashboard } from '../Dashboard';
import { useLive } from '../hooks/useLive';

const REQUESTS_SHOWN = 3;

function JoinRequests({ count }: { count: number }): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const { items } = usePagedCall('listStaff', { query: {} }, useLive());
  const shown = items.filter(({ status }) => status === 'pending').slice(0, REQUESTS_SHOWN);
  return (
    <>
      {shown.map((teacher) => (
        <JoinRequest key={teacher.id} teacher={teacher} />
      ))}
      {count > shown.length && (
        <Button
          kind="quiet"
          label={t('dashboard.allRequests', { count })}
          onPress={() => go.navigate('Staff')}
        />
      )}
    </>
  );
}

/** What is waiting for this teacher to act. */
export function Waiting({
  dashboard: { admin, pendingRequests },
}: {
  dashboard: Dashboard;
}): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  return (
    <>
      {!!admin?.pendingStaff && <JoinRequests count={admin.pendingStaff} />}
      {pendingRequests > 0 && (
        <AttentionRow
          icon={Gift}
          tone="gold"
          title={t('dashboard.requests', { count: pendingRequests })}
          onPress={() => go.navigate('Tabs', { screen: 'Store' })}
        />
      )}
      {admin?.holidayDataMissing && (
        <AttentionRow
          icon={CalendarX}
          tone="danger"
          title={t('calendar.holidaysMissing.title')}
          detail={t('calendar.holidaysMissing.detail')}
          onPress={() => go.navigate('Calendar')}
        />
      )}
    </>
  );
}
