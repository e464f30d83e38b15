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
  const rows = await database.queryRows<MemeRow & CursorRow>(
    `WITH verdicts AS NOT MATERIALIZED (
       SELECT user_id, meme_id, sequence, verdict FROM swipes
       UNION ALL
       SELECT recipient_id, meme_id, sequence, 'laugh'::text FROM message_laughs
     )
     SELECT ${MEME_COLUMNS}, laugh.sequence AS cursor
     FROM verdicts laugh JOIN memes ON memes.id = laugh.meme_id
     WHERE laugh.user_id = $1 AND laugh.verdict = 'laugh' AND laugh.sequence < $2
       AND ${buildMemeVisibilitySql('$1')}
       AND NOT EXISTS (
         SELECT FROM verdicts later
         WHERE later.user_id = $1 AND later.verdict = 'laugh'
           AND later.meme_id = laugh.meme_id AND later.sequence > laugh.sequence
       )
     ORDER BY laugh.sequence DESC LIMIT ${DEFAULT_PAGE_SIZE + 1}`,
    [userId, getUpperBound(cursor)],
  );
  return toPage(rows, row => toMeme(row, settings.publicUrl));
}
