import type { Unsubscribe } from '../../device/types';

/** Returns whether the user can see the laugh badge of a message, which then needs no toast. */
export type BadgeVisibilityCheck = (messageId: string) => boolean;

const checks = new Set<BadgeVisibilityCheck>();

export function registerBadgeVisibility(
  check: BadgeVisibilityCheck,
): Unsubscribe {
  checks.add(check);
  return () => void checks.delete(check);
}

export function isBadgeVisible(messageId: string): boolean {
  return [...checks].some(check => check(messageId));
}
