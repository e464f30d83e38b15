import { useCallback, useEffect } from 'react';
import { ME_QUERY_KEY } from '../services/cache/queryKeys';
import { refetchRoutes } from '../services/cache/refetchRoutes';
import { showBackgroundNotification } from '../services/realtime/backgroundNotifications';
import { RequestError } from '../services/requestError';
import { useIsOnline } from './connectivity';
import { useOpenThread } from './mailbox';
import { useAccount, useAppServices, useDevice } from './services';

/** Returns a stable function to call once the user has a reason to expect notifications. */
export function useRequestNotificationPermission(): () => void {
  const { device, i18n } = useAppServices();
  return useCallback(() => {
    device.localNotifications
      .requestPermission(i18n.t('chat.notificationChannel'))
      .catch((error: unknown) => device.crashReporter.recordError(error));
  }, [device, i18n]);
}

/** Opens the thread of a pressed notification. */
export function useNotificationPresses(): void {
  const { localNotifications } = useDevice();
  const openThread = useOpenThread();
  useEffect(
    () => localNotifications.onPress(openThread),
    [localNotifications, openThread],
  );
}

/** Sends the push token, if it has changed, at launch and on each reconnection. */
export function usePushRegistration(): void {
  const { pushGateway, crashReporter } = useDevice();
  const { api, queryClient } = useAccount();
  const isOnline = useIsOnline();

  useEffect(() => {
    async function registerPushToken(): Promise<void> {
      const pushToken = await pushGateway?.register();
      const storedToken = queryClient.getQueryData(ME_QUERY_KEY)?.pushToken;
      if (pushToken && pushToken !== storedToken) {
        const user = await api.call('updateMe', { pushToken });
        queryClient.setQueryData(ME_QUERY_KEY, user);
      }
    }

    if (isOnline) {
      registerPushToken().catch((error: unknown) => {
        if (!(error instanceof RequestError)) {
          crashReporter.recordError(error);
        }
      });
    }
  }, [pushGateway, crashReporter, api, queryClient, isOnline]);
}

export function usePushReception(): void {
  const device = useDevice();
  const { queryClient } = useAccount();
  useEffect(
    () =>
      device.pushGateway?.onReceive(notification => {
        showBackgroundNotification(device, notification);
        void refetchRoutes(queryClient, ['listThreads', 'listMessages']);
      }),
    [device, queryClient],
  );
}
