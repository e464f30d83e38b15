import type { Catalog } from '../taste/catalog/catalog';
import type { Observation } from '../taste/model';

/** A user's swipes, oldest first. */
export interface SwipeHistory {
  /** Every swiped meme. */
  ordinals: readonly number[];
  /** Whether each of the last `ordinals` got a laugh. */
  laughFlags: readonly boolean[];
}

/** Taste is fitted to this many of the latest swipes, so that it follows a change of humour. */
const RECENT_SWIPE_COUNT = 300;

export const EMPTY_HISTORY: SwipeHistory = { ordinals: [], laughFlags: [] };

export function concatHistories(
  earlier: SwipeHistory,
  later: SwipeHistory,
): SwipeHistory {
  return {
    ordinals: earlier.ordinals.concat(later.ordinals),
    laughFlags: earlier.laughFlags
      .concat(later.laughFlags)
      .slice(-RECENT_SWIPE_COUNT),
  };
}

/** Returns the recent swipes whose memes are still live. */
export function listObservations(
  { ordinals, laughFlags }: SwipeHistory,
  catalog: Catalog,
): Observation[] {
  const firstIndex = ordinals.length - laughFlags.length;
  return laughFlags
    .map((isLaugh, index) => ({
      meme: catalog.findMeme(ordinals[firstIndex + index]!),
      isLaugh,
    }))
    .filter((swipe): swipe is Observation => swipe.meme !== undefined);
}
