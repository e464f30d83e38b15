import type { RouteInput } from '@kikir/common';
import type { QueryClient } from '@tanstack/react-query';
import type { Account } from '../account';
import { getItems } from '../cache/pages';
import { getPagedQueryKey, invalidateRoutes } from '../cache/queryKeys';
import { isRefusal } from '../requestError';
import { cacheMessagePreview } from './mailboxCache';
import { cacheMessage } from './messageCache';

/** The latest recipient leads the Send sheet. Refetching now keeps its rows from moving after it opens. */
function refreshRecipientOrder(
  queryClient: QueryClient,
  recipientId: string,
): void {
  const queryKey = getPagedQueryKey('listFriends', { kind: 'mutuals' });
  if (getItems(queryClient.getQueryData(queryKey))[0]?.id !== recipientId) {
    void queryClient.invalidateQueries({ queryKey });
  }
}

/** Safe to repeat with the same `input`. */
export async function sendMessage(
  account: Account,
  input: RouteInput<'sendMessage'>,
): Promise<void> {
  const { api, queryClient } = account;
  try {
    const message = await api.call('sendMessage', input);
    cacheMessage(queryClient, message);
    cacheMessagePreview(account, message);
    refreshRecipientOrder(queryClient, input.recipientId);
  } catch (error) {
    if (isRefusal(error)) {
      // The recipient may no longer be a friend.
      void invalidateRoutes(queryClient, ['getThread', 'listFriends']);
    }
    throw error;
  }
}
