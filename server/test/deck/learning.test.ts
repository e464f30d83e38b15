import { CATEGORIES } from '@kikir/common';
import { mean, range } from 'd3-array';
import { randomLcg, randomLogNormal } from 'd3-random';
import { describe, expect, test } from 'vitest';
import { dealCards } from '../../src/services/deck/dealCards';
import {
  buildCatalog,
  createNewcomerState,
  simulateSession,
} from '../support/simulation';

describe.each([1, 5])('with a refill every %d swipes', refillInterval => {
  test('the swiped cards follow the weights, not the scores', async () => {
    const random = randomLcg(1);
    const catalog = await buildCatalog(
      CATEGORIES.flatMap(category =>
        Array(1000).fill({
          category,
          seenCount: 100,
          residualSum: category === 'comics' ? 30 : 0,
        }),
      ),
    );
    const swipes = simulateSession(
      createNewcomerState(catalog, ['science', 'comics']),
      {
        cardCount: 2000,
        refillInterval,
        fetchDeck: (state, limit) => dealCards(state, limit, random),
        isLaugh: ({ category }) =>
          category === 'science' || category === 'comics',
      },
    );

    // The weights settle at 1 for two categories and 0.05 for the other eight.
    const drawnSwipes = swipes.filter(({ card }) => !card.isExploration);
    for (const category of ['science', 'comics']) {
      const share = mean(drawnSwipes, ({ meme }) =>
        Number(meme.category === category),
      )!;
      expect(Math.abs(share - 1 / 2.4)).toBeLessThan(0.03);
    }
  });

  test('a lone user gets their favourite of four communities in 70% of cards 11 to 30', async () => {
    const shares = await Promise.all(
      range(100).map(async seed => {
        const random = randomLcg(seed / 100);
        const drawUpvotes = randomLogNormal.source(random)(4, 1);
        const favouriteHash = seed % 4;
        const catalog = await buildCatalog(
          range(200).map(index => ({
            communityHash: index % 4,
            upvoteCount: Math.round(drawUpvotes()),
          })),
        );
        const swipes = simulateSession(createNewcomerState(catalog), {
          cardCount: 30,
          refillInterval,
          fetchDeck: (state, limit) => dealCards(state, limit, random),
          isLaugh: meme =>
            random() < (meme.communityHash === favouriteHash ? 0.8 : 0.2),
        });
        return mean(swipes.slice(10), ({ meme }) =>
          Number(meme.communityHash === favouriteHash),
        );
      }),
    );
    expect(mean(shares)).toBeGreaterThanOrEqual(0.7);
  });

  test('the creator of the best memes gets three cards in ten', async () => {
    const catalog = await buildCatalog([
      ...Array(40).fill({ creatorHash: 1, upvoteCount: 1000 }),
      ...Array(40).fill({}),
    ]);
    const swipes = simulateSession(createNewcomerState(catalog), {
      cardCount: 30,
      refillInterval,
      fetchDeck: (state, limit) => dealCards(state, limit, randomLcg(1)),
      isLaugh: meme => meme.creatorHash === 1,
    });
    expect(swipes.filter(({ meme }) => meme.creatorHash === 1)).toHaveLength(9);
  });
});
