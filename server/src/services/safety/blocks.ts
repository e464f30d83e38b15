import type { Page, PageInput, UserSummary } from '@kikir/common';
import type { ServerContext } from '../../context';
import type { Queryable } from '../../db/database';
import {
  type CursorRow,
  DEFAULT_PAGE_SIZE,
  getUpperBound,
  toPage,
} from '../../db/pagination';
import { ApiError } from '../../errors';
import { buildUserSummarySql } from '../account/users';
import { createUserNotFoundError, IS_LISTED_SQL } from '../friends/profiles';
import { runRelationshipTransaction } from '../friends/relationshipLock';
import { publishUnreadForPair } from '../threads/unread';

/** Blocks a user and removes both follows. The friendship and its soulmates cascade. */
export async function blockUser(
  context: ServerContext,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  if (blockerId === blockedId) {
    throw new ApiError('invalid_input', "userId: must not be the caller's id");
  }
  await runRelationshipTransaction(
    context.database,
    [blockerId, blockedId],
    async transaction => {
      // A suspension, or the other user's own block, can end; this block must outlast them.
      const blockedUser = await transaction.queryRow(
        `SELECT id FROM users WHERE id = $1 AND status <> 'deleting' AND role <> 'curator'`,
        [blockedId],
      );
      if (!blockedUser) {
        throw createUserNotFoundError(blockedId);
      }
      await transaction.execute(
        `WITH unfollowed AS (
           DELETE FROM follows WHERE (follower_id, followee_id) IN (($1, $2), ($2, $1))
         )
         INSERT INTO blocks (blocker_id, blocked_id) VALUES ($1, $2) ON CONFLICT DO NOTHING`,
        [blockerId, blockedId],
      );
    },
  );
  await publishUnreadForPair(context, blockerId, blockedId);
}

/** Restores no follow. */
export async function unblockUser(
  context: ServerContext,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  await context.database.execute(
    'DELETE FROM blocks WHERE blocker_id = $1 AND blocked_id = $2',
    [blockerId, blockedId],
  );
  await publishUnreadForPair(context, blockerId, blockedId);
}

export async function listBlocks(
  database: Queryable,
  blockerId: string,
  { cursor }: PageInput,
): Promise<Page<UserSummary>> {
  const rows = await database.queryRows<{ user: UserSummary } & CursorRow>(
    `SELECT ${buildUserSummarySql('users')} AS user, blocks.sequence AS cursor
     FROM blocks JOIN users ON users.id = blocked_id
     WHERE blocker_id = $1 AND blocks.sequence < $2 AND ${IS_LISTED_SQL}
     ORDER BY blocks.sequence DESC LIMIT ${DEFAULT_PAGE_SIZE + 1}`,
    [blockerId, getUpperBound(cursor)],
  );
  return toPage(rows, row => row.user);
}
