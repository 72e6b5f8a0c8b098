import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/frontend/components/common/ConfirmSheet';
import { useHeldExit } from './useHeldExit';

/** Asks before its screen is left while `when` holds. For signed-in screens only. */
export function LeaveGuard({ when }: { when: boolean }): ReactElement {
  const { t } = useTranslation();
  const exit = useHeldExit(when);
  return (
    <ConfirmSheet
      danger
      open={exit.asking}
      title={t('common.discard.title')}
      message={t('common.discard.detail')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.keep')}
      onConfirm={exit.leave}
      onClose={exit.stay}
    />
  );
}
