import fc from 'fast-check';
import { expect, test } from 'vitest';
import { computeStreak, getActiveStreakLength, toLocalDate } from '../src';

/** Day 0 is shortly before a leap day. */
function toDate(dayIndex) {
  return new Date(Date.UTC(2028, 1, 20 + dayIndex)).toISOString().slice(0, 10);
}

test('the best and current streaks are the longest and last runs of days, in any arrival order', () => {
  const dayIndexes = fc.array(fc.nat(29), { minLength: 1, size: 'medium' });
  fc.assert(
    fc.property(dayIndexes, indexes => {
      const calendar = Array.from({ length: 30 }, (_, index) =>
        indexes.includes(index) ? 'x' : ' ',
      );
      const runLengths = calendar
        .join('')
        .match(/x+/g)
        .map(run => run.length);
      expect(computeStreak(indexes.map(toDate))).toEqual({
        streakBest: Math.max(...runLengths),
        streakCurrent: runLengths.at(-1),
        lastSwipeDate: toDate(Math.max(...indexes)),
      });
    }),
  );
});

test.each([
  [0, 2],
  [1, 2],
  [2, 0],
])(
  '%i days after its last swipe, a streak of 2 shows as %i',
  (dayCount, expected) => {
    const streak = computeStreak([toDate(0), toDate(1)]);
    expect(getActiveStreakLength(streak, toDate(1 + dayCount))).toBe(expected);
  },
);

test.each([
  ['Europe/Istanbul', '2027-01-01'],
  ['America/Los_Angeles', '2026-12-31'],
])('21:00 UTC on 31 December is, in %s, on %s', (timezone, expected) => {
  expect(toLocalDate(new Date('2026-12-31T21:00:00Z'), timezone)).toBe(
    expected,
  );
});
