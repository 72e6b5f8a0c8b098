import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/frontend/navigation/Screen';
import { DataFacts } from '@/frontend/screens/auth/components/DataFacts';

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.privacy')}>
      <DataFacts />
    </Screen>
  );
}
