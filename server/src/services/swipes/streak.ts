import { computeStreak, type LocalDate, type Streak } from '@kikir/common';
import type { Database } from '../../db/database';

/** The select list of a Streak, from `users`. */
export const STREAK_COLUMNS = `
  streak_current AS "streakCurrent", streak_best AS "streakBest", last_swipe_date AS "lastSwipeDate"`;

/** Records days with a swipe and returns the resulting streak. Repeating it changes nothing. */
export function extendStreak(
  database: Database,
  userId: string,
  swipeDates: readonly LocalDate[],
): Promise<Streak> {
  return database.runTransaction(async transaction => {
    await transaction.execute(
      'SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE',
      [userId],
    );
    const rows = await transaction.queryRows<{ date: LocalDate }>(
      `WITH inserted AS (
         INSERT INTO swipe_dates (user_id, local_date) SELECT $1, unnest($2::date[])
         ON CONFLICT DO NOTHING RETURNING local_date
       )
       SELECT local_date AS date FROM inserted
       UNION SELECT local_date FROM swipe_dates WHERE user_id = $1
       -- The stored run counts too, so that a streak set directly on the account continues.
       UNION SELECT last_swipe_date - generate_series(0, streak_current - 1) FROM users WHERE id = $1`,
      [userId, swipeDates],
    );
    const streak = computeStreak(rows.map(row => row.date));
    return transaction.queryRequiredRow<Streak>(
      `UPDATE users
       SET streak_current = $2, streak_best = greatest(streak_best, $3), last_swipe_date = $4
       WHERE id = $1
       RETURNING ${STREAK_COLUMNS}`,
      [userId, streak.streakCurrent, streak.streakBest, streak.lastSwipeDate],
    );
  });
}
