import type { LaughEvent, Message, ReactionEvent } from '@kikir/common';
import type { QueryClient } from '@tanstack/react-query';
import { getItems, mapPageItems } from '../cache/pages';
import { patchQuery } from '../cache/patchQuery';
import { getPagedQueryKey } from '../cache/queryKeys';

/** A null `emoji` removes the user's reaction. */
export function replaceReaction(
  message: Message,
  userId: string,
  emoji: string | null,
): Message {
  const reactions = { ...message.reactions };
  if (emoji === null) {
    delete reactions[userId];
  } else {
    reactions[userId] = emoji;
  }
  return { ...message, reactions };
}

function patchMessage(
  queryClient: QueryClient,
  { threadId, messageId }: LaughEvent | ReactionEvent,
  update: (message: Message) => Message,
): void {
  const queryKey = getPagedQueryKey('listMessages', { threadId });
  patchQuery(queryClient, queryKey, data =>
    mapPageItems(data, messages =>
      messages.map(message =>
        message.id === messageId ? update(message) : message,
      ),
    ),
  );
}

/** A message arrives as an event and as a response, in any order. The cached copy may be newer, so it stays. */
export function cacheMessage(queryClient: QueryClient, message: Message): void {
  const { threadId } = message;
  const queryKey = getPagedQueryKey('listMessages', { threadId });
  patchQuery(queryClient, queryKey, data => {
    if (getItems(data).some(({ id }) => id === message.id)) {
      return data;
    }
    return mapPageItems(data, (messages, pageIndex) =>
      pageIndex === 0
        ? [message, ...messages].sort(
            (first, second) => second.sequence - first.sequence,
          )
        : messages,
    );
  });
}

export function cacheLaugh(queryClient: QueryClient, event: LaughEvent): void {
  patchMessage(queryClient, event, message => ({
    ...message,
    laughedAt: event.laughedAt,
  }));
}

export function cacheReaction(
  queryClient: QueryClient,
  event: ReactionEvent,
): void {
  patchMessage(queryClient, event, message =>
    replaceReaction(message, event.userId, event.emoji),
  );
}

/** Keeps the newest page only, so that reopening the thread refetches one page. */
export function evictOlderMessages(
  queryClient: QueryClient,
  threadId: string,
): void {
  const queryKey = getPagedQueryKey('listMessages', { threadId });
  patchQuery(queryClient, queryKey, ({ pages, pageParams }) => ({
    pages: pages.slice(0, 1),
    pageParams: pageParams.slice(0, 1),
  }));
}
