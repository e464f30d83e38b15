import type { Thread } from '@kikir/common';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import { getUnreadTotal } from '../services/chat/mailboxCache';
import { type PagedQuery, usePagedQuery } from './api';
import { useAccount } from './services';

export function useThreads(): PagedQuery<Thread> {
  return usePagedQuery('listThreads', {});
}

export function useUnreadCount(thread: Thread): number {
  return thread.unread[useAccount().userId] ?? 0;
}

export function useUnreadTotal(): number {
  const { queryClient } = useAccount();
  // This keeps the mailbox loaded, but exposes only its threads.
  useThreads();
  const subscribeToCache = useCallback(
    (listener: () => void) => queryClient.getQueryCache().subscribe(listener),
    [queryClient],
  );
  return useSyncExternalStore(subscribeToCache, () =>
    getUnreadTotal(queryClient),
  );
}

/** Returns a stable function that opens a thread from any screen. */
export function useOpenThread(): (threadId: string) => void {
  const navigation = useNavigation();
  return useCallback(
    threadId => navigation.navigate('Thread', { threadId }, { pop: true }),
    [navigation],
  );
}
