import type { ServerContext } from '../../../context';
import { type ImageFile, readImageFile } from '../../media/imageFiles';
import type { MemeImage } from '../memeImage';
import type { MemeRow } from '../memeRow';
import { isSameImage } from './compareImages';
import { type Fingerprint, getThumbnailDistance } from './fingerprint';

export type OriginalMeme = ImageFile & Pick<MemeRow, 'status'>;

interface Candidate extends OriginalMeme {
  thumbnailDistance: number;
}

const MAX_THUMBNAIL_DISTANCE = 20;
/** Stricter, because without the file there is no finer comparison. */
const MAX_ERASED_THUMBNAIL_DISTANCE = 12;
/** Bounds the work for a template that thousands of memes share. */
const MAX_CANDIDATE_COUNT = 3;

export function canBeSameImage(
  first: Fingerprint,
  second: Fingerprint,
): boolean {
  return (
    getThumbnailDistance(first.thumbnail, second.thumbnail) <=
    MAX_THUMBNAIL_DISTANCE
  );
}

/** Returns the stored memes that most resemble `fingerprint`, closest first. */
async function findCandidates(
  { database, hashIndex }: ServerContext,
  fingerprint: Fingerprint,
): Promise<Candidate[]> {
  const sequences = await hashIndex.findNeighbours(fingerprint.perceptualHash);
  if (sequences.length === 0) {
    return [];
  }
  const rows = await database.queryRows<OriginalMeme & { thumbnail: Buffer }>(
    `SELECT memes.id, memes.image_format, memes.status, fingerprints.thumbnail
     FROM fingerprints JOIN memes ON memes.id = fingerprints.meme_id
     WHERE fingerprints.sequence = ANY($1) AND memes.duplicate_of_id IS NULL`,
    [sequences],
  );
  return rows
    .map(({ thumbnail, ...meme }) => ({
      ...meme,
      thumbnailDistance: getThumbnailDistance(thumbnail, fingerprint.thumbnail),
    }))
    .filter(meme => meme.thumbnailDistance <= MAX_THUMBNAIL_DISTANCE)
    .sort((a, b) => a.thumbnailDistance - b.thumbnailDistance)
    .slice(0, MAX_CANDIDATE_COUNT);
}

/** Returns the stored meme, of any status, that `image` repeats. */
export async function findOriginal(
  context: ServerContext,
  image: MemeImage,
): Promise<OriginalMeme | undefined> {
  for (const candidate of await findCandidates(context, image.fingerprint)) {
    const data = await readImageFile(
      context.settings.mediaDirectory,
      candidate,
    );
    const isMatch = data
      ? await isSameImage(data, image.data)
      : candidate.thumbnailDistance <= MAX_ERASED_THUMBNAIL_DISTANCE;
    if (isMatch) {
      return candidate;
    }
  }
  return undefined;
}
