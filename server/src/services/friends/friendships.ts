import type { Queryable } from '../../db/database';

/**
 * Creates the friendship of `userId` with each of `peerIds` where both follows
 * are accepted. The caller holds the relationship lock.
 */
export async function createMutualFriendships(
  transaction: Queryable,
  userId: string,
  peerIds: string[],
): Promise<void> {
  await transaction.execute(
    `INSERT INTO friendships (user_id, friend_id)
     SELECT directions.*
     FROM unnest($2::uuid[]) peer_id
     JOIN follows outgoing ON (outgoing.follower_id, outgoing.followee_id) = ($1, peer_id)
     JOIN follows incoming ON (incoming.follower_id, incoming.followee_id) = (peer_id, $1)
     CROSS JOIN LATERAL (VALUES ($1, peer_id), (peer_id, $1)) directions
     WHERE outgoing.state = 'accepted' AND incoming.state = 'accepted'
     ON CONFLICT DO NOTHING`,
    [userId, peerIds],
  );
}
