import { timingSafeEqual } from 'node:crypto';
import path from 'node:path';
import { idSchema } from '@kikir/common';
import type { Queryable } from '../../db/database';
import { hashSecret } from '../hash';
import type { MemeRow } from '../memes/memeRow';
import type { ImageFile } from './imageFiles';

type ImageRow = ImageFile & Pick<MemeRow, 'image_key' | 'status'>;

/** Returns the image named `fileName` if its meme is live or `key` is its access key. */
export async function findAccessibleImage(
  database: Queryable,
  fileName: string,
  key: unknown,
): Promise<ImageRow | undefined> {
  const id = idSchema.safeParse(path.parse(fileName).name).data;
  if (!id) {
    return undefined;
  }
  const row = await database.queryRow<ImageRow>(
    'SELECT id, image_format, image_key, status FROM memes WHERE id = $1',
    [id],
  );
  if (!row || fileName !== `${row.id}.${row.image_format}`) {
    return undefined;
  }
  const hasValidKey =
    typeof key === 'string' &&
    timingSafeEqual(hashSecret(key), hashSecret(row.image_key));
  return row.status === 'live' || hasValidKey ? row : undefined;
}
