import type { ParsedInput, User } from '@kikir/common';
import type { Database } from '../../db/database';
import { acceptAllFollowRequests } from '../friends/followRequests';
import { getAccount } from './users';

/** Updates the fields that `changes` contains. */
export function updatePreferences(
  database: Database,
  userId: string,
  changes: ParsedInput<'updateMe'>,
): Promise<User> {
  const { displayName, language, isPrivate, timezone, pushToken } = changes;
  return database.runTransaction(async transaction => {
    await transaction.execute(
      `UPDATE users
       SET display_name = coalesce($2, display_name),
           language = coalesce($3, language),
           is_private = coalesce($4, is_private),
           timezone = coalesce($5, timezone),
           push_token = CASE WHEN $6 THEN $7 ELSE push_token END
       WHERE id = $1`,
      [
        userId,
        displayName,
        language,
        isPrivate,
        timezone,
        pushToken !== undefined,
        pushToken,
      ],
    );
    if (isPrivate === false) {
      await acceptAllFollowRequests(transaction, userId);
    }
    return getAccount(transaction, userId);
  });
}
