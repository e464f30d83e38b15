import type { TFunction } from 'i18next';

/** Returns the screen-reader label of a control that displays a Badge. */
export function appendBadgeCount(
  t: TFunction,
  label: string,
  badgeCount: number,
): string {
  return badgeCount > 0
    ? t('general.labelWithBadge', { label, badgeCount })
    : label;
}
