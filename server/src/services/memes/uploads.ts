import { randomUUID } from 'node:crypto';
import type {
  Page,
  PageInput,
  ParsedInput,
  RejectionReason,
  Upload,
} from '@kikir/common';
import type { ServerContext } from '../../context';
import type { Queryable } from '../../db/database';
import {
  type CursorRow,
  DEFAULT_PAGE_SIZE,
  getUpperBound,
  toPage,
} from '../../db/pagination';
import { ApiError } from '../../errors';
import { UPLOAD_POLICY } from '../media/inspectImage';
import { prepareMemeImage } from './memeImage';
import { MEME_COLUMNS, type MemeRow, toMeme } from './memeRow';
import { findOriginal } from './reposts/findOriginal';
import { storeMeme } from './storeMeme';

interface UploadRow extends MemeRow, CursorRow {
  rejection_reason: RejectionReason | null;
}

/** The row lock makes a concurrent suspension, deletion or rename apply to the new upload too. */
async function lockUploader(
  transaction: Queryable,
  userId: string,
): Promise<{ handle: string }> {
  const uploader = await transaction.queryRow<{ handle: string }>(
    "SELECT handle FROM users WHERE id = $1 AND status = 'active' FOR SHARE",
    [userId],
  );
  if (!uploader) {
    throw new ApiError('unauthenticated', 'The account is no longer active');
  }
  return uploader;
}

export async function createUpload(
  context: ServerContext,
  uploaderId: string,
  { caption, category }: ParsedInput<'uploadMeme'>,
  imageData: Buffer,
): Promise<Upload> {
  const { database, rateLimiter, settings } = context;
  await rateLimiter.consume('uploadsPerAccount', uploaderId);
  const image = await prepareMemeImage(imageData, UPLOAD_POLICY);
  const original = await findOriginal(context, image);

  const id = randomUUID();
  const row = await database.runTransaction(async transaction => {
    const { handle } = await lockUploader(transaction, uploaderId);
    return storeMeme(transaction, settings.mediaDirectory, {
      id,
      category,
      image,
      uploaderId,
      duplicateOfId: original?.id,
      credit: {
        sourceType: 'user',
        sourceUri: `urn:uuid:${id}`,
        postUrl: null,
        creatorName: handle,
        creatorKey: `user:${uploaderId}`,
        communityName: 'Kikir',
        communityKey: 'kikir',
        caption,
        altText: null,
        language: null,
        upvoteCount: 0,
      },
    });
  });
  return { ...toMeme(row, settings.publicUrl), rejectionReason: null };
}

export async function listUploads(
  { database, settings }: ServerContext,
  uploaderId: string,
  { cursor }: PageInput,
): Promise<Page<Upload>> {
  const rows = await database.queryRows<UploadRow>(
    `SELECT ${MEME_COLUMNS}, rejection_reason, ordinal AS cursor FROM memes
     WHERE uploader_id = $1 AND ordinal < $2::bigint
     ORDER BY ordinal DESC LIMIT $3`,
    [uploaderId, getUpperBound(cursor), DEFAULT_PAGE_SIZE + 1],
  );
  return toPage(rows, row => ({
    ...toMeme(row, settings.publicUrl),
    rejectionReason: row.rejection_reason,
  }));
}
