import type { Database, Queryable } from '../../db/database';
import { ApiError } from '../../errors';
import { lockSwipeState } from './locks';

interface UndoState {
  isLatest: boolean;
  isUndone: boolean;
}

function getUndoState(
  transaction: Queryable,
  userId: string,
  swipeId: string,
): Promise<UndoState> {
  return transaction.queryRequiredRow<UndoState>(
    `SELECT $2::uuid IN (
              SELECT id FROM swipes WHERE user_id = $1 ORDER BY sequence DESC LIMIT 1
            ) AS "isLatest",
            EXISTS (SELECT FROM undone_swipes WHERE user_id = $1 AND id = $2) AS "isUndone"`,
    [userId, swipeId],
  );
}

/** A weight that Settings has reset since the swipe keeps its new value. */
async function revertSwipe(
  transaction: Queryable,
  userId: string,
  swipeId: string,
): Promise<void> {
  await transaction.execute(
    `WITH swipe AS (
       DELETE FROM swipes WHERE user_id = $1 AND id = $2
       RETURNING *, (verdict = 'laugh')::int AS laugh
     ), tombstone AS (
       INSERT INTO undone_swipes (user_id, id) SELECT user_id, id FROM swipe
     ), meme AS (
       UPDATE memes
       SET seen_count = seen_count - 1,
           laugh_count = laugh_count - laugh,
           residual_sum = residual_sum - residual
       FROM swipe WHERE memes.id = meme_id
       RETURNING category, uploader_id
     ), weight AS (
       UPDATE category_weights
       SET weight_hundredths = CASE weight_hundredths WHEN weight_after THEN weight_before ELSE weight_hundredths END,
           swipe_count = swipe_count - 1,
           laugh_count = laugh_count - laugh
       FROM swipe, meme
       WHERE category_weights.user_id = $1 AND category_weights.category = meme.category
     )
     UPDATE users SET laughs_caused = laughs_caused - 1
     FROM swipe, meme WHERE users.id = uploader_id AND uploader_id <> $1 AND laugh = 1`,
    [userId, swipeId],
  );
}

/** Reverts every effect of the user's latest swipe, except on the streak. Repeating it changes nothing. */
export function undoSwipe(
  database: Database,
  userId: string,
  swipeId: string,
): Promise<void> {
  return database.runTransaction(async transaction => {
    const swipe = await transaction.queryRow<{ uploaderId: string | null }>(
      `SELECT uploader_id AS "uploaderId" FROM swipes JOIN memes ON memes.id = meme_id
       WHERE user_id = $1 AND swipes.id = $2`,
      [userId, swipeId],
    );
    await lockSwipeState(transaction, userId, swipe?.uploaderId);
    const { isLatest, isUndone } = await getUndoState(
      transaction,
      userId,
      swipeId,
    );
    if (isUndone) {
      return;
    }
    if (!swipe) {
      throw new ApiError(
        'not_found',
        `swipeId: the caller has no swipe ${swipeId}`,
      );
    }
    if (!isLatest) {
      throw new ApiError(
        'swipe_not_latest',
        'swipeId: only the latest swipe can be undone',
      );
    }
    await revertSwipe(transaction, userId, swipeId);
  });
}
