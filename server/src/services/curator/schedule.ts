import type { Queryable } from '../../db/database';
import { MIN_UUID } from '../../db/pagination';
import { enqueueJob } from '../jobQueue';

const PICK_INTERVAL_DAYS = 3;
const FIRST_DELIVERY_HOUR = 9;
const LAST_DELIVERY_HOUR = 20;
const BATCH_SIZE = 500;

/** A SQL condition: the `users` row is active and has had no pick within the interval. */
export const IS_PICK_DUE_SQL = `
  users.status = 'active'
  AND NOT EXISTS (
    SELECT FROM curator_picks
    WHERE user_id = users.id AND sent_at > now() - interval '${PICK_INTERVAL_DAYS} days'
  )`;

/** Evaluated here, not in SQL, because PostgreSQL does not know every time zone name that Intl accepts. */
export function isDeliveryTime(instant: Date, timeZone: string): boolean {
  const hour = Number(
    instant.toLocaleString('en-US', {
      timeZone,
      hour: 'numeric',
      hourCycle: 'h23',
    }),
  );
  return hour >= FIRST_DELIVERY_HOUR && hour <= LAST_DELIVERY_HOUR;
}

/** Yields, in batches, the ids of the users who should get a pick now. */
export async function* listDueUserIds(
  database: Queryable,
): AsyncGenerator<string[]> {
  let cursor: string | undefined = MIN_UUID;
  while (cursor) {
    const users: { id: string; timezone: string }[] = await database.queryRows(
      `SELECT id, timezone FROM users
       WHERE id > $1 AND ${IS_PICK_DUE_SQL}
         AND (SELECT bool_or(is_chosen) FROM category_weights WHERE user_id = users.id)
       ORDER BY id LIMIT ${BATCH_SIZE}`,
      [cursor],
    );
    const daytimeZones = [...new Set(users.map(user => user.timezone))].filter(
      timezone => isDeliveryTime(new Date(), timezone),
    );
    yield users
      .filter(user => daytimeZones.includes(user.timezone))
      .map(user => user.id);
    cursor = users[BATCH_SIZE - 1]?.id;
  }
}

/** Runs the `picks` job ahead of its schedule if the user has never had a pick. */
export async function requestFirstPick(
  database: Queryable,
  userId: string,
): Promise<void> {
  const earlierPick = await database.queryRow(
    'SELECT FROM curator_picks WHERE user_id = $1 LIMIT 1',
    [userId],
  );
  if (!earlierPick) {
    await enqueueJob(database, 'picks');
  }
}
