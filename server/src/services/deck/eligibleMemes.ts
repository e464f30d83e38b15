import type { Queryable } from '../../db/database';
import { MEME_COLUMNS, type MemeRow } from '../memes/memeRow';
import { EXCLUDED_UPLOADER_IDS } from './viewer';

/** Returns the rows of dealt memes by ordinal, without any that is no longer live or whose uploader is excluded. */
export async function loadEligibleMemes(
  database: Queryable,
  userId: string,
  ordinals: readonly number[],
): Promise<Map<number, MemeRow>> {
  const rows = await database.queryRows<MemeRow & { ordinal: number }>(
    `SELECT ordinal, ${MEME_COLUMNS}
     FROM memes
     WHERE ordinal = ANY($2) AND status = 'live'
       AND (uploader_id IS NULL OR uploader_id NOT IN (${EXCLUDED_UPLOADER_IDS}))`,
    [userId, ordinals],
  );
  return new Map(rows.map(row => [row.ordinal, row]));
}
