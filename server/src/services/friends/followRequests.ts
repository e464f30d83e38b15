import type { Database, Queryable } from '../../db/database';
import { ApiError } from '../../errors';
import { createMutualFriendships } from './friendships';
import { getProfile } from './profiles';
import {
  lockRelationships,
  runRelationshipTransaction,
} from './relationshipLock';

async function acceptFollowers(
  transaction: Queryable,
  followeeId: string,
  followerIds: string[],
): Promise<void> {
  await transaction.execute(
    `UPDATE follows SET state = 'accepted', sequence = DEFAULT
     WHERE followee_id = $1 AND follower_id = ANY($2) AND state = 'requested'`,
    [followeeId, followerIds],
  );
  await createMutualFriendships(transaction, followeeId, followerIds);
}

/** Accepting an accepted follow changes nothing. */
export function acceptFollowRequest(
  database: Database,
  followeeId: string,
  followerId: string,
): Promise<void> {
  return runRelationshipTransaction(
    database,
    [followeeId, followerId],
    async transaction => {
      const follower = await getProfile(transaction, followeeId, followerId);
      if (!follower.followerState) {
        throw new ApiError(
          'not_found',
          `userId: there is no follow request from ${followerId}`,
        );
      }
      await acceptFollowers(transaction, followeeId, [followerId]);
    },
  );
}

export async function declineFollowRequest(
  database: Queryable,
  followeeId: string,
  followerId: string,
): Promise<void> {
  // A request is part of no friendship, so its row lock is enough.
  await database.execute(
    `DELETE FROM follows WHERE followee_id = $1 AND follower_id = $2 AND state = 'requested'`,
    [followeeId, followerId],
  );
}

/** Call in the transaction that makes the account of `followeeId` public. */
export async function acceptAllFollowRequests(
  transaction: Queryable,
  followeeId: string,
): Promise<void> {
  await lockRelationships(transaction, [followeeId]);
  // There can be more requesters than PostgreSQL has advisory locks. Row locks on the
  // requests in both directions serialize two requesters of each other who go public at once.
  const requests = await transaction.queryRows<{ follower_id: string }>(
    `SELECT follower_id FROM follows
     WHERE $1 IN (follower_id, followee_id) AND state = 'requested'
     ORDER BY follower_id, followee_id FOR NO KEY UPDATE`,
    [followeeId],
  );
  const followerIds = requests
    .map(request => request.follower_id)
    .filter(followerId => followerId !== followeeId);
  await acceptFollowers(transaction, followeeId, followerIds);
}
