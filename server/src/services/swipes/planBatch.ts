import {
  applyVerdict,
  type Category,
  type Swipe,
  type SwipeResult,
} from '@kikir/common';

export interface BatchMeme {
  id: string;
  ordinal: number;
  category: Category;
  uploaderId: string | null;
}

/** The stored state that decides the outcome of a batch. */
export interface BatchState {
  liveMemes: BatchMeme[];
  /** The batch's swipe ids that are stored or undone. */
  usedSwipeIds: string[];
  swipedMemeIds: string[];
  weightsHundredths: Record<Category, number>;
}

export interface AcceptedSwipe extends Swipe {
  meme: BatchMeme;
  weightBefore: number;
  weightAfter: number;
}

export interface BatchPlan {
  results: SwipeResult[];
  accepted: AcceptedSwipe[];
}

/** Decides the status of each swipe as if they arrived one at a time. */
export function planBatch(
  swipes: readonly Swipe[],
  state: BatchState,
): BatchPlan {
  const liveMemes = new Map(state.liveMemes.map(meme => [meme.id, meme]));
  const usedSwipeIds = new Set(state.usedSwipeIds);
  const swipedMemeIds = new Set(state.swipedMemeIds);
  const weights = { ...state.weightsHundredths };
  const plan: BatchPlan = { results: [], accepted: [] };

  for (const swipe of swipes) {
    const { id, memeId, verdict } = swipe;
    const meme = liveMemes.get(memeId);
    if (usedSwipeIds.has(id) || swipedMemeIds.has(memeId)) {
      plan.results.push({ id, status: 'duplicate' });
    } else if (!meme) {
      plan.results.push({ id, status: 'refused' });
    } else {
      const weightBefore = weights[meme.category];
      const weightAfter = applyVerdict(weightBefore, verdict);
      weights[meme.category] = weightAfter;
      usedSwipeIds.add(id);
      swipedMemeIds.add(memeId);
      plan.results.push({ id, status: 'stored' });
      plan.accepted.push({ ...swipe, meme, weightBefore, weightAfter });
    }
  }
  return plan;
}
