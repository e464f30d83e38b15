import type { Connectivity } from '@kikir/mobile/src/device/types';
import { getStorageKey, OFFLINE_KEY } from './phoneStorage';

export function isSwitchedOffline(phoneName: string): boolean {
  return localStorage.getItem(getStorageKey(phoneName, OFFLINE_KEY)) === 'true';
}

/** Combines the browser's connection with the dashboard's Offline switch. */
export function createConnectivity(phoneName: string): Connectivity {
  return {
    subscribe(listener) {
      const controller = new AbortController();
      const notifyListener = (): void =>
        listener(navigator.onLine && !isSwitchedOffline(phoneName));
      for (const eventType of ['online', 'offline', 'storage']) {
        window.addEventListener(eventType, notifyListener, {
          signal: controller.signal,
        });
      }
      notifyListener();
      return () => controller.abort();
    },
  };
}
