import type { Language, Meme } from '@kikir/common';
import type { Queryable } from '../../db/database';
import { writeImageFile } from '../media/imageFiles';
import type { MemeImage } from './memeImage';
import { MEME_COLUMNS, type MemeRow } from './memeRow';
import { insertFingerprint } from './reposts/hashIndex';

/** What a meme takes from the post or upload that it is credited to. */
export interface Credit extends Pick<
  Meme,
  | 'sourceType'
  | 'sourceUri'
  | 'postUrl'
  | 'creatorName'
  | 'creatorKey'
  | 'communityName'
  | 'communityKey'
  | 'caption'
  | 'altText'
> {
  language: Language | null;
  upvoteCount: number;
}

interface NewMeme extends Pick<Meme, 'id' | 'category'> {
  credit: Credit;
  image: MemeImage;
  /** An upload is pending until staff approve it; any other meme is live at once. */
  uploaderId?: string;
  duplicateOfId?: string;
}

const CREDIT_COLUMNS = `source_type, source_uri, post_url, creator_name, creator_key,
  community_name, community_key, caption, alt_text, language, upvote_count`;
const CREDIT_PARAMETERS = '$1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11';

function getCreditValues(credit: Credit): unknown[] {
  return [
    credit.sourceType,
    credit.sourceUri,
    credit.postUrl,
    credit.creatorName,
    credit.creatorKey,
    credit.communityName,
    credit.communityKey,
    credit.caption,
    credit.altText,
    credit.language,
    credit.upvoteCount,
  ];
}

/** Stores a meme's row, file and fingerprint. The file is durable before `transaction` can commit. */
export async function storeMeme(
  transaction: Queryable,
  mediaDirectory: string,
  { id, category, credit, image, uploaderId, duplicateOfId }: NewMeme,
): Promise<MemeRow> {
  const row = await transaction.queryRequiredRow<MemeRow>(
    `INSERT INTO memes (${CREDIT_COLUMNS},
       id, category, image_format, width, height, uploader_id, duplicate_of_id, is_approved)
     VALUES (${CREDIT_PARAMETERS},
       $12, $13, $14, $15, $16, $17, (SELECT id FROM memes WHERE id = $18), $19)
     RETURNING ${MEME_COLUMNS}`,
    [
      ...getCreditValues(credit),
      id,
      category,
      image.format,
      image.width,
      image.height,
      uploaderId,
      duplicateOfId,
      uploaderId === undefined,
    ],
  );
  await writeImageFile(mediaDirectory, row, image.data);
  await insertFingerprint(transaction, id, image.fingerprint);
  return row;
}

export async function updateCredit(
  database: Queryable,
  memeId: string,
  credit: Credit,
): Promise<void> {
  await database.execute(
    `UPDATE memes SET (${CREDIT_COLUMNS}) = (${CREDIT_PARAMETERS}) WHERE id = $12`,
    [...getCreditValues(credit), memeId],
  );
}
