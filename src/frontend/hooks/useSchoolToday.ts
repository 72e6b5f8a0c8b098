import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import type { IsoDate } from '@/domain/dates';
import { DEFAULT_TIME_ZONE, localDate } from '@/domain/schoolTime';
import { onStorageChange } from '@/frontend/services/deviceStorage';
import { CLOCK_OFFSET_KEY, serverNow } from '@/frontend/services/serverClock';
import { useMe } from './useMe';

const MINUTE_MS = 60_000;

// Every zone's midnight falls on a whole minute.
function onClockChange(listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const tick = (): void => {
    clearTimeout(timer);
    timer = setTimeout(tick, MINUTE_MS - (serverNow().getTime() % MINUTE_MS));
    listener();
  };
  tick();
  const stopWatchingOffset = onStorageChange(CLOCK_OFFSET_KEY, tick);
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
