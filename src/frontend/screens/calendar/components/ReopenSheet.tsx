import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Period } from '@/domain/dates';
import { FailureBanner } from '@/frontend/components/calls/FailureBanner';
import { Button } from '@/frontend/components/common/Button';
import { Sheet } from '@/frontend/components/common/Sheet';
import { Txt } from '@/frontend/components/common/Txt';
import { useAction } from '@/frontend/hooks/useAction';
import type { Closable } from '@/frontend/screens/settings/components/Closable';
import { usePeriodText } from '../hooks/usePeriodText';
import { ChangeEffect } from './ChangeEffect';

interface ReopenSheetProps extends Closable {
  period: Period;
  onSaved: () => void;
}

export function ReopenSheet({ period, onSaved, onClose }: ReopenSheetProps): ReactElement {
  const { t } = useTranslation();
  const periodText = usePeriodText();
  const reopen = useAction('reopenDays', { onDone: onSaved });
  return (
    <Sheet open title={t('calendar.reopenQuestion')} onClose={onClose}>
      <Txt size="lead" color="brand">
        {periodText(period)}
      </Txt>
      <ChangeEffect change="reopen" period={period}>
        <FailureBanner of={reopen} />
        <Button
          kind="danger"
          label={t('calendar.reopen')}
          busy={reopen.busy}
          onPress={() =>
            reopen.run({ params: { date: period.from }, query: { through: period.through } })
          }
        />
      </ChangeEffect>
      <Button kind="outline" label={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}
