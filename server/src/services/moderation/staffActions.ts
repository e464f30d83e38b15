import type { Page, PageInput, StaffAction } from '@kikir/common';
import type { ServerContext } from '../../context';
import {
  type CursorRow,
  DEFAULT_PAGE_SIZE,
  getUpperBound,
  toPage,
} from '../../db/pagination';
import { buildUserSummarySql } from '../account/users';
import { MEME_COLUMNS } from '../memes/memeRow';
import {
  buildMemeJoinSql,
  type JoinedMemeRow,
  toOptionalMeme,
} from './joinedMeme';

type StaffActionRow = Omit<StaffAction, 'id' | 'meme'> &
  JoinedMemeRow &
  CursorRow & { actionId: string };

/** True for the latest hide of a hidden meme and the latest suspension of a suspended user. */
const CAN_UNDO_SQL = `
  CASE action.kind
    WHEN 'hide' THEN memes.is_hidden_by_staff AND action.sequence = (
      SELECT max(sequence) FROM staff_actions WHERE meme_id = action.meme_id AND kind = 'hide'
    )
    WHEN 'suspend' THEN subject.status = 'suspended' AND action.sequence = (
      SELECT max(sequence) FROM staff_actions WHERE user_id = action.user_id AND kind = 'suspend'
    )
    ELSE false
  END`;

/** Lists what staff have done, newest first, without any trace of a deleted account. */
export async function listStaffActions(
  { database, settings }: ServerContext,
  { cursor }: PageInput,
): Promise<Page<StaffAction>> {
  const rows = await database.queryRows<StaffActionRow>(
    `SELECT action.id AS "actionId", action.kind, action.created_at AS "createdAt",
            action.sequence AS cursor, ${CAN_UNDO_SQL} AS "canUndo", ${MEME_COLUMNS},
            (SELECT handle FROM users WHERE id = staff_id AND status <> 'deleting') AS "staffHandle",
            CASE WHEN subject.handle IS NOT NULL THEN ${buildUserSummarySql('subject')} END AS user
     FROM staff_actions action
     LEFT JOIN users subject ON subject.id = action.user_id
     ${buildMemeJoinSql('action.meme_id')}
     WHERE action.sequence < $1 AND subject.status IS DISTINCT FROM 'deleting'
     ORDER BY action.sequence DESC LIMIT ${DEFAULT_PAGE_SIZE + 1}`,
    [getUpperBound(cursor)],
  );
  return toPage(rows, row => ({
    id: row.actionId,
    kind: row.kind,
    staffHandle: row.staffHandle,
    user: row.user,
    meme: toOptionalMeme(row, settings.publicUrl),
    canUndo: row.canUndo,
    createdAt: row.createdAt,
  }));
}
