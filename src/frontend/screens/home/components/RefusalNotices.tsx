import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IsoDate } from '@/domain/dates';
import { refusalNotices } from '@/frontend/application/checkQueue';
import { Banner } from '@/frontend/components/common/Banner';
import { useMe } from '@/frontend/hooks/useMe';
import { useDatedRecords } from '@/frontend/hooks/useStored';
import { useFormats } from '@/frontend/i18n/format';

const EXPLAINED = ['late', 'closed', 'already_checked'] as const;

/** Checks that the server refused, each until it is dismissed. */
export function RefusalNotices({ onlyOn }: { onlyOn?: IsoDate }): ReactElement[] {
  const { t } = useTranslation();
  const format = useFormats();
  const { id } = useMe();
  return useDatedRecords(refusalNotices, id)
    .filter(({ date }) => !onlyOn || date === onlyOn)
    .map(({ date, code }) => (
      <Banner
        key={date}
        title={t('home.refused.title', { date: format.day(date) })}
        message={t(`home.refused.${EXPLAINED.find((known) => known === code) ?? 'other'}`)}
        onDismiss={() => refusalNotices.remove(id, date)}
      />
    ));
}
