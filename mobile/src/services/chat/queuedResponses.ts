import type { Message } from '@kikir/common';
import type { Account } from '../account';
import { invalidateRoutes } from '../cache/queryKeys';
import type { WriteResult } from '../queue/offlineQueue';
import type { QueuedWrite } from '../queue/queuedWrite';
import { cacheLaugh, cacheReaction, replaceReaction } from './messageCache';

export function hasQueuedLaugh(
  message: Message,
  writes: readonly QueuedWrite[],
): boolean {
  return writes.some(
    ({ route, input }) =>
      route === 'laughAtMessage' && input.messageId === message.id,
  );
}

/** Returns `message` as it will be once the server has stored `writes`. */
export function applyQueuedReactions(
  message: Message,
  writes: readonly QueuedWrite[],
  userId: string,
): Message {
  return writes.reduce(
    (result, { route, input }) =>
      route === 'setReaction' && input.messageId === message.id
        ? replaceReaction(result, userId, input.emoji)
        : result,
    message,
  );
}

/** Caches only the field that the write changed, since an event may have outdated the rest of the response. */
export function cacheWriteResult(
  { queryClient, userId }: Account,
  result: WriteResult,
): void {
  if (result.status === 'refused') {
    if (result.error.code === 'not_friends') {
      void invalidateRoutes(queryClient, ['getThread']);
    }
    return;
  }
  const { route, input, output } = result.write;
  if (route === 'setReaction') {
    cacheReaction(queryClient, { ...input, threadId: output.threadId, userId });
  }
  if (route === 'laughAtMessage' && output.laughedAt !== null) {
    const { threadId, laughedAt } = output;
    cacheLaugh(queryClient, { ...input, threadId, laughedAt });
  }
}
