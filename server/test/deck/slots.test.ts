import { CATEGORIES } from '@kikir/common';
import { range } from 'd3-array';
import { randomLcg } from 'd3-random';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { type CategoryWeight, fillSlots } from '../../src/services/deck/slots';

const weightsArbitrary = fc.uniqueArray(
  fc.record({
    category: fc.constantFrom(...CATEGORIES),
    weightHundredths: fc.constantFrom(...range(5, 101, 5)),
    isChosen: fc.boolean(),
  }),
  { minLength: 1, selector: entry => entry.category },
);

/** Returns each slot together with the weight of its category. */
function drawSlots(
  weights: CategoryWeight[],
  seed: number,
  cardCount: number,
  firstCardIndex = 0,
) {
  return fillSlots(
    { weights, firstCardIndex, cardCount },
    slot => ({
      ...slot,
      ...weights.find(entry => entry.category === slot.category)!,
    }),
    randomLcg(seed),
  );
}

test('any ten consecutive cards include exactly one exploration card', () => {
  fc.assert(
    fc.property(
      weightsArbitrary,
      fc.nat(),
      fc.nat(),
      (weights, seed, firstCardIndex) => {
        const slots = drawSlots(weights, seed, 10, firstCardIndex);
        expect(slots.filter(slot => slot.kind === 'exploration')).toHaveLength(
          1,
        );
      },
    ),
  );
});

test('exploration takes a category below 0.2, or else the lowest weight', () => {
  fc.assert(
    fc.property(weightsArbitrary, fc.nat(), (weights, seed) => {
      const slot = drawSlots(weights, seed, 10).find(
        ({ kind }) => kind === 'exploration',
      )!;
      const minWeight = Math.min(
        ...weights.map(entry => entry.weightHundredths),
      );
      expect(slot.weightHundredths).toBeLessThanOrEqual(
        Math.max(19, minWeight),
      );
    }),
  );
});

test("a newcomer's first five cards are regular cards of the chosen categories", () => {
  fc.assert(
    fc.property(weightsArbitrary, fc.nat(), (weights, seed) => {
      fc.pre(weights.some(entry => entry.isChosen));
      expect(drawSlots(weights, seed, 5)).toMatchObject(
        Array(5).fill({ kind: 'regular', isChosen: true }),
      );
    }),
  );
});
