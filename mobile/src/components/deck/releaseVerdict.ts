import type { Verdict } from '@kikir/common';

interface Release {
  translationX: number;
  /** In points per second. */
  velocityX: number;
}

/** The share of the screen's width that a card must travel. */
export const COMMIT_FRACTION = 0.28;
/** For how long the release velocity counts towards that distance. */
const MOMENTUM_SECONDS = 0.15;
/** A shorter movement is an unsteady tap, however fast. */
const MIN_FLICK_DISTANCE = 20;

/** Returns the verdict of a released drag, or null if the card returns to the stack. */
export function getReleaseVerdict(
  { translationX, velocityX }: Release,
  screenWidth: number,
): Verdict | null {
  'worklet';
  const projectedX = translationX + velocityX * MOMENTUM_SECONDS;
  // Measured towards the displayed stamp, so throwing a card back never gives the opposite verdict.
  const projectedDistance = projectedX * Math.sign(translationX);
  if (
    Math.abs(translationX) < MIN_FLICK_DISTANCE ||
    projectedDistance < screenWidth * COMMIT_FRACTION
  ) {
    return null;
  }
  return translationX > 0 ? 'laugh' : 'meh';
}
