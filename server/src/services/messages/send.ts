import type { Message } from '@kikir/common';
import type { ServerContext } from '../../context';
import { isConstraintViolation } from '../../db/constraints';
import type { Queryable } from '../../db/database';
import { ApiError } from '../../errors';
import { insertMessage, type MessageDraft, publishMessage } from './delivery';
import { getMessageInThread } from './history';
import { type MessageRow, toMessage } from './messageRow';
import { buildMemeVisibilitySql } from './visibleMemes';

/**
 * Throws if the draft's id, meme or parent cannot be used. A retry is recognized
 * first, so that it succeeds whatever has changed since the message was stored.
 */
async function checkDraft(
  database: Queryable,
  draft: MessageDraft,
): Promise<{ isRetry: boolean }> {
  const facts = await database.queryRequiredRow<{
    /** Null when no message has the draft's id. */
    is_same_message: boolean | null;
    is_meme_visible: boolean;
    is_parent_in_thread: boolean;
  }>(
    `WITH thread AS (SELECT thread_id FROM thread_members WHERE user_id = $1 AND peer_id = $2)
     SELECT (SELECT (sender_id, thread_id, meme_id, text) IS NOT DISTINCT FROM
                    ($1, (SELECT thread_id FROM thread), $4::uuid, $5::text)
             FROM messages WHERE id = $3) AS is_same_message,
            EXISTS (SELECT FROM memes WHERE id = $4 AND ${buildMemeVisibilitySql('$1')}) AS is_meme_visible,
            EXISTS (SELECT FROM messages JOIN thread USING (thread_id) WHERE id = $6) AS is_parent_in_thread`,
    [
      draft.senderId,
      draft.recipientId,
      draft.id,
      draft.memeId,
      draft.text,
      draft.replyToId,
    ],
  );
  if (facts.is_same_message) {
    return { isRetry: true };
  }
  if (facts.is_same_message === false) {
    throw new ApiError('id_conflict', `id: ${draft.id} names another message`);
  }
  if (draft.memeId && !facts.is_meme_visible) {
    throw new ApiError(
      'meme_unavailable',
      `memeId: ${draft.memeId} is not a live meme`,
    );
  }
  if (draft.replyToId && !facts.is_parent_in_thread) {
    throw new ApiError(
      'not_found',
      `replyToId: ${draft.replyToId} is not a message of this thread`,
    );
  }
  return { isRetry: false };
}

/** Returns the sender's copy of the message. */
async function deliverDraft(
  context: ServerContext,
  draft: MessageDraft,
): Promise<MessageRow> {
  const { database, realtime } = context;
  const { id, senderId, recipientId } = draft;
  const { isRetry } = await checkDraft(database, draft);
  if (isRetry) {
    return getMessageInThread(database, senderId, id);
  }
  const copies = await realtime.runWithResync(
    [senderId, recipientId],
    async () => {
      await insertMessage(database, draft);
      return publishMessage(context, draft);
    },
  );
  const sent = copies.find(copy => copy.viewer_id === senderId);
  if (!sent) {
    throw new ApiError('not_found', 'The caller has blocked the recipient');
  }
  return sent;
}

/** Idempotent: a retry returns the stored message and emits nothing. */
export async function sendMessage(
  context: ServerContext,
  draft: MessageDraft,
): Promise<Message> {
  const row = await deliverDraft(context, draft).catch((error: unknown) => {
    if (!isConstraintViolation(error, 'messages_pkey')) {
      throw error;
    }
    // A concurrent request stored this id after the check, which now finds it.
    return deliverDraft(context, draft);
  });
  return toMessage(row, context.settings.publicUrl);
}
