const MAX_REFILL_INTERVAL = 5;
const HISTORY_SWIPES_PER_INTERVAL = 10;

/**
 * Returns after how many more swipes the app should refetch: once the user's
 * history has grown by a tenth. Each swipe of a newcomer changes the ranking,
 * whereas one more in a long history hardly does.
 */
export function getRefillInterval(swipeCount: number): number {
  const interval = Math.floor(swipeCount / HISTORY_SWIPES_PER_INTERVAL);
  return Math.min(MAX_REFILL_INTERVAL, Math.max(1, interval));
}
