import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FailureBanner } from '@/frontend/components/calls/FailureBanner';
import { NothingHere } from '@/frontend/components/common/Placeholder';
import { useAction } from '@/frontend/hooks/useAction';

export function StarterOffer(): ReactElement {
  const { t, i18n } = useTranslation();
  const add = useAction('addStarterRules');
  const language = i18n.language === 'ko' ? 'ko' : 'en';
  return (
    <>
      <NothingHere
        icon={ListChecks}
        title={t('rules.starter.title')}
        detail={t('rules.starter.detail')}
        action={{
          label: t('rules.starter.add'),
          busy: add.busy,
          onPress: () => add.run({ body: { language } }),
        }}
      />
      <FailureBanner of={add} />
    </>
  );
}
