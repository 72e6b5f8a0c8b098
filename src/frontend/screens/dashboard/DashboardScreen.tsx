import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { refreshCalls } from '@/frontend/application/queries';
import { Loaded } from '@/frontend/components/calls/Loaded';
import { useCall } from '@/frontend/hooks/useCall';
import { Screen } from '@/frontend/navigation/Screen';
import { ClassTable } from './components/ClassTable';
import { HomeroomToday } from './components/HomeroomToday';
import { Links } from './components/Links';
import { SchoolHero } from './components/SchoolHero';
import { SetupList } from './components/SetupList';
import { Trends } from './components/Trends';
import { Waiting } from './components/Waiting';
import { useLive } from './hooks/useLive';

export function DashboardScreen(): ReactElement {
  const { t } = useTranslation();
  const read = useCall('dashboard', { query: {} }, useLive());
  return (
    <Screen title={t('navigation.title.Home')} onRefresh={() => refreshCalls()}>
      <Loaded read={read}>
        {(dashboard) => (
          <>
            <SchoolHero dashboard={dashboard} />
            <Waiting dashboard={dashboard} />
            {dashboard.admin && <SetupList setup={dashboard.admin.setup} />}
            <HomeroomToday dashboard={dashboard} />
            <Trends dashboard={dashboard} />
            {dashboard.admin && <ClassTable />}
          </>
        )}
      </Loaded>
      <Links />
    </Screen>
  );
}
