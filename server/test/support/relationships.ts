import type { FriendKind } from '@kikir/common';
import { listAllItems } from './paging';
import type { TestUser } from './users';

export async function listFriendIds(user: TestUser, kind: FriendKind) {
  const profiles = await listAllItems(user, 'listFriends', { kind });
  return profiles.map(profile => profile.id);
}
