import type { Category } from '@kikir/common';
import type { SourceEntry } from '@kikir/server/services/ingest/sourcesFile';
import { Router } from 'express';
import { type HttpStandIn, startHttpStandIn } from './httpStandIn';
import {
  buildLemmyPostView,
  getLemmyHost,
  type LemmyApiVersion,
  type LemmyPostView,
} from './lemmyViews';
import { slicePage, type StandInPost } from './standInPost';

export interface LemmyServer extends HttpStandIn {
  /** Returns the served view, which the caller may modify. */
  addPost(post: StandInPost): LemmyPostView;
  removePost(id: number): void;
  getSourceEntry(communityName: string, category: Category): SourceEntry;
}

const DEFAULT_LIMIT = 10;
const MAX_LIMIT = 50;
const RELEASES = {
  3: {
    version: '0.19.20',
    limitError: 'couldnt_get_posts',
    missingPost: { status: 400, error: 'couldnt_find_post' },
  },
  4: {
    version: '1.0.0',
    limitError: 'invalid_fetch_limit',
    missingPost: { status: 404, error: 'not_found' },
  },
};

function createRoutes(
  apiVersion: LemmyApiVersion,
  viewsById: Map<number, LemmyPostView>,
): Router {
  const { version, limitError, missingPost } = RELEASES[apiVersion];
  const routes = Router();

  routes.get('/nodeinfo/2.1', (_request, response) => {
    response.json({ version: '2.1', software: { name: 'lemmy', version } });
  });

  routes.get(`/api/v${apiVersion}/post/list`, ({ query }, response) => {
    const limit = Number(query.limit ?? DEFAULT_LIMIT);
    if (limit > MAX_LIMIT) {
      response.status(400).json({ error: limitError });
      return;
    }
    const views = [...viewsById.values()].filter(
      ({ community }) =>
        query.community_name ===
        `${community.name}@${getLemmyHost(apiVersion)}`,
    );
    const { page, endCursor, hasMore } = slicePage(
      views,
      query.page_cursor,
      limit,
    );
    response.json(
      apiVersion === 3
        ? { posts: page, next_page: page.length > 0 ? endCursor : undefined }
        : { items: page, next_page: hasMore ? endCursor : undefined },
    );
  });

  routes.get(`/api/v${apiVersion}/post`, ({ query }, response) => {
    const view = viewsById.get(Number(query.id));
    if (view) {
      response.json({ post_view: view, cross_posts: [] });
    } else {
      response.status(missingPost.status).json({ error: missingPost.error });
    }
  });

  return routes;
}

/** Starts a loopback server with the anonymous read API of a Lemmy instance. */
export async function startLemmyServer(
  apiVersion: LemmyApiVersion,
): Promise<LemmyServer> {
  const viewsById = new Map<number, LemmyPostView>();
  const standIn = await startHttpStandIn(createRoutes(apiVersion, viewsById));
  return {
    ...standIn,
    addPost(post) {
      const view = buildLemmyPostView(post, apiVersion);
      viewsById.set(post.id, view);
      return view;
    },
    removePost: id => viewsById.delete(id),
    getSourceEntry: (communityName, category) => ({
      type: 'lemmy',
      id: `${communityName}@${getLemmyHost(apiVersion)}`,
      instanceUrl: standIn.url,
      category,
    }),
  };
}
