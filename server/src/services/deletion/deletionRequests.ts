import type { ServerContext } from '../../context';
import type { Queryable } from '../../db/database';
import { type CodeAttempt, redeemSignInCode } from '../auth/signInCodes';
import { deactivateAccount } from '../moderation/deactivation';
import { publishUnreadToPeers } from '../threads/unread';

/** Closes the account at once. The `purge` job erases its data. */
export async function requestDeletion(
  context: ServerContext,
  userId: string,
): Promise<void> {
  const { database, realtime } = context;
  await realtime.runWithResync([userId], () =>
    database.runTransaction(async transaction => {
      await deactivateAccount(transaction, userId, 'deleting');
      await transaction.execute(
        'INSERT INTO deletion_requests (user_id) VALUES ($1) ON CONFLICT DO NOTHING',
        [userId],
      );
    }),
  );
  realtime.disconnectUser(userId);
  await publishUnreadToPeers(context, userId);
}

/** Needs no session, so it also serves a suspended account. Resolves alike when the address has no account. */
export async function requestDeletionByCode(
  context: ServerContext,
  attempt: CodeAttempt,
): Promise<void> {
  await redeemSignInCode(context, attempt);
  const user = await context.database.queryRow<{ id: string }>(
    'SELECT id FROM users WHERE email = $1',
    [attempt.email],
  );
  if (user) {
    await requestDeletion(context, user.id);
  }
}

/** Returns the ids of the closed accounts that await their purge, oldest request first. */
export async function listUserIdsToPurge(
  database: Queryable,
): Promise<string[]> {
  const requests = await database.queryRows<{ user_id: string }>(
    `SELECT user_id FROM deletion_requests WHERE state = 'pending' ORDER BY requested_at`,
  );
  return requests.map(request => request.user_id);
}
