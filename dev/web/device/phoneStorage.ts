import type { KeyValueStore, TokenStore } from '@kikir/mobile/src/device/types';

/** The keys that the dashboard also writes. */
export const CREDENTIALS_KEY = 'credentials';
export const OFFLINE_KEY = 'offline';

/** Each phone has its own prefix in localStorage. */
export function getStorageKey(phoneName: string, key: string): string {
  return `kikir:${phoneName}:${key}`;
}

export function createKeyValueStore(phoneName: string): KeyValueStore {
  return {
    getItem: key =>
      Promise.resolve(localStorage.getItem(getStorageKey(phoneName, key))),
    setItem: (key, value) =>
      Promise.resolve(
        localStorage.setItem(getStorageKey(phoneName, key), value),
      ),
    removeItem: key =>
      Promise.resolve(localStorage.removeItem(getStorageKey(phoneName, key))),
  };
}

export function createTokenStore(keyValueStore: KeyValueStore): TokenStore {
  return {
    read: () => keyValueStore.getItem(CREDENTIALS_KEY),
    write: value => keyValueStore.setItem(CREDENTIALS_KEY, value),
    clear: () => keyValueStore.removeItem(CREDENTIALS_KEY),
  };
}
