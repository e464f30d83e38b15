import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import type { DeckCards } from '../../hooks/deck';
import { VISIBLE_CARD_COUNT } from '../../services/deck/deckState';
import { SPACING } from '../../theme';
import { STACK_OFFSET, SwipeableCard } from './SwipeableCard';
import { SwipeHint } from './SwipeHint';

/** Swiped cards stay mounted to finish their exit, and to return on undo. */
const MOUNTED_SWIPED_COUNT = 2;
/** The extra card decodes its image before it becomes visible. */
const MOUNTED_REMAINING_COUNT = VISIBLE_CARD_COUNT + 1;

export function CardStack({
  remainingCards,
  swipedCards,
}: DeckCards): ReactElement {
  const draggedCardId = useSharedValue<string | null>(null);
  const layersBackToFront = [
    ...remainingCards
      .slice(0, MOUNTED_REMAINING_COUNT)
      .reverse()
      .map(card => ({ card, verdict: null })),
    ...swipedCards
      .slice(0, MOUNTED_SWIPED_COUNT)
      .map(({ card, swipe }) => ({ card, verdict: swipe.verdict })),
  ];
  return (
    <View style={styles.stack}>
      {layersBackToFront.map(({ card, verdict }, index) => (
        <SwipeableCard
          key={card.id}
          card={card}
          isTop={card === remainingCards[0]}
          verdict={verdict}
          frontCardId={layersBackToFront[index + 1]?.card.id}
          draggedCardId={draggedCardId}
        />
      ))}
      {remainingCards.length > 0 && <SwipeHint />}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {
    position: 'absolute',
    top: SPACING.tinyGap,
    bottom: STACK_OFFSET,
    left: SPACING.narrowGutter,
    right: SPACING.narrowGutter,
    pointerEvents: 'box-none',
  },
});
