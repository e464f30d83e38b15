import { z } from 'zod';
import type { HttpClient } from '../httpClient';
import { parseResponse } from '../requestError';
import type { ParsedPost, PostChecker, PostState, SourcePage } from '../source';
import { type AuthorConsent, fetchAuthorConsent } from './authorConsent';
import { getPostLabels, parseBlueskyPost, postViewSchema } from './blueskyPost';
import { findRemovalReason } from './labels';

export const PUBLIC_BLUESKY_URL = 'https://public.api.bsky.app';

interface BlueskyFeed {
  type: keyof typeof FEED_ENDPOINTS;
  /** A handle or DID for an author, otherwise an AT URI. */
  id: string;
  name: string;
}

export interface BlueskyClient extends PostChecker {
  fetchPage(feed: BlueskyFeed, cursor?: string): Promise<SourcePage>;
}

const PAGE_SIZE = 50;
const MAX_URIS_PER_REQUEST = 25;
const FEED_ENDPOINTS = {
  'bluesky-author': {
    method: 'getAuthorFeed',
    buildQuery: (actor: string) => ({ actor, filter: 'posts_no_replies' }),
  },
  'bluesky-list': {
    method: 'getListFeed',
    buildQuery: (list: string) => ({ list }),
  },
  'bluesky-feed': {
    method: 'getFeed',
    buildQuery: (feed: string) => ({ feed }),
  },
};
const POST_STATES_BY_CONSENT: Record<AuthorConsent, PostState> = {
  granted: 'present',
  denied: 'removed',
  unknown: 'unknown',
};

const feedPageSchema = z.object({
  feed: z.array(z.unknown()),
  cursor: z.string().optional(),
});
const postsResponseSchema = z.object({
  posts: z.array(z.looseObject({ uri: z.string() })),
});

/** Creates a client for one job run; it looks up each author's consent once. */
export function createBlueskyClient(
  httpClient: HttpClient,
  apiUrl: string,
): BlueskyClient {
  const consentsByDid = new Map<string, AuthorConsent>();

  async function getConsent(did: string): Promise<AuthorConsent> {
    const consent =
      consentsByDid.get(did) ??
      (await fetchAuthorConsent(httpClient, apiUrl, did));
    consentsByDid.set(did, consent);
    return consent;
  }

  async function applyConsent(post: ParsedPost): Promise<ParsedPost> {
    if (typeof post === 'string') {
      return post;
    }
    const consent = await getConsent(post.creatorKey);
    if (consent === 'unknown') {
      return 'author lookup failed';
    }
    return consent === 'denied' ? 'opted out' : post;
  }

  async function getPostState(postView: unknown): Promise<PostState> {
    const post = postViewSchema.safeParse(postView).data;
    if (!post) {
      return 'unknown';
    }
    return findRemovalReason(getPostLabels(post))
      ? 'removed'
      : POST_STATES_BY_CONSENT[await getConsent(post.author.did)];
  }

  return {
    batchSize: MAX_URIS_PER_REQUEST,
    async checkPosts(uris) {
      const { posts } = parseResponse(
        postsResponseSchema,
        await httpClient.getJson(`${apiUrl}/xrpc/app.bsky.feed.getPosts`, {
          uris,
        }),
      );
      const states: PostState[] = [];
      for (const uri of uris) {
        // The response omits a deleted post.
        const postView = posts.find(post => post.uri === uri);
        states.push(postView ? await getPostState(postView) : 'removed');
      }
      return states;
    },
    async fetchPage({ type, id, name }, cursor) {
      const { method, buildQuery } = FEED_ENDPOINTS[type];
      const page = parseResponse(
        feedPageSchema,
        await httpClient.getJson(`${apiUrl}/xrpc/app.bsky.feed.${method}`, {
          ...buildQuery(id),
          limit: PAGE_SIZE,
          cursor,
        }),
      );
      const feedFields = {
        communityName: name,
        communityKey: `bluesky:${id}`,
        apiUrl,
      };
      const posts: ParsedPost[] = [];
      for (const item of page.feed) {
        posts.push(await applyConsent(parseBlueskyPost(item, feedFields)));
      }
      return { posts, nextCursor: page.cursor };
    },
  };
}
