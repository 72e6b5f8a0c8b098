import { useTranslation } from 'react-i18next';
import type { Closing } from '@/domain/calendar';

/** Names a closed day: its own label where it has one, otherwise its reason. */
export function useClosingName(): (closing: Partial<Closing>) => string | undefined {
  const { t, i18n } = useTranslation();
  return ({ reason, label, labelEn }) =>
    (i18n.language === 'en' && labelEn) || label || (reason && t(`common.closed.${reason}`));
}
