import { type ReactElement, useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './components/app/ErrorBoundary';
import type { Device } from './device/types';
import { AppServicesContext } from './hooks/services';
import { RootNavigator } from './navigation/RootNavigator';
import { createAppServices, startAppServices } from './services/appServices';
import { NETWORK_TRANSPORT, type Transport } from './services/transport';

/** Read once, when the app mounts. */
interface AppProps {
  device: Device;
  serverUrl: string;
  transport?: Transport;
}

export function App({
  device,
  serverUrl,
  transport = NETWORK_TRANSPORT,
}: AppProps): ReactElement {
  const [services] = useState(() =>
    createAppServices({ device, serverUrl, transport }),
  );
  useEffect(() => startAppServices(services), [services]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <AppServicesContext value={services}>
            <I18nextProvider i18n={services.i18n}>
              <ErrorBoundary crashReporter={device.crashReporter}>
                <RootNavigator />
              </ErrorBoundary>
            </I18nextProvider>
          </AppServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
