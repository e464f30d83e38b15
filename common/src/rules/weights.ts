export const VERDICTS = ['laugh', 'meh'] as const;

export type Verdict = (typeof VERDICTS)[number];

/** Category weights as integer hundredths, so that sums are exact. */
export const WEIGHT_HUNDREDTHS = {
  min: 5,
  max: 100,
  chosen: 50,
  /** A category below this weight supplies exploration cards. */
  explorationThreshold: 20,
} as const;

const STEP_HUNDREDTHS: Record<Verdict, number> = { laugh: 10, meh: -5 };

export function getInitialWeight(isChosen: boolean): number {
  return isChosen ? WEIGHT_HUNDREDTHS.chosen : WEIGHT_HUNDREDTHS.min;
}

/** Returns a category's weight, in hundredths, after one swipe. */
export function applyVerdict(
  weightHundredths: number,
  verdict: Verdict,
): number {
  const { min, max } = WEIGHT_HUNDREDTHS;
  return Math.min(
    max,
    Math.max(min, weightHundredths + STEP_HUNDREDTHS[verdict]),
  );
}
