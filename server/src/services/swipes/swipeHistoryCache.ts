import { LRUCache } from 'lru-cache';
import type { Queryable } from '../../db/database';
import {
  concatHistories,
  EMPTY_HISTORY,
  type SwipeHistory,
} from './swipeHistory';

export interface SwipeHistoryCache {
  /** Returns the user's stored swipes, reading only those that this process has not seen. */
  getCurrent(userId: string): Promise<SwipeHistory>;
  /** Returns the history as of the user's last deck on this process, which saves a query. */
  getCached(userId: string): Promise<SwipeHistory>;
}

interface CacheEntry {
  history: SwipeHistory;
  lastSequence: number;
}

interface HistorySuffix extends SwipeHistory {
  /** False if the suffix is the whole history. */
  isCacheValid: boolean;
  /** Null if the suffix is empty. */
  lastSequence: number | null;
}

const MAX_CACHE_BYTES = 32 * 1024 * 1024;
const ARRAY_ELEMENT_BYTES = 8;
const ENTRY_OVERHEAD_BYTES = 400;

/**
 * One user's swipes commit in sequence order, and undo deletes only the latest.
 * So while the swipe `cachedSequence` exists, the history up to it is unchanged.
 */
function loadSuffix(
  database: Queryable,
  userId: string,
  cachedSequence: number | undefined,
): Promise<HistorySuffix> {
  return database.queryRequiredRow<HistorySuffix>(
    `WITH cached AS (SELECT sequence FROM swipes WHERE user_id = $1 AND sequence = $2)
     SELECT EXISTS (SELECT FROM cached) AS "isCacheValid",
            max(sequence) AS "lastSequence",
            coalesce(json_agg((SELECT ordinal FROM memes WHERE id = meme_id) ORDER BY sequence), '[]') AS ordinals,
            coalesce(json_agg(verdict = 'laugh' ORDER BY sequence), '[]') AS "laughFlags"
     FROM swipes
     WHERE user_id = $1 AND sequence > coalesce((SELECT sequence FROM cached), 0)`,
    [userId, cachedSequence],
  );
}

export function createSwipeHistoryCache(
  database: Queryable,
): SwipeHistoryCache {
  const entries = new LRUCache<string, CacheEntry>({
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: ({ history: { ordinals, laughFlags } }) =>
      ENTRY_OVERHEAD_BYTES +
      ARRAY_ELEMENT_BYTES * (ordinals.length + laughFlags.length),
  });

  async function getCurrent(userId: string): Promise<SwipeHistory> {
    const entry = entries.get(userId);
    const suffix = await loadSuffix(database, userId, entry?.lastSequence);
    const prefix = entry && suffix.isCacheValid ? entry.history : EMPTY_HISTORY;
    if (suffix.lastSequence === null) {
      return prefix;
    }
    const history = concatHistories(prefix, suffix);
    entries.set(userId, { history, lastSequence: suffix.lastSequence });
    return history;
  }

  return {
    getCurrent,
    getCached: async userId =>
      entries.get(userId)?.history ?? getCurrent(userId),
  };
}
