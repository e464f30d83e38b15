import type { ServerContext } from '../../context';
import type { Queryable } from '../../db/database';
import { deleteImageFile, type ImageFile } from '../media/imageFiles';

const RETIREMENT_AGE_DAYS = 90;
const MISS_COUNT_BEFORE_ERASURE = 2;

/** Retires old ingested memes that nobody laughed at or sent, and returns their number. */
export function retireUnusedMemes(database: Queryable): Promise<number> {
  // A locked row is being swiped or sent right now.
  return database.execute(
    `UPDATE memes SET is_retired = true WHERE id IN (
       SELECT id FROM memes
       WHERE source_type <> 'user' AND status = 'live' AND laugh_count = 0
         AND created_at < now() - make_interval(days => $1)
         AND NOT EXISTS (SELECT FROM messages WHERE messages.meme_id = memes.id)
         AND NOT EXISTS (SELECT FROM message_laughs WHERE message_laughs.meme_id = memes.id)
       FOR UPDATE SKIP LOCKED
     )`,
    [RETIREMENT_AGE_DAYS],
  );
}

/** Deletes the files of retired memes and of confirmed removals, and returns their number. */
export async function eraseExpiredImages({
  database,
  settings,
}: ServerContext): Promise<number> {
  const files = await database.queryRows<ImageFile>(
    `SELECT memes.id, memes.image_format
     FROM memes LEFT JOIN source_posts ON source_posts.uri = memes.source_uri
     WHERE memes.status = 'hidden' AND NOT memes.is_image_erased
       AND (memes.is_retired OR source_posts.miss_count >= $1)`,
    [MISS_COUNT_BEFORE_ERASURE],
  );
  for (const file of files) {
    await deleteImageFile(settings.mediaDirectory, file);
    await database.execute(
      'UPDATE memes SET is_image_erased = true WHERE id = $1',
      [file.id],
    );
  }
  return files.length;
}
