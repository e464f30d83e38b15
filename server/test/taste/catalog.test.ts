import { CATEGORIES } from '@kikir/common';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { Catalog } from '../../src/services/taste/catalog/catalog';
import { buildCatalog } from '../support/simulation';

const memeArbitrary = fc.record({
  category: fc.constantFrom(...CATEGORIES),
  communityHash: fc.constantFrom(-(2 ** 31), 0, 2 ** 31 - 1),
  creatorHash: fc.integer({ min: -2, max: 2 }),
  isUpload: fc.boolean(),
  isTurkish: fc.boolean(),
  upvoteCount: fc.integer(),
  seenCount: fc.nat(1000),
  residualSum: fc.double({ min: -50, max: 50, noNaN: true }),
});

function listOrdinals(catalog: Catalog) {
  return CATEGORIES.flatMap(category =>
    catalog.listPartitions(category),
  ).flatMap(partition => partition.ordinals);
}

test('a meme is read back as it was stored', async () => {
  const catalog = await buildCatalog([]);
  fc.assert(
    fc.property(memeArbitrary, fc.nat(), (meme, ordinal) => {
      catalog.upsertMeme({ ...meme, ordinal });
      expect(catalog.getMeme(ordinal)).toMatchObject(meme);
    }),
  );
});

test('updates and removals leave the same memes and qualities as a fresh load', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(memeArbitrary),
      fc.array(memeArbitrary),
      async (oldMemes, newMemes) => {
        const catalog = await buildCatalog(oldMemes);
        newMemes.forEach((meme, ordinal) =>
          catalog.upsertMeme({ ...meme, ordinal }),
        );
        for (
          let ordinal = newMemes.length;
          ordinal < oldMemes.length;
          ordinal++
        ) {
          catalog.removeMeme(ordinal);
        }

        const expected = await buildCatalog(newMemes);
        expect(listOrdinals(catalog).toSorted()).toEqual(
          listOrdinals(expected).toSorted(),
        );
        for (const ordinal of newMemes.keys()) {
          expect(catalog.getMeme(ordinal).quality).toBeCloseTo(
            expected.getMeme(ordinal).quality,
            9,
          );
        }
      },
    ),
  );
});

test('a changed meme moves to its rank', async () => {
  const catalog = await buildCatalog(
    [30, 20, 10, 0].map(residualSum => ({ seenCount: 100, residualSum })),
  );
  catalog.upsertMeme({ ...catalog.getMeme(3), residualSum: 25 });
  expect(listOrdinals(catalog)).toEqual([0, 3, 1, 2]);
});

test('a new model replaces the previous one and re-ranks the memes', async () => {
  const catalog = await buildCatalog([{}, {}, {}]);
  for (const ordinal of [1, 0]) {
    const meme = { ordinal, residualCorrection: 1, style: Array(8).fill(0.1) };
    await catalog.applyModel({
      meanLaughRate: 0.3,
      memes: new Map([[ordinal, meme]]),
    });
  }
  expect(listOrdinals(catalog)).toEqual([0, 2, 1]);
});
