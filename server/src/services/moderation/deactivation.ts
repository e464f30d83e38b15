import type { Queryable } from '../../db/database';

/**
 * Applies what suspension and deletion share: ends the sessions, hides the uploads, clears
 * soulmates and resolves the reports against the user and their content. Returns whether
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
    `WITH ended_sessions AS (DELETE FROM sessions WHERE user_id = $1),
          cleared_soulmates AS (DELETE FROM soulmates WHERE $1 IN (user_id, soulmate_id))
     UPDATE memes SET is_uploader_inactive = true WHERE uploader_id = $1`,
    [userId],
  );
  const reportCount = await transaction.execute(
    `UPDATE reports SET state = 'actioned'
     WHERE state = 'open' AND (target_type, target_id) IN (
       SELECT target_type, target_id FROM report_targets WHERE author_id = $1
     )`,
    [userId],
  );
  return userCount + reportCount > 0;
}
