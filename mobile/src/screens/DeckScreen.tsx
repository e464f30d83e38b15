import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardStack } from '../components/deck/CardStack';
import { DeckButtons } from '../components/deck/DeckButtons';
import { DeckEffects } from '../components/deck/DeckEffects';
import { DeckHeader } from '../components/deck/DeckHeader';
import { EmptyDeck } from '../components/deck/EmptyDeck';
import { Screen } from '../components/ui';
import { useDeckCards } from '../hooks/deck';

export function DeckScreen(): ReactElement {
  const { remainingCards, swipedCards } = useDeckCards();
  const [topCard] = remainingCards;
  return (
    <Screen>
      <DeckHeader canUndo={swipedCards.length > 0} />
      <View style={styles.cardArea}>
        {!topCard && <EmptyDeck />}
        <CardStack remainingCards={remainingCards} swipedCards={swipedCards} />
      </View>
      <DeckButtons topCard={topCard} />
      <DeckEffects />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // A dragged card passes over the buttons.
  cardArea: { flex: 1, zIndex: 1 },
});
