import type { Meme } from '@kikir/common';
import { type MemeRow, toMeme } from '../memes/memeRow';

/** MEME_COLUMNS on the nullable side of a LEFT JOIN. */
export type JoinedMemeRow = MemeRow | { id: null };

export function toOptionalMeme(
  row: JoinedMemeRow,
  publicUrl: string,
): Meme | null {
  return row.id === null ? null : toMeme(row, publicUrl);
}
