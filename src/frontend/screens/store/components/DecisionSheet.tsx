import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Exchange } from '@/contract/calls/store';
import { ConfirmSheet } from '@/frontend/components/common/ConfirmSheet';
import { useSnack } from '@/frontend/components/common/Snack';
import { useAction } from '@/frontend/hooks/useAction';
import { useFormats } from '@/frontend/i18n/format';
import { RequestCard } from './RequestCard';

export interface Decision {
  request: Exchange;
  status: 'approved' | 'rejected';
}

/** A decision is final, and the next request slides under the finger, so each one is confirmed. */
export function DecisionSheet({
  request,
  status,
  onClose,
}: Decision & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const snack = useSnack();
  const decide = useAction('decideExchange', {
    onDone() {
      snack(t(`store.decide.${status}.done`));
      onClose();
    },
  });
  return (
    <ConfirmSheet
      open
      danger={status === 'rejected'}
      title={t(`store.decide.${status}.question`)}
      message={t(`store.decide.${status}.detail`, { points: formats.points(request.cost) })}
      confirmLabel={t(`store.decide.${status}.action`)}
      busy={decide.busy}
      error={decide.failure?.code === 'out_of_stock' ? t('store.decide.noStock') : decide.error}
      onConfirm={() => decide.run({ params: { id: request.id }, body: { status } })}
      onClose={onClose}
    >
      <RequestCard request={request} />
    </ConfirmSheet>
  );
}
