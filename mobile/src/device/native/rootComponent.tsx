import { useState, type ComponentType } from 'react';
import type { Device } from '../types';
import { createConnectivity } from './connectivity';
import { createCrashReporter } from './crashReporter';
import { imageCache } from './imageCache';
import { keyValueStore } from './keyValueStore';
import { createLocalNotifications } from './localNotifications';
import { photoPicker } from './photoPicker';
import { shareSheet } from './shareSheet';
import { createTokenStore } from './tokenStore';

interface RootProps {
  /** The KIKIR_SERVER_URL build setting, from MainActivity.kt or SceneDelegate.swift. */
  serverUrl: string;
}

/** Returns a component that renders `App` with the phone's device adapters. */
export function createRootComponent(
  App: ComponentType<RootProps & { device: Device }>,
): ComponentType<RootProps> {
  // These two install process-wide handlers, which cannot wait for a render.
  const crashReporter = createCrashReporter();
  const localNotifications = createLocalNotifications();

  return function Root({ serverUrl }) {
    const [device] = useState<Device>(() => ({
      connectivity: createConnectivity(serverUrl),
      tokenStore: createTokenStore(keyValueStore),
      keyValueStore,
      imageCache,
      photoPicker,
      localNotifications,
      shareSheet,
      crashReporter,
    }));
    return <App device={device} serverUrl={serverUrl} />;
  };
}
