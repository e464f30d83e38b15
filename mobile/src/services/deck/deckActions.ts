import type { Card, Mute, Verdict } from '@kikir/common';
import { v4 as generateUuid } from 'uuid';
import type { RequestError } from '../requestError';
import { getDeviceTimezone } from '../timezone';
import {
  DECK_QUERY_KEY,
  type DeckAccount,
  getCachedDeck,
  getRemainingCards,
  restartRefill,
} from './deckQuery';
import { listUndoableSwipes, setSkipped } from './deckState';

/** A verdict names its card, and is ignored if that card has left the deck. */
export function swipeCard(
  account: DeckAccount,
  memeId: string,
  verdict: Verdict,
): void {
  const card = getRemainingCards(account).find(({ id }) => id === memeId);
  if (!card) {
    return;
  }
  const swipe = {
    id: generateUuid(),
    memeId,
    verdict,
    isExploration: card.isExploration,
    at: new Date().toISOString(),
    timezone: getDeviceTimezone(),
  };
  account.queue.enqueue({ route: 'recordSwipes', input: { swipes: [swipe] } });
}

export function undoLastSwipe(account: DeckAccount): void {
  const { recentSwipes } = account.queue.store.getState();
  const [latest] = listUndoableSwipes(getCachedDeck(account), recentSwipes);
  if (latest) {
    account.queue.enqueue({
      route: 'undoSwipe',
      input: { swipeId: latest.swipe.id },
    });
  }
}

/** A skipped card leaves the deck without a verdict, and no refill brings it back. */
export function setCardSkipped(
  { queryClient }: DeckAccount,
  memeId: string,
  isSkipped: boolean,
): void {
  queryClient.setQueryData(
    DECK_QUERY_KEY,
    deck => deck && setSkipped(deck, memeId, isSkipped),
  );
}

/** An image view reports no HTTP status, so this asks the server why `card` failed to load. */
export function skipCardIfImageIsGone(
  account: DeckAccount,
  card: Card,
): Promise<void> {
  return account.api
    .checkImage(card.imageUrl)
    .catch(({ status }: RequestError) => {
      if (status === 404 || status === 410) {
        setCardSkipped(account, card.id, true);
      }
    });
}

/** Removes cached cards that the server no longer deals, and replaces them. */
export function removeCards(
  account: DeckAccount,
  predicate: (card: Card) => boolean,
): void {
  account.queryClient.setQueryData(
    DECK_QUERY_KEY,
    deck =>
      deck && { ...deck, cards: deck.cards.filter(card => !predicate(card)) },
  );
  restartRefill(account);
}

function getMuteKey(card: Card, kind: Mute['kind']): string {
  return kind === 'creator' ? card.creatorKey : card.communityKey;
}

export function removeMutedCards(
  account: DeckAccount,
  { kind, key }: Pick<Mute, 'kind' | 'key'>,
): void {
  removeCards(account, card => getMuteKey(card, kind) === key);
}

export function muteSource(
  account: DeckAccount,
  card: Card,
  kind: Mute['kind'],
): void {
  account.queue.enqueue({
    route: 'createMute',
    input: { memeId: card.id, kind },
  });
  removeMutedCards(account, { kind, key: getMuteKey(card, kind) });
}
