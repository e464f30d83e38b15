import type { Device, PushGateway } from '@kikir/mobile/src/device/types';
import { createConnectivity } from './connectivity';
import { createImageCache } from './imageCache';
import { createLocalNotifications, showNotice } from './notifications';
import { createKeyValueStore, createTokenStore } from './phoneStorage';
import { photoPicker } from './photoPicker';

/** It has no token, so curator picks arrive through the mailbox when the app opens. */
const localPushGateway: PushGateway = {
  register: () => Promise.resolve(null),
  onReceive: () => () => undefined,
};

export function createBrowserDevice(phoneName: string): Device {
  const keyValueStore = createKeyValueStore(phoneName);
  return {
    keyValueStore,
    tokenStore: createTokenStore(keyValueStore),
    connectivity: createConnectivity(phoneName),
    imageCache: createImageCache(phoneName),
    photoPicker,
    localNotifications: createLocalNotifications(),
    shareSheet: {
      share: ({ message, url }) =>
        Promise.resolve(showNotice(`Share\n${message}\n${url}`)),
    },
    crashReporter: { recordError: error => console.error(error) },
    pushGateway: localPushGateway,
  };
}
