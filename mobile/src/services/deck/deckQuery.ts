import type { Card, User } from '@kikir/common';
import type { DataTag, QueryKey } from '@tanstack/react-query';
import type { Account } from '../account';
import { getQueryKey, ME_QUERY_KEY } from '../cache/queryKeys';
import {
  type DeckState,
  EMPTY_DECK,
  listHeldIds,
  listRemainingCards,
  listVisibleCards,
  mergeDealtCards,
} from './deckState';

export type DeckAccount = Pick<Account, 'api' | 'queryClient' | 'queue'>;

/** The route's key, although the cached value is a DeckState and not the response. */
export const DECK_QUERY_KEY = getQueryKey('getDeck', {}) as QueryKey as DataTag<
  QueryKey,
  DeckState
>;

/** The server asks for a refill after at most 5 swipes, so 20 cards are always available offline. */
const FULL_DECK_SIZE = 25;

export function getPreferencesKey({ language, categories }: User): string {
  return [language, ...categories].join();
}

export function getCachedDeck({ queryClient }: DeckAccount): DeckState {
  return queryClient.getQueryData(DECK_QUERY_KEY) ?? EMPTY_DECK;
}

export function getRemainingCards(account: DeckAccount): Card[] {
  const { recentSwipes } = account.queue.store.getState();
  return listRemainingCards(getCachedDeck(account), recentSwipes);
}

/** Returns the cached deck, without its cards if they were dealt for other preferences. */
function getReusableDeck(
  account: DeckAccount,
  preferencesKey: string,
): DeckState {
  const deck = getCachedDeck(account);
  return deck.preferencesKey === preferencesKey
    ? deck
    : { ...deck, cards: [], preferencesKey };
}

/** Requests new cards, and merges them into the deck as it is when they arrive. */
export async function fetchDeck(account: DeckAccount): Promise<DeckState> {
  const { api, queryClient, queue } = account;
  // `holding` cannot express a mute, so the server must receive it first.
  if (
    queue.store.getState().writes.some(({ route }) => route === 'createMute')
  ) {
    await queue.flush();
  }
  const preferencesKey = getPreferencesKey(
    queryClient.getQueryData(ME_QUERY_KEY)!,
  );
  const deckBefore = getReusableDeck(account, preferencesKey);
  const queueBefore = queue.store.getState();
  const limit =
    FULL_DECK_SIZE -
    listVisibleCards(deckBefore, queueBefore.recentSwipes).length;

  const { cards, refillInterval } = await api.call('getDeck', {
    limit,
    holding: listHeldIds(deckBefore, queueBefore).join(),
  });

  // Swipes made during the request have used the positions of the first dealt
  // cards. Moving those to the end keeps exploration at one card in ten.
  const { recentSwipes } = queue.store.getState();
  const newSwipeCount = recentSwipes.filter(
    swipe => !queueBefore.recentSwipes.includes(swipe),
  ).length;
  const deck = mergeDealtCards(
    getReusableDeck(account, preferencesKey),
    recentSwipes,
    [...cards.slice(newSwipeCount), ...cards.slice(0, newSwipeCount)],
  );

  const isEmpty = listRemainingCards(deck, recentSwipes).length === 0;
  if (isEmpty && newSwipeCount > 0) {
    return fetchDeck(account);
  }
  return {
    ...deck,
    refillThreshold: FULL_DECK_SIZE - refillInterval + newSwipeCount,
    isExhausted: isEmpty || cards.length < limit,
  };
}

/** Starts a refill, unless one is in flight. */
export function refillDeck({ queryClient }: DeckAccount): void {
  void queryClient.invalidateQueries(
    { queryKey: DECK_QUERY_KEY },
    { cancelRefetch: false },
  );
}

/** Starts a refill, and discards the response to any that is in flight. */
export function restartRefill({ queryClient }: DeckAccount): void {
  void queryClient.invalidateQueries({ queryKey: DECK_QUERY_KEY });
}
