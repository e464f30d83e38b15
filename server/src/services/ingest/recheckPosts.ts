import pLimit from 'p-limit';
import type { ServerContext } from '../../context';
import type { Queryable } from '../../db/database';
import { createBlueskyClient } from './bluesky/blueskyClient';
import { createLemmyClient } from './lemmy/lemmyClient';
import type { RunSummary } from './runSummary';
import { RequestError } from './requestError';
import type { PostChecker, PostState } from './source';
import { waitForAll } from './waitForAll';

interface ServerRow {
  source_type: 'lemmy' | 'bluesky';
  api_url: string;
}

interface PostRow {
  uri: string;
  remote_id: string;
}

/** About 25 minutes of paced requests. The next run continues with the remaining posts. */
const MAX_BATCHES_PER_SERVER = 3000;
const CONCURRENT_SERVER_COUNT = 4;

const CREDITED_POSTS = `source_posts JOIN memes
  ON memes.source_uri = source_posts.uri AND NOT memes.is_image_erased`;

/** Hides the meme of a removed post, and restores that of a post that is back. */
async function savePostState(
  database: Queryable,
  uri: string,
  state: PostState,
): Promise<void> {
  await database.execute(
    `WITH checked AS (
       UPDATE source_posts SET checked_at = now(), miss_count =
         CASE $2 WHEN 'present' THEN 0 WHEN 'removed' THEN miss_count + 1 ELSE miss_count END
       WHERE uri = $1 RETURNING miss_count > 0 AS is_removed
     )
     UPDATE memes SET is_removed_at_source = checked.is_removed FROM checked
     WHERE source_uri = $1 AND is_removed_at_source <> checked.is_removed`,
    [uri, state],
  );
}

/** A failed batch is saved as unknown, so that it does not come first again and block every run. */
async function recheckBatch(
  database: Queryable,
  checker: PostChecker,
  posts: PostRow[],
): Promise<PostState[]> {
  let states: PostState[] = [];
  try {
    states = await checker.checkPosts(posts.map(post => post.remote_id));
    return states;
  } finally {
    for (const [index, { uri }] of posts.entries()) {
      await savePostState(database, uri, states[index] ?? 'unknown');
    }
  }
}

async function recheckServer(
  { database, httpClient }: ServerContext,
  { source_type, api_url }: ServerRow,
): Promise<RunSummary> {
  const createChecker =
    source_type === 'lemmy' ? createLemmyClient : createBlueskyClient;
  const checker = createChecker(httpClient, api_url);
  const posts = await database.queryRows<PostRow>(
    `SELECT uri, remote_id FROM ${CREDITED_POSTS}
     WHERE source_type = $1 AND api_url = $2
     ORDER BY checked_at LIMIT $3`,
    [source_type, api_url, MAX_BATCHES_PER_SERVER * checker.batchSize],
  );
  const summary: RunSummary = { name: api_url, outcomes: [] };
  try {
    for (let start = 0; start < posts.length; start += checker.batchSize) {
      const batch = posts.slice(start, start + checker.batchSize);
      summary.outcomes.push(...(await recheckBatch(database, checker, batch)));
    }
  } catch (error) {
    if (!(error instanceof RequestError)) {
      throw error;
    }
    summary.failure = error.message;
  }
  return summary;
}

/** Asks each server whether its credited posts may still be shown. An outage changes nothing. */
export async function recheckPosts(
  context: ServerContext,
): Promise<RunSummary[]> {
  const servers = await context.database.queryRows<ServerRow>(
    `SELECT DISTINCT source_type, api_url FROM ${CREDITED_POSTS}`,
  );
  const limitServers = pLimit(CONCURRENT_SERVER_COUNT);
  return waitForAll(
    servers.map(server => limitServers(recheckServer, context, server)),
  );
}
