import fc from 'fast-check';
import { expect, test } from 'vitest';
import { applyVerdict, VERDICTS } from '../src';

test.each([
  [50, 'laugh', 60],
  [50, 'meh', 45],
  [95, 'laugh', 100],
  [5, 'meh', 5],
])(
  'a weight of %i hundredths after a %s is %i',
  (weight, verdict, expected) => {
    expect(applyVerdict(weight, verdict)).toBe(expected);
  },
);

test('any sequence of verdicts keeps a weight between 0.05 and 1', () => {
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom(...VERDICTS), { size: 'medium' }),
      verdicts => {
        expect(verdicts.reduce(applyVerdict, 50)).toSatisfy(
          weight => weight >= 5 && weight <= 100,
        );
      },
    ),
  );
});
