import { expect, test } from 'vitest';
import type { MemeFeatures } from '../../src/services/taste/model';
import { buildCatalog } from '../support/simulation';

const FUNNY_MEME = { seenCount: 100, residualSum: 20 };

async function estimateFirstQuality(memes: Partial<MemeFeatures>[]) {
  return (await buildCatalog(memes)).getMeme(0).quality;
}

test('one standard deviation of upvotes within the community adds 0.025', async () => {
  const quality = await estimateFirstQuality([
    { upvoteCount: 50 },
    { upvoteCount: 5 },
    { upvoteCount: 90_000, communityHash: 1 },
  ]);
  expect(quality).toBeCloseTo(0.025, 6);
});

test("a meme's own swipes count once, against a prior of about 13 swipes", async () => {
  expect(
    await estimateFirstQuality([{ seenCount: 10, residualSum: 5 }]),
  ).toBeCloseTo(5 / 23.6, 3);
});

test("a new meme inherits a shrunken share of its community's quality", async () => {
  const quality = await estimateFirstQuality([
    {},
    ...Array(4).fill(FUNNY_MEME),
  ]);
  expect(quality).toBeCloseTo(0.1, 2);
});

test("a new meme of a funny creator starts above a stranger's", async () => {
  const others = [
    { ...FUNNY_MEME, creatorHash: 1 },
    { seenCount: 100, residualSum: -20 },
  ];
  expect(
    await estimateFirstQuality([{ creatorHash: 1 }, ...others]),
  ).toBeGreaterThan(await estimateFirstQuality([{}, ...others]));
});
