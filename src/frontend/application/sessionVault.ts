import * as SecureStore from 'expo-secure-store';
import {
  deviceShelf,
  keysStartingWith,
  parseStored,
  type TextShelf,
} from '@/frontend/services/deviceStorage';
import type { Session } from './sessionReducer';

const KEY = 'session';
// The background task reads the token while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function loadSession(): Session | undefined {
  const session = parseStored<Session>(SecureStore.getItem(KEY, OPTIONS));
  const justInstalled = keysStartingWith('').length === 0;
  if (!session || !justInstalled) return session;
  // The iOS keychain outlives the app, and whoever installs it again may be someone else.
  discardSession(session);
  return undefined;
}

export const saveSession = (session: Session): void =>
  SecureStore.setItem(KEY, JSON.stringify(session), OPTIONS);

// Overwritten, because deleting is asynchronous and could land after the next sign-in.
export const discardSession = (_session: Session): void =>
  SecureStore.setItem(KEY, 'null', OPTIONS);

/** Where to keep what must live no longer than the session. */
export const shelfOf = (_session: Session): TextShelf => deviceShelf;
