import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { brandGradient, corner, depth, gap, palette } from '@/frontend/theme';
import { Txt } from './Txt';

interface HeroProps {
  /** A small line above the title, such as the date. */
  overline?: string;
  title: string;
  detail?: string;
  children?: ReactNode;
}

export function Hero({ overline, title, detail, children }: HeroProps): ReactElement {
  return (
    <LinearGradient
      colors={brandGradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.hero}
    >
      {!!overline && (
        <Txt size="strong" color="gold">
          {overline}
        </Txt>
      )}
      <Txt heading={2} size="display" color="cream">
        {title}
      </Txt>
      {!!detail && <Txt color="cream">{detail}</Txt>}
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  hero: {
    gap: gap.sm,
    padding: gap.lg,
    borderRadius: corner.hero,
    backgroundColor: palette.brand,
    ...depth.glowing,
  },
});
