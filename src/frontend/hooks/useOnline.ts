import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribe = (listener: () => void): (() => void) => onlineManager.subscribe(listener);

/** False from a request that got no answer until one that does. */
export const useOnline = (): boolean =>
  useSyncExternalStore(subscribe, () => onlineManager.isOnline());
