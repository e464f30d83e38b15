import type {
  FriendKind,
  Page,
  ParsedInput,
  PublicProfile,
} from '@kikir/common';
import type { Queryable } from '../../db/database';
import {
  type CursorRow,
  DEFAULT_PAGE_SIZE,
  getUpperBound,
  toPage,
} from '../../db/pagination';
import {
  IS_LISTED_SQL,
  PROFILE_COLUMNS,
  type ProfileRow,
  toPublicProfile,
} from './profiles';

/** Each selects the user id and the sort key of the entries in the list of user `$1`. */
const ENTRIES_SQL_BY_KIND: Record<FriendKind, string> = {
  mutuals: 'SELECT friend_id, sequence FROM friendships WHERE user_id = $1',
  followers: `SELECT follower_id, sequence FROM follows WHERE followee_id = $1 AND state = 'accepted'`,
  following: `SELECT followee_id, sequence FROM follows WHERE follower_id = $1 AND state = 'accepted'`,
  requests: `SELECT follower_id, sequence FROM follows WHERE followee_id = $1 AND state = 'requested'`,
};

export async function listFriends(
  database: Queryable,
  userId: string,
  { kind, cursor }: ParsedInput<'listFriends'>,
): Promise<Page<PublicProfile>> {
  const rows = await database.queryRows<ProfileRow & CursorRow>(
    `SELECT ${PROFILE_COLUMNS}, entries.sequence AS cursor
     FROM (${ENTRIES_SQL_BY_KIND[kind]}) entries (user_id, sequence)
     JOIN users ON users.id = entries.user_id
     WHERE entries.sequence < $2 AND ${IS_LISTED_SQL}
     ORDER BY entries.sequence DESC LIMIT ${DEFAULT_PAGE_SIZE + 1}`,
    [userId, getUpperBound(cursor)],
  );
  return toPage(rows, toPublicProfile);
}
