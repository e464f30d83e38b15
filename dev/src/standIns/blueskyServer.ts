import type { Category } from '@kikir/common';
import type { SourceEntry } from '@kikir/server/services/ingest/sourcesFile';
import { type Request, Router } from 'express';
import { type BlueskyFeedItem, buildBlueskyFeedItem } from './blueskyViews';
import { type HttpStandIn, startHttpStandIn } from './httpStandIn';
import { slicePage, type StandInPost } from './standInPost';

export interface BlueskyServer extends HttpStandIn {
  /** The authors who hide from algorithmic recommendations. */
  optedOutDids: Set<string>;
  /** Lists `post` under its author, and in its community's list and custom feed. The caller may modify the result. */
  addPost(post: StandInPost): BlueskyFeedItem;
  removePost(id: number): void;
  getSourceEntry(communityName: string, category: Category): SourceEntry;
}

interface ListedPost {
  communityName: string;
  item: BlueskyFeedItem;
}

const DEFAULT_LIMIT = 50;
const MAX_URI_COUNT = 25;
const FEED_OWNER_DID = 'did:web:feeds.example';

function getFeedUri(communityName: string): string {
  return `at://${FEED_OWNER_DID}/app.bsky.feed.generator/${communityName}`;
}

export function getListUri(communityName: string): string {
  return `at://${FEED_OWNER_DID}/app.bsky.graph.list/${communityName}`;
}

const FEED_FILTERS: Record<
  string,
  (post: ListedPost, query: Request['query']) => boolean
> = {
  getAuthorFeed: ({ item: { post } }, { actor }) =>
    actor === post.author.did || actor === post.author.handle,
  getListFeed: ({ communityName }, { list }) =>
    list === getListUri(communityName),
  getFeed: ({ communityName }, { feed }) => feed === getFeedUri(communityName),
};

function createRoutes(
  postsById: Map<number, ListedPost>,
  optedOutDids: Set<unknown>,
): Router {
  const routes = Router();

  for (const [method, isInFeed] of Object.entries(FEED_FILTERS)) {
    routes.get(`/xrpc/app.bsky.feed.${method}`, ({ query }, response) => {
      const { page, endCursor, hasMore } = slicePage(
        [...postsById.values()].filter(post => isInFeed(post, query)),
        query.cursor,
        Number(query.limit ?? DEFAULT_LIMIT),
      );
      response.json({
        feed: page.map(({ item }) => item),
        cursor: hasMore ? endCursor : undefined,
      });
    });
  }

  routes.get('/xrpc/app.bsky.feed.getPosts', ({ query }, response) => {
    const uris = [query.uris ?? []].flat();
    if (uris.length === 0 || uris.length > MAX_URI_COUNT) {
      response.status(400).json({ error: 'InvalidRequest' });
      return;
    }
    const posts = [...postsById.values()].map(({ item }) => item.post);
    response.json({ posts: posts.filter(({ uri }) => uris.includes(uri)) });
  });

  routes.get('/xrpc/com.atproto.repo.getRecord', ({ query }, response) => {
    if (
      query.collection === 'app.bsky.actor.contentVisibilityDeclaration' &&
      query.rkey === 'self' &&
      optedOutDids.has(query.repo)
    ) {
      response.json({ value: { hideFromAlgorithmicRecommendations: true } });
    } else {
      response.status(400).json({ error: 'RecordNotFound' });
    }
  });

  return routes;
}

/** Starts a loopback server with the anonymous read API of Bluesky's AppView. */
export async function startBlueskyServer(): Promise<BlueskyServer> {
  const postsById = new Map<number, ListedPost>();
  const optedOutDids = new Set<string>();
  return {
    ...(await startHttpStandIn(createRoutes(postsById, optedOutDids))),
    optedOutDids,
    addPost(post) {
      const item = buildBlueskyFeedItem(post);
      postsById.set(post.id, { communityName: post.communityName, item });
      return item;
    },
    removePost: id => postsById.delete(id),
    getSourceEntry: (communityName, category) => ({
      type: 'bluesky-feed',
      id: getFeedUri(communityName),
      name: communityName,
      category,
    }),
  };
}
