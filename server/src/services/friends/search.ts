import type { Page, ParsedInput, PublicProfile } from '@kikir/common';
import type { Queryable } from '../../db/database';
import { type CursorRow, DEFAULT_PAGE_SIZE, toPage } from '../../db/pagination';
import {
  IS_VISIBLE_SQL,
  PROFILE_COLUMNS,
  type ProfileRow,
  toPublicProfile,
} from './profiles';

/** Returns the other users whose handle starts with `q`, in handle order. */
export async function searchUsers(
  database: Queryable,
  viewerId: string,
  { q: prefix, cursor = '' }: ParsedInput<'searchUsers'>,
): Promise<Page<PublicProfile>> {
  if (prefix === '') {
    return { items: [], next: null };
  }
  // Unlike LIKE, a range uses the index in a prepared statement. '~' sorts after every handle character.
  const rows = await database.queryRows<ProfileRow & CursorRow>(
    `SELECT ${PROFILE_COLUMNS}, handle AS cursor
     FROM users
     WHERE handle >= $2 AND handle < $2 || '~' AND handle > $3
       AND id <> $1 AND ${IS_VISIBLE_SQL}
     ORDER BY handle LIMIT ${DEFAULT_PAGE_SIZE + 1}`,
    [viewerId, prefix, cursor],
  );
  return toPage(rows, toPublicProfile);
}
