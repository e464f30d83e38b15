import type { Message, MessageContent } from '@kikir/common';
import { type MemeRow, toMeme } from '../memes/memeRow';
import {
  buildMessageVisibilitySql,
  VISIBLE_THREADS,
} from '../threads/visibleThreads';
import { buildVisibleMemeSql } from './visibleMemes';

interface ContentRow {
  id: string;
  sender_id: string;
  kind: Message['kind'];
  text: string | null;
  meme: MemeRow | null;
}

/** A message as one viewer sees it. */
export interface MessageRow extends ContentRow {
  thread_id: string;
  sequence: number;
  is_reply: boolean;
  parent: ContentRow | null;
  laughed_at: string | null;
  reactions: Message['reactions'] | null;
  created_at: string;
}

function buildContentColumnsSql(alias: string): string {
  return `${alias}.id, ${alias}.sender_id, ${alias}.kind, ${alias}.text,
    ${buildVisibleMemeSql(`${alias}.meme_id`, 'thread.viewer_id')} AS meme`;
}

/** A FROM item with one row for each message and each `thread.viewer_id` who may see it. */
export const VISIBLE_MESSAGES = `
  ${VISIBLE_THREADS} JOIN messages ON ${buildMessageVisibilitySql('messages')}`;

/** The select list of a MessageRow, from VISIBLE_MESSAGES. */
export const MESSAGE_COLUMNS = `
  ${buildContentColumnsSql('messages')},
  messages.thread_id, messages.sequence, messages.is_reply, messages.created_at,
  CASE WHEN messages.is_reply THEN (
    SELECT to_json(content) FROM (
      SELECT ${buildContentColumnsSql('parent')} FROM messages parent
      WHERE parent.id = messages.reply_to_id AND ${buildMessageVisibilitySql('parent')}
    ) content
  ) END AS parent,
  (SELECT laughed_at FROM message_laughs WHERE message_id = messages.id) AS laughed_at,
  (SELECT json_object_agg(user_id, emoji) FROM reactions
   WHERE message_id = messages.id
     AND (thread.peer_id IS NOT NULL OR user_id = thread.viewer_id)) AS reactions`;

function toContent(row: ContentRow, publicUrl: string): MessageContent {
  return {
    senderId: row.sender_id,
    kind: row.kind,
    text: row.text,
    meme: row.meme && {
      ...toMeme(row.meme, publicUrl),
      // Inside JSON, a timestamp has PostgreSQL's format.
      createdAt: new Date(row.meme.created_at).toISOString(),
    },
  };
}

export function toMessage(row: MessageRow, publicUrl: string): Message {
  return {
    id: row.id,
    threadId: row.thread_id,
    sequence: row.sequence,
    ...toContent(row, publicUrl),
    memeId: row.meme?.id ?? null,
    isReply: row.is_reply,
    replyToId: row.parent?.id ?? null,
    replyTo: row.parent && toContent(row.parent, publicUrl),
    laughedAt: row.laughed_at,
    reactions: row.reactions ?? {},
    createdAt: row.created_at,
  };
}
