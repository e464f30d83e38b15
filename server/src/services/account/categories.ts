import { type Category, getInitialWeight, type User } from '@kikir/common';
import type { Database } from '../../db/database';
import { requestFirstPick } from '../curator/schedule';
import { lockSwipeState } from '../swipes/locks';
import { getAccount } from './users';

/** Resets the weight of each category whose selection changed; the others keep what they learned. */
export function setCategories(
  database: Database,
  userId: string,
  categories: Category[],
): Promise<User> {
  return database.runTransaction(async transaction => {
    await lockSwipeState(transaction, userId);
    await transaction.execute(
      `UPDATE category_weights
       SET is_chosen = NOT is_chosen,
           weight_hundredths = CASE WHEN category = ANY($2::text[]) THEN $3::int ELSE $4::int END
       WHERE user_id = $1 AND is_chosen <> (category = ANY($2::text[]))`,
      [userId, categories, getInitialWeight(true), getInitialWeight(false)],
    );
    await requestFirstPick(transaction, userId);
    return getAccount(transaction, userId);
  });
}
