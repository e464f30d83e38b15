import { useCallback } from 'react';
import { useAppServices } from './services';

/** Returns a stable function to call once the user has a reason to expect notifications. */
export function useRequestNotificationPermission(): () => void {
  const { device, i18n } = useAppServices();
  return useCallback(() => {
    device.localNotifications
      .requestPermission(i18n.t('chat.notificationChannel'))
      .catch((error: unknown) => device.crashReporter.recordError(error));
  }, [device, i18n]);
}
