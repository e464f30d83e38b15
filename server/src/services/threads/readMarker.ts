import type { ParsedInput } from '@kikir/common';
import type { ServerContext } from '../../context';
import type { Queryable } from '../../db/database';
import { ApiError } from '../../errors';
import { getMessageInThread } from '../messages/history';
import type { MessageRow } from '../messages/messageRow';
import { publishUnread } from './unread';

/**
 * Returns whether the unread count may have changed. It subtracts instead of
 * recounting, because a recount would miss a message that commits meanwhile.
 */
async function advanceReadMarker(
  database: Queryable,
  userId: string,
  message: MessageRow,
): Promise<boolean> {
  const rowCount = await database.execute(
    `WITH advanced AS (
       UPDATE thread_members member
       SET read_sequence = $3,
           unread_count = unread_count - (
             SELECT count(*) FROM messages
             WHERE thread_id = $2 AND sender_id <> $1
               AND sequence > member.read_sequence AND sequence <= $3
           )
       WHERE user_id = $1 AND thread_id = $2 AND read_sequence < $3
       RETURNING user_id
     )
     UPDATE unread_revisions SET revision = revision + 1
     WHERE user_id = (SELECT user_id FROM advanced)`,
    [userId, message.thread_id, message.sequence],
  );
  return rowCount > 0;
}

/** Moves the user's read marker forward to `messageId`, never back. */
export async function markThreadRead(
  context: ServerContext,
  userId: string,
  { threadId, messageId }: ParsedInput<'markThreadRead'>,
): Promise<void> {
  const { database, realtime } = context;
  const message = await getMessageInThread(database, userId, messageId);
  if (message.thread_id !== threadId) {
    throw new ApiError(
      'not_found',
      `Thread ${threadId} has no message ${messageId}`,
    );
  }
  await realtime.runWithResync([userId], async () => {
    if (await advanceReadMarker(database, userId, message)) {
      await publishUnread(context, userId, threadId);
    }
  });
}
