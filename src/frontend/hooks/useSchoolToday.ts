import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import type { IsoDate } from '@/domain/dates';
import { DEFAULT_TIME_ZONE, localDate } from '@/domain/schoolTime';
import { onStorageChange } from '@/frontend/services/deviceStorage';
import { serverNow } from '@/frontend/services/serverClock';
import { useMe } from './useMe';

const MINUTE_MS = 60_000;

// Every zone's midnight falls on a whole minute. Storage changes when the clock is corrected.
function onClockChange(listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const tick = (): void => {
    clearTimeout(timer);
    timer = setTimeout(tick, MINUTE_MS - (serverNow().getTime() % MINUTE_MS));
    listener();
  };
  tick();
  const stopWatchingOffset = onStorageChange(tick);
  const appState = AppState.addEventListener('change', tick);
  return () => {
    clearTimeout(timer);
    stopWatchingOffset();
    appState.remove();
  };
}

export const useSchoolTimeZone = (): string => useMe().school?.timeZone ?? DEFAULT_TIME_ZONE;

/** The school's date by the server's clock, whatever the device's clock and zone say. */
export function useSchoolToday(): IsoDate {
  const timeZone = useSchoolTimeZone();
  return useSyncExternalStore(onClockChange, () => localDate(serverNow(), timeZone));
}
