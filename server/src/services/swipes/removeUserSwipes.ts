import type { Queryable } from '../../db/database';
import { lockSwipeState } from './locks';

/** Bounds how long other users' swipes wait for the locked memes. */
const MAX_REMOVED_SWIPE_COUNT = 1000;

/**
 * Deletes one page of a user's swipes and subtracts them from their memes'
 * counters. Uploaders keep their scores. Returns the number of swipes deleted:
 * repeat, in a new transaction each time, until it is 0.
 */
export async function removeUserSwipes(
  transaction: Queryable,
  userId: string,
): Promise<number> {
  await lockSwipeState(transaction, userId);
  const memes = await transaction.queryRows<{ id: string }>(
    `SELECT id FROM memes
     WHERE id = ANY(ARRAY(SELECT meme_id FROM swipes WHERE user_id = $1 ORDER BY sequence DESC LIMIT $2))
     ORDER BY id FOR NO KEY UPDATE`,
    [userId, MAX_REMOVED_SWIPE_COUNT],
  );
  return transaction.execute(
    `WITH removed AS (
       DELETE FROM swipes WHERE user_id = $1 AND meme_id = ANY($2)
       RETURNING meme_id, verdict, residual
     )
     UPDATE memes
     SET seen_count = seen_count - 1,
         laugh_count = laugh_count - (verdict = 'laugh')::int,
         residual_sum = residual_sum - residual
     FROM removed WHERE id = meme_id`,
    [userId, memes.map(meme => meme.id)],
  );
}
