import type { Mute, Page, PageInput, ParsedInput } from '@kikir/common';
import type { Queryable } from '../../db/database';
import {
  type CursorRow,
  DEFAULT_PAGE_SIZE,
  getUpperBound,
  toPage,
} from '../../db/pagination';
import { ApiError } from '../../errors';
import { IS_LISTED_SQL } from '../friends/profiles';

/** The columns of `memes` that supply a mute's key, name and uploader_id. */
const SUBJECT_COLUMNS_BY_KIND: Record<Mute['kind'], string> = {
  creator: 'creator_key, creator_name, uploader_id',
  community: 'community_key, community_name, NULL',
};

/** A repeat returns the existing mute. The meme may be hidden by now, as after the caller's own report. */
export async function createMute(
  database: Queryable,
  userId: string,
  { memeId, kind }: ParsedInput<'createMute'>,
): Promise<Mute> {
  const mute = await database.queryRow<Mute>(
    `INSERT INTO mutes (user_id, kind, key, name, uploader_id)
     SELECT $1, $2, ${SUBJECT_COLUMNS_BY_KIND[kind]}
     FROM memes WHERE id = $3 AND is_approved AND NOT is_uploader_inactive
     ON CONFLICT (user_id, kind, key) DO UPDATE SET name = excluded.name
     RETURNING id, kind, key, name`,
    [userId, kind, memeId],
  );
  if (!mute) {
    throw new ApiError(
      'meme_unavailable',
      `memeId: no published meme has the id ${memeId}`,
    );
  }
  return mute;
}

export async function deleteMute(
  database: Queryable,
  userId: string,
  muteId: string,
): Promise<void> {
  await database.execute('DELETE FROM mutes WHERE user_id = $1 AND id = $2', [
    userId,
    muteId,
  ]);
}

export async function listMutes(
  database: Queryable,
  userId: string,
  { cursor }: PageInput,
): Promise<Page<Mute>> {
  const rows = await database.queryRows<Mute & CursorRow>(
    `SELECT mutes.id, kind, key, coalesce(users.handle, name) AS name, mutes.sequence AS cursor
     FROM mutes LEFT JOIN users ON users.id = uploader_id
     WHERE user_id = $1 AND mutes.sequence < $2 AND (uploader_id IS NULL OR (${IS_LISTED_SQL}))
     ORDER BY mutes.sequence DESC LIMIT ${DEFAULT_PAGE_SIZE + 1}`,
    [userId, getUpperBound(cursor)],
  );
  return toPage(rows, ({ id, kind, key, name }) => ({ id, kind, key, name }));
}
