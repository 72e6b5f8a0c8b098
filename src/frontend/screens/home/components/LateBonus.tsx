import PartyPopper from 'lucide-react-native/icons/party-popper';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IsoDate } from '@/domain/dates';
import { WEEKLY_BONUS } from '@/domain/points';
import { Banner } from '@/frontend/components/common/Banner';
import { useAction } from '@/frontend/hooks/useAction';
import { useFormats } from '@/frontend/i18n/format';

/** Announces bonuses that were paid while the student was not looking. */
export function LateBonus({ weeks }: { weeks: IsoDate[] }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormats();
  // Dismissed here at once. If the server never hears of it, the good news is just shown again.
  const [dismissed, setDismissed] = useState<IsoDate[]>([]);
  const acknowledge = useAction('acknowledgeBonuses', { refreshes: ['today'] });
  const news = weeks.filter((week) => !dismissed.includes(week));
  if (news.length === 0) return null;

  const dismiss = (): void => {
    setDismissed(weeks);
    void acknowledge.run({ body: { weeks } });
  };
  return (
    <Banner
      tone="good"
      icon={PartyPopper}
      title={t('home.lateBonus.title', { bonus: format.pointsChange(news.length * WEEKLY_BONUS) })}
      message={t('home.lateBonus.detail', { mondays: news.map(format.day).join(', ') })}
      onDismiss={dismiss}
    />
  );
}
