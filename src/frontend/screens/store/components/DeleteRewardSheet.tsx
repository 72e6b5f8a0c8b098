import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Reward } from '@/contract/calls/store';
import { ConfirmSheet } from '@/frontend/components/common/ConfirmSheet';
import { useSnack } from '@/frontend/components/common/Snack';
import { useAction } from '@/frontend/hooks/useAction';
import { RewardCard } from './RewardCard';

export function DeleteRewardSheet({
  reward,
  onClose,
}: {
  reward: Reward;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const snack = useSnack();
  const deletion = useAction('deleteReward', {
    onDone() {
      snack(t('store.remove.done'));
      onClose();
    },
  });
  return (
    <ConfirmSheet
      open
      danger
      title={t('store.remove.question')}
      message={t('store.remove.detail')}
      confirmLabel={t('common.delete')}
      busy={deletion.busy}
      error={deletion.error}
      onConfirm={() => deletion.run({ params: { id: reward.id } })}
      onClose={onClose}
    >
      <RewardCard reward={reward} />
    </ConfirmSheet>
  );
}
