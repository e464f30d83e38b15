import type { Queryable } from '../../db/database';
import { MEME_COLUMNS, type MemeRow } from '../memes/memeRow';

/**
 * Returns, by ordinal, those of the given memes that the user may be dealt now.
 * This check is the authority: the in-memory filters only keep it from failing often.
 */
export async function loadEligibleMemes(
  database: Queryable,
  userId: string,
  ordinals: readonly number[],
): Promise<Map<number, MemeRow>> {
  const rows = await database.queryRows<MemeRow & { ordinal: number }>(
    `SELECT ordinal, ${MEME_COLUMNS}
     FROM memes
     WHERE ordinal = ANY($2) AND status = 'live' AND uploader_id IS DISTINCT FROM $1
       AND NOT EXISTS (SELECT FROM swipes WHERE user_id = $1 AND meme_id = memes.id)
       AND NOT EXISTS (SELECT FROM blocks WHERE blocker_id = $1 AND blocked_id = uploader_id)
       AND NOT EXISTS (SELECT FROM blocks WHERE blocked_id = $1 AND blocker_id = uploader_id)
       AND NOT EXISTS (SELECT FROM mutes WHERE user_id = $1 AND kind = 'creator' AND key = creator_key)
       AND NOT EXISTS (SELECT FROM mutes WHERE user_id = $1 AND kind = 'community' AND key = community_key)
       AND NOT EXISTS (
         SELECT FROM reports WHERE reporter_id = $1 AND target_type = 'meme' AND target_id = memes.id
       )`,
    [userId, ordinals],
  );
  return new Map(rows.map(row => [row.ordinal, row]));
}
