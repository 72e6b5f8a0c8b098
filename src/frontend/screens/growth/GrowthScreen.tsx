import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { refreshCalls } from '@/frontend/application/queries';
import { Screen } from '@/frontend/navigation/Screen';
import { GrowthViews } from './components/GrowthViews';

export function GrowthScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('navigation.title.Growth')} onRefresh={() => refreshCalls(['growth'])}>
      <GrowthViews />
    </Screen>
  );
}
