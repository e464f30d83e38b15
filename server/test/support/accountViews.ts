import { FRIEND_KINDS } from '@kikir/common';
import type { ApiClient } from '@kikir/dev/apiClient';

/** Returns everything that a user's screens display, apart from the deck, whose order is random. */
export async function readAccountViews({ call }: ApiClient) {
  const threads = await call('listThreads');
  return {
    threads,
    messages: await Promise.all(
      threads.items.map(({ id }) => call('listMessages', { threadId: id })),
    ),
    friends: await Promise.all(
      FRIEND_KINDS.map(kind => call('listFriends', { kind })),
    ),
    me: await call('getMe'),
    humour: await call('getHumour'),
    uploads: await call('listUploads'),
    savedLaughs: await call('listSavedLaughs'),
    unseenLaughs: await call('getUnseenLaughs'),
    blocks: await call('listBlocks'),
    mutes: await call('listMutes'),
  };
}
