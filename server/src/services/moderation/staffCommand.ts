import type { ReportTarget, StaffAction } from '@kikir/common';
import type { Database, Queryable } from '../../db/database';
import {
  createTargetNotFoundError,
  runReportTransaction,
} from '../safety/reports';

interface StaffCommand extends ReportTarget {
  staffId: string;
  kind: StaffAction['kind'];
}

interface TargetRow {
  author_id: string | null;
  meme_id: string | null;
}

/**
 * Runs `applyChange` on an existing target and records the action in the same transaction.
 * `applyChange` returns whether anything changed, so that a repeat is not recorded twice.
 */
export function runStaffCommand(
  database: Database,
  { staffId, kind, ...target }: StaffCommand,
  applyChange: (transaction: Queryable) => Promise<boolean>,
): Promise<void> {
  return runReportTransaction(database, target, async transaction => {
    const row = await transaction.queryRow<TargetRow>(
      'SELECT author_id, meme_id FROM report_targets WHERE target_type = $1 AND target_id = $2',
      [target.targetType, target.targetId],
    );
    if (!row) {
      throw createTargetNotFoundError(target);
    }
    if (await applyChange(transaction)) {
      await transaction.execute(
        'INSERT INTO staff_actions (staff_id, kind, user_id, meme_id) VALUES ($1, $2, $3, $4)',
        [staffId, kind, row.author_id, row.meme_id],
      );
    }
  });
}
