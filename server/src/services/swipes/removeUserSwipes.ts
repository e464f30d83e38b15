import type { Queryable } from '../../db/database';
import { lockSwiperAndUploaders } from './locks';

/** Deletes all swipes of a user and subtracts them from their memes' counters. Uploaders keep their scores. */
export async function removeUserSwipes(
  transaction: Queryable,
  userId: string,
): Promise<void> {
  await lockSwiperAndUploaders(transaction, userId, []);
  // The user's uploads are locked too, since deleting the user next deletes them in no fixed order.
  await transaction.execute(
    `SELECT FROM memes
     WHERE id IN (
       SELECT meme_id FROM swipes WHERE user_id = $1
       UNION SELECT id FROM memes WHERE uploader_id = $1
     )
     ORDER BY id FOR NO KEY UPDATE`,
    [userId],
  );
  await transaction.execute(
    `WITH removed AS (DELETE FROM swipes WHERE user_id = $1 RETURNING meme_id, verdict, residual)
     UPDATE memes
     SET seen_count = seen_count - 1,
         laugh_count = laugh_count - (verdict = 'laugh')::int,
         residual_sum = residual_sum - residual
     FROM removed WHERE id = meme_id`,
    [userId],
  );
}
