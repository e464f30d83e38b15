import { CATEGORIES } from '@kikir/common';
import { range } from 'd3-array';
import { randomLcg } from 'd3-random';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { dealCards } from '../../src/services/deck/dealCards';
import type { RatedMeme } from '../../src/services/taste/model';
import {
  applySwipe,
  buildCatalog,
  createNewcomerState,
} from '../support/simulation';

const PROVEN_MEME = { seenCount: 100, residualSum: 20 };
const PUN_STYLE = [0.3, 0, 0, 0, 0, 0, 0, 0];
const OPPOSITE_STYLE = PUN_STYLE.map(value => -value);

/** Deals to a user who has given `laughFlags` to the first memes. */
async function dealAfterSwipes(
  memes: Partial<RatedMeme>[],
  laughFlags: boolean[],
  cardCount: number,
) {
  const state = createNewcomerState(await buildCatalog(memes));
  laughFlags.forEach((isLaugh, ordinal) => applySwipe(state, ordinal, isLaugh));
  return dealCards(state, cardCount, randomLcg(1));
}

test('a deck has only eligible memes, each once, and is short only when none is left', async () => {
  const memeArbitrary = fc.record({
    category: fc.constantFrom(...CATEGORIES),
    communityHash: fc.nat(4),
    creatorHash: fc.nat(4),
    isTurkish: fc.constantFrom(false, false, true),
    seenCount: fc.nat(40),
    state: fc.constantFrom('unseen', 'unseen', 'unseen', 'swiped', 'held'),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(memeArbitrary, { maxLength: 150, size: 'max' }),
      fc.integer({ min: 1, max: 50 }),
      async (memes, cardCount) => {
        const listOrdinals = (state: string) =>
          range(memes.length).filter(ordinal => memes[ordinal].state === state);
        const state = createNewcomerState(await buildCatalog(memes));
        listOrdinals('swiped').forEach(ordinal =>
          applySwipe(state, ordinal, true),
        );
        state.viewer.heldOrdinals = listOrdinals('held');
        state.viewer.excludedCommunityHashes = [0];
        state.viewer.excludedCreatorHashes = [0];
        const eligibleOrdinals = listOrdinals('unseen').filter(ordinal => {
          const { isTurkish, communityHash, creatorHash } = memes[ordinal];
          return !isTurkish && communityHash !== 0 && creatorHash !== 0;
        });

        const ordinals = dealCards(state, cardCount, randomLcg(1)).map(
          card => card.ordinal,
        );
        expect(ordinals).toHaveLength(
          Math.min(cardCount, eligibleOrdinals.length),
        );
        expect(new Set(ordinals).size).toBe(ordinals.length);
        expect(eligibleOrdinals).toEqual(expect.arrayContaining(ordinals));
      },
    ),
  );
});

test("a newcomer's first cards sample every equally good community", async () => {
  const memes = range(40).map(index => ({
    communityHash: Math.floor(index / 10),
  }));
  const cards = await dealAfterSwipes(memes, [], 4);
  expect(
    new Set(cards.map(card => memes[card.ordinal].communityHash)).size,
  ).toBe(4);
});

test('a liked community is found although 1,000 memes of another have a higher quality', async () => {
  const memes = [
    ...Array(6).fill({ communityHash: 1 }),
    ...Array(1000).fill({ seenCount: 100, residualSum: 1 }),
  ];
  const [card] = await dealAfterSwipes(memes, Array(5).fill(true), 1);
  expect(card.ordinal).toBe(5);
});

describe('trials', () => {
  test("one card in ten is a trial, except among a newcomer's first ten", async () => {
    const memes = [
      ...Array(10).fill({ seenCount: 19, residualSum: -1 }),
      ...Array(400).fill(PROVEN_MEME),
    ];
    const cards = await dealAfterSwipes(memes, [], 40);
    expect(range(40).filter(index => cards[index].ordinal < 10)).toEqual([
      12, 22, 32,
    ]);
  });

  test('an upload is tried before outside memes with a better prior', async () => {
    const memes = [
      { isUpload: true, communityHash: 1 },
      ...Array(400).fill({}),
      ...Array(50).fill(PROVEN_MEME),
    ];
    expect(await dealAfterSwipes(memes, [], 20)).toContainEqual({
      ordinal: 0,
      reason: 'trial',
      isExploration: false,
    });
  });

  test('a trial ends at 20 swipes', async () => {
    const cards = await dealAfterSwipes(
      Array(30).fill({ seenCount: 20 }),
      [],
      30,
    );
    expect(cards.map(card => card.reason)).not.toContain('trial');
  });
});

describe('reasons', () => {
  test.each([
    ['category', 'nothing is known', [{}], []],
    [
      'popular',
      'it has more upvotes than its community',
      [{ upvoteCount: 900 }, {}, {}],
      [],
    ],
    [
      'community',
      'the user laughed at its community',
      Array(4).fill({}),
      [true, true, true],
    ],
    [
      'creator',
      'the user laughed at its creator',
      [{}, {}, { creatorHash: 1 }, { creatorHash: 1 }],
      [false, false, true],
    ],
    [
      'similar',
      'the user laughed at its style',
      Array(2).fill({ style: PUN_STYLE }),
      [true],
    ],
    [
      'category',
      'the user only disliked the opposite style',
      [{ style: OPPOSITE_STYLE }, { style: PUN_STYLE }],
      [false],
    ],
  ])(
    'a card says "%s" when %s',
    async (expected, _condition, memes, laughFlags) => {
      const [card] = await dealAfterSwipes(memes, laughFlags, 1);
      expect(card.reason).toBe(expected);
    },
  );
});
