import {
  changePreferences,
  DEFAULT_PREFERENCES,
  preferencesKey,
  type Preferences,
} from '@/frontend/application/preferences';
import { stageOf } from '@/frontend/application/stage';
import { useMe } from '@/frontend/hooks/useMe';
import { useStored } from '@/frontend/hooks/useStored';
import { canNotify } from './deviceNotifications';

export interface NotificationSetting {
  /** False in a browser, and for anyone but a student: only students are notified. */
  available: boolean;
  on: boolean;
  /** Switched on here, but not allowed in the phone's own settings. */
  refused: boolean;
  hintDue: boolean;
  setOn: (on: boolean) => void;
  dismissHint: () => void;
}

export function useNotificationSetting(): NotificationSetting {
  const me = useMe();
  const stored = { ...DEFAULT_PREFERENCES, ...useStored<Preferences>(preferencesKey(me.id)) };
  const available = canNotify && stageOf(me) === 'student';
  const refused = available && stored.notifications && stored.permissionRefused;
  return {
    available,
    on: available && stored.notifications,
    refused,
    hintDue: refused && !stored.deniedHintSeen,
    setOn: (notifications) => changePreferences(me.id, { notifications }),
    dismissHint: () => changePreferences(me.id, { deniedHintSeen: true }),
  };
}
