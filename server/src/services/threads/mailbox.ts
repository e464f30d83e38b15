import type { Message, RouteOutput, Thread, UserSummary } from '@kikir/common';
import type { Database } from '../../db/database';
import {
  type CursorRow,
  DEFAULT_PAGE_SIZE,
  getUpperBound,
  toPage,
} from '../../db/pagination';
import { ApiError } from '../../errors';
import { getUnreadTotal } from './unread';
import { buildMessageVisibilitySql, VISIBLE_THREADS } from './visibleThreads';

/** A thread with its latest message. */
interface ThreadRow extends CursorRow {
  id: string;
  peer: UserSummary | null;
  peer_laughed_at: string | null;
  unread_count: number;
  is_curator: boolean;
  can_send: boolean;
  is_own: boolean;
  kind: Message['kind'];
  text: string | null;
  created_at: string;
}

/** Selects the ThreadRows of user $1. A thread without a visible message has none. */
const SELECT_THREADS = `
  SELECT thread.id, thread.activity_sequence AS cursor, thread.peer, thread.peer_laughed_at,
         thread.unread_count, thread.is_curator, thread.can_send, latest.*
  FROM ${VISIBLE_THREADS}, LATERAL (
    SELECT sender_id = thread.viewer_id AS is_own, kind, text, created_at FROM messages
    WHERE ${buildMessageVisibilitySql('messages')}
    ORDER BY sequence DESC LIMIT 1
  ) latest
  WHERE thread.viewer_id = $1`;

function toPreview(row: ThreadRow): Thread['preview'] {
  return row.peer_laughed_at
    ? { kind: 'laugh', isOwn: false, text: null, at: row.peer_laughed_at }
    : { kind: row.kind, isOwn: row.is_own, text: row.text, at: row.created_at };
}

function toThread(row: ThreadRow, userId: string): Thread {
  return {
    id: row.id,
    memberIds: row.peer ? [userId, row.peer.id].sort() : [userId],
    lastMessageAt: row.created_at,
    unread: { [userId]: row.unread_count },
    peer: row.peer,
    isCurator: row.is_curator,
    canSend: row.can_send,
    preview: toPreview(row),
  };
}

export async function listThreads(
  database: Database,
  userId: string,
  cursor: string | undefined,
): Promise<RouteOutput<'listThreads'>> {
  const [rows, unreadTotal] = await Promise.all([
    database.queryRows<ThreadRow>(
      `${SELECT_THREADS} AND thread.activity_sequence < $2
       ORDER BY thread.activity_sequence DESC LIMIT ${DEFAULT_PAGE_SIZE + 1}`,
      [userId, getUpperBound(cursor)],
    ),
    getUnreadTotal(database, userId),
  ]);
  return { ...toPage(rows, row => toThread(row, userId)), unreadTotal };
}

export async function getThread(
  database: Database,
  userId: string,
  threadId: string,
): Promise<Thread> {
  const row = await database.queryRow<ThreadRow>(
    `${SELECT_THREADS} AND thread.id = $2`,
    [userId, threadId],
  );
  if (!row) {
    throw new ApiError('not_found', `The caller has no thread ${threadId}`);
  }
  return toThread(row, userId);
}
