import type { Meme } from '@kikir/common';
import { type MemeRow, toMeme } from '../memes/memeRow';

/** MEME_COLUMNS on the nullable side of a LEFT JOIN. */
export type JoinedMemeRow = MemeRow | { id: null };

/** False for a `memes` row that a deleted account uploaded. */
export const IS_VISIBLE_TO_STAFF_SQL = `
  (SELECT status FROM users WHERE id = memes.uploader_id) IS DISTINCT FROM 'deleting'`;

/** Returns a LEFT JOIN, on `idColumn`, of the `memes` that staff may see. */
export function buildMemeJoinSql(idColumn: string): string {
  return `LEFT JOIN memes ON memes.id = ${idColumn} AND ${IS_VISIBLE_TO_STAFF_SQL}`;
}

export function toOptionalMeme(
  row: JoinedMemeRow,
  publicUrl: string,
): Meme | null {
  return row.id === null ? null : toMeme(row, publicUrl);
}
