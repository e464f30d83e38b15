import type { Queryable } from '../../../db/database';
import type { MemeFeatures } from '../model';
import { Catalog } from './catalog';
import { loadModel } from './modelQueries';

/** The database state that a catalog reflects. */
export interface CatalogVersion {
  /** A pg_snapshot. Every transaction visible in it has been applied. */
  snapshot: string;
  modelVersion: number | null;
}

export interface VersionedCatalog extends CatalogVersion {
  catalog: Catalog;
}

export interface CatalogChanges extends CatalogVersion {
  ordinals: number[];
}

/** Both sizes keep one page's work on the event loop to a few milliseconds. */
const LOAD_PAGE_SIZE = 2000;
const REFRESH_PAGE_SIZE = 200;

const SELECT_LIVE_FEATURES = `
  SELECT ordinal, category,
         hashtext(community_key) AS "communityHash", hashtext(creator_key) AS "creatorHash",
         uploader_id IS NOT NULL AS "isUpload", language IS NOT DISTINCT FROM 'tr' AS "isTurkish",
         upvote_count AS "upvoteCount", seen_count AS "seenCount",
         residual_sum::float8 AS "residualSum"
  FROM memes
  WHERE status = 'live'`;

async function* readFeaturePages(
  database: Queryable,
  maxOrdinal: number,
): AsyncGenerator<MemeFeatures[]> {
  for (let start = 0; start <= maxOrdinal; start += LOAD_PAGE_SIZE) {
    yield database.queryRows<MemeFeatures>(
      `${SELECT_LIVE_FEATURES} AND ordinal >= $1 AND ordinal < $2`,
      [start, start + LOAD_PAGE_SIZE],
    );
  }
}

/** Takes the snapshot first, so that whatever commits during the load is found as a change. */
export async function loadCatalog(
  database: Queryable,
): Promise<VersionedCatalog> {
  const { snapshot, maxOrdinal } = await database.queryRequiredRow<{
    snapshot: string;
    maxOrdinal: number;
  }>(
    'SELECT pg_current_snapshot() AS snapshot, coalesce(max(ordinal), 0) AS "maxOrdinal" FROM memes',
  );
  const { modelVersion, model } = await loadModel(database);
  const pages = readFeaturePages(database, maxOrdinal);
  return {
    snapshot,
    modelVersion,
    catalog: await Catalog.fromPages(pages, model),
  };
}

/**
 * Returns up to `limit` memes written by transactions that `snapshot` did not
 * see: those in progress when it was taken, and those that started later.
 */
export function findChanges(
  database: Queryable,
  snapshot: string,
  limit: number,
): Promise<CatalogChanges> {
  return database.queryRequiredRow<CatalogChanges>(
    `WITH unseen_ranges (first_id, last_id) AS (
       SELECT id, id FROM pg_snapshot_xip($1) id
       UNION ALL
       SELECT pg_snapshot_xmax($1), pg_snapshot_xmax(pg_current_snapshot())
     )
     SELECT pg_current_snapshot() AS snapshot,
            (SELECT version FROM taste_model) AS "modelVersion",
            ARRAY(
              SELECT meme_ordinal FROM unseen_ranges, LATERAL (
                SELECT meme_ordinal FROM meme_changes
                WHERE transaction_id BETWEEN first_id AND last_id LIMIT $2
              ) changes LIMIT $2
            ) AS ordinals`,
    [snapshot, limit],
  );
}

/** Rereads the memes with these `ordinals`, and removes those that are no longer live. */
export async function refreshMemes(
  database: Queryable,
  catalog: Catalog,
  ordinals: readonly number[],
): Promise<void> {
  for (let start = 0; start < ordinals.length; start += REFRESH_PAGE_SIZE) {
    const page = ordinals.slice(start, start + REFRESH_PAGE_SIZE);
    const liveMemes = await database.queryRows<MemeFeatures>(
      `${SELECT_LIVE_FEATURES} AND ordinal = ANY($1)`,
      [page],
    );
    page.forEach(ordinal => catalog.removeMeme(ordinal));
    liveMemes.forEach(meme => catalog.upsertMeme(meme));
  }
}
