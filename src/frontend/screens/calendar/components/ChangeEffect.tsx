import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Period } from '@/domain/dates';
import { NotLoaded } from '@/frontend/components/calls/Loaded';
import { Banner } from '@/frontend/components/common/Banner';
import { useCall } from '@/frontend/hooks/useCall';
import { useSchoolToday } from '@/frontend/hooks/useSchoolToday';

interface ChangeEffectProps {
  change: 'close' | 'reopen';
  period: Period;
  /** The button that makes the change, which waits until its effect has been shown. */
  children: ReactNode;
}

export function ChangeEffect({ change, period, children }: ChangeEffectProps): ReactElement {
  const { t } = useTranslation();
  const today = useSchoolToday();
  const read = useCall('previewCalendarChange', {
    params: { date: period.from },
    query: { change, through: period.through },
  });
  if (!read.data) return <NotLoaded read={read} />;

  const { schoolDays, checks } = read.data;
  const sentences = [
    checks === 0
      ? t('calendar.effect.noChecks')
      : t(`calendar.effect.${change}Checks`, { count: checks }),
    change === 'reopen' && period.from < today && t('calendar.effect.past'),
  ];
  return (
    <>
      {schoolDays === 0 ? (
        <Banner message={t('calendar.effect.none')} />
      ) : (
        <Banner
          title={t(`calendar.effect.${change}`, { count: schoolDays })}
          message={sentences.filter(Boolean).join(' ')}
        />
      )}
      {children}
    </>
  );
}
