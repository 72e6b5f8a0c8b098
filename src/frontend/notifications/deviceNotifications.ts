import * as Notifications from 'expo-notifications';
import type { PushPayload, PushService } from '@/contract/push';
import type { Reminder } from '@/domain/reminders';
import { i18n } from '@/frontend/i18n';
import { readStored, writeStored } from '@/frontend/services/deviceStorage';
import { newId } from '@/frontend/services/newId';

export const canNotify: boolean = true;

const channelId = 'school';
const ASKED_KEY = 'permissionAsked';
const INSTALLATION_KEY = 'pushToken';

export function prepareNotifications(): void {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });
}

function contentOf(payload: PushPayload): Notifications.NotificationContentInput {
  if (payload.kind === 'reminder')
    return { title: i18n.t('reminders.title'), body: i18n.t('reminders.body'), data: payload };
  const title = payload.title ?? i18n.t(`reminders.new.${payload.kind}`);
  return { title, body: payload.body, data: payload };
}

// With no vendor there is no address to deliver to, so the token only names this installation.
function localToken(): string {
  const token = readStored<string>(INSTALLATION_KEY) ?? `local:${newId()}`;
  writeStored(INSTALLATION_KEY, token);
  return token;
}

/** The local `PushService`: it can reach this device only. */
export const devicePush: PushService = {
  async register() {
    // Android asks for permission only once a channel exists.
    await Notifications.setNotificationChannelAsync(channelId, {
      name: i18n.t('reminders.channel'),
      importance: Notifications.AndroidImportance.HIGH,
    });
    // Remembered here, because Android 13 reports "denied" even before it has ever asked.
    const askedBefore = readStored<boolean>(ASKED_KEY);
    writeStored(ASKED_KEY, true);
    const { granted } = await (askedBefore
      ? Notifications.getPermissionsAsync()
      : Notifications.requestPermissionsAsync());
    return granted ? localToken() : null;
  },

  onReceive(listener) {
    const open = ({ notification }: Notifications.NotificationResponse): void => {
      Notifications.clearLastNotificationResponse();
      listener(notification.request.content.data as PushPayload);
    };
    const launchedBy = Notifications.getLastNotificationResponse();
    if (launchedBy) open(launchedBy);
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },

  async send(_audience, payload) {
    await Notifications.scheduleNotificationAsync({
      content: contentOf(payload),
      trigger: { channelId },
    });
  },
};

/** Leaves no reminders scheduled but these. One for the same date replaces the earlier one. */
export async function scheduleReminders(reminders: Reminder[]): Promise<void> {
  const wanted = new Map(reminders.map((reminder) => [`reminder.${reminder.date}`, reminder]));
  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync())
    if (!wanted.has(identifier)) await Notifications.cancelScheduledNotificationAsync(identifier);
  for (const [identifier, { date, at }] of wanted) {
    // Left as it is: either it has rung, or Android is holding it back and will ring it late.
    if (at.getTime() <= Date.now()) continue;
    await Notifications.scheduleNotificationAsync({
      identifier,
      content: contentOf({ kind: 'reminder', date }),
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId },
    });
  }
}

export const dismissNotifications = (): Promise<void> =>
  Notifications.dismissAllNotificationsAsync();
