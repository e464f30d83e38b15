import type { Message, Thread } from '@kikir/common';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { getQueryKey } from '../services/cache/queryKeys';
import { findMailboxThread } from '../services/chat/mailboxCache';
import { evictOlderMessages } from '../services/chat/messageCache';
import { removeFromOutbox } from '../services/chat/outbox';
import {
  buildTimeline,
  isDelivered,
  type TimelineItem,
} from '../services/chat/timeline';
import { type PagedQuery, usePagedQuery } from './api';
import { useUnsentMessages } from './outbox';
import { useAccount } from './services';

interface MessageResponses {
  ownEmoji: string | undefined;
  laughAtMessage: () => void;
  /** Sets the user's reaction, or removes it if it is `emoji` already. */
  toggleReaction: (emoji: string) => void;
}

/** Starts from the mailbox's copy, so that a thread opens without waiting. */
export function useThread(threadId: string): UseQueryResult<Thread> {
  const { api, queryClient } = useAccount();
  return useQuery({
    queryKey: getQueryKey('getThread', { threadId }),
    queryFn: () => api.call('getThread', { threadId }),
    initialData: () => findMailboxThread(queryClient, threadId),
    // No event reports an unfollow, which makes the thread read-only.
    staleTime: 0,
  });
}

/** Newest first. */
export function useMessages(threadId: string): PagedQuery<Message> {
  const { queryClient } = useAccount();
  useEffect(
    () => () => evictOlderMessages(queryClient, threadId),
    [queryClient, threadId],
  );
  return usePagedQuery('listMessages', { threadId });
}

/** Combines `messages` with the sends, laughs and reactions that have not reached the server. */
export function useTimeline(
  threadId: string,
  messages: readonly Message[],
  hasOlderMessages: boolean,
): TimelineItem[] {
  const { userId, queue, queryClient } = useAccount();
  const queuedWrites = useStore(queue.store, state => state.writes);
  const unsentMessages = useUnsentMessages(threadId);

  useEffect(() => {
    for (const message of unsentMessages) {
      if (message.status === 'failed' && isDelivered(message, messages)) {
        removeFromOutbox(queryClient, message.id);
      }
    }
  }, [queryClient, unsentMessages, messages]);

  return useMemo(
    () =>
      buildTimeline({
        userId,
        messages,
        hasOlderMessages,
        unsentMessages,
        queuedWrites,
      }),
    [userId, messages, hasOlderMessages, unsentMessages, queuedWrites],
  );
}

export function useMessageResponses(message: Message): MessageResponses {
  const { userId, queue } = useAccount();
  const messageId = message.id;
  const ownEmoji = message.reactions[userId];
  return {
    ownEmoji,
    laughAtMessage: () =>
      queue.enqueue({ route: 'laughAtMessage', input: { messageId } }),
    toggleReaction: emoji =>
      queue.enqueue({
        route: 'setReaction',
        input: { messageId, emoji: emoji === ownEmoji ? null : emoji },
      }),
  };
}
