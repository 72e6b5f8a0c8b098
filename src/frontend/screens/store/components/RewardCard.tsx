import type { LucideIcon } from 'lucide-react-native';
import Cookie from 'lucide-react-native/icons/cookie';
import Gift from 'lucide-react-native/icons/gift';
import PencilRuler from 'lucide-react-native/icons/pencil-ruler';
import Ticket from 'lucide-react-native/icons/ticket';
import Volleyball from 'lucide-react-native/icons/volleyball';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Reward } from '@/contract/calls/store';
import type { RewardKind } from '@/domain/store';
import { Card } from '@/frontend/components/common/Card';
import { IconDisc } from '@/frontend/components/common/IconDisc';
import { Txt } from '@/frontend/components/common/Txt';
import { useFormats } from '@/frontend/i18n/format';
import { gap } from '@/frontend/theme';

const KIND_ICONS: Record<RewardKind, LucideIcon> = {
  snack: Cookie,
  stationery: PencilRuler,
  privilege: Ticket,
  freeTime: Volleyball,
  other: Gift,
};

interface RewardCardProps {
  reward: Reward;
  /** Why it cannot be requested. */
  note?: string;
  /** Its buttons. */
  children?: ReactNode;
}

export function RewardCard({
  reward: { name, kind, cost, stock },
  note,
  children,
}: RewardCardProps): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const { fontScale } = useWindowDimensions();
  const left =
    stock === null
      ? t('store.unlimited')
      : t(stock > 0 ? 'store.left' : 'store.soldOut', { stock: formats.number(stock) });
  return (
    <Card style={styles.card}>
      <View accessible style={[styles.about, { flexBasis: 190 * fontScale }]}>
        <IconDisc icon={KIND_ICONS[kind]} tone={stock === 0 ? 'neutral' : 'gold'} size={48} />
        <View style={styles.texts}>
          <Txt size="strong">{name}</Txt>
          <Txt size="lead" color="brand">
            {formats.points(cost)}
          </Txt>
          <Txt size="small" color="inkSoft">
            {t(`store.kind.${kind}`)} · {left}
          </Txt>
          {!!note && <Txt size="smallStrong">{note}</Txt>}
        </View>
      </View>
      {!!children && <View style={styles.actions}>{children}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: gap.sm,
  },
  about: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: gap.row },
  texts: { flex: 1, gap: 2 },
  actions: { maxWidth: '100%', flexDirection: 'row' },
});
