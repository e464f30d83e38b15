import { getLevel, type Message, type UserSummary } from '@kikir/common';
import type { ServerContext } from '../../context';
import { isConstraintViolation } from '../../db/constraints';
import type { Queryable } from '../../db/database';
import { ApiError } from '../../errors';
import { buildUserSummarySql } from '../account/users';
import { buildImageUrl, type MemeRow } from '../memes/memeRow';
import { getMessageInThread } from '../messages/history';
import { toMessage } from '../messages/messageRow';
import { assertCanRespond } from '../messages/permissions';
import { PUSH_BODIES, type PushTarget, sendPush } from '../messages/push';
import { buildVisibleMemeSql } from '../messages/visibleMemes';

/** A new laugh as the message's sender sees it. */
interface LaughRow extends PushTarget {
  sequence: number;
  laughed_at: string;
  is_scored: boolean;
  laughs_caused: number;
  recipient: UserSummary;
  meme: MemeRow | null;
}

/**
 * Stores the laugh and its score, or returns undefined if the message has one.
 * Neither the curator nor a laugh at the recipient's own upload scores.
 */
async function insertLaugh(
  database: Queryable,
  recipientId: string,
  messageId: string,
): Promise<LaughRow | undefined> {
  try {
    // The score comes first, because its row lock orders the sender's laughs.
    return await database.queryRow<LaughRow>(
      `WITH message AS (
         SELECT messages.thread_id, messages.sender_id, messages.meme_id,
                users.role <> 'curator' AND memes.uploader_id IS DISTINCT FROM $1 AS is_scored
         FROM messages
         JOIN users ON users.id = messages.sender_id
         LEFT JOIN memes ON memes.id = messages.meme_id
         WHERE messages.id = $2
       ), score AS (
         UPDATE users SET laughs_caused = laughs_caused + message.is_scored::int
         FROM message WHERE users.id = message.sender_id
         RETURNING message.*, laughs_caused, push_token, language
       ), laugh AS (
         INSERT INTO message_laughs (recipient_id, message_id, sender_id, meme_id, is_scored)
         SELECT $1, $2, sender_id, meme_id, is_scored FROM score
         RETURNING sequence, laughed_at
       ), preview AS (
         UPDATE thread_members member
         SET activity_sequence = laugh.sequence, peer_laughed_at = laugh.laughed_at
         FROM score, laugh
         WHERE member.thread_id = score.thread_id AND member.user_id = score.sender_id
           AND member.activity_sequence < laugh.sequence
       )
       SELECT sequence, laughed_at, is_scored, laughs_caused, push_token, language,
              (SELECT ${buildUserSummarySql('users')} FROM users WHERE id = $1) AS recipient,
              ${buildVisibleMemeSql('score.meme_id', 'score.sender_id')} AS meme
       FROM score, laugh`,
      [recipientId, messageId],
    );
  } catch (error) {
    // The violation has rolled back the score too.
    if (isConstraintViolation(error, 'message_laughs_message_id_key')) {
      return undefined;
    }
    throw error;
  }
}

function publishLaugh(
  context: ServerContext,
  { id: messageId, threadId, senderId }: Message,
  laugh: LaughRow,
): void {
  const event = { messageId, threadId, laughedAt: laugh.laughed_at };
  context.realtime.emitToUser(senderId, 'message.laughed', {
    ...event,
    sequence: laugh.sequence,
    recipient: laugh.recipient,
    imageUrl:
      laugh.meme && buildImageUrl(laugh.meme, context.settings.publicUrl),
    isScored: laugh.is_scored,
    laughsCaused: laugh.laughs_caused,
    level: getLevel(laugh.laughs_caused),
  });
  context.realtime.emitToUser(laugh.recipient.id, 'message.laughed', event);
  void sendPush(context, laugh.push_token, {
    threadId,
    title: laugh.recipient.displayName,
    body: PUSH_BODIES.laugh[laugh.language],
  });
}

/** Idempotent: a repeat returns the message and changes nothing. */
export async function laughAtMessage(
  context: ServerContext,
  userId: string,
  messageId: string,
): Promise<Message> {
  const { database, realtime, settings } = context;
  const row = await getMessageInThread(database, userId, messageId);
  const message = toMessage(row, settings.publicUrl);
  if (message.senderId === userId || message.kind !== 'meme') {
    throw new ApiError(
      'cannot_laugh',
      'Only the recipient of a meme message can laugh at it',
    );
  }
  if (message.laughedAt) {
    return message;
  }
  assertCanRespond(row);

  const laugh = await realtime.runWithResync([message.senderId, userId], () =>
    insertLaugh(database, userId, messageId),
  );
  if (!laugh) {
    // A concurrent request stored the laugh first, which makes this one a repeat.
    return laughAtMessage(context, userId, messageId);
  }
  publishLaugh(context, message, laugh);
  return { ...message, laughedAt: laugh.laughed_at };
}
