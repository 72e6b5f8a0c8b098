import type { ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { corner, palette } from '@/frontend/theme';
import { useGlide } from './useGlide';

interface ProgressBarProps {
  /** Only read aloud. */
  label: string;
  value: number;
  max?: number;
  color?: string;
}

export function ProgressBar({
  label,
  value,
  max = 1,
  color = palette.brand,
}: ProgressBarProps): ReactElement {
  const share = max > 0 ? Math.min(value / max, 1) : 0;
  const scaleX = useGlide(share);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(share * 100)}
      style={styles.track}
    >
      <Animated.View style={[styles.fill, { backgroundColor: color, transform: [{ scaleX }] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 10,
    overflow: 'hidden',
    borderRadius: corner.round,
    backgroundColor: palette.track,
  },
  fill: { flex: 1, transformOrigin: 'left' },
});
