import { useTranslation } from 'react-i18next';
import type { Period } from '@/domain/dates';
import { useFormats } from '@/frontend/i18n/format';

/** One date with its weekday, or a first and last date. Years are given where they differ. */
export function usePeriodText(): (period: Period) => string {
  const { t } = useTranslation();
  const formats = useFormats();
  return ({ from, through }) => {
    if (from === through) return formats.dayLong(from);
    const write = from.slice(0, 4) === through.slice(0, 4) ? formats.day : formats.dayWithYear;
    return t('calendar.period', { from: write(from), through: write(through) });
  };
}
