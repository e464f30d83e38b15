import type { Message, Page, ParsedInput } from '@kikir/common';
import type { ServerContext } from '../../context';
import type { Queryable } from '../../db/database';
import { type CursorRow, getUpperBound, toPage } from '../../db/pagination';
import { ApiError } from '../../errors';
import { getThread } from '../threads/mailbox';
import {
  MESSAGE_COLUMNS,
  type MessageRow,
  toMessage,
  VISIBLE_MESSAGES,
} from './messageRow';

/** A message with the state of its thread. */
export interface MessageInThread extends MessageRow {
  peer_id: string | null;
  is_curator: boolean;
  can_send: boolean;
}

const MESSAGE_PAGE_SIZE = 50;

/** Throws `not_found` unless the user may see the message. */
export async function getMessageInThread(
  database: Queryable,
  userId: string,
  messageId: string,
): Promise<MessageInThread> {
  const message = await database.queryRow<MessageInThread>(
    `SELECT ${MESSAGE_COLUMNS}, thread.peer_id, thread.is_curator, thread.can_send
     FROM ${VISIBLE_MESSAGES}
     WHERE thread.viewer_id = $1 AND messages.id = $2`,
    [userId, messageId],
  );
  if (!message) {
    throw new ApiError('not_found', `The caller has no message ${messageId}`);
  }
  return message;
}

export async function listMessages(
  { database, settings }: ServerContext,
  userId: string,
  { threadId, cursor }: ParsedInput<'listMessages'>,
): Promise<Page<Message>> {
  const rows = await database.queryRows<MessageRow & CursorRow>(
    `SELECT ${MESSAGE_COLUMNS}, messages.sequence AS cursor
     FROM ${VISIBLE_MESSAGES}
     WHERE thread.viewer_id = $1 AND thread.id = $2 AND messages.sequence < $3
     ORDER BY messages.sequence DESC LIMIT ${MESSAGE_PAGE_SIZE + 1}`,
    [userId, threadId, getUpperBound(cursor)],
  );
  if (rows.length === 0) {
    // Throws `not_found` unless the page is merely past the thread's first message.
    await getThread(database, userId, threadId);
  }
  return toPage(
    rows,
    row => toMessage(row, settings.publicUrl),
    MESSAGE_PAGE_SIZE,
  );
}
