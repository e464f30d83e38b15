import { getLevel, type PublicProfile } from '@kikir/common';
import type { Queryable } from '../../db/database';
import { ApiError } from '../../errors';

export interface ProfileRow extends Omit<PublicProfile, 'level'> {
  laughsCaused: number;
}

/** The select list of a ProfileRow, as the user whose id is `$1` sees it. */
export const PROFILE_COLUMNS = `
  users.id, users.handle, users.display_name AS "displayName",
  users.is_private AS "isPrivate", users.laughs_caused AS "laughsCaused",
  (SELECT state FROM follows WHERE follower_id = $1 AND followee_id = users.id) AS "followState",
  (SELECT state FROM follows WHERE follower_id = users.id AND followee_id = $1) AS "followerState"`;

/** True for a `users` row that may appear in a list. */
export const IS_LISTED_SQL = `
  users.status = 'active' AND users.handle IS NOT NULL AND users.role <> 'curator'`;

/** True for a listed `users` row that has no block with the user whose id is `$1`. */
export const IS_VISIBLE_SQL = `${IS_LISTED_SQL}
  AND NOT EXISTS (SELECT FROM blocks WHERE blocker_id = $1 AND blocked_id = users.id)
  AND NOT EXISTS (SELECT FROM blocks WHERE blocker_id = users.id AND blocked_id = $1)`;

/** The same for a missing, inactive or blocking user, so that it never reveals a block. */
export function createUserNotFoundError(userId: string): ApiError {
  return new ApiError('not_found', `userId: no user has the id ${userId}`);
}

export function toPublicProfile(row: ProfileRow): PublicProfile {
  return {
    id: row.id,
    handle: row.handle,
    displayName: row.displayName,
    level: getLevel(row.laughsCaused),
    isPrivate: row.isPrivate,
    followState: row.followState,
    followerState: row.followerState,
  };
}

export async function getProfile(
  database: Queryable,
  viewerId: string,
  userId: string,
): Promise<PublicProfile> {
  const row = await database.queryRow<ProfileRow>(
    `SELECT ${PROFILE_COLUMNS} FROM users WHERE id = $2 AND ${IS_VISIBLE_SQL}`,
    [viewerId, userId],
  );
  if (!row) {
    throw createUserNotFoundError(userId);
  }
  return toPublicProfile(row);
}
