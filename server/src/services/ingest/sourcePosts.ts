import { randomUUID } from 'node:crypto';
import type { Category } from '@kikir/common';
import type { ServerContext } from '../../context';
import type { Database, Queryable } from '../../db/database';
import type { MemeImage } from '../memes/memeImage';
import { findOriginal } from '../memes/reposts/findOriginal';
import { storeMeme, updateCredit } from '../memes/storeMeme';
import type { SourcePost } from './source';

/** Returns the URIs of those `posts` that an earlier run has processed. */
export async function findKnownUris(
  database: Queryable,
  posts: SourcePost[],
): Promise<Set<string>> {
  const rows = await database.queryRows<{ uri: string }>(
    'SELECT uri FROM source_posts WHERE uri = ANY($1)',
    [posts.map(post => post.sourceUri)],
  );
  return new Set(rows.map(row => row.uri));
}

/** A post gathers most of its votes after it is first listed. */
export async function updateUpvoteCounts(
  database: Queryable,
  posts: SourcePost[],
): Promise<void> {
  // Waiting for a locked row could deadlock with a batch of swipes; the next run updates it.
  await database.execute(
    `UPDATE memes SET upvote_count = changed.upvote_count
     FROM (
       SELECT memes.id, listed.upvote_count
       FROM unnest($1::text[], $2::integer[]) AS listed (uri, upvote_count)
       JOIN memes ON memes.source_uri = listed.uri
       WHERE memes.upvote_count <> listed.upvote_count
       FOR NO KEY UPDATE OF memes SKIP LOCKED
     ) AS changed
     WHERE memes.id = changed.id`,
    [posts.map(post => post.sourceUri), posts.map(post => post.upvoteCount)],
  );
}

/** Returns the id of the meme whose image was downloaded from the same URL as that of `post`. */
export async function findCrossPostedMemeId(
  database: Queryable,
  post: SourcePost,
): Promise<string | undefined> {
  const row = await database.queryRow<{ meme_id: string }>(
    `SELECT meme_id FROM source_posts
     WHERE canonical_image_url = $1 AND meme_id IS NOT NULL`,
    [post.canonicalImageUrl],
  );
  return row?.meme_id;
}

/** Marks `post` as processed. `memeId` is null if its image was refused. */
export async function insertSourcePost(
  database: Queryable,
  post: SourcePost,
  memeId: string | null,
): Promise<void> {
  await database.execute(
    `INSERT INTO source_posts (uri, meme_id, canonical_image_url, published_at, api_url, remote_id)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [
      post.sourceUri,
      memeId,
      post.canonicalImageUrl,
      post.publishedAt,
      post.apiUrl,
      post.remoteId,
    ],
  );
}

/** Links `post` to a stored meme, and credits a live meme to it if it predates the credited post. */
export function storeRepost(
  database: Database,
  post: SourcePost,
  memeId: string,
): Promise<void> {
  return database.runTransaction(async transaction => {
    await transaction.execute(
      'SELECT FROM memes WHERE id = $1 FOR NO KEY UPDATE',
      [memeId],
    );
    await insertSourcePost(transaction, post, memeId);
    const laterCreditedPost = await transaction.queryRow(
      `SELECT 1 FROM memes JOIN source_posts ON source_posts.uri = memes.source_uri
       WHERE memes.id = $1 AND memes.status = 'live' AND source_posts.published_at > $2`,
      [memeId, post.publishedAt],
    );
    if (laterCreditedPost) {
      await updateCredit(transaction, memeId, post);
    }
  });
}

/** Stores `post` as a new meme, unless `image` repeats one. */
export async function storePost(
  context: ServerContext,
  post: SourcePost,
  category: Category,
  image: MemeImage,
): Promise<'added' | 'repost'> {
  const { database, settings } = context;
  const original = await findOriginal(context, image);
  if (original && original.status !== 'pending') {
    await storeRepost(database, post, original.id);
    return 'repost';
  }
  const id = randomUUID();
  await database.runTransaction(async transaction => {
    await storeMeme(transaction, settings.mediaDirectory, {
      id,
      category,
      image,
      credit: post,
    });
    await insertSourcePost(transaction, post, id);
    // An unreviewed upload does not displace a public post; staff see the match instead.
    if (original) {
      await transaction.execute(
        'UPDATE memes SET duplicate_of_id = $1 WHERE id = $2',
        [id, original.id],
      );
    }
  });
  return 'added';
}
