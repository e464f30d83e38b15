import {
  getActiveStreakLength,
  type Streak,
  type Swipe,
  toLocalDate,
} from '@kikir/common';

/** Returns today's streak length as it will be once the server has stored `unsentSwipes`. */
export function getCurrentStreak(
  storedStreak: Streak,
  unsentSwipes: readonly Swipe[],
  deviceTimezone: string,
): number {
  let streak = storedStreak;
  for (const { at, timezone = deviceTimezone } of unsentSwipes) {
    const date = toLocalDate(new Date(at), timezone);
    if (streak.lastSwipeDate === null || date > streak.lastSwipeDate) {
      const streakCurrent = getActiveStreakLength(streak, date) + 1;
      streak = { ...streak, streakCurrent, lastSwipeDate: date };
    }
  }
  return getActiveStreakLength(streak, toLocalDate(new Date(), deviceTimezone));
}
