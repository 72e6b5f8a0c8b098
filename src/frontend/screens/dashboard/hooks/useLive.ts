import { useIsFocused } from '@react-navigation/native';
import type { ReadOptions } from '@/frontend/hooks/useCall';

const EVERY_MS = 20_000;

/** Keeps a read current while its screen is the one in view, as on a classroom computer. */
export function useLive(): ReadOptions {
  return { everyMs: useIsFocused() ? EVERY_MS : undefined };
}
