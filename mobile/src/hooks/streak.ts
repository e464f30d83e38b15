import { getActiveStreakLength, toLocalDate } from '@kikir/common';
import { getDeviceTimezone } from '../services/timezone';
import { useMe } from './account';

/** Returns 0 once the streak has lapsed, even if the cached account is older than that. */
export function useCurrentStreak(): number {
  const today = toLocalDate(new Date(), getDeviceTimezone());
  return getActiveStreakLength(useMe(), today);
}
