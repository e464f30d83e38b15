import { mean, range, sum } from 'd3-array';
import { randomLcg } from 'd3-random';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  computeInverse,
  factorizeCholesky,
} from '../../src/services/taste/cholesky';
import {
  fitModel,
  type TrainingSwipe,
} from '../../src/services/taste/training/fitModel';
import { buildCatalog } from '../support/simulation';

const MEME_COUNT = 20;
const catalog = await buildCatalog(Array(MEME_COUNT).fill({}));

function buildSwipes(
  ordinals: number[],
  isLaugh: (ordinal: number) => boolean,
  residual = 0,
) {
  return ordinals.map(ordinal => ({
    ordinal,
    isLaugh: isLaugh(ordinal),
    residual,
  }));
}

function fitMemes(swipesByUser: TrainingSwipe[][]) {
  const { memes } = fitModel(swipesByUser, catalog, randomLcg(1));
  return [...memes.values()].sort(
    (first, second) => first.ordinal - second.ordinal,
  );
}

test('a positive definite matrix times its inverse is the identity', () => {
  const size = 5;
  const multiplyByTranspose = (
    first: ArrayLike<number>,
    second: ArrayLike<number>,
  ) =>
    Float64Array.from(range(size * size), index =>
      sum(
        range(size),
        inner =>
          first[index - (index % size) + inner] *
          second[(index % size) * size + inner],
      ),
    );
  const identity = range(size * size).map(index =>
    Number(index % (size + 1) === 0),
  );
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: -9, max: 9 }), {
        minLength: 25,
        maxLength: 25,
      }),
      entries => {
        const matrix = multiplyByTranspose(entries, entries).map(
          (entry, index) => entry + identity[index],
        );
        const inverse = computeInverse(factorizeCholesky(matrix, size), size);
        expect([...multiplyByTranspose(matrix, inverse)]).toEqual(
          identity.map(entry => expect.closeTo(entry, 9)),
        );
      },
    ),
  );
});

test('random verdicts yield next to no style', () => {
  const random = randomLcg(2);
  const memes = fitMemes(
    range(50).map(() => buildSwipes(range(MEME_COUNT), () => random() < 0.15)),
  );
  expect(mean(memes, meme => Math.hypot(...meme.style))).toBeLessThan(0.01);
});

test('a laugh from users who rarely laugh yields the higher quality', () => {
  const sharedOrdinals = range(2, MEME_COUNT);
  const [first, second] = fitMemes([
    ...Array(5).fill(
      buildSwipes([0, ...sharedOrdinals], ordinal => ordinal === 0),
    ),
    ...Array(5).fill(buildSwipes([1, ...sharedOrdinals], () => true)),
  ]);
  expect(first.residualCorrection).toBeGreaterThan(
    second.residualCorrection + 1,
  );
});

test('the correction does not count again what swipes have already added', () => {
  const [uncounted] = fitMemes([buildSwipes([0], () => true)]);
  const [counted] = fitMemes([buildSwipes([0], () => true, 0.5)]);
  expect(counted.residualCorrection).toBeCloseTo(
    uncounted.residualCorrection - 0.5,
    9,
  );
});

test('swipes of memes that are not live are ignored', () => {
  expect(fitMemes([buildSwipes([0, MEME_COUNT], () => true)])).toMatchObject([
    { ordinal: 0 },
  ]);
});
