import { z } from 'zod';
import type { HttpClient } from '../httpClient';
import { parseResponse, RequestError } from '../requestError';
import type { PostChecker, PostState, SourcePage } from '../source';
import { getLemmyPostState, parseLemmyPost } from './lemmyPost';

export interface LemmyClient extends PostChecker {
  fetchPage(community: string, cursor?: string): Promise<SourcePage>;
}

/** How one API version differs from the other. */
interface ApiVersion {
  path: string;
  sortQuery: Record<string, string | number>;
  pageSchema: z.ZodType<{ items: unknown[]; next_page?: string | null }>;
  missingPostError: string;
}

const PAGE_SIZE = 50;

const cursorShape = { next_page: z.string().nullish() };

const API_V3: ApiVersion = {
  path: '/api/v3',
  sortQuery: { sort: 'Hot' },
  pageSchema: z
    .object({ ...cursorShape, posts: z.array(z.unknown()) })
    .transform(({ posts, next_page }) => ({ items: posts, next_page })),
  missingPostError: 'couldnt_find_post',
};

const API_V4: ApiVersion = {
  path: '/api/v4',
  // A range of 0 overrides the site's default time range.
  sortQuery: { sort: 'hot', time_range_seconds: 0 },
  pageSchema: z.object({ ...cursorShape, items: z.array(z.unknown()) }),
  missingPostError: 'not_found',
};

const nodeInfoSchema = z.object({
  software: z.object({ name: z.literal('lemmy'), version: z.string() }),
});
const postResponseSchema = z.object({ post_view: z.looseObject({}) });

/** Lemmy 1.0 also serves v3, but there it ignores cursors and hides bans. */
async function detectApiVersion(
  httpClient: HttpClient,
  instanceUrl: string,
): Promise<ApiVersion> {
  const { software } = parseResponse(
    nodeInfoSchema,
    await httpClient.getJson(`${instanceUrl}/nodeinfo/2.1`),
  );
  return software.version.startsWith('0.') ? API_V3 : API_V4;
}

/** Creates a client for one job run; it detects the instance's API version once. */
export function createLemmyClient(
  httpClient: HttpClient,
  instanceUrl: string,
): LemmyClient {
  let apiVersion: Promise<ApiVersion> | undefined;

  function getApiVersion(): Promise<ApiVersion> {
    apiVersion ??= detectApiVersion(httpClient, instanceUrl);
    return apiVersion;
  }

  async function checkPost(id: string): Promise<PostState> {
    const { path, missingPostError } = await getApiVersion();
    try {
      const body = await httpClient.getJson(`${instanceUrl}${path}/post`, {
        id,
      });
      return getLemmyPostState(
        parseResponse(postResponseSchema, body).post_view,
      );
    } catch (error) {
      if (error instanceof RequestError && error.body && !error.isTransient) {
        return error.body.error === missingPostError ? 'removed' : 'unknown';
      }
      throw error;
    }
  }

  return {
    batchSize: 1,
    checkPosts: ids => Promise.all(ids.map(checkPost)),
    async fetchPage(community, cursor) {
      const { path, sortQuery, pageSchema } = await getApiVersion();
      const { items, next_page } = parseResponse(
        pageSchema,
        await httpClient.getJson(`${instanceUrl}${path}/post/list`, {
          ...sortQuery,
          community_name: community,
          show_nsfw: false,
          limit: PAGE_SIZE,
          page_cursor: cursor,
        }),
      );
      return {
        posts: items.map(item => parseLemmyPost(item, instanceUrl)),
        nextCursor: next_page ?? undefined,
      };
    },
  };
}
