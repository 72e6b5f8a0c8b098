import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Reward } from '@/contract/calls/store';
import { ConfirmSheet } from '@/frontend/components/common/ConfirmSheet';
import { useSnack } from '@/frontend/components/common/Snack';
import { useAction } from '@/frontend/hooks/useAction';
import { useFormats } from '@/frontend/i18n/format';
import { RewardCard } from './RewardCard';

interface RequestSheetProps {
  reward: Reward;
  retryId: string;
  onRequested: () => void;
  onClose: () => void;
}

export function RequestSheet({
  reward,
  retryId,
  onRequested,
  onClose,
}: RequestSheetProps): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const snack = useSnack();
  const request = useAction('requestReward', {
    refreshes: ['me', 'listExchanges', 'listRewards'],
    onDone() {
      snack(t('store.request.done'));
      onRequested();
      onClose();
    },
  });
  return (
    <ConfirmSheet
      open
      title={t('store.request.question')}
      message={t('store.request.detail', { points: formats.points(reward.cost) })}
      confirmLabel={t('store.request.confirm')}
      busy={request.busy}
      error={request.error}
      onConfirm={() =>
        request.run({ body: { id: retryId, rewardId: reward.id, cost: reward.cost } })
      }
      onClose={onClose}
    >
      <RewardCard reward={reward} />
    </ConfirmSheet>
  );
}
