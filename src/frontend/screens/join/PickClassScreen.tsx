import PartyPopper from 'lucide-react-native/icons/party-popper';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { calls } from '@/contract';
import { FailureBanner } from '@/frontend/components/calls/FailureBanner';
import { Button } from '@/frontend/components/common/Button';
import { IconDisc } from '@/frontend/components/common/IconDisc';
import { ClassField, SeatNumberField } from '@/frontend/components/common/SeatFields';
import { EntryPage, FrostedCard } from '@/frontend/components/layout/EntryPage';
import { useCallForm } from '@/frontend/hooks/useCallForm';
import { useMe } from '@/frontend/hooks/useMe';
import { useFormats } from '@/frontend/i18n/format';
import { SettingsButton } from './components/SettingsButton';

export function PickClassScreen(): ReactElement {
  const { t } = useTranslation();
  const grade = useFormats().seat(useMe());
  const pick = useCallForm('pickClass', {
    schema: calls.pickClass.body,
    defaults: {},
    toInput: (body) => ({ body }),
  });

  return (
    <EntryPage
      emblem={<IconDisc icon={PartyPopper} tone="gold" size={72} />}
      title={t('join.pickClass.title')}
      detail={t('join.pickClass.detail', { grade })}
      right={<SettingsButton />}
    >
      <FrostedCard>
        <ClassField control={pick.control} name="classNo" />
        <SeatNumberField control={pick.control} name="number" />
        <FailureBanner of={pick} />
        <Button label={t('join.pickClass.submit')} busy={pick.busy} onPress={pick.submit} />
      </FrostedCard>
    </EntryPage>
  );
}
