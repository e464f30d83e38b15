import type { RouteName, SenderLaughEvent, UnreadEvent } from '@kikir/common';
import type { QueryClient } from '@tanstack/react-query';
import type { Account } from '../account';
import { patchQuery } from '../cache/patchQuery';
import { ME_QUERY_KEY } from '../cache/queryKeys';
import { refetchRoutes } from '../cache/refetchRoutes';
import {
  cacheLaughPreview,
  cacheMessagePreview,
  cacheThreadUnread,
  cacheUnreadTotal,
} from '../chat/mailboxCache';
import { cacheLaugh, cacheMessage, cacheReaction } from '../chat/messageCache';
import type { EventSocket } from '../transport';
import { observeReceivedLaughs } from './receivedLaughs';

/** The routes whose results a missed event leaves outdated. */
const LIVE_ROUTES: RouteName[] = [
  'getMe',
  'listThreads',
  'getThread',
  'listMessages',
];

function cacheScore(
  queryClient: QueryClient,
  { laughsCaused, level }: SenderLaughEvent,
): void {
  patchQuery(queryClient, ME_QUERY_KEY, user =>
    laughsCaused > user.laughsCaused ? { ...user, laughsCaused, level } : user,
  );
}

/** Returns a listener that ignores each count that a higher revision has already set. */
function createUnreadListener(account: Account): (event: UnreadEvent) => void {
  const revisionsByThreadId = new Map<string, number>();
  let totalRevision = 0;
  return event => {
    if (event.revision >= (revisionsByThreadId.get(event.threadId) ?? 0)) {
      revisionsByThreadId.set(event.threadId, event.revision);
      cacheThreadUnread(account, event);
    }
    if (event.revision >= totalRevision) {
      totalRevision = event.revision;
      cacheUnreadTotal(account.queryClient, event.unreadTotal);
    }
  };
}

/** Applies each event to the query cache, and refetches on each connection. */
export function syncCache(socket: EventSocket, account: Account): void {
  const { queryClient } = account;
  socket.on('connect', () => void refetchRoutes(queryClient, LIVE_ROUTES));
  socket.on('message.new', message => {
    cacheMessage(queryClient, message);
    cacheMessagePreview(account, message);
  });
  socket.on('message.laughed', event => cacheLaugh(queryClient, event));
  socket.on('reaction.set', event => cacheReaction(queryClient, event));
  socket.on('thread.unread', createUnreadListener(account));
  observeReceivedLaughs(socket, laugh => {
    cacheLaughPreview(queryClient, laugh);
    cacheScore(queryClient, laugh);
  });
}
