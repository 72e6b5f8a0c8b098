import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Checkbox } from '@/frontend/components/common/Checkbox';

interface StayChoiceProps {
  stay: boolean;
  onChange: (stay: boolean) => void;
}

/** Phones always stay signed in. A browser forgets with its tab unless asked not to. */
export function StayChoice({ stay, onChange }: StayChoiceProps): ReactElement | null {
  const { t } = useTranslation();
  if (Platform.OS !== 'web') return null;
  return (
    <Checkbox
      label={t('auth.remember')}
      detail={t('auth.rememberHint')}
      checked={stay}
      onChange={onChange}
    />
  );
}
