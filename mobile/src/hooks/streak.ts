import { useStore } from 'zustand';
import { getCurrentStreak } from '../services/deck/streak';
import { listUnsentSwipes } from '../services/queue/queueState';
import { getDeviceTimezone } from '../services/timezone';
import { useMe } from './account';
import { useAccount } from './services';

/** Counts the queued swipes too. Returns 0 once the streak has lapsed, even if the cached account is older than that. */
export function useCurrentStreak(): number {
  const me = useMe();
  // Outside the selector, which runs on every swipe.
  const timezone = getDeviceTimezone();
  return useStore(useAccount().queue.store, state =>
    getCurrentStreak(me, listUnsentSwipes(state), timezone),
  );
}
