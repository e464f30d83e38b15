import type { Page, RouteOutput } from '@kikir/common';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import {
  cacheUnreadTotal,
  getUnreadTotal,
  MAILBOX_QUERY_KEY,
} from '../chat/mailboxCache';
import { getItems, mapPageItems } from './pages';
import {
  getPagedQueryKey,
  getQueryKey,
  ME_QUERY_KEY,
  type PagedRouteName,
} from './queryKeys';

function removeListItems<Name extends PagedRouteName>(
  queryClient: QueryClient,
  name: Name,
  shouldRemove: (item: RouteOutput<Name>['items'][number]) => boolean,
): void {
  queryClient.setQueriesData<
    InfiniteData<Page<RouteOutput<Name>['items'][number]>>
  >(
    { queryKey: [name] },
    data =>
      data &&
      mapPageItems(data, items => items.filter(item => !shouldRemove(item))),
  );
}

function removeThread(queryClient: QueryClient, peerId: string): void {
  const mailbox = queryClient.getQueryData(MAILBOX_QUERY_KEY);
  const thread = getItems(mailbox).find(({ peer }) => peer?.id === peerId);
  if (!thread) {
    return;
  }
  const { id: threadId, unread } = thread;
  const [unreadCount = 0] = Object.values(unread);
  cacheUnreadTotal(queryClient, getUnreadTotal(queryClient) - unreadCount);
  removeListItems(queryClient, 'listThreads', ({ id }) => id === threadId);
  queryClient.removeQueries({
    queryKey: getQueryKey('getThread', { threadId }),
  });
  queryClient.removeQueries({
    queryKey: getPagedQueryKey('listMessages', { threadId }),
  });
}

/** Removes a blocked user from the cached reads, so that no screen depends on a refetch to hide them. */
export function removeCachedUser(
  queryClient: QueryClient,
  userId: string,
): void {
  removeThread(queryClient, userId);
  removeListItems(queryClient, 'listFriends', ({ id }) => id === userId);
  removeListItems(queryClient, 'searchUsers', ({ id }) => id === userId);
  removeListItems(
    queryClient,
    'listSavedLaughs',
    ({ uploaderId }) => uploaderId === userId,
  );
  queryClient.setQueryData(ME_QUERY_KEY, me =>
    me?.soulmateId === userId
      ? { ...me, soulmateId: null, soulmate: null }
      : me,
  );
}
