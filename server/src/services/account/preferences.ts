import type { ParsedInput, User } from '@kikir/common';
import type { Database } from '../../db/database';
import { acceptAllFollowRequests } from '../friends/followRequests';
import { getAccount } from './users';

/** An account that signed out offline still holds its device's token, and its messages would reach the next user. */
async function revokePushTokenFromOthers(
  database: Database,
  userId: string,
  pushToken: string,
): Promise<void> {
  await database.execute(
    'UPDATE users SET push_token = NULL WHERE push_token = $2 AND id <> $1',
    [userId, pushToken],
  );
}

/** Updates the fields that `changes` contains. */
export async function updatePreferences(
  database: Database,
  userId: string,
  changes: ParsedInput<'updateMe'>,
): Promise<User> {
  const { displayName, language, isPrivate, timezone, pushToken } = changes;
  if (pushToken) {
    await revokePushTokenFromOthers(database, userId, pushToken);
  }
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
