import type { Streak, Swipe, Verdict } from '@kikir/common';
import type { Queryable } from '../../db/database';
import type { BatchState } from './planBatch';
import { STREAK_COLUMNS } from './streak';

export interface SwiperState extends BatchState, Streak {
  revision: number;
  timezone: string;
}

export interface SwipeRow {
  id: string;
  meme_id: string;
  verdict: Verdict;
  is_exploration: boolean;
  at: Date;
  residual: number;
  weight_before: number;
  weight_after: number;
}

interface PlannedBatch {
  userId: string;
  revision: number;
  rows: readonly SwipeRow[];
  /** The uploader of each meme whose laugh scores. */
  scoredUserIds: readonly string[];
}

export function loadSwiperState(
  database: Queryable,
  userId: string,
  swipes: readonly Swipe[],
): Promise<SwiperState> {
  // A scalar subquery is always one index lookup; ANY or EXISTS may scan the user's whole history.
  return database.queryRequiredRow<SwiperState>(
    `SELECT swipe_revision AS revision, timezone, ${STREAK_COLUMNS},
            (SELECT json_object_agg(category, weight_hundredths)
             FROM category_weights WHERE user_id = $1) AS "weightsHundredths",
            (SELECT coalesce(json_agg(meme), '[]') FROM (
               SELECT id, ordinal, category, uploader_id AS "uploaderId"
               FROM memes WHERE id = ANY($3) AND status = 'live'
             ) meme) AS "liveMemes",
            ARRAY(
              SELECT id FROM unnest($2::uuid[]) batch (id)
              WHERE (SELECT true FROM swipes WHERE user_id = $1 AND id = batch.id)
                 OR (SELECT true FROM undone_swipes WHERE user_id = $1 AND id = batch.id)
            ) AS "usedSwipeIds",
            ARRAY(
              SELECT id FROM unnest($3::uuid[]) batch (id)
              WHERE (SELECT true FROM swipes WHERE user_id = $1 AND meme_id = batch.id)
            ) AS "swipedMemeIds"
     FROM users WHERE id = $1`,
    [userId, swipes.map(swipe => swipe.id), swipes.map(swipe => swipe.memeId)],
  );
}

/** Stores the rows with their weights, counters and scores. Returns false if the user's `revision` has passed. */
export async function storeSwipes(
  database: Queryable,
  { userId, revision, rows, scoredUserIds }: PlannedBatch,
): Promise<boolean> {
  const { isStored } = await database.queryRequiredRow<{ isStored: boolean }>(
    'SELECT store_swipes($1, $2, $3, $4) AS "isStored"',
    [userId, revision, JSON.stringify(rows), scoredUserIds],
  );
  return isStored;
}
