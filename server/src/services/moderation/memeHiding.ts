import type { Database } from '../../db/database';
import { runStaffCommand } from './staffCommand';

/** Hides a meme, and resolves the reports against it and against messages that contain it. */
export function hideMeme(
  database: Database,
  staffId: string,
  memeId: string,
): Promise<void> {
  return runStaffCommand(
    database,
    { staffId, kind: 'hide', targetType: 'meme', targetId: memeId },
    async transaction => {
      const memeCount = await transaction.execute(
        'UPDATE memes SET is_hidden_by_staff = true WHERE id = $1 AND NOT is_hidden_by_staff',
        [memeId],
      );
      const reportCount = await transaction.execute(
        `UPDATE reports SET state = 'actioned'
         WHERE state = 'open' AND (target_type, target_id) IN (
           SELECT target_type, target_id FROM report_targets WHERE meme_id = $1
         )`,
        [memeId],
      );
      return memeCount + reportCount > 0;
    },
  );
}

/** Undoes a staff hide. The reports that led to it become dismissed. */
export function unhideMeme(
  database: Database,
  staffId: string,
  memeId: string,
): Promise<void> {
  return runStaffCommand(
    database,
    { staffId, kind: 'unhide', targetType: 'meme', targetId: memeId },
    async transaction => {
      const memeCount = await transaction.execute(
        'UPDATE memes SET is_hidden_by_staff = false WHERE id = $1 AND is_hidden_by_staff',
        [memeId],
      );
      if (memeCount === 0) {
        return false;
      }
      await transaction.execute(
        `UPDATE reports SET state = 'dismissed' WHERE target_meme_id = $1`,
        [memeId],
      );
      return true;
    },
  );
}
