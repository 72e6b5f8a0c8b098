import { LinearGradient } from 'expo-linear-gradient';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import type { CheckResult } from '@/contract/calls/checks';
import type { Tally } from '@/domain/rules';
import { Txt } from '@/frontend/components/common/Txt';
import { useAnnouncement } from '@/frontend/components/common/useAnnouncement';
import { useGlide } from '@/frontend/components/common/useGlide';
import { useFormats } from '@/frontend/i18n/format';
import { brandGradient, corner, gap, palette } from '@/frontend/theme';
import { Confetti } from './Confetti';

interface ResultHeroProps {
  tally: Tally;
  /** Absent while the check waits on the device. */
  result: CheckResult | undefined;
  celebrate: boolean;
}

export function ResultHero({ tally, result, celebrate }: ResultHeroProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormats();
  const scale = useGlide(1, celebrate ? 0.4 : 1);
  const title = t(result ? 'check.result.title' : 'check.result.saved');
  const earned = result && format.pointsChange(result.earned);
  const Icon = result ? Check : Hourglass;
  useAnnouncement(celebrate ? `${title} ${earned ?? ''}` : undefined);

  return (
    <LinearGradient colors={brandGradient} style={styles.hero}>
      <View>
        {celebrate && <Confetti pieces={result?.bonus ? 44 : 22} />}
        <Animated.View aria-hidden style={[styles.medal, { transform: [{ scale }] }]}>
          <Icon size={36} strokeWidth={3} color={palette.brandDeep} />
        </Animated.View>
      </View>
      <View role={celebrate ? 'alert' : undefined}>
        <Txt heading={2} size="title" color="cream" center>
          {title}
        </Txt>
        {earned && (
          <Txt size="giant" color="gold" center maxFontSizeMultiplier={1.3}>
            {earned}
          </Txt>
        )}
      </View>
      <Txt color="cream" center>
        {tally.kept === tally.asked
          ? t('check.result.perfect')
          : `${t('check.result.tally', { ...tally })}\n${t('check.result.honest')}`}
      </Txt>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  hero: {
    alignItems: 'center',
    gap: gap.sm,
    padding: gap.lg,
    borderRadius: corner.hero,
    overflow: 'hidden',
  },
  medal: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.round,
    backgroundColor: palette.gold,
  },
});
