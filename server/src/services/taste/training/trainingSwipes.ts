import type { Queryable } from '../../../db/database';
import type { TrainingSwipe } from './fitModel';

/** Together these bound the time and memory of a training run. */
const MAX_SWIPE_COUNT = 2_000_000;
const MAX_SWIPES_PER_USER = 2000;
const USER_PAGE_SIZE = 20;

async function loadUserSwipes(
  database: Queryable,
  userIds: readonly string[],
): Promise<TrainingSwipe[][]> {
  const rows = await database.queryRows<{ swipes: TrainingSwipe[] }>(
    `SELECT json_agg(recent) AS swipes
     FROM unnest($1::uuid[]) swiper_id, LATERAL (
       SELECT (SELECT ordinal FROM memes WHERE id = meme_id),
              verdict = 'laugh' AS "isLaugh", residual
       FROM swipes WHERE user_id = swiper_id
       ORDER BY sequence DESC LIMIT $2
     ) recent
     GROUP BY swiper_id`,
    [userIds, MAX_SWIPES_PER_USER],
  );
  return rows.map(row => row.swipes);
}

/** Returns, grouped by user, the latest swipes of the most recently active users. */
export async function loadTrainingSwipes(
  database: Queryable,
): Promise<TrainingSwipe[][]> {
  const users = await database.queryRows<{ id: string }>(
    `SELECT id FROM users WHERE status = 'active' ORDER BY last_swipe_date DESC NULLS LAST`,
  );
  const swipesByUser: TrainingSwipe[][] = [];
  let swipeCount = 0;
  for (
    let start = 0;
    start < users.length && swipeCount < MAX_SWIPE_COUNT;
    start += USER_PAGE_SIZE
  ) {
    const userIds = users
      .slice(start, start + USER_PAGE_SIZE)
      .map(user => user.id);
    for (const swipes of await loadUserSwipes(database, userIds)) {
      swipesByUser.push(swipes);
      swipeCount += swipes.length;
    }
  }
  return swipesByUser;
}
