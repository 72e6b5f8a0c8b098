import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Banner } from '@/frontend/components/common/Banner';
import { useNotificationSetting } from '@/frontend/notifications/useNotificationSetting';

export function NotificationHint(): ReactElement | null {
  const { t } = useTranslation();
  const { hintDue, dismissHint } = useNotificationSetting();
  if (!hintDue) return null;
  const openSettings = (): Promise<void> => {
    dismissHint();
    return Linking.openSettings();
  };
  return (
    <Banner
      icon={BellOff}
      title={t('reminders.denied.title')}
      message={t('reminders.denied.detail')}
      action={{ label: t('reminders.denied.openSettings'), onPress: openSettings }}
      onDismiss={dismissHint}
    />
  );
}
