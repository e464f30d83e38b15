import type { Category, Swipe, Verdict } from '@kikir/common';
import type { Queryable } from '../../db/database';
import { buildIdArraySql } from './idArraySql';
import type { BatchState } from './planBatch';

export interface SwipeRow {
  id: string;
  meme_id: string;
  category: Category;
  verdict: Verdict;
  is_exploration: boolean;
  at: Date;
  residual: number;
  weight_before: number;
  weight_after: number;
}

/** Locks the batch's memes and the user's weights. The user's row must be locked by an earlier statement. */
export function lockBatchState(
  transaction: Queryable,
  userId: string,
  swipes: readonly Swipe[],
): Promise<BatchState> {
  return transaction.queryRequiredRow<BatchState>(
    `WITH live_memes AS (
       SELECT id, ordinal, category FROM memes
       WHERE id = ANY(${buildIdArraySql('$3')}) AND status = 'live'
       ORDER BY id FOR NO KEY UPDATE
     ), weights AS (
       SELECT category, weight_hundredths FROM category_weights
       WHERE user_id = $1 AND category IN (SELECT category FROM live_memes)
       ORDER BY category FOR NO KEY UPDATE
     )
     SELECT (SELECT coalesce(json_agg(live_memes), '[]') FROM live_memes) AS "liveMemes",
            (SELECT coalesce(json_object_agg(category, weight_hundredths), '{}') FROM weights) AS "weightsHundredths",
            -- A scalar subquery is always one index lookup; ANY or EXISTS may scan the user's whole history.
            ARRAY(
              SELECT id FROM unnest(${buildIdArraySql('$2')}) batch (id)
              WHERE (SELECT true FROM swipes WHERE user_id = $1 AND id = batch.id)
                 OR (SELECT true FROM undone_swipes WHERE user_id = $1 AND id = batch.id)
            ) AS "usedSwipeIds",
            ARRAY(
              SELECT id FROM unnest(${buildIdArraySql('$3')}) batch (id)
              WHERE (SELECT true FROM swipes WHERE user_id = $1 AND meme_id = batch.id)
            ) AS "swipedMemeIds"`,
    [userId, swipes.map(swipe => swipe.id), swipes.map(swipe => swipe.memeId)],
  );
}

/** Inserts `rows` in order, and updates the weights, the memes' counters and their uploaders' scores. */
export async function insertSwipes(
  transaction: Queryable,
  userId: string,
  rows: readonly SwipeRow[],
): Promise<void> {
  await transaction.execute(
    `WITH batch AS (
       SELECT *, (verdict = 'laugh')::int AS laugh
       FROM ROWS FROM (json_to_recordset($2) AS (
         id uuid, meme_id uuid, category text, verdict text, is_exploration boolean, at timestamptz,
         residual numeric(7, 4), weight_before smallint, weight_after smallint
       )) WITH ORDINALITY
     ), inserted AS (
       INSERT INTO swipes (user_id, id, meme_id, verdict, is_exploration, at, residual, weight_before, weight_after)
       SELECT $1, id, meme_id, verdict, is_exploration, at, residual, weight_before, weight_after
       FROM batch ORDER BY ordinality
     ), updated_weights AS (
       UPDATE category_weights
       SET weight_hundredths = last_weight,
           swipe_count = swipe_count + added_swipes,
           laugh_count = laugh_count + added_laughs
       FROM (
         SELECT category, count(*) AS added_swipes, sum(laugh) AS added_laughs,
                (array_agg(weight_after ORDER BY ordinality DESC))[1] AS last_weight
         FROM batch GROUP BY category
       ) totals
       WHERE user_id = $1 AND category_weights.category = totals.category
     ), updated_memes AS (
       UPDATE memes
       SET seen_count = seen_count + 1,
           laugh_count = laugh_count + laugh,
           residual_sum = residual_sum + residual
       FROM batch
       -- The planner cannot see the batch's size, and without ANY would scan a small memes table.
       WHERE memes.id = meme_id AND memes.id = ANY(ARRAY(SELECT meme_id FROM batch))
       RETURNING uploader_id, laugh
     )
     UPDATE users SET laughs_caused = laughs_caused + added_laughs
     FROM (
       SELECT uploader_id, count(*) AS added_laughs FROM updated_memes
       WHERE laugh = 1 AND uploader_id <> $1 GROUP BY uploader_id
     ) totals
     WHERE id = uploader_id`,
    [userId, JSON.stringify(rows)],
  );
}
