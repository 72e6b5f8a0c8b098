import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/frontend/components/common/ConfirmSheet';

/** Asks before its screen is left while `when` holds. For signed-in screens only. */
export function LeaveGuard({ when }: { when: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction | null>(null);
  usePreventRemove(when, ({ data }) => setHeld(data.action));

  // A form that saves and goes back in one step is caught before it is drawn as saved.
  useEffect(() => {
    if (held && !when) navigation.dispatch(held);
  }, [held, when, navigation]);

  return (
    <ConfirmSheet
      danger
      open={held !== null && when}
      title={t('common.discard.title')}
      message={t('common.discard.detail')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.keep')}
      onConfirm={() => held && navigation.dispatch(held)}
      onClose={() => setHeld(null)}
    />
  );
}
