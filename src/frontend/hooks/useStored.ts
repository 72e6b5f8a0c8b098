import { useCallback, useMemo, useSyncExternalStore } from 'react';
import type { DatedRecords } from '@/frontend/application/checkQueue';
import { deviceShelf, onStorageChange, parseStored } from '@/frontend/services/deviceStorage';

function useStoredText<Text>(prefix: string, read: () => Text): Text {
  const subscribe = useCallback(
    (listener: () => void) => onStorageChange(prefix, listener),
    [prefix],
  );
  return useSyncExternalStore(subscribe, read);
}

/** A value in device storage, kept current when it is written here or in another tab. */
export function useStored<Value>(key: string): Value | undefined {
  const text = useStoredText(key, () => deviceShelf.read(key));
  return useMemo(() => parseStored<Value>(text), [text]);
}

export function useDatedRecords<Entry>(records: DatedRecords<Entry>, userId: string): Entry[] {
  const text = useStoredText(records.prefix(userId), () => JSON.stringify(records.list(userId)));
  return useMemo(() => JSON.parse(text) as Entry[], [text]);
}
