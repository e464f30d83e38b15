import type { Meme, Page } from '@kikir/common';
import type { ServerContext } from '../../context';
import {
  type CursorRow,
  DEFAULT_PAGE_SIZE,
  getUpperBound,
  toPage,
} from '../../db/pagination';
import { MEME_COLUMNS, type MemeRow, toMeme } from '../memes/memeRow';
import { buildMemeVisibilitySql } from '../messages/visibleMemes';

/** Lists each meme once, at the position of the user's latest laugh at it. */
export async function listSavedLaughs(
  { database, settings }: ServerContext,
  userId: string,
  cursor: string | undefined,
): Promise<Page<Meme>> {
  // The union's branches have no WHERE, which lets PostgreSQL merge their indexes in order.
  // The filters are scalar subqueries, because joins would read every laugh before the LIMIT.
  const rows = await database.queryRows<MemeRow & CursorRow>(
    `WITH verdicts AS NOT MATERIALIZED (
       SELECT user_id, meme_id, sequence, verdict FROM swipes
       UNION ALL
       SELECT recipient_id, meme_id, sequence, 'laugh'::text FROM message_laughs
     ), page AS (
       SELECT meme_id, sequence FROM verdicts laugh
       WHERE user_id = $1 AND verdict = 'laugh' AND sequence < $2
         AND sequence = (
           SELECT max(sequence) FROM verdicts
           WHERE user_id = $1 AND verdict = 'laugh' AND meme_id = laugh.meme_id GROUP BY meme_id
         )
         AND (SELECT ${buildMemeVisibilitySql('$1')} FROM memes WHERE id = laugh.meme_id)
       ORDER BY sequence DESC LIMIT ${DEFAULT_PAGE_SIZE + 1}
     )
     SELECT ${MEME_COLUMNS}, sequence AS cursor
     FROM page JOIN memes ON memes.id = meme_id ORDER BY sequence DESC`,
    [userId, getUpperBound(cursor)],
  );
  return toPage(rows, row => toMeme(row, settings.publicUrl));
}
