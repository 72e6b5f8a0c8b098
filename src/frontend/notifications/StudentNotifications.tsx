import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { checkQueue } from '@/frontend/application/checkQueue';
import { changePreferences } from '@/frontend/application/preferences';
import { useCall } from '@/frontend/hooks/useCall';
import { useMe } from '@/frontend/hooks/useMe';
import { useDatedRecords } from '@/frontend/hooks/useStored';
import { rootNavigation } from '@/frontend/navigation/RouteHost';
import { request } from '@/frontend/services/api';
import { scheduleBackgroundRefresh } from './backgroundTask';
import { devicePush } from './deviceNotifications';
import { replanReminders } from './reminders';
import { useNotificationSetting } from './useNotificationSetting';

/** Permission can change in the phone's settings, so it is read again on every return to the app. */
function keepRegistered(userId: string, on: boolean): () => void {
  let stopped = false;
  let serverHolds: string | null | undefined;
  const register = async (): Promise<void> => {
    const token = on ? await devicePush.register() : null;
    if (stopped) return;
    if (on) changePreferences(userId, { permissionRefused: token === null });
    void replanReminders();
    if (token !== serverHolds && (await request('setPushToken', { body: { token } })).ok)
      serverHolds = token;
  };
  void register();
  const appState = AppState.addEventListener('change', (status) => {
    if (status === 'active') void register();
  });
  return () => {
    stopped = true;
    appState.remove();
  };
}

/** Mounted beside a student's screens on a phone. It draws nothing. */
export function StudentNotifications(): null {
  const { id, latestMessageId } = useMe();
  const { language } = useTranslation().i18n;
  const { on } = useNotificationSetting();
  const today = useCall('today', {}).data;
  const queued = useDatedRecords(checkQueue, id);

  useEffect(() => keepRegistered(id, on), [id, on]);

  useEffect(() => {
    void replanReminders();
  }, [today, queued, language]);

  // What arrives while the app is open shows on Home, and needs no notification later.
  useEffect(() => {
    if (AppState.currentState === 'active')
      changePreferences(id, { surfacedMessageId: latestMessageId });
  }, [id, latestMessageId]);

  useEffect(() => {
    void scheduleBackgroundRefresh();
    const stopListening = devicePush.onReceive(({ kind }) =>
      rootNavigation.navigate(kind === 'reminder' ? 'Check' : 'Inbox', undefined, { pop: true }),
    );
    return () => {
      stopListening();
      // After signing out or leaving the school, the new plan is empty.
      void replanReminders();
    };
  }, []);

  return null;
}
