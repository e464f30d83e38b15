import type { Verdict } from '@kikir/common';

/** How far a card must travel to get a verdict, in screen widths. */
export const COMMIT_DISTANCE = 0.28;
/** For how long the release velocity counts towards that distance. */
const MOMENTUM_SECONDS = 0.15;
/** A shorter movement is an unsteady tap, however fast. */
const MIN_FLICK_DISTANCE = 0.05;

/**
 * Returns the verdict of a released drag, or null if the card returns to the stack.
 * `travel` is in screen widths, and `velocity` in screen widths per second.
 */
export function getReleaseVerdict(
  travel: number,
  velocity: number,
): Verdict | null {
  'worklet';
  // Measured towards the displayed stamp, so throwing a card back never gives the opposite verdict.
  const projectedDistance =
    (travel + velocity * MOMENTUM_SECONDS) * Math.sign(travel);
  if (
    Math.abs(travel) < MIN_FLICK_DISTANCE ||
    projectedDistance < COMMIT_DISTANCE
  ) {
    return null;
  }
  return travel > 0 ? 'laugh' : 'meh';
}
