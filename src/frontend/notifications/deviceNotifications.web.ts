import type { PushService } from '@/contract/push';

// A page with no service worker cannot notify once it is closed. In a browser, the Inbox is all.
export const canNotify = false;

export const devicePush: PushService = {
  register: async () => null,
  onReceive: () => () => undefined,
  send: async () => undefined,
};

export const prepareNotifications = (): void => undefined;
export const scheduleReminders = async (): Promise<void> => undefined;
export const dismissNotifications = async (): Promise<void> => undefined;
