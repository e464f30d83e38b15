import type { Message, UserSummary } from '@kikir/common';
import type { ServerContext } from '../../context';
import type { Queryable } from '../../db/database';
import { publishUnread } from '../threads/unread';
import {
  MESSAGE_COLUMNS,
  type MessageRow,
  toMessage,
  VISIBLE_MESSAGES,
} from './messageRow';
import { createNotFriendsError } from './permissions';
import { PUSH_BODIES, type PushTarget, sendPush } from './push';

export interface MessageDraft {
  id: string;
  senderId: string;
  recipientId: string;
  kind: Message['kind'];
  memeId?: string | null;
  text?: string | null;
  replyToId?: string | null;
}

/** One member's copy of a message. */
interface MessageCopy extends MessageRow, PushTarget {
  viewer_id: string;
  peer: UserSummary | null;
  is_curator: boolean;
}

/**
 * Stores a message from a friend or the curator, or throws `not_friends`.
 *
 * Each step reads the one before it, which fixes the lock order. The lock on
 * the friendship makes a concurrent block wait, or refuses the send if the block
 * came first. The no-op update locks the thread, which serializes its messages.
 */
export async function insertMessage(
  database: Queryable,
  draft: MessageDraft,
): Promise<void> {
  const rowCount = await database.execute(
    `WITH friendship AS (
       UPDATE friendships SET sequence = nextval('event_sequence')
       WHERE user_id = $1 AND friend_id = $2
         AND EXISTS (SELECT FROM users WHERE id = $2 AND status = 'active')
       RETURNING user_id
     ), curator AS (
       SELECT id FROM users WHERE role = 'curator'
     ), thread AS (
       INSERT INTO threads (low_user_id, high_user_id)
       SELECT least($1, $2), greatest($1, $2)
       WHERE EXISTS (SELECT FROM friendship) OR $1 = (SELECT id FROM curator)
       ON CONFLICT (low_user_id, high_user_id) DO UPDATE SET low_user_id = excluded.low_user_id
       RETURNING id
     ), message AS (
       INSERT INTO messages (thread_id, sender_id, id, kind, meme_id, text, reply_to_id, is_reply)
       SELECT id, $1, $3, $4, $5, $6, $7::uuid, $7 IS NOT NULL FROM thread
       RETURNING thread_id, sequence
     ), members AS (
       INSERT INTO thread_members (thread_id, activity_sequence, user_id, peer_id, unread_count)
       SELECT message.*, member.*
       FROM message, (VALUES ($1, $2, 0), ($2, $1, 1)) member (user_id, peer_id, unread_count)
       WHERE member.user_id <> (SELECT id FROM curator)
       ON CONFLICT (thread_id, user_id) DO UPDATE
       SET activity_sequence = excluded.activity_sequence,
           peer_laughed_at = NULL,
           unread_count = thread_members.unread_count + excluded.unread_count
       RETURNING user_id
     )
     INSERT INTO unread_revisions (user_id) SELECT user_id FROM members WHERE user_id = $2
     ON CONFLICT (user_id) DO UPDATE SET revision = unread_revisions.revision + 1`,
    [
      draft.senderId,
      draft.recipientId,
      draft.id,
      draft.kind,
      draft.memeId,
      draft.text,
      draft.replyToId,
    ],
  );
  if (rowCount === 0) {
    throw createNotFriendsError();
  }
}

function getPushBody({ text, is_curator, language }: MessageCopy): string {
  return text ?? PUSH_BODIES[is_curator ? 'pick' : 'meme'][language];
}

/** Sends the events and the push notification of a committed message. Returns each member's copy. */
export async function publishMessage(
  context: ServerContext,
  { id, recipientId }: MessageDraft,
): Promise<MessageCopy[]> {
  const { database, realtime, settings } = context;
  const copies = await database.queryRows<MessageCopy>(
    `SELECT ${MESSAGE_COLUMNS}, thread.viewer_id, thread.peer, thread.is_curator,
            viewer.push_token, viewer.language
     FROM ${VISIBLE_MESSAGES} JOIN users viewer ON viewer.id = thread.viewer_id
     WHERE messages.id = $1`,
    [id],
  );
  for (const copy of copies) {
    const message = toMessage(copy, settings.publicUrl);
    realtime.emitToUser(copy.viewer_id, 'message.new', message);
  }

  const received = copies.find(copy => copy.viewer_id === recipientId);
  if (received?.peer) {
    void sendPush(context, received.push_token, {
      threadId: received.thread_id,
      title: received.peer.displayName,
      body: getPushBody(received),
    });
    await publishUnread(context, recipientId, received.thread_id);
  }
  return copies;
}
