// Deals and swipes without a database, for tests and benchmarks that need thousands of users.
import {
  applyVerdict,
  CATEGORIES,
  type Category,
  getInitialWeight,
} from '@kikir/common';
import type { DeckState } from '../../src/services/deck/candidates';
import { Catalog } from '../../src/services/taste/catalog/catalog';
import { getRefillInterval } from '../../src/services/deck/refillInterval';
import {
  concatHistories,
  EMPTY_HISTORY,
} from '../../src/services/swipes/swipeHistory';
import {
  type MemeFeatures,
  type RatedMeme,
  type TrainedMeme,
  UNTRAINED_MODEL,
} from '../../src/services/taste/model';

export interface SessionOptions<Card> {
  cardCount: number;
  /** Defaults to the interval that the server would request. */
  refillInterval?: number;
  fetchDeck(this: void, state: DeckState, limit: number): Card[];
  isLaugh(this: void, meme: RatedMeme): boolean;
}

export const VISIBLE_CARD_COUNT = 2;

/** Builds a catalog in which each meme's ordinal is its index. By default every meme has its own creator. */
export function buildCatalog(memes: readonly Partial<RatedMeme>[]) {
  const page = memes.map((meme, ordinal): MemeFeatures => ({
    category: 'science',
    communityHash: 0,
    creatorHash: -1 - ordinal,
    isUpload: false,
    isTurkish: false,
    upvoteCount: 0,
    seenCount: 0,
    residualSum: 0,
    ...meme,
    ordinal,
  }));
  const trainedMemes = new Map<number, TrainedMeme>();
  for (const [ordinal, { style }] of memes.entries()) {
    if (style) {
      trainedMemes.set(ordinal, { ordinal, style, residualCorrection: 0 });
    }
  }
  return Catalog.fromPages([page], { ...UNTRAINED_MODEL, memes: trainedMemes });
}

export function createNewcomerState(
  catalog: Catalog,
  chosenCategories: readonly Category[] = ['science'],
): DeckState {
  const weights = CATEGORIES.map(category => {
    const isChosen = chosenCategories.includes(category);
    return { category, isChosen, weightHundredths: getInitialWeight(isChosen) };
  });
  return {
    catalog,
    history: EMPTY_HISTORY,
    viewer: {
      language: 'en',
      weights,
      swipeCount: 0,
      heldOrdinals: [],
      excludedOrdinals: [],
      excludedCreatorHashes: [],
      excludedCommunityHashes: [],
      friendOrdinals: [],
    },
  };
}

/** Updates the user's weights and history, but not the catalog. */
export function applySwipe(
  state: DeckState,
  ordinal: number,
  isLaugh: boolean,
) {
  const { category } = state.catalog.getMeme(ordinal);
  const weight = state.viewer.weights.find(
    entry => entry.category === category,
  )!;
  weight.weightHundredths = applyVerdict(
    weight.weightHundredths,
    isLaugh ? 'laugh' : 'meh',
  );
  state.viewer.swipeCount += 1;
  state.history = concatHistories(state.history, {
    ordinals: [ordinal],
    laughFlags: [isLaugh],
  });
}

/** Swipes as the app does: each refill replaces all but the visible cards. Returns the swipes. */
export function simulateSession<Card extends { ordinal: number }>(
  state: DeckState,
  { cardCount, refillInterval, fetchDeck, isLaugh }: SessionOptions<Card>,
) {
  const swipes: { card: Card; meme: RatedMeme; isLaugh: boolean }[] = [];
  const deck: Card[] = [];
  do {
    const swipeCount = Math.min(
      refillInterval ?? getRefillInterval(state.viewer.swipeCount),
      cardCount - swipes.length,
    );
    state.viewer.heldOrdinals = deck.map(card => card.ordinal);
    // The cards that the next refill would replace are not dealt at all.
    deck.push(
      ...fetchDeck(state, swipeCount + VISIBLE_CARD_COUNT - deck.length),
    );
    for (const card of deck.splice(0, swipeCount)) {
      const meme = state.catalog.getMeme(card.ordinal);
      const swipe = { card, meme, isLaugh: isLaugh(meme) };
      applySwipe(state, card.ordinal, swipe.isLaugh);
      swipes.push(swipe);
    }
  } while (swipes.length < cardCount && deck.length > 0);
  return swipes;
}
