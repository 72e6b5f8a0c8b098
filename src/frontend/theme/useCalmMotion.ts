import { useSyncExternalStore } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** The `useNativeDriver` setting of an animation; browsers have no such driver. */
export const nativeDriver = Platform.OS !== 'web';

// One subscription for the whole app: a long check has a hundred pressable parts.
const listeners = new Set<() => void>();
let calm = false;

function update(reduced: boolean): void {
  calm = reduced;
  listeners.forEach((listener) => listener());
}

void AccessibilityInfo.isReduceMotionEnabled().then(update);
AccessibilityInfo.addEventListener('reduceMotionChanged', update);

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** True when the device asks for reduced motion. */
export function useCalmMotion(): boolean {
  return useSyncExternalStore(subscribe, () => calm);
}
