import type { Streak } from '@kikir/common';
import type { Queryable } from '../../db/database';
import { buildIdArraySql } from './idArraySql';

export interface Swiper extends Streak {
  timezone: string;
}

/**
 * Serializes the writes of `userId`, and locks the uploaders whose score the
 * swipes on `memeIds` may change. Every swipe transaction locks users in id
 * order and then memes in id order, so no two of them deadlock.
 */
export function lockSwiperAndUploaders(
  transaction: Queryable,
  userId: string,
  memeIds: readonly string[],
): Promise<Swiper> {
  return transaction.queryRequiredRow<Swiper>(
    `WITH locked AS MATERIALIZED (
       SELECT * FROM users
       WHERE id = ANY($1::uuid || ARRAY(
         SELECT uploader_id FROM memes WHERE id = ANY(${buildIdArraySql('$2')})
       ))
       ORDER BY id FOR NO KEY UPDATE
     )
     SELECT timezone, streak_current AS "streakCurrent", streak_best AS "streakBest",
            last_swipe_date AS "lastSwipeDate"
     FROM locked WHERE id = $1`,
    [userId, memeIds],
  );
}
