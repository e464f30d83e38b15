import type { Card, Category, Verdict } from '@kikir/common';
import { beforeEach } from 'vitest';
import { setUpTestServer } from './setUpTestServer';
import { VISIBLE_CARD_COUNT } from './simulation';
import { swipeMemes } from './swipes';
import type { TestServer } from './testServer';
import { createUser, type TestUser } from './users';

/** Starts a server on which each test begins without memes. */
export async function setUpDeckServer() {
  const server = await setUpTestServer();
  beforeEach(async () => {
    await server.database.execute('DELETE FROM memes');
  });
  return server;
}

export async function createViewer(
  server: TestServer,
  categories: Category[] = ['science'],
) {
  const user = await createUser(server);
  await user.call('setCategories', { categories });
  return user;
}

export function listIds(items: { id: string }[]) {
  return items.map(item => item.id);
}

export async function fetchCards(
  user: TestUser,
  limit = 20,
  heldCards: { id: string }[] = [],
) {
  const holding = listIds(heldCards).join(',');
  return (await user.call('getDeck', { limit, holding })).cards;
}

export async function fetchCardIds(
  ...parameters: Parameters<typeof fetchCards>
) {
  return listIds(await fetchCards(...parameters));
}

/** Swipes as the app does: each refetch replaces all but the visible cards. Returns the swiped cards. */
export async function swipeDeck(
  user: TestUser,
  cardCount: number,
  refillInterval: number,
  verdict: Verdict,
) {
  const swipedCards: Card[] = [];
  let deck: Card[] = [];
  for (let index = 0; index < cardCount; index += refillInterval) {
    const heldCards = deck.slice(0, VISIBLE_CARD_COUNT);
    deck = [...heldCards, ...(await fetchCards(user, 20, heldCards))];
    const cards = deck.splice(0, refillInterval);
    await swipeMemes(user, cards, verdict);
    swipedCards.push(...cards);
  }
  return swipedCards;
}
