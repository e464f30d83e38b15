import { ROUTES } from '@kikir/common';
import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { Connectivity } from '../types';

/** Reports online while the health check of the server at `serverUrl` succeeds. */
export function createConnectivity(serverUrl: string): Connectivity {
  NetInfo.configure({
    // The default is a Google address.
    reachabilityUrl: serverUrl + ROUTES.getHealth.path,
    reachabilityTest: response => Promise.resolve(response.ok),
    useNativeReachability: false,
  });

  return {
    subscribe(listener) {
      let wasOnline: boolean | undefined;
      const unsubscribe = NetInfo.addEventListener(state => {
        // Not a boolean until the first probe of a new connection completes.
        const isOnline = state.isInternetReachable;
        if (typeof isOnline === 'boolean' && isOnline !== wasOnline) {
          wasOnline = isOnline;
          listener(isOnline);
        }
      });

      // iOS delivers no network events to a suspended app.
      const appStateSubscription = AppState.addEventListener(
        'change',
        state => {
          if (state === 'active') {
            void NetInfo.refresh();
          }
        },
      );

      return () => {
        unsubscribe();
        appStateSubscription.remove();
      };
    },
  };
}
