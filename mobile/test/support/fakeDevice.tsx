import { View } from 'react-native';
import type { Device, ImageViewProps } from '../../src/device/types';

/** Its test id is its URI. It never loads by itself: fire its `load` or `error` event. */
function ImageView({ uri, ...props }: ImageViewProps) {
  return (
    <View
      testID={uri}
      accessible={props.accessibilityLabel !== undefined}
      role="img"
      {...props}
    />
  );
}

/** A `Device` whose storage outlives the app, and whose other methods are Jest mocks. */
export function createFakeDevice() {
  const storedValues = new Map<string, string>();
  const connectivityListeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;

  const keyValueStore: Device['keyValueStore'] = {
    getItem: async key => storedValues.get(key) ?? null,
    setItem: async (key, value) => void storedValues.set(key, value),
    removeItem: async key => void storedValues.delete(key),
  };

  return {
    keyValueStore,
    tokenStore: {
      read: () => keyValueStore.getItem('credentials'),
      write: (value: string) => keyValueStore.setItem('credentials', value),
      clear: () => keyValueStore.removeItem('credentials'),
    },
    connectivity: {
      subscribe(listener: (isOnline: boolean) => void) {
        connectivityListeners.add(listener);
        listener(isOnline);
        return () => connectivityListeners.delete(listener);
      },
    },
    imageCache: {
      ImageView,
      prefetch: jest.fn(),
      clear: jest.fn().mockResolvedValue(undefined),
    },
    photoPicker: {
      pickPhoto: jest.fn().mockResolvedValue({ status: 'cancelled' }),
      openSystemSettings: jest.fn().mockResolvedValue(undefined),
    },
    localNotifications: {
      requestPermission: jest.fn().mockResolvedValue(undefined),
      show: jest.fn().mockResolvedValue(undefined),
      onPress: jest.fn(() => jest.fn()),
    },
    shareSheet: { share: jest.fn().mockResolvedValue(undefined) },
    crashReporter: { recordError: jest.fn() },

    storedValues,
    setOnline(value: boolean) {
      isOnline = value;
      connectivityListeners.forEach(listener => listener(value));
    },
  };
}
