import type { Queryable } from '../../db/database';

/**
 * Call before changing a user's swipes or weights. It makes any batch in flight plan
 * again. `uploaderId` is a user whose score the transaction changes too; as in
 * `store_swipes`, users are locked in id order and before any meme.
 */
export async function lockSwipeState(
  transaction: Queryable,
  userId: string,
  uploaderId: string | null = null,
): Promise<void> {
  await transaction.execute(
    'SELECT FROM users WHERE id IN ($1, $2) ORDER BY id FOR NO KEY UPDATE',
    [userId, uploaderId],
  );
  await transaction.execute(
    'UPDATE users SET swipe_revision = swipe_revision + 1 WHERE id = $1',
    [userId],
  );
}
