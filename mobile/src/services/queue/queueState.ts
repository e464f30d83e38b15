import type { Swipe } from '@kikir/common';
import type { QueuedWrite } from './queuedWrite';

export interface QueueState {
  /** Oldest first, including the request in flight. */
  writes: readonly QueuedWrite[];
  /**
   * The latest swipes that are not undone, sent or unsent, oldest first. They are
   * stored together with `writes`, so a restart cannot bring a swiped card back.
   */
  recentSwipes: readonly Swipe[];
}

export const EMPTY_QUEUE: QueueState = { writes: [], recentSwipes: [] };

/** Must exceed the number of cards that the cached deck can hold. */
const MAX_RECENT_SWIPE_COUNT = 50;

export function appendWrite(state: QueueState, write: QueuedWrite): QueueState {
  let { recentSwipes } = state;
  if (write.route === 'recordSwipes') {
    recentSwipes = [...recentSwipes, ...write.input.swipes].slice(
      -MAX_RECENT_SWIPE_COUNT,
    );
  } else if (write.route === 'undoSwipe') {
    recentSwipes = recentSwipes.filter(({ id }) => id !== write.input.swipeId);
  }
  return { writes: [...state.writes, write], recentSwipes };
}

export function listUnsentSwipes({ writes }: QueueState): Swipe[] {
  return writes.flatMap(write =>
    write.route === 'recordSwipes' ? write.input.swipes : [],
  );
}
