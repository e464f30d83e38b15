import { MEME_COLUMNS } from '../memes/memeRow';

/** Returns a SQL condition: the `memes` row is live, and the viewer has not blocked its uploader. */
export function buildMemeVisibilitySql(viewerIdSql: string): string {
  return `memes.status = 'live' AND NOT EXISTS (
    SELECT FROM blocks WHERE blocker_id = ${viewerIdSql} AND blocked_id = memes.uploader_id
  )`;
}

/** Returns a SQL expression for a MemeRow as JSON; null if the viewer may not see the meme. */
export function buildVisibleMemeSql(
  memeIdSql: string,
  viewerIdSql: string,
): string {
  return `(
    SELECT to_json(meme) FROM (
      SELECT ${MEME_COLUMNS} FROM memes
      WHERE memes.id = ${memeIdSql} AND ${buildMemeVisibilitySql(viewerIdSql)}
    ) meme
  )`;
}
