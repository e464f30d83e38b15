import type { Database, Queryable } from '../../db/database';

/**
 * Serializes changes to the follows and blocks of `userIds` until the transaction ends.
 * The locks are advisory, because swipes and laughs lock `users` rows in another order.
 */
export async function lockRelationships(
  transaction: Queryable,
  userIds: string[],
): Promise<void> {
  await transaction.execute(
    `SELECT pg_advisory_xact_lock(hashtextextended('relationships:' || id, 0))
     FROM unnest($1::uuid[]) id ORDER BY id`,
    [userIds],
  );
}

/** Runs `work` in a transaction during which nothing else changes the relationship of `userIds`. */
export function runRelationshipTransaction<Result>(
  database: Database,
  userIds: [string, string],
  work: (transaction: Queryable) => Promise<Result>,
): Promise<Result> {
  return database.runTransaction(async transaction => {
    await lockRelationships(transaction, userIds);
    return work(transaction);
  });
}
