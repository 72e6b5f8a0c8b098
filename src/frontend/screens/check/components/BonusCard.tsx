import Gift from 'lucide-react-native/icons/gift';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { IconDisc } from '@/frontend/components/common/IconDisc';
import { Txt } from '@/frontend/components/common/Txt';
import { useGlide } from '@/frontend/components/common/useGlide';
import { useFormats } from '@/frontend/i18n/format';
import { corner, depth, gap, palette } from '@/frontend/theme';

interface BonusCardProps {
  amount: number;
  celebrate: boolean;
}

export function BonusCard({ amount, celebrate }: BonusCardProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormats();
  const scale = useGlide(1, celebrate ? 0.85 : 1);
  return (
    <Animated.View style={[styles.card, { transform: [{ scale }] }]}>
      <IconDisc icon={Gift} tone="gold" size={56} />
      <View style={styles.texts}>
        <Txt heading={2} size="strong">
          {t('check.result.bonus')}
        </Txt>
        <Txt size="display">{format.pointsChange(amount)}</Txt>
        <Txt size="small">{t('check.result.bonusDetail')}</Txt>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.md,
    padding: gap.md,
    borderRadius: corner.hero,
    backgroundColor: palette.gold,
    ...depth.resting,
  },
  texts: { flex: 1 },
});
