// Stand-ins for the modules that need a phone, all backed by `device`.
import { webcrypto } from 'node:crypto';
import { vi } from 'vitest';
import { device, listen, type Scheduled } from './device';

vi.mock('react-native-mmkv', () => ({
  createMMKV() {
    const listeners = new Set<(key: string) => void>();
    const changed = (key: string) => listeners.forEach((listener) => listener(key));
    return {
      getString: (key: string) => device.storage.get(key),
      getAllKeys: () => [...device.storage.keys()],
      set(key: string, text: string) {
        device.storage.set(key, text);
        changed(key);
      },
      remove: (key: string) => device.storage.delete(key) && changed(key),
      addOnValueChangedListener: (listener: (key: string) => void) => listen(listeners, listener),
    };
  },
}));

vi.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItem: (key: string) => device.keychain.get(key) ?? null,
  setItem: (key: string, text: string) => void device.keychain.set(key, text),
}));

vi.mock('expo-notifications', () => {
  const permission = async () => ({
    status: device.permission,
    granted: device.permission === 'granted',
  });
  return {
    AndroidImportance: { HIGH: 6 },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    setNotificationHandler: () => undefined,
    setNotificationChannelAsync: async () => null,
    getPermissionsAsync: permission,
    requestPermissionsAsync() {
      device.timesAsked += 1;
      device.permission = device.willAllow ? 'granted' : 'denied';
      return permission();
    },
    async scheduleNotificationAsync(request: Scheduled) {
      if (request.trigger.date) device.scheduled.set(request.identifier, request);
      else device.presented.push(request);
    },
    getAllScheduledNotificationsAsync: async () => [...device.scheduled.values()],
    cancelScheduledNotificationAsync: async (id: string) => void device.scheduled.delete(id),
    dismissAllNotificationsAsync: async () => void device.presented.splice(0),
    getLastNotificationResponse: () => device.lastTap,
    clearLastNotificationResponse: () => void (device.lastTap = null),
    addNotificationResponseReceivedListener: (listener: () => void) =>
      listen(device.tapListeners, listener),
  };
});

vi.mock('expo-task-manager', () => ({
  defineTask: (name: string, task: () => Promise<unknown>) => device.tasks.set(name, task),
}));
vi.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1 },
  registerTaskAsync: async (name: string) => void device.registeredTasks.add(name),
}));
vi.mock('expo-network', () => ({
  addNetworkStateListener: (listener: () => void) => listen(device.networkListeners, listener),
}));
vi.mock('expo-crypto', () => ({
  getRandomValues: (bytes: Uint8Array) => webcrypto.getRandomValues(bytes),
}));
vi.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: device.language }],
  getCalendars: () => [{ timeZone: 'Asia/Seoul' }],
}));
vi.mock('expo-constants', () => ({
  default: { expoConfig: { version: '1.0.0', extra: { apiUrl: 'https://127.0.0.1' } } },
}));
vi.mock('expo-clipboard', () => ({ setStringAsync: vi.fn(async () => true) }));
vi.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  useCameraPermissions: () => [{ granted: true }, async () => ({ granted: true })],
}));
vi.mock('expo-blur', () => ({ BlurView: 'BlurView' }));
vi.mock('expo-linear-gradient', () => ({ LinearGradient: 'LinearGradient' }));
vi.mock('react-native-qrcode-svg', () => ({ default: 'QRCode' }));
vi.mock('react-native-draggable-flatlist', async () => ({
  default: (await import('react-native')).FlatList,
}));
