import { ApiError } from '../../errors';
import type { MessageInThread } from './history';

/** The same error for a stranger, an unfollow and a block, so that it never reveals a block. */
export function createNotFriendsError(): ApiError {
  return new ApiError(
    'not_friends',
    'You can only message friends who follow you back.',
  );
}

/** Laughs and reactions need a friend or the curator as the peer; other threads are read-only. */
export function assertCanRespond(
  message: MessageInThread,
): asserts message is MessageInThread & { peer_id: string } {
  if (!message.can_send && !message.is_curator) {
    throw createNotFriendsError();
  }
}
