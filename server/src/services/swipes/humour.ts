import type { CategoryHumour } from '@kikir/common';
import type { Queryable } from '../../db/database';

export function listCategoryHumour(
  database: Queryable,
  userId: string,
): Promise<CategoryHumour[]> {
  return database.queryRows<CategoryHumour>(
    `SELECT category, swipe_count AS "swipeCount", laugh_count AS "laughCount"
     FROM category_weights
     WHERE user_id = $1 AND swipe_count > 0
     ORDER BY laugh_count::float8 / swipe_count DESC, swipe_count DESC, category`,
    [userId],
  );
}
