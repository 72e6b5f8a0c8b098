import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { lastSyncDate } from '@/domain/check';
import type { StudentDay } from '@/frontend/application/studentDay';
import { AttentionRow } from '@/frontend/components/common/AttentionRow';
import { useFormats } from '@/frontend/i18n/format';

/** Points for checks that are saved on the device, and by when they must be sent. */
export function WaitingPoints({ day }: { day: StudentDay }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormats();
  if (day.waitingDates.length === 0) return null;
  const deadline = day.waitingDates.map(lastSyncDate).find((date) => date >= day.date);
  return (
    <AttentionRow
      icon={Hourglass}
      tone="gold"
      title={t('home.waiting.title', { points: format.pointsChange(day.waitingPoints) })}
      detail={
        deadline
          ? t('home.waiting.detail', { date: format.dayLong(deadline) })
          : t('home.waiting.overdue')
      }
    />
  );
}
