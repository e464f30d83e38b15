import type { Queryable } from '../../db/database';
import { runWithAutoHide } from '../safety/autoHide';

async function listUploadIds(
  transaction: Queryable,
  userId: string,
): Promise<string[]> {
  const uploads = await transaction.queryRows<{ id: string }>(
    'SELECT id FROM memes WHERE uploader_id = $1',
    [userId],
  );
  return uploads.map(upload => upload.id);
}

/**
 * Applies what suspension and deletion share: ends the sessions, clears soulmates, hides the
 * uploads and resolves the reports against the user and their content. Returns whether
 * anything changed. The caller disconnects the user's sockets after the commit.
 */
export async function deactivateAccount(
  transaction: Queryable,
  userId: string,
  status: 'suspended' | 'deleting',
): Promise<boolean> {
  const userCount = await transaction.execute(
    'UPDATE users SET status = $2, push_token = NULL WHERE id = $1 AND status <> $2',
    [userId, status],
  );
  await transaction.execute(
    `WITH ended_sessions AS (DELETE FROM sessions WHERE user_id = $1)
     DELETE FROM soulmates WHERE $1 IN (user_id, soulmate_id)`,
    [userId],
  );
  const uploadIds = await listUploadIds(transaction, userId);
  const reportCount = await runWithAutoHide(transaction, uploadIds, () =>
    transaction.execute(
      `WITH hidden AS (UPDATE memes SET is_uploader_inactive = true WHERE uploader_id = $1)
       UPDATE reports SET state = 'actioned'
       WHERE state = 'open' AND (target_type, target_id) IN (
         SELECT target_type, target_id FROM report_targets WHERE author_id = $1
       )`,
      [userId],
    ),
  );
  return userCount + reportCount > 0;
}

/** Restores the uploads too. Deactivation resolved their reports without a review, so those reopen. */
export async function reactivateAccount(
  transaction: Queryable,
  userId: string,
): Promise<void> {
  await transaction.execute(
    `UPDATE users SET status = 'active' WHERE id = $1`,
    [userId],
  );
  const uploadIds = await listUploadIds(transaction, userId);
  await runWithAutoHide(transaction, uploadIds, () =>
    transaction.execute(
      `WITH restored AS (
         UPDATE memes SET is_uploader_inactive = false WHERE uploader_id = $1
         RETURNING id, is_hidden_by_staff
       )
       UPDATE reports SET state = 'open' FROM restored
       WHERE target_meme_id = restored.id AND state = 'actioned' AND NOT is_hidden_by_staff`,
      [userId],
    ),
  );
}
