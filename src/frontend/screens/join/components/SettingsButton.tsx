import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/frontend/components/common/IconButton';
import { useGo } from '@/frontend/navigation/routes';

/** The way to sign out or delete the account from the screens that have no top bar. */
export function SettingsButton(): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  return (
    <IconButton
      filled
      icon={Settings}
      label={t('common.settings')}
      onPress={() => go.navigate('Settings')}
    />
  );
}
