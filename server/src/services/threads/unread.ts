import type { UnreadEvent } from '@kikir/common';
import type { ServerContext } from '../../context';
import type { Queryable } from '../../db/database';
import { buildPeerVisibilitySql } from './visibleThreads';

/** The unread threads of user $1, without those of blocked and deleted users. */
const UNREAD_THREADS = `
  thread_members member
  WHERE member.user_id = $1 AND member.unread_count > 0
    AND ${buildPeerVisibilitySql('member.peer_id', '$1')}`;

export async function getUnreadTotal(
  database: Queryable,
  userId: string,
): Promise<number> {
  const { total } = await database.queryRequiredRow<{ total: number }>(
    `SELECT coalesce(sum(unread_count), 0) AS total FROM ${UNREAD_THREADS}`,
    [userId],
  );
  return total;
}

/** Sends the current counts to every device of `userId`. */
export async function publishUnread(
  { database, realtime }: ServerContext,
  userId: string,
  threadId: string,
): Promise<void> {
  const event = await database.queryRequiredRow<UnreadEvent>(
    `SELECT $2::uuid AS "threadId",
            coalesce(sum(unread_count) FILTER (WHERE thread_id = $2), 0) AS unread,
            coalesce(sum(unread_count), 0) AS "unreadTotal",
            (SELECT revision FROM unread_revisions WHERE user_id = $1) AS revision
     FROM ${UNREAD_THREADS}`,
    [userId, threadId],
  );
  realtime.emitToUser(userId, 'thread.unread', event);
}

/** Publishes counts that changed because a thread was hidden or shown, which no other write records. */
async function publishNewRevision(
  context: ServerContext,
  userId: string,
  threadId: string,
): Promise<void> {
  await context.database.execute(
    'UPDATE unread_revisions SET revision = revision + 1 WHERE user_id = $1',
    [userId],
  );
  await publishUnread(context, userId, threadId);
}

/** Call after `userId` has blocked or unblocked `peerId`. */
export async function publishUnreadForPair(
  context: ServerContext,
  userId: string,
  peerId: string,
): Promise<void> {
  const member = await context.database.queryRow<{ thread_id: string }>(
    `SELECT thread_id FROM thread_members
     WHERE user_id = $1 AND peer_id = $2 AND unread_count > 0`,
    [userId, peerId],
  );
  if (member) {
    await publishNewRevision(context, userId, member.thread_id);
  }
}

/** Call after the status of `userId` has become `deleting`. */
export async function publishUnreadToPeers(
  context: ServerContext,
  userId: string,
): Promise<void> {
  const members = await context.database.queryRows<{
    user_id: string;
    thread_id: string;
  }>(
    'SELECT user_id, thread_id FROM thread_members WHERE peer_id = $1 AND unread_count > 0',
    [userId],
  );
  for (const member of members) {
    await publishNewRevision(context, member.user_id, member.thread_id);
  }
}
