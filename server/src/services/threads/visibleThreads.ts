import { buildUserSummarySql } from '../account/users';

/**
 * A FROM item named `thread`, with one row for each thread and each `viewer_id`
 * who may see it. A block hides the thread from the blocker only. A peer whose
 * status is `deleting` is null, as after the purge.
 */
export const VISIBLE_THREADS = `(
  SELECT member.thread_id AS id, member.user_id AS viewer_id, member.activity_sequence,
         peer.id AS peer_id,
         CASE WHEN peer.id IS NOT NULL THEN ${buildUserSummarySql('peer')} END AS peer,
         CASE WHEN peer.id IS NOT NULL THEN member.peer_laughed_at END AS peer_laughed_at,
         CASE WHEN peer.id IS NOT NULL THEN member.unread_count ELSE 0 END AS unread_count,
         (peer.role = 'curator') IS TRUE AS is_curator,
         (SELECT peer.status = 'active' FROM friendships
          WHERE user_id = member.user_id AND friend_id = peer.id) IS TRUE AS can_send
  FROM thread_members member
  LEFT JOIN users peer ON peer.id = member.peer_id AND peer.status <> 'deleting'
  WHERE NOT EXISTS (
    SELECT FROM blocks WHERE blocker_id = member.user_id AND blocked_id = member.peer_id
  )
) thread`;

/** Returns a SQL condition: the viewer of `thread` may see the `messages` row named `alias`. */
export function buildMessageVisibilitySql(alias: string): string {
  return `${alias}.thread_id = thread.id
    AND (thread.peer_id IS NOT NULL OR ${alias}.sender_id = thread.viewer_id)`;
}

/**
 * Returns a SQL condition: the peer is neither deleted nor blocked by the viewer.
 * Unlike VISIBLE_THREADS it reads no row per peer, so it suits totals over many threads.
 */
export function buildPeerVisibilitySql(
  peerIdSql: string,
  viewerIdSql: string,
): string {
  return `${peerIdSql} IS NOT NULL
    AND NOT EXISTS (SELECT FROM users WHERE id = ${peerIdSql} AND status = 'deleting')
    AND NOT EXISTS (SELECT FROM blocks WHERE blocker_id = ${viewerIdSql} AND blocked_id = ${peerIdSql})`;
}
