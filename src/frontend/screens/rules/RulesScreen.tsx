import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/frontend/components/common/Banner';
import { ScreenFrame } from '@/frontend/navigation/Screen';
import { RulesBody } from './components/RulesBody';
import { useRuleBook } from './hooks/useRuleBook';

export function RulesScreen(): ReactElement {
  const { t } = useTranslation();
  const book = useRuleBook();
  const rules = book.read.data?.flatMap((place) => place.rules) ?? [];
  const allOff = rules.length > 0 && !rules.some((rule) => rule.active);
  return (
    <ScreenFrame
      title={t('navigation.title.Rules')}
      footer={allOff && <Banner message={t('rules.noneActive')} />}
    >
      <RulesBody {...book} />
    </ScreenFrame>
  );
}
