import type { Message, ParsedInput, ReactionEvent } from '@kikir/common';
import type { ServerContext } from '../../context';
import type { Queryable } from '../../db/database';
import { getMessageInThread } from './history';
import { toMessage } from './messageRow';
import { assertCanRespond } from './permissions';

/** Returns the number of changed rows, which is 0 for a repeat. */
function storeReaction(
  database: Queryable,
  { messageId, userId, emoji }: ReactionEvent,
): Promise<number> {
  if (emoji === null) {
    return database.execute(
      'DELETE FROM reactions WHERE message_id = $1 AND user_id = $2',
      [messageId, userId],
    );
  }
  return database.execute(
    `INSERT INTO reactions (message_id, user_id, emoji) VALUES ($1, $2, $3)
     ON CONFLICT (message_id, user_id) DO UPDATE SET emoji = $3 WHERE reactions.emoji <> $3`,
    [messageId, userId, emoji],
  );
}

/** Replaces the user's reaction to a message; a null `emoji` removes it. */
export async function setReaction(
  { database, realtime, settings }: ServerContext,
  userId: string,
  { messageId, emoji }: ParsedInput<'setReaction'>,
): Promise<Message> {
  const row = await getMessageInThread(database, userId, messageId);
  assertCanRespond(row);

  const memberIds = [userId, row.peer_id];
  const event = { messageId, threadId: row.thread_id, userId, emoji };
  await realtime.runWithResync(memberIds, async () => {
    if ((await storeReaction(database, event)) > 0) {
      memberIds.forEach(id => realtime.emitToUser(id, 'reaction.set', event));
    }
  });

  const message = toMessage(row, settings.publicUrl);
  if (emoji === null) {
    delete message.reactions[userId];
  } else {
    message.reactions[userId] = emoji;
  }
  return message;
}
