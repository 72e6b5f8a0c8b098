import CircleCheck from 'lucide-react-native/icons/circle-check';
import Gift from 'lucide-react-native/icons/gift';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PointEntry } from '@/contract/calls/checks';
import { localDate } from '@/domain/schoolTime';
import { IconDisc } from '@/frontend/components/common/IconDisc';
import { ListRow } from '@/frontend/components/common/ListRow';
import { Txt } from '@/frontend/components/common/Txt';
import { useSchoolTimeZone } from '@/frontend/hooks/useSchoolToday';
import { useFormats } from '@/frontend/i18n/format';

const LOOKS = {
  daily: { icon: CircleCheck, tone: 'good' },
  weeklyBonus: { icon: Gift, tone: 'gold' },
  exchangeHold: { icon: ShoppingBag, tone: 'neutral' },
  exchangeRefund: { icon: Undo2, tone: 'brand' },
} as const;

export function PointRow({ entry, card }: { entry: PointEntry; card?: boolean }): ReactElement {
  const { t } = useTranslation();
  const format = useFormats();
  const timeZone = useSchoolTimeZone();
  const { kind, amount, rewardName } = entry;
  const date = entry.date ?? localDate(new Date(entry.createdAt), timeZone);
  const when =
    kind === 'weeklyBonus'
      ? t('points.weekOf', { monday: format.day(date) })
      : format.dayLong(date);
  return (
    <ListRow
      card={card}
      leading={<IconDisc {...LOOKS[kind]} />}
      title={t(`points.kind.${kind}`)}
      detail={rewardName ? `${rewardName} · ${format.day(date)}` : when}
      trailing={
        <Txt size="lead" color={amount > 0 ? 'kept' : 'inkSoft'}>
          {format.pointsChange(amount)}
        </Txt>
      }
    />
  );
}
