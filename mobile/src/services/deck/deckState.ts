import { type Card, LIMITS, type Swipe } from '@kikir/common';
import { listUnsentSwipes, type QueueState } from '../queue/queueState';

/**
 * The cached deck. A swipe or an undo does not change it: what is displayed is
 * derived from it and from the queue's recent swipes, so the two cannot disagree.
 */
export interface DeckState {
  /** In display order, starting with some that are already swiped or skipped. */
  cards: readonly Card[];
  /** Memes dismissed without a verdict, oldest first. */
  skippedIds: readonly string[];
  /** A stored swipe starts a refill once this many cards, or fewer, remain. */
  refillThreshold: number;
  /** True when the server had no further cards at the last refill. */
  isExhausted: boolean;
  /** Identifies the categories and the language that the cards were dealt for. */
  preferencesKey: string;
}

export interface SwipedCard {
  card: Card;
  swipe: Swipe;
}

export const EMPTY_DECK: DeckState = {
  cards: [],
  skippedIds: [],
  refillThreshold: 0,
  isExhausted: false,
  preferencesKey: '',
};

/** The top card and the one behind it. A refill never replaces them. */
export const VISIBLE_CARD_COUNT = 2;
/** How many swiped or skipped cards a refill keeps for undo. */
const MAX_DISMISSED_CARD_COUNT = 10;
const MAX_SKIPPED_ID_COUNT = 100;

/** Returns the cards that await a verdict, top card first. */
export function listRemainingCards(
  { cards, skippedIds }: DeckState,
  swipes: readonly Swipe[],
): Card[] {
  const dismissedIds = new Set([
    ...skippedIds,
    ...swipes.map(swipe => swipe.memeId),
  ]);
  return cards.filter(card => !dismissedIds.has(card.id));
}

export function listVisibleCards(
  deck: DeckState,
  swipes: readonly Swipe[],
): Card[] {
  return listRemainingCards(deck, swipes).slice(0, VISIBLE_CARD_COUNT);
}

/** Returns the swipes that can be undone one after another, latest first. */
export function listUndoableSwipes(
  { cards }: DeckState,
  swipes: readonly Swipe[],
): SwipedCard[] {
  const swipedCards: SwipedCard[] = [];
  for (const swipe of [...swipes].reverse()) {
    const card = cards.find(({ id }) => id === swipe.memeId);
    if (!card) {
      break;
    }
    swipedCards.push({ card, swipe });
  }
  return swipedCards;
}

/** Returns the memes that the server must not deal, although it has no swipe of them. */
export function listHeldIds(deck: DeckState, queue: QueueState): string[] {
  const heldIds = new Set([
    ...deck.skippedIds,
    ...listUnsentSwipes(queue).map(swipe => swipe.memeId),
    ...listVisibleCards(deck, queue.recentSwipes).map(card => card.id),
  ]);
  return [...heldIds].slice(-LIMITS.maxHeldCards);
}

export function setSkipped(
  deck: DeckState,
  memeId: string,
  isSkipped: boolean,
): DeckState {
  const otherIds = deck.skippedIds.filter(id => id !== memeId);
  const skippedIds = isSkipped ? [...otherIds, memeId] : otherIds;
  return { ...deck, skippedIds: skippedIds.slice(-MAX_SKIPPED_ID_COUNT) };
}

/** Replaces the cards behind the visible ones with those of `dealtCards` that are neither visible nor dismissed. */
export function mergeDealtCards(
  deck: DeckState,
  swipes: readonly Swipe[],
  dealtCards: readonly Card[],
): DeckState {
  const remainingCards = listRemainingCards(deck, swipes);
  const dismissedCards = deck.cards
    .filter(card => !remainingCards.includes(card))
    .slice(-MAX_DISMISSED_CARD_COUNT);
  const visibleCards = listVisibleCards(deck, swipes);
  const newCards = listRemainingCards(
    { ...deck, cards: dealtCards },
    swipes,
  ).filter(card => !visibleCards.some(({ id }) => id === card.id));
  return { ...deck, cards: [...dismissedCards, ...visibleCards, ...newCards] };
}
