import { useEffect } from 'react';
import { failInterruptedSends } from '../services/chat/outbox';
import { cacheWriteResult } from '../services/chat/queuedResponses';
import { startRealtime } from '../services/realtime/startRealtime';
import { useOpenThread } from './mailbox';
import {
  useNotificationPresses,
  usePushReception,
  usePushRegistration,
} from './notifications';
import { useMutualsPrefetch } from './send';
import { useAccount, useAppServices } from './services';

/** The part of the chat that runs on every screen: events, queued responses and notifications. */
export function useChatSync(): void {
  const services = useAppServices();
  const account = useAccount();
  const openThread = useOpenThread();

  useEffect(
    () => startRealtime(services, account, openThread),
    [services, account, openThread],
  );
  useEffect(
    () => account.queue.onResult(result => cacheWriteResult(account, result)),
    [account],
  );
  useEffect(() => failInterruptedSends(account.queryClient), [account]);
  useMutualsPrefetch();
  useNotificationPresses();
  usePushRegistration();
  usePushReception();
}
