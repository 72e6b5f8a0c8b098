import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { chooseLanguage, useLanguageChoice } from '@/frontend/application/language';
import { Chips } from '@/frontend/components/common/ChoiceChips';
import { Sheet } from '@/frontend/components/common/Sheet';
import type { Closable } from './Closable';

const CHOICES = ['system', 'ko', 'en'] as const;

export function LanguageSheet({ onClose }: Closable): ReactElement {
  const { t } = useTranslation();
  const choice = useLanguageChoice();
  return (
    <Sheet open title={t('settings.language.title')} onClose={onClose}>
      <Chips
        label={t('settings.language.title')}
        columns={1}
        options={CHOICES.map((value) => ({ value, label: t(`settings.language.${value}`) }))}
        value={choice}
        onChange={(next) => {
          chooseLanguage(next);
          onClose();
        }}
      />
    </Sheet>
  );
}
