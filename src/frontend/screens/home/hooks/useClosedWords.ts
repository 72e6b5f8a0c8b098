import { useTranslation } from 'react-i18next';
import type { Closing } from '@/domain/calendar';
import type { IsoDate } from '@/domain/dates';
import { useClosingName } from '@/frontend/hooks/useClosingName';
import { useFormats } from '@/frontend/i18n/format';

/** Why there is no check today, and when the next one is. */
export function useClosedWords(): (
  closing: Closing,
  next: IsoDate,
) => { title: string; detail: string } {
  const { t } = useTranslation();
  const format = useFormats();
  const nameOf = useClosingName();
  return (closing, next) => {
    const reason = t(`common.closed.${closing.reason}`);
    const title = nameOf(closing) ?? reason;
    if (closing.reason === 'noRules') return { title, detail: t('home.closed.noRules') };
    const why = t(`home.closed.${closing.reason}`);
    return { title, detail: `${why}\n${t('home.next', { date: format.dayLong(next) })}` };
  };
}
