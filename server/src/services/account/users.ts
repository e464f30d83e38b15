import {
  CATEGORIES,
  getActiveStreakLength,
  getInitialWeight,
  getLevel,
  type Language,
  toLocalDate,
  type User,
} from '@kikir/common';
import type { Queryable } from '../../db/database';
import { STREAK_COLUMNS } from '../swipes/streak';

interface UserIdentity {
  email: string;
  /** Applies to a new account only. */
  language: Language;
  timezone: string;
}

/** Returns a SQL expression for the UserSummary of the `users` row named `alias`. */
export function buildUserSummarySql(alias: string): string {
  return `json_build_object('id', ${alias}.id, 'handle', ${alias}.handle, 'displayName', ${alias}.display_name)`;
}

/** Creates the account with its initial weights, or updates an existing one's time zone. Returns its id. */
export async function upsertUser(
  database: Queryable,
  { email, language, timezone }: UserIdentity,
): Promise<string> {
  const { id } = await database.queryRequiredRow<{ id: string }>(
    `WITH account AS (
       INSERT INTO users (email, language, timezone) VALUES ($1, $2, $3)
       ON CONFLICT (email) DO UPDATE SET timezone = excluded.timezone
       RETURNING id
     ), weights AS (
       INSERT INTO category_weights (user_id, category, weight_hundredths)
       SELECT id, unnest($4::text[]), $5 FROM account
       ON CONFLICT DO NOTHING
     )
     SELECT id FROM account`,
    [email, language, timezone, CATEGORIES, getInitialWeight(false)],
  );
  return id;
}

/** Returns the private view of an account, for its owner only. */
export async function getAccount(
  database: Queryable,
  userId: string,
): Promise<User> {
  const row = await database.queryRequiredRow<
    Omit<User, 'level' | 'soulmateId'>
  >(
    `SELECT id, email, handle, display_name AS "displayName", language,
            is_private AS "isPrivate", role, laughs_caused AS "laughsCaused",
            ${STREAK_COLUMNS}, timezone, push_token AS "pushToken",
            status, created_at AS "createdAt", categories, weights,
            (SELECT json_build_object('id', friend.id, 'handle', friend.handle,
                                      'displayName', friend.display_name, 'score', score)
             FROM soulmates JOIN users friend ON friend.id = soulmate_id
             WHERE user_id = $1 AND friend.status = 'active') AS soulmate
     FROM users, (
       SELECT coalesce(json_agg(category ORDER BY category) FILTER (WHERE is_chosen), '[]') AS categories,
              json_object_agg(category, weight_hundredths / 100.0::float8) AS weights
       FROM category_weights WHERE user_id = $1
     ) preferences
     WHERE id = $1`,
    [userId],
  );
  return {
    ...row,
    level: getLevel(row.laughsCaused),
    streakCurrent: getActiveStreakLength(
      row,
      toLocalDate(new Date(), row.timezone),
    ),
    soulmateId: row.soulmate?.id ?? null,
  };
}
