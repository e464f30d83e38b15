import { type Category, WEIGHT_HUNDREDTHS } from '@kikir/common';

export interface CategoryWeight {
  category: Category;
  weightHundredths: number;
  isChosen: boolean;
}

/** What one card must be, before its meme is selected. */
export interface Slot {
  category: Category;
  kind: 'regular' | 'exploration' | 'trial';
}

/** Each cycle of cards has one exploration slot and one trial slot. */
const CYCLE_LENGTH = 10;
const EXPLORATION_OFFSET = 7;
const TRIAL_OFFSET = 2;
/** A newcomer's first cards come from the categories that they chose. */
const OPENING_CARD_COUNT = 5;

function sumWeights(weights: readonly CategoryWeight[]): number {
  return weights.reduce((sum, entry) => sum + entry.weightHundredths, 0);
}

export function getDrawProbability(
  weights: readonly CategoryWeight[],
  category: Category,
): number {
  return (
    sumWeights(weights.filter(entry => entry.category === category)) /
    sumWeights(weights)
  );
}

function drawByWeight(
  weights: readonly CategoryWeight[],
  random: () => number,
): Category {
  let remainder = Math.floor(random() * sumWeights(weights));
  for (const { category, weightHundredths } of weights) {
    remainder -= weightHundredths;
    if (remainder < 0) {
      return category;
    }
  }
  throw new Error('weights must not be empty');
}

/** Returns the categories below the threshold, or else those with the lowest weight. */
function filterUnfamiliar(
  weights: readonly CategoryWeight[],
): CategoryWeight[] {
  const minWeight = Math.min(...weights.map(entry => entry.weightHundredths));
  return weights.filter(
    ({ weightHundredths }) =>
      weightHundredths < WEIGHT_HUNDREDTHS.explorationThreshold ||
      weightHundredths === minWeight,
  );
}

/**
 * Draws the slot of a user's card number `cardIndex`, counted from their first
 * swipe. `weights` lists the categories that have cards left.
 */
function drawSlot(
  weights: readonly CategoryWeight[],
  cardIndex: number,
  random: () => number,
): Slot {
  const offset = cardIndex % CYCLE_LENGTH;
  if (offset === EXPLORATION_OFFSET) {
    const category = drawByWeight(filterUnfamiliar(weights), random);
    return { category, kind: 'exploration' };
  }
  const chosenWeights = weights.filter(entry => entry.isChosen);
  if (cardIndex < OPENING_CARD_COUNT && chosenWeights.length > 0) {
    return { category: drawByWeight(chosenWeights, random), kind: 'regular' };
  }
  const isTrial = offset === TRIAL_OFFSET && cardIndex >= CYCLE_LENGTH;
  return {
    category: drawByWeight(weights, random),
    kind: isTrial ? 'trial' : 'regular',
  };
}

interface SlotRange {
  weights: readonly CategoryWeight[];
  firstCardIndex: number;
  cardCount: number;
}

/** Draws and fills consecutive slots. A category drops out of the draw once `selectCard` finds nothing in it. */
export function fillSlots<Card>(
  { weights, firstCardIndex, cardCount }: SlotRange,
  selectCard: (slot: Slot) => Card | undefined,
  random: () => number,
): Card[] {
  const cards: Card[] = [];
  let remainingWeights = weights;
  while (cards.length < cardCount && remainingWeights.length > 0) {
    const slot = drawSlot(
      remainingWeights,
      firstCardIndex + cards.length,
      random,
    );
    const card = selectCard(slot);
    if (card === undefined) {
      remainingWeights = remainingWeights.filter(
        entry => entry.category !== slot.category,
      );
    } else {
      cards.push(card);
    }
  }
  return cards;
}
