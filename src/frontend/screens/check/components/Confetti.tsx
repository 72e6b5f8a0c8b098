import { useEffect, useState, type ReactElement } from 'react';
import { Animated, Easing, StyleSheet, View } from 'react-native';
import {
  corner,
  motion,
  nativeDriver,
  palette,
  useCalmMotion,
  valuePalette,
} from '@/frontend/theme';

const COLORS = [
  palette.gold,
  palette.cream,
  palette.keptWash,
  valuePalette.M.wash,
  valuePalette.R.wash,
];
// Turning by the golden angle spreads any number of pieces evenly.
const GOLDEN_ANGLE = 2.4;

/** One burst from the middle of its parent. Nothing at all under reduced motion. */
export function Confetti({ pieces }: { pieces: number }): ReactElement | null {
  const calm = useCalmMotion();
  const [time] = useState(() => new Animated.Value(0));
  useEffect(() => {
    if (calm) return;
    const burst = Animated.timing(time, {
      toValue: 1,
      duration: motion.slow * 4,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: nativeDriver,
    });
    burst.start();
    return () => burst.stop();
  }, [calm, time]);
  if (calm) return null;

  const along = <Step extends number[] | string[]>(
    outputRange: Step,
  ): Animated.AnimatedInterpolation<number> =>
    time.interpolate({ inputRange: [0, 0.75, 1], outputRange });
  return (
    <View aria-hidden testID="confetti" style={styles.origin}>
      {Array.from({ length: pieces }, (_, index) => {
        const reach = 70 + ((index * 37) % 100);
        const [x, y] = [
          Math.cos(index * GOLDEN_ANGLE) * reach,
          Math.sin(index * GOLDEN_ANGLE) * reach * 0.6,
        ];
        const flight = {
          backgroundColor: COLORS[index % COLORS.length],
          opacity: along([1, 1, 0]),
          transform: [
            { translateX: along([0, x * 0.85, x]) },
            { translateY: along([0, y, y + 36]) },
            { rotate: along(['0deg', `${reach * 2}deg`, `${reach * 3}deg`]) },
          ],
        };
        return <Animated.View key={index} style={[styles.piece, flight]} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  origin: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  piece: { position: 'absolute', width: 7, height: 12, borderRadius: corner.small },
});
