import type { ParsedInput, ReportTarget } from '@kikir/common';
import type { Database, Queryable } from '../../db/database';
import { ApiError } from '../../errors';
import { runWithAutoHide } from './autoHide';

export function createTargetNotFoundError({
  targetType,
  targetId,
}: ReportTarget): ApiError {
  return new ApiError('not_found', `No ${targetType} has the id ${targetId}`);
}

/** Runs a transaction that changes the reports against `target`. */
export function runReportTransaction(
  database: Database,
  { targetType, targetId }: ReportTarget,
  work: (transaction: Queryable) => Promise<void>,
): Promise<void> {
  const memeIds = targetType === 'meme' ? [targetId] : [];
  return database.runTransaction(transaction =>
    runWithAutoHide(transaction, memeIds, () => work(transaction)),
  );
}

/**
 * Accepts a report on any user, any meme that was once live and any message in the reporter's
 * threads. A repeat updates the reason alone, so a dismissed report stays dismissed.
 */
export function createReport(
  database: Database,
  reporterId: string,
  { reason, ...target }: ParsedInput<'createReport'>,
): Promise<void> {
  return runReportTransaction(database, target, async transaction => {
    // A queued report can arrive after its target was taken down, and then needs no review.
    const rowCount = await transaction.execute(
      `INSERT INTO reports (reporter_id, target_type, target_id, reason, state)
       SELECT $1, target_type, target_id, $4,
              CASE WHEN author.status <> 'active' OR (target_type = 'meme' AND is_hidden_by_staff)
                   THEN 'actioned' ELSE 'open' END
       FROM report_targets target
       LEFT JOIN users author ON author.id = target.author_id
       LEFT JOIN memes ON memes.id = target.meme_id
       LEFT JOIN threads ON threads.id = target.thread_id
       WHERE target_type = $2 AND target_id = $3
         AND CASE target_type
               WHEN 'user' THEN true
               WHEN 'meme' THEN is_approved OR uploader_id = $1::uuid
               WHEN 'message' THEN $1 IN (low_user_id, high_user_id)
             END
       ON CONFLICT (reporter_id, target_type, target_id) DO UPDATE SET reason = excluded.reason`,
      [reporterId, target.targetType, target.targetId, reason],
    );
    if (rowCount === 0) {
      throw createTargetNotFoundError(target);
    }
  });
}

/** A resolved report stays, so that its reporter cannot file it afresh. */
export function withdrawReport(
  database: Database,
  reporterId: string,
  target: ReportTarget,
): Promise<void> {
  return runReportTransaction(database, target, async transaction => {
    await transaction.execute(
      `DELETE FROM reports
       WHERE reporter_id = $1 AND target_type = $2 AND target_id = $3 AND state = 'open'`,
      [reporterId, target.targetType, target.targetId],
    );
  });
}
