import type { ReceivedLaugh, RouteOutput, UserSummary } from '@kikir/common';
import type { ServerContext } from '../../context';
import type { Queryable } from '../../db/database';
import { buildUserSummarySql } from '../account/users';
import { buildImageUrl, type MemeRow } from '../memes/memeRow';
import { buildVisibleMemeSql } from '../messages/visibleMemes';
import { buildPeerVisibilitySql } from '../threads/visibleThreads';

type UnseenLaughs = RouteOutput<'getUnseenLaughs'>;

interface ReceivedLaughRow {
  message_id: string;
  thread_id: string;
  laughed_at: string;
  sequence: number;
  is_scored: boolean;
  recipient: UserSummary;
  meme: MemeRow | null;
}

const MAX_LISTED_LAUGHS = 20;

/** The unseen laughs of user $1, without those of blocked and deleted users. */
const UNSEEN_LAUGHS = `
  message_laughs laugh
  WHERE laugh.sender_id = $1 AND NOT laugh.is_seen
    AND ${buildPeerVisibilitySql('laugh.recipient_id', '$1')}`;

function toReceivedLaugh(
  row: ReceivedLaughRow,
  publicUrl: string,
): ReceivedLaugh {
  return {
    messageId: row.message_id,
    threadId: row.thread_id,
    laughedAt: new Date(row.laughed_at).toISOString(),
    sequence: row.sequence,
    recipient: row.recipient,
    imageUrl: row.meme && buildImageUrl(row.meme, publicUrl),
    isScored: row.is_scored,
  };
}

export async function getUnseenLaughs(
  { database, settings }: ServerContext,
  userId: string,
): Promise<UnseenLaughs> {
  // One statement, so that the list, the counts and the score agree.
  const { rows, ...counts } = await database.queryRequiredRow<
    Omit<UnseenLaughs, 'laughs'> & { rows: ReceivedLaughRow[] }
  >(
    `WITH newest AS (
       SELECT laugh.message_id, laugh.laughed_at, laugh.sequence, laugh.is_scored,
              (SELECT thread_id FROM messages WHERE id = laugh.message_id) AS thread_id,
              (SELECT ${buildUserSummarySql('users')} FROM users WHERE id = laugh.recipient_id) AS recipient,
              ${buildVisibleMemeSql('laugh.meme_id', '$1')} AS meme
       FROM ${UNSEEN_LAUGHS}
       ORDER BY laugh.sequence DESC LIMIT ${MAX_LISTED_LAUGHS}
     )
     SELECT (SELECT coalesce(json_agg(newest ORDER BY sequence DESC), '[]') FROM newest) AS rows,
            count(*) AS "totalCount",
            count(*) FILTER (WHERE laugh.is_scored) AS "scoredCount",
            (SELECT laughs_caused FROM users WHERE id = $1) AS "laughsCaused"
     FROM ${UNSEEN_LAUGHS}`,
    [userId],
  );
  return {
    laughs: rows.map(row => toReceivedLaugh(row, settings.publicUrl)),
    ...counts,
  };
}

export async function markLaughsSeen(
  database: Queryable,
  userId: string,
  sequence: number,
): Promise<void> {
  await database.execute(
    `UPDATE message_laughs SET is_seen = true
     WHERE sender_id = $1 AND NOT is_seen AND sequence <= $2`,
    [userId, sequence],
  );
}
