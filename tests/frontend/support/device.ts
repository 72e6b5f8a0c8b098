type Listener<Value> = (value: Value) => void;

export interface Scheduled {
  identifier: string;
  content: { title: string; body: string; data: any };
  trigger: { type?: string; date?: Date; channelId?: string };
}

const blank = () => ({
  storage: new Map<string, string>(),
  keychain: new Map<string, string>(),
  language: 'en',
  /** Android 13 starts at "denied", the harder case; iOS at "undetermined". */
  permission: 'denied' as 'granted' | 'denied',
  /** What the person answers when asked for permission. */
  willAllow: true,
  timesAsked: 0,
  scheduled: new Map<string, Scheduled>(),
  presented: [] as Scheduled[],
  lastTap: null as unknown,
  registeredTasks: new Set<string>(),
});

/** The state behind the native modules, which tests read and set. */
export const device = {
  ...blank(),
  tasks: new Map<string, () => Promise<unknown>>(),
  tapListeners: new Set<Listener<unknown>>(),
  networkListeners: new Set<Listener<{ isConnected: boolean }>>(),

  wipe() {
    Object.assign(device, blank());
  },
  tapNotification(request: Scheduled) {
    device.lastTap = { notification: { request } };
    device.tapListeners.forEach((listener) => listener(device.lastTap));
  },
  setConnected(isConnected: boolean) {
    device.networkListeners.forEach((listener) => listener({ isConnected }));
  },
  runBackgroundTask: () => Promise.all([...device.tasks.values()].map((task) => task())),
};

export function listen<Value>(listeners: Set<Listener<Value>>, listener: Listener<Value>) {
  listeners.add(listener);
  return { remove: () => void listeners.delete(listener) };
}
