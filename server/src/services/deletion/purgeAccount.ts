import type { ServerContext } from '../../context';
import type { Queryable } from '../../db/database';
import { deleteImageFile, type ImageFile } from '../media/imageFiles';
import { runWithAutoHide } from '../safety/autoHide';
import { removeUserSwipes } from '../swipes/removeUserSwipes';

/** Removes some of a user's rows and returns their number, which is 0 once none is left. */
type BatchRemover = (transaction: Queryable, userId: string) => Promise<number>;

/** Keeps each statement far below its timeout, however large the account. */
const BATCH_SIZE = 1000;

/** Each file is deleted before its row, so an interrupted run orphans no file. */
async function removeUserUploads(
  { database, settings }: ServerContext,
  userId: string,
): Promise<void> {
  const uploads = await database.queryRows<ImageFile>(
    'SELECT id, image_format FROM memes WHERE uploader_id = $1',
    [userId],
  );
  for (const upload of uploads) {
    await deleteImageFile(settings.mediaDirectory, upload);
    await database.execute('DELETE FROM memes WHERE id = $1', [upload.id]);
  }
}

function removeUserMessages(
  transaction: Queryable,
  userId: string,
): Promise<number> {
  return transaction.execute(
    `DELETE FROM messages
     WHERE id = ANY(ARRAY(SELECT id FROM messages WHERE sender_id = $1 LIMIT $2))`,
    [userId, BATCH_SIZE],
  );
}

function removeUserFollows(
  transaction: Queryable,
  userId: string,
): Promise<number> {
  return transaction.execute(
    `DELETE FROM follows WHERE (follower_id, followee_id) IN (
       SELECT follower_id, followee_id FROM follows WHERE $1 IN (follower_id, followee_id) LIMIT $2
     )`,
    [userId, BATCH_SIZE],
  );
}

/** A cascade could leave a meme auto-hidden with no report for staff to review. */
async function removeUserMemeReports(
  transaction: Queryable,
  userId: string,
): Promise<number> {
  const reports = await transaction.queryRows<{ target_id: string }>(
    `SELECT target_id FROM reports WHERE reporter_id = $1 AND target_type = 'meme' LIMIT $2`,
    [userId, BATCH_SIZE],
  );
  const memeIds = reports.map(report => report.target_id);
  return runWithAutoHide(transaction, memeIds, () =>
    transaction.execute(
      'DELETE FROM reports WHERE reporter_id = $1 AND target_meme_id = ANY($2)',
      [userId, memeIds],
    ),
  );
}

const BATCH_REMOVERS: BatchRemover[] = [
  removeUserSwipes,
  removeUserMessages,
  removeUserFollows,
  removeUserMemeReports,
];

/** Erases a closed account. Its request stays pending until the last step, so a later run resumes an interrupted one. */
export async function purgeAccount(
  context: ServerContext,
  userId: string,
): Promise<void> {
  const { database } = context;
  await removeUserUploads(context, userId);
  for (const removeBatch of BATCH_REMOVERS) {
    let rowCount: number;
    do {
      rowCount = await database.runTransaction(transaction =>
        removeBatch(transaction, userId),
      );
    } while (rowCount > 0);
  }
  // Every other table cascades from `users`.
  await database.execute(
    `WITH account AS (DELETE FROM users WHERE id = $1 RETURNING email),
          codes AS (DELETE FROM sign_in_codes WHERE email = (SELECT email FROM account))
     UPDATE deletion_requests SET state = 'done' WHERE user_id = $1`,
    [userId],
  );
}
