import { countDaysBetween, type LocalDate } from './localDate';

export interface Streak {
  /** The number of consecutive swipe days that end on `lastSwipeDate`. */
  streakCurrent: number;
  streakBest: number;
  lastSwipeDate: LocalDate | null;
}

/** Derives the streak from every day with a swipe, in any order, so a late day fills its gap. */
export function computeStreak(swipeDates: readonly LocalDate[]): Streak {
  const streak: Streak = {
    streakCurrent: 0,
    streakBest: 0,
    lastSwipeDate: null,
  };
  for (const date of [...new Set(swipeDates)].sort()) {
    const isConsecutive =
      streak.lastSwipeDate !== null &&
      countDaysBetween(streak.lastSwipeDate, date) === 1;
    streak.streakCurrent = isConsecutive ? streak.streakCurrent + 1 : 1;
    streak.streakBest = Math.max(streak.streakBest, streak.streakCurrent);
    streak.lastSwipeDate = date;
  }
  return streak;
}

/** Returns the streak length to display on `today`: 0 once a whole day has passed without a swipe. */
export function getActiveStreakLength(
  { streakCurrent, lastSwipeDate }: Streak,
  today: LocalDate,
): number {
  const isActive =
    lastSwipeDate !== null && countDaysBetween(lastSwipeDate, today) <= 1;
  return isActive ? streakCurrent : 0;
}
