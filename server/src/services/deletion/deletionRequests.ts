import type { ServerContext } from '../../context';
import { redeemSignInCode } from '../auth/signInCodes';
import { deactivateAccount } from '../moderation/deactivation';

/** Closes the account at once. The `purge` job erases its data. */
export async function requestDeletion(
  { database, realtime }: ServerContext,
  userId: string,
): Promise<void> {
  await database.runTransaction(async transaction => {
    await deactivateAccount(transaction, userId, 'deleting');
    await transaction.execute(
      'INSERT INTO deletion_requests (user_id) VALUES ($1) ON CONFLICT DO NOTHING',
      [userId],
    );
  });
  realtime.disconnectUser(userId);
}

/** Needs no session, so it also serves a suspended account. Resolves alike when the address has no account. */
export async function requestDeletionByCode(
  context: ServerContext,
  attempt: Parameters<typeof redeemSignInCode>[1],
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
