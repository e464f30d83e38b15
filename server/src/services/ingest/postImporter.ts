import type { Category } from '@kikir/common';
import pLimit from 'p-limit';
import type { ServerContext } from '../../context';
import { INGEST_POLICY, InvalidImageError } from '../media/inspectImage';
import { type MemeImage, prepareMemeImage } from '../memes/memeImage';
import { canBeSameImage } from '../memes/reposts/findOriginal';
import { RequestError, ResponseTooLargeError } from './requestError';
import type { ParsedPost, SourcePost } from './source';
import {
  findCrossPostedMemeId,
  findKnownUris,
  insertSourcePost,
  storePost,
  storeRepost,
  updateUpvoteCounts,
} from './sourcePosts';
import { waitForAll } from './waitForAll';

export interface PostImporter {
  /**
   * Returns one outcome for each post: 'added', or why it was not. Rejects only
   * for a fault on this side, such as an unavailable database or a full disk.
   */
  importPosts(posts: ParsedPost[], category: Category): Promise<string[]>;
}

const CONCURRENT_DOWNLOAD_COUNT = 6;

/** Returns why an image is unusable, if `error` means that a later attempt would fail too. */
function findRefusalReason(error: unknown): string | undefined {
  if (error instanceof InvalidImageError) {
    return error.code.replaceAll('_', ' ');
  }
  return error instanceof ResponseTooLargeError ? 'image too large' : undefined;
}

/** Creates the importer that all sources of one ingest run share. */
export function createPostImporter(context: ServerContext): PostImporter {
  const { database, httpClient, logger } = context;
  const limitDownloads = pLimit(CONCURRENT_DOWNLOAD_COUNT);
  const claimedUris = new Set<string>();
  const activeStores = new Map<MemeImage, Promise<string>>();

  /** Two copies that were stored concurrently would not find each other. */
  function storeAfterSimilarPosts(
    post: SourcePost,
    category: Category,
    image: MemeImage,
  ): Promise<string> {
    const similarStores = [...activeStores]
      .filter(([other]) => canBeSameImage(other.fingerprint, image.fingerprint))
      .map(([, store]) => store);
    const store = Promise.allSettled(similarStores)
      .then(() => storePost(context, post, category, image))
      .finally(() => activeStores.delete(image));
    activeStores.set(image, store);
    return store;
  }

  async function importNewPost(
    post: SourcePost,
    category: Category,
  ): Promise<string> {
    const memeId = await findCrossPostedMemeId(database, post);
    if (memeId) {
      await storeRepost(database, post, memeId);
      return 'repost';
    }
    try {
      const data = await httpClient.downloadImage(post.imageUrl);
      const image = await prepareMemeImage(data, INGEST_POLICY);
      return await storeAfterSimilarPosts(post, category, image);
    } catch (error) {
      const refusalReason = findRefusalReason(error);
      if (refusalReason) {
        await insertSourcePost(database, post, null);
        return refusalReason;
      }
      if (error instanceof RequestError) {
        logger.debug({ err: error, uri: post.sourceUri }, 'download failed');
        return 'download failed';
      }
      throw error;
    }
  }

  return {
    async importPosts(posts, category) {
      const eligiblePosts = posts.filter(post => typeof post !== 'string');
      await updateUpvoteCounts(database, eligiblePosts);
      const knownUris = await findKnownUris(database, eligiblePosts);
      return waitForAll(
        posts.map(async post => {
          if (typeof post === 'string') {
            return post;
          }
          if (
            knownUris.has(post.sourceUri) ||
            claimedUris.has(post.sourceUri)
          ) {
            return 'already seen';
          }
          claimedUris.add(post.sourceUri);
          return limitDownloads(importNewPost, post, category);
        }),
      );
    },
  };
}
