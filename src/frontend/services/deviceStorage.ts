import { createMMKV } from 'react-native-mmkv';
import { onOtherTabWrite } from './otherTabs';

const storage = createMMKV({ id: 'school-check' });

/** Text by key. Both MMKV and the browser's per-tab storage are used through this. */
export interface TextShelf {
  read(key: string): string | undefined;
  write(key: string, text: string): void;
  remove(key: string): void;
}

/** What stays on the device across restarts and sign-outs. */
export const deviceShelf: TextShelf = {
  read: (key) => storage.getString(key),
  write: (key, text) => storage.set(key, text),
  remove: (key) => void storage.remove(key),
};

export const keysStartingWith = (prefix: string): string[] =>
  storage
    .getAllKeys()
    .filter((key) => key.startsWith(prefix))
    .sort();

/** Damaged text reads as absent, so that one bad entry cannot stop the app from opening. */
export function parseStored<Value>(text: string | null | undefined): Value | undefined {
  try {
    return text ? (JSON.parse(text) as Value) : undefined;
  } catch {
    return undefined;
  }
}

export const readStored = <Value>(key: string): Value | undefined =>
  parseStored<Value>(deviceShelf.read(key));

export const writeStored = (key: string, value: unknown): void =>
  deviceShelf.write(key, JSON.stringify(value));

/** Hears of writes here to keys that start with `prefix`, and of any write in another tab. */
export function onStorageChange(prefix: string, listener: () => void): () => void {
  const here = storage.addOnValueChangedListener((key) => {
    if (key.startsWith(prefix)) listener();
  });
  const stopElsewhere = onOtherTabWrite(listener);
  return () => {
    here.remove();
    stopElsewhere();
  };
}
