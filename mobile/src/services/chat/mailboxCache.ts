import type { LaughEvent, Message, Thread, UnreadEvent } from '@kikir/common';
import type { QueryClient } from '@tanstack/react-query';
import type { Account } from '../account';
import { getItems, mapPageItems } from '../cache/pages';
import { patchQuery } from '../cache/patchQuery';
import { getPagedQueryKey, getQueryKey } from '../cache/queryKeys';
import { refetchRoutes } from '../cache/refetchRoutes';

export const MAILBOX_QUERY_KEY = getPagedQueryKey('listThreads', {});

export function findMailboxThread(
  queryClient: QueryClient,
  threadId: string,
): Thread | undefined {
  const threads = getItems(queryClient.getQueryData(MAILBOX_QUERY_KEY));
  return threads.find(thread => thread.id === threadId);
}

export function getUnreadTotal(queryClient: QueryClient): number {
  return (
    queryClient.getQueryData(MAILBOX_QUERY_KEY)?.pages[0]?.unreadTotal ?? 0
  );
}

/** Moves the thread to the top of the mailbox, unless its cached preview is later. */
function cachePreview(
  queryClient: QueryClient,
  threadId: string,
  preview: Thread['preview'],
): void {
  if (!findMailboxThread(queryClient, threadId)) {
    void refetchRoutes(queryClient, ['listThreads']);
    return;
  }
  patchQuery(queryClient, MAILBOX_QUERY_KEY, data => {
    const thread = getItems(data).find(({ id }) => id === threadId);
    if (!thread || Date.parse(thread.preview.at) > Date.parse(preview.at)) {
      return data;
    }
    return mapPageItems(data, (threads, pageIndex) => {
      const otherThreads = threads.filter(({ id }) => id !== threadId);
      return pageIndex === 0
        ? [{ ...thread, preview }, ...otherThreads]
        : otherThreads;
    });
  });
}

export function cacheMessagePreview(
  { queryClient, userId }: Account,
  { threadId, kind, senderId, text, createdAt }: Message,
): void {
  cachePreview(queryClient, threadId, {
    kind,
    isOwn: senderId === userId,
    text,
    at: createdAt,
  });
}

export function cacheLaughPreview(
  queryClient: QueryClient,
  { threadId, laughedAt }: LaughEvent,
): void {
  cachePreview(queryClient, threadId, {
    kind: 'laugh',
    isOwn: false,
    text: null,
    at: laughedAt,
  });
}

export function cacheThreadUnread(
  { queryClient, userId }: Account,
  { threadId, unread }: UnreadEvent,
): void {
  const updateThread = (thread: Thread): Thread =>
    thread.id === threadId
      ? { ...thread, unread: { [userId]: unread } }
      : thread;
  patchQuery(queryClient, getQueryKey('getThread', { threadId }), updateThread);
  patchQuery(queryClient, MAILBOX_QUERY_KEY, data =>
    mapPageItems(data, threads => threads.map(updateThread)),
  );
}

export function cacheUnreadTotal(
  queryClient: QueryClient,
  unreadTotal: number,
): void {
  patchQuery(queryClient, MAILBOX_QUERY_KEY, data => ({
    ...data,
    pages: data.pages.map(page => ({ ...page, unreadTotal })),
  }));
}
