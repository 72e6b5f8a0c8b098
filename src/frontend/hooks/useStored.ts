import { useMemo, useSyncExternalStore } from 'react';
import type { DatedRecords } from '@/frontend/application/checkQueue';
import { deviceShelf, onStorageChange, parseStored } from '@/frontend/services/deviceStorage';

/** A value in device storage, kept current when it is written here or in another tab. */
export function useStored<Value>(key: string): Value | undefined {
  const text = useSyncExternalStore(onStorageChange, () => deviceShelf.read(key));
  return useMemo(() => parseStored<Value>(text), [text]);
}

export function useDatedRecords<Entry>(records: DatedRecords<Entry>, userId: string): Entry[] {
  const text = useSyncExternalStore(onStorageChange, () => JSON.stringify(records.list(userId)));
  return useMemo(() => JSON.parse(text) as Entry[], [text]);
}
