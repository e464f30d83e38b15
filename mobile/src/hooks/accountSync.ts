import { useEffect } from 'react';
import { ME_QUERY_KEY } from '../services/cache/queryKeys';
import { isRefusal } from '../services/requestError';
import { getDeviceTimezone } from '../services/timezone';
import { useMe } from './account';
import { useIsOnline } from './connectivity';
import { useAccount, useAppServices, useDevice } from './services';
import { useShowError } from './toasts';

/** Keeps the app in the account's language. */
export function useLanguageSync(): void {
  const { i18n } = useAppServices();
  const { language } = useMe();
  useEffect(() => {
    void i18n.changeLanguage(language);
  }, [i18n, language]);
}

/** Sends the phone's time zone, if it has changed, at launch and on each reconnection. */
export function useTimezoneSync(): void {
  const { api, queryClient } = useAccount();
  const { crashReporter } = useDevice();
  const isOnline = useIsOnline();
  useEffect(() => {
    const timezone = getDeviceTimezone();
    if (
      isOnline &&
      queryClient.getQueryData(ME_QUERY_KEY)?.timezone !== timezone
    ) {
      api.call('updateMe', { timezone }).then(
        user => queryClient.setQueryData(ME_QUERY_KEY, user),
        (error: unknown) =>
          isRefusal(error) && crashReporter.recordError(error),
      );
    }
  }, [api, queryClient, crashReporter, isOnline]);
}

/** Sends the writes left from an earlier launch, and shows the reason for each refused one. */
export function useQueueSync(): void {
  const { queue } = useAccount();
  const showError = useShowError();
  useEffect(() => {
    void queue.flush();
    return queue.onResult(result => {
      if (result.status === 'refused') {
        showError(result.error);
      }
    });
  }, [queue, showError]);
}
