import type { FollowState } from '@kikir/common';
import type { Database } from '../../db/database';
import { ApiError } from '../../errors';
import { createMutualFriendships } from './friendships';
import { getProfile } from './profiles';
import { runRelationshipTransaction } from './relationshipLock';

/** Follows a public account or sends a private one a request. A repeat returns the current state. */
export async function followUser(
  database: Database,
  followerId: string,
  followeeId: string,
): Promise<FollowState> {
  if (followerId === followeeId) {
    throw new ApiError('invalid_input', "userId: must not be the caller's id");
  }
  return runRelationshipTransaction(
    database,
    [followerId, followeeId],
    async transaction => {
      const followee = await getProfile(transaction, followerId, followeeId);
      if (followee.followState) {
        return followee.followState;
      }
      const state = followee.isPrivate ? 'requested' : 'accepted';
      await transaction.execute(
        'INSERT INTO follows (follower_id, followee_id, state) VALUES ($1, $2, $3)',
        [followerId, followeeId, state],
      );
      await createMutualFriendships(transaction, followerId, [followeeId]);
      return state;
    },
  );
}

/** Removes a follow or a request. The friendship and its soulmates cascade. */
export async function unfollowUser(
  database: Database,
  followerId: string,
  followeeId: string,
): Promise<void> {
  await runRelationshipTransaction(
    database,
    [followerId, followeeId],
    transaction =>
      transaction.execute(
        'DELETE FROM follows WHERE follower_id = $1 AND followee_id = $2',
        [followerId, followeeId],
      ),
  );
}
