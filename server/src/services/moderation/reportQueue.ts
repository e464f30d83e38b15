import type {
  Page,
  PageInput,
  ReportedItem,
  ReportTarget,
} from '@kikir/common';
import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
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
import { runStaffCommand } from './staffCommand';

type ReportedItemRow = Omit<ReportedItem, 'meme'> & JoinedMemeRow & CursorRow;

/** Lists the targets with open reports. Each sorts by its first one, so later reports do not move it between pages. */
export async function listReportedItems(
  { database, settings }: ServerContext,
  { cursor }: PageInput,
): Promise<Page<ReportedItem>> {
  const rows = await database.queryRows<ReportedItemRow>(
    `WITH page AS (
       SELECT target_type, target_id, sequence, created_at FROM reports first_report
       WHERE state = 'open' AND sequence < $1 AND sequence = (
         SELECT min(sequence) FROM reports
         WHERE (target_type, target_id) = (first_report.target_type, first_report.target_id)
           AND state = 'open'
       )
       ORDER BY sequence DESC LIMIT ${DEFAULT_PAGE_SIZE + 1}
     )
     SELECT page.target_type AS "targetType", page.target_id AS "targetId",
            page.created_at AS "createdAt", page.sequence AS cursor,
            summary.*, target.text, ${MEME_COLUMNS},
            (SELECT ${buildUserSummarySql('users')} FROM users WHERE id = author_id) AS user
     FROM page
     CROSS JOIN LATERAL (
       SELECT * FROM report_targets
       WHERE (target_type, target_id) = (page.target_type, page.target_id)
       LIMIT 1 -- Keeps the planner from scanning the whole view.
     ) target
     ${buildMemeJoinSql('target.meme_id')}
     CROSS JOIN LATERAL (
       SELECT count(*) AS "reportCount", array_agg(DISTINCT reason) AS reasons FROM reports
       WHERE (target_type, target_id) = (page.target_type, page.target_id) AND state = 'open'
     ) summary
     ORDER BY page.sequence DESC`,
    [getUpperBound(cursor)],
  );
  return toPage(rows, row => ({
    targetType: row.targetType,
    targetId: row.targetId,
    reportCount: row.reportCount,
    reasons: row.reasons,
    user: row.user,
    meme: toOptionalMeme(row, settings.publicUrl),
    text: row.text,
    createdAt: row.createdAt,
  }));
}

/** Closes the open reports against `target`, which restores an auto-hidden meme. */
export function dismissReports(
  database: Database,
  staffId: string,
  target: ReportTarget,
): Promise<void> {
  return runStaffCommand(
    database,
    { staffId, kind: 'dismiss', ...target },
    async transaction => {
      const reportCount = await transaction.execute(
        `UPDATE reports SET state = 'dismissed'
         WHERE target_type = $1 AND target_id = $2 AND state = 'open'`,
        [target.targetType, target.targetId],
      );
      return reportCount > 0;
    },
  );
}
