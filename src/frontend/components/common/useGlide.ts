import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { motion, nativeDriver, useCalmMotion } from '@/frontend/theme';

/** An animated number that follows `target`, or jumps to it under reduced motion. For transforms and opacity. */
export function useGlide(target: number, from = target): Animated.Value {
  const calm = useCalmMotion();
  const [value] = useState(() => new Animated.Value(calm ? target : from));
  useEffect(() => {
    const glide = Animated.timing(value, {
      toValue: target,
      duration: calm ? 0 : motion.normal,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: nativeDriver,
    });
    glide.start();
    return () => glide.stop();
  }, [calm, target, value]);
  return value;
}
