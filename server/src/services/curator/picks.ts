import { randomUUID } from 'node:crypto';
import { type Category, WEIGHT_HUNDREDTHS } from '@kikir/common';
import pLimit from 'p-limit';
import type { ServerContext } from '../../context';
import type { Queryable } from '../../db/database';
import { findBestMemeId } from '../deck/deck';
import {
  insertMessage,
  type MessageDraft,
  publishMessage,
} from '../messages/delivery';
import { IS_PICK_DUE_SQL, listDueUserIds } from './schedule';

const TOP_CATEGORY_COUNT = 2;
const CONCURRENT_PICK_COUNT = 3;

/** Returns undefined when the user has seen every meme of their top categories. */
async function choosePick(
  context: ServerContext,
  userId: string,
): Promise<string | undefined> {
  // A category that the user neither chose nor laughed at is no favourite, even in second place.
  const { categories, seenMemeIds } = await context.database.queryRequiredRow<{
    categories: Category[];
    seenMemeIds: string[];
  }>(
    `SELECT ARRAY(
              SELECT category::text FROM category_weights
              WHERE user_id = $1 AND (is_chosen OR weight_hundredths > ${WEIGHT_HUNDREDTHS.min})
              ORDER BY weight_hundredths DESC, laugh_count DESC, category
              LIMIT ${TOP_CATEGORY_COUNT}
            ) AS categories,
            ARRAY(
              SELECT meme_id FROM curator_picks WHERE user_id = $1 AND meme_id IS NOT NULL
              UNION
              SELECT meme_id FROM message_laughs WHERE recipient_id = $1 AND meme_id IS NOT NULL
            ) AS "seenMemeIds"`,
    [userId],
  );
  return findBestMemeId(context, userId, categories, seenMemeIds);
}

/** Stores the pick with its message, and returns false if it is no longer due. */
async function insertPick(
  transaction: Queryable,
  draft: MessageDraft,
): Promise<boolean> {
  const rowCount = await transaction.execute(
    `INSERT INTO curator_picks (user_id, meme_id)
     SELECT id, $2 FROM users WHERE id = $1 AND ${IS_PICK_DUE_SQL}
     ON CONFLICT DO NOTHING`,
    [draft.recipientId, draft.memeId],
  );
  if (rowCount === 0) {
    return false;
  }
  await insertMessage(transaction, draft);
  return true;
}

/** Returns whether a pick was sent. */
async function sendPick(
  context: ServerContext,
  curatorId: string,
  userId: string,
): Promise<boolean> {
  const memeId = await choosePick(context, userId);
  if (!memeId) {
    return false;
  }
  const draft: MessageDraft = {
    id: randomUUID(),
    senderId: curatorId,
    recipientId: userId,
    kind: 'meme',
    memeId,
  };
  return context.realtime.runWithResync([userId], async () => {
    const isStored = await context.database.runTransaction(transaction =>
      insertPick(transaction, draft),
    );
    if (isStored) {
      await publishMessage(context, draft);
    }
    return isStored;
  });
}

/** Sends a pick to each user who is due one, and returns how many were sent. */
export async function sendDuePicks(context: ServerContext): Promise<number> {
  const curator = await context.database.queryRequiredRow<{ id: string }>(
    `SELECT id FROM users WHERE role = 'curator'`,
  );
  const limit = pLimit(CONCURRENT_PICK_COUNT);
  let sentCount = 0;
  for await (const userIds of listDueUserIds(context.database)) {
    const results = await limit.map(userIds, userId =>
      sendPick(context, curator.id, userId),
    );
    sentCount += results.filter(isSent => isSent).length;
  }
  return sentCount;
}
