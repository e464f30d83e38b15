import { CATEGORIES } from '@kikir/common';
import { expect, test } from 'vitest';
import {
  createViewer,
  fetchCardIds,
  fetchCards,
  setUpDeckServer,
  swipeDeck,
} from '../support/deck';
import { createMemes } from '../support/memes';
import { swipeMemes } from '../support/swipes';
import { createFriends, createUser, type TestUser } from '../support/users';

const server = await setUpDeckServer();

function fillCategories(countPerCategory: number) {
  return Promise.all(
    CATEGORIES.map(category =>
      createMemes(server, countPerCategory, { category }),
    ),
  );
}

function countSwipes(user: TestUser) {
  return server.database.queryRow(
    `SELECT count(*) AS total, count(*) FILTER (WHERE is_exploration) AS exploration
     FROM swipes WHERE user_id = $1`,
    [user.id],
  );
}

test('Acceptance 3: Exploration', async () => {
  await fillCategories(13);
  const user = await createViewer(server);
  await swipeDeck(user, 100, 5, 'laugh');
  expect(await countSwipes(user)).toEqual({ total: 100, exploration: 10 });
});

test.each([1, 20])(
  '10 in 100 cards explore with every category chosen and a refetch every %d swipes',
  async refillInterval => {
    await fillCategories(13);
    const user = await createViewer(server, [...CATEGORIES]);
    await swipeDeck(user, 100, refillInterval, 'laugh');
    expect(await countSwipes(user)).toEqual({ total: 100, exploration: 10 });
  },
);

test('a held card counts once, also if it repeats or its swipe is stored', async () => {
  await fillCategories(3);
  const user = await createViewer(server);
  const heldCards = await fetchCards(user, 4);
  await swipeMemes(user, heldCards.slice(0, 2));
  const cards = await fetchCards(user, 10, [...heldCards, ...heldCards]);
  expect(heldCards.length + cards.findIndex(card => card.isExploration)).toBe(
    7,
  );
});

test('a deck is filled from other categories when the chosen one is exhausted', async () => {
  await fillCategories(5);
  const cardIds = await fetchCardIds(await createViewer(server), 50);
  expect(new Set(cardIds).size).toBe(50);
});

test("other users' laughs raise a meme at once", async () => {
  const [meme] = await createMemes(server, 10);
  const user = await createViewer(server);
  await fetchCards(user);
  await swipeMemes(await createUser(server), [meme]);
  expect((await fetchCards(user))[0]).toMatchObject({
    id: meme.id,
    reason: 'popular',
  });
});

test("a user's swipes count at the next fetch", async () => {
  const likedMemes = await createMemes(server, 6, { community_key: 'liked' });
  const dislikedMemes = await createMemes(server, 6, {
    community_key: 'disliked',
  });
  const user = await createViewer(server);
  await fetchCards(user);
  await swipeMemes(user, likedMemes.slice(0, 2), 'laugh');
  await swipeMemes(user, dislikedMemes.slice(0, 2), 'meh');
  expect(await fetchCards(user, 3)).toMatchObject(
    Array(3).fill({ communityKey: 'liked', reason: 'community' }),
  );
});

test('of equally good memes, the one that a friend swiped comes first', async () => {
  const [user, friend] = await createFriends(server);
  const memes = await createMemes(server, 5);
  for (const meme of memes) {
    await swipeMemes(meme === memes[2] ? friend : await createUser(server), [
      meme,
    ]);
  }
  expect(await fetchCardIds(user, 1)).toEqual([memes[2].id]);
});

test.each([{ limit: 0 }, { limit: 51 }, { holding: 'not-an-id' }])(
  'the query %o is rejected',
  async query => {
    const user = await createUser(server);
    await expect(user.call('getDeck', query)).rejects.toMatchObject({
      status: 400,
      message: expect.stringContaining(Object.keys(query)[0]),
    });
  },
);

test.each([
  [0, 1],
  [30, 3],
  [70, 5],
])(
  'after %d swipes the refill interval is %d',
  async (swipeCount, expected) => {
    const user = await createUser(server);
    await swipeMemes(user, await createMemes(server, swipeCount));
    expect((await user.call('getDeck')).refillInterval).toBe(expected);
  },
);
