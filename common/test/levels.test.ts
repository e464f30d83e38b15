import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getLevel, getLevelProgress } from '../src';

test.each([
  [1, 10],
  [2, 50],
  [3, 150],
  [4, 400],
  [5, 1000],
])('level %i begins at %i laughs', (level, laughCount) => {
  expect([getLevel(laughCount - 1), getLevel(laughCount)]).toEqual([
    level - 1,
    level,
  ]);
});

test('the remaining laughs lead to the start of the next level', () => {
  fc.assert(
    fc.property(fc.nat(999), laughCount => {
      const { nextLevel, remainingLaughCount } = getLevelProgress(laughCount);
      expect(getLevel(laughCount + remainingLaughCount)).toBe(nextLevel);
      expect(getLevel(laughCount + remainingLaughCount - 1)).toBe(
        nextLevel - 1,
      );
    }),
  );
});

test('the highest level has full progress and no next level', () => {
  expect(getLevelProgress(5000)).toMatchObject({
    level: 5,
    nextLevel: null,
    fraction: 1,
  });
});
