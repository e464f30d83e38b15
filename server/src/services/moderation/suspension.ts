import type { User } from '@kikir/common';
import type { ServerContext } from '../../context';
import type { Database, Queryable } from '../../db/database';
import { ApiError } from '../../errors';
import { createUserNotFoundError } from '../friends/profiles';
import { runWithAutoHide } from '../safety/autoHide';
import { deactivateAccount } from './deactivation';
import { runStaffCommand } from './staffCommand';

type AccountRow = Pick<User, 'role' | 'status'>;

/** Throws for a deleted account, whose status nothing may change again. */
async function lockAccount(
  transaction: Queryable,
  userId: string,
): Promise<AccountRow> {
  const account = await transaction.queryRow<AccountRow>(
    `SELECT role, status FROM users WHERE id = $1 AND status <> 'deleting' FOR NO KEY UPDATE`,
    [userId],
  );
  if (!account) {
    throw createUserNotFoundError(userId);
  }
  return account;
}

/** The suspension resolved the uploads' reports without a review, so they return to the queue. */
async function restoreUploads(
  transaction: Queryable,
  userId: string,
): Promise<void> {
  const uploads = await transaction.queryRows<{ id: string }>(
    'UPDATE memes SET is_uploader_inactive = false WHERE uploader_id = $1 RETURNING id',
    [userId],
  );
  const uploadIds = uploads.map(upload => upload.id);
  await runWithAutoHide(transaction, uploadIds, () =>
    transaction.execute(
      `UPDATE reports SET state = 'open' FROM memes
       WHERE memes.id = target_meme_id AND uploader_id = $1
         AND state = 'actioned' AND NOT is_hidden_by_staff`,
      [userId],
    ),
  );
}

export async function suspendUser(
  { database, realtime }: ServerContext,
  staffId: string,
  userId: string,
): Promise<void> {
  await runStaffCommand(
    database,
    { staffId, kind: 'suspend', targetType: 'user', targetId: userId },
    async transaction => {
      const { role } = await lockAccount(transaction, userId);
      if (userId === staffId || role === 'curator') {
        throw new ApiError(
          'forbidden',
          'userId: staff cannot suspend themselves or the curator',
        );
      }
      return deactivateAccount(transaction, userId, 'suspended');
    },
  );
  realtime.disconnectUser(userId);
}

export function unsuspendUser(
  database: Database,
  staffId: string,
  userId: string,
): Promise<void> {
  return runStaffCommand(
    database,
    { staffId, kind: 'unsuspend', targetType: 'user', targetId: userId },
    async transaction => {
      const { status } = await lockAccount(transaction, userId);
      if (status === 'active') {
        return false;
      }
      await transaction.execute(
        `UPDATE users SET status = 'active' WHERE id = $1`,
        [userId],
      );
      await restoreUploads(transaction, userId);
      return true;
    },
  );
}
