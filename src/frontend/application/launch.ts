import { enableFreeze, enableScreens } from 'react-native-screens';
import { prepareNotifications } from '@/frontend/notifications/deviceNotifications';
import { defineBackgroundRefresh } from '@/frontend/notifications/backgroundTask';
import { restoreLanguage } from './language';
import { restoreSession } from './session';

/** Runs before the first frame, and before a background task when there is no frame. */
export function launch(): void {
  // Off by default in browsers, where hidden tabs would then stay reachable by keyboard.
  enableScreens(true);
  enableFreeze(true);
  restoreLanguage();
  restoreSession();
  prepareNotifications();
  defineBackgroundRefresh();
}
