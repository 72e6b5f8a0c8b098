import Hourglass from 'lucide-react-native/icons/hourglass';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FailureBanner } from '@/frontend/components/calls/FailureBanner';
import { Button } from '@/frontend/components/common/Button';
import { IconDisc } from '@/frontend/components/common/IconDisc';
import { useSnack } from '@/frontend/components/common/Snack';
import { Txt } from '@/frontend/components/common/Txt';
import { EntryPage, FrostedCard } from '@/frontend/components/layout/EntryPage';
import { useAction } from '@/frontend/hooks/useAction';
import { useMe } from '@/frontend/hooks/useMe';
import { LeaveSheet } from '@/frontend/screens/settings/components/LeaveSheet';
import { SettingsButton } from './components/SettingsButton';

export function WaitingScreen(): ReactElement {
  const { t } = useTranslation();
  const snack = useSnack();
  const { school } = useMe();
  const [withdrawing, setWithdrawing] = useState(false);
  const check = useAction('me', {
    refreshes: [],
    onDone({ status }) {
      if (status === 'pending') snack(t('join.waiting.still'));
    },
  });

  return (
    <EntryPage
      emblem={<IconDisc icon={Hourglass} tone="gold" size={72} />}
      title={t('join.waiting.title')}
      right={<SettingsButton />}
    >
      <FrostedCard>
        <Txt size="title" center>
          {school?.name}
        </Txt>
        <Txt color="inkSoft" center>
          {t('join.waiting.detail')}
        </Txt>
        <FailureBanner of={check} />
        <Button label={t('join.waiting.check')} busy={check.busy} onPress={() => check.run({})} />
        <Button
          kind="quiet"
          label={t('join.waiting.withdraw')}
          onPress={() => setWithdrawing(true)}
        />
      </FrostedCard>
      {withdrawing && <LeaveSheet onClose={() => setWithdrawing(false)} />}
    </EntryPage>
  );
}
