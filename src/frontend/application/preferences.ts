import { deviceShelf, readStored, writeStored } from '@/frontend/services/deviceStorage';

/** One person's choices on this device. They outlast signing out. */
export interface Preferences {
  notifications: boolean;
  permissionRefused: boolean;
  /** Set once the hint about refused permission has been dismissed. */
  deniedHintSeen: boolean;
  /** The newest message that has been seen in the app or shown as a notification. */
  surfacedMessageId: string | null;
}

export const DEFAULT_PREFERENCES: Preferences = {
  notifications: true,
  permissionRefused: false,
  deniedHintSeen: false,
  surfacedMessageId: null,
};

export const preferencesKey = (userId: string): string => `preferences.${userId}`;

export const preferencesOf = (userId: string): Preferences => ({
  ...DEFAULT_PREFERENCES,
  ...readStored<Preferences>(preferencesKey(userId)),
});

export const changePreferences = (userId: string, change: Partial<Preferences>): void =>
  writeStored(preferencesKey(userId), { ...preferencesOf(userId), ...change });

export const forgetPreferences = (userId: string): void =>
  deviceShelf.remove(preferencesKey(userId));
