import type { RouteInput } from '@kikir/common';
import type { Account } from '../account';
import { invalidateRoutes } from '../queryKeys';
import { isRefusal } from '../requestError';
import { cacheMessagePreview } from './mailboxCache';
import { cacheMessage } from './messageCache';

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
  } catch (error) {
    if (isRefusal(error)) {
      // The recipient may no longer be a friend.
      void invalidateRoutes(queryClient, ['getThread', 'listFriends']);
    }
    throw error;
  }
}
