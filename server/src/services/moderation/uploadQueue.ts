import type {
  Page,
  PageInput,
  PendingUpload,
  RejectionReason,
} from '@kikir/common';
import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import {
  type CursorRow,
  DEFAULT_PAGE_SIZE,
  getUpperBound,
  toPage,
} from '../../db/pagination';
import { ApiError } from '../../errors';
import { MEME_COLUMNS, type MemeRow, toMeme } from '../memes/memeRow';
import { IS_VISIBLE_TO_STAFF_SQL } from './joinedMeme';
import { runStaffCommand } from './staffCommand';

interface PendingUploadRow extends MemeRow, CursorRow {
  duplicate_of_id: string | null;
}

interface UploadReview {
  memeId: string;
  /** Null approves the upload. */
  rejectionReason: RejectionReason | null;
}

export async function listPendingUploads(
  { database, settings: { publicUrl } }: ServerContext,
  { cursor }: PageInput,
): Promise<Page<PendingUpload>> {
  const rows = await database.queryRows<PendingUploadRow>(
    `SELECT ${MEME_COLUMNS}, duplicate_of_id, ordinal AS cursor
     FROM memes WHERE status = 'pending' AND ordinal < $1::bigint
     ORDER BY ordinal DESC LIMIT ${DEFAULT_PAGE_SIZE + 1}`,
    [getUpperBound(cursor)],
  );
  const originals = await database.queryRows<MemeRow>(
    `SELECT ${MEME_COLUMNS} FROM memes WHERE id = ANY($1) AND ${IS_VISIBLE_TO_STAFF_SQL}`,
    [rows.flatMap(row => row.duplicate_of_id ?? [])],
  );
  return toPage(rows, row => {
    const original = originals.find(({ id }) => id === row.duplicate_of_id);
    return {
      ...toMeme(row, publicUrl),
      duplicateOf: original ? toMeme(original, publicUrl) : null,
    };
  });
}

/**
 * Approves or rejects a pending upload. A repeat changes nothing, and the opposite decision
 * fails, so a moderator with a stale queue cannot publish what another has rejected.
 */
export function reviewUpload(
  database: Database,
  staffId: string,
  { memeId, rejectionReason }: UploadReview,
): Promise<void> {
  const kind = rejectionReason ? 'reject' : 'approve';
  return runStaffCommand(
    database,
    { staffId, kind, targetType: 'meme', targetId: memeId },
    async transaction => {
      const { decision } = await transaction.queryRequiredRow<{
        decision: typeof kind | null;
      }>(
        `SELECT CASE WHEN rejection_reason IS NOT NULL THEN 'reject'
                     WHEN is_approved THEN 'approve' END AS decision
         FROM memes WHERE id = $1`,
        [memeId],
      );
      if (decision === kind) {
        return false;
      }
      if (decision) {
        throw new ApiError(
          'meme_unavailable',
          `memeId: the meme is not pending; the earlier decision was to ${decision} it`,
        );
      }
      await transaction.execute(
        'UPDATE memes SET is_approved = $2, rejection_reason = $3 WHERE id = $1',
        [memeId, kind === 'approve', rejectionReason],
      );
      return true;
    },
  );
}
