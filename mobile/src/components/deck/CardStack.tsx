import { type ReactElement, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import type { DeckCards } from '../../hooks/deck';
import { VISIBLE_CARD_COUNT } from '../../services/deck/deckState';
import { SPACING } from '../../theme';
import { STACK_OFFSET, SwipeableCard } from './SwipeableCard';
import { SwipeHint } from './SwipeHint';

/** Swiped cards stay mounted to finish their exit, and to return on undo. */
const MOUNTED_SWIPED_COUNT = 2;

export function CardStack({
  remainingCards,
  swipedCards,
}: DeckCards): ReactElement {
  const draggedCardId = useSharedValue<string | null>(null);
  // The first hidden card mounts in a background render, which does not delay
  // a swipe, and so decodes its image before it becomes visible.
  const hiddenCardId = remainingCards[VISIBLE_CARD_COUNT]?.id;
  const isHiddenCardMounted = useDeferredValue(hiddenCardId) === hiddenCardId;
  const stackedLayers = remainingCards
    .slice(0, VISIBLE_CARD_COUNT + Number(isHiddenCardMounted))
    .map((card, index) => ({
      card,
      isTop: index === 0,
      frontCardId: remainingCards[index - 1]?.id,
    }));
  const swipedLayers = swipedCards
    .slice(0, MOUNTED_SWIPED_COUNT)
    .map(({ card, swipe }) => ({ card, verdict: swipe.verdict }));
  // One list, so that a card keeps its identity when it is swiped.
  const layersBackToFront = [...stackedLayers.reverse(), ...swipedLayers];

  return (
    <View style={styles.stack}>
      {layersBackToFront.map(layer => (
        <SwipeableCard
          key={layer.card.id}
          draggedCardId={draggedCardId}
          {...layer}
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
