import type { Queryable } from '../../db/database';

const AUTO_HIDE_REPORT_COUNT = 3;

/**
 * Runs `changeReports`, then hides or restores each of `memeIds` by its number of open
 * reports. The memes are locked first, so that concurrent changes count each other.
 */
export async function runWithAutoHide<Result>(
  transaction: Queryable,
  memeIds: string[],
  changeReports: () => Promise<Result>,
): Promise<Result> {
  await transaction.execute(
    'SELECT FROM memes WHERE id = ANY($1) ORDER BY id FOR NO KEY UPDATE',
    [memeIds],
  );
  const result = await changeReports();
  await transaction.execute(
    `UPDATE memes SET is_hidden_by_reports = NOT is_hidden_by_reports
     WHERE id = ANY($1) AND is_hidden_by_reports <> (
       SELECT count(*) >= $2 FROM reports WHERE target_meme_id = memes.id AND state = 'open'
     )`,
    [memeIds, AUTO_HIDE_REPORT_COUNT],
  );
  return result;
}
