import type { Meme } from '@kikir/common';
import { type MemeRow, toMeme } from '../memes/memeRow';

/** MEME_COLUMNS on the nullable side of a LEFT JOIN. */
export type JoinedMemeRow = MemeRow | { id: null };

/** Returns a LEFT JOIN of `memes` on `idColumn` that leaves out the uploads of deleted accounts. */
export function buildMemeJoinSql(idColumn: string): string {
  return `LEFT JOIN memes ON memes.id = ${idColumn}
    AND (SELECT status FROM users WHERE id = memes.uploader_id) IS DISTINCT FROM 'deleting'`;
}

export function toOptionalMeme(
  row: JoinedMemeRow,
  publicUrl: string,
): Meme | null {
  return row.id === null ? null : toMeme(row, publicUrl);
}
