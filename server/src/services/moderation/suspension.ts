import type { User } from '@kikir/common';
import type { ServerContext } from '../../context';
import type { Database, Queryable } from '../../db/database';
import { ApiError } from '../../errors';
import { createUserNotFoundError } from '../friends/profiles';
import { deactivateAccount, reactivateAccount } from './deactivation';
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

export async function suspendUser(
  { database, realtime }: ServerContext,
  staffId: string,
  userId: string,
): Promise<void> {
  await realtime.runWithResync([userId], () =>
    runStaffCommand(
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
    ),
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
      await reactivateAccount(transaction, userId);
      return true;
    },
  );
}
