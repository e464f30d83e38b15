import type { i18n as I18n } from 'i18next';

const MS_PER_MINUTE = 60_000;
const MINUTES_PER_HOUR = 60;
const MS_PER_DAY = 86_400_000;
const DAYS_PER_WEEK = 7;

const DEVICE_LOCALE = Intl.DateTimeFormat().resolvedOptions().locale;

/** Prefers the phone's regional variant of the app's language, such as en-GB. */
function getLocale({ language }: I18n): string {
  return DEVICE_LOCALE.startsWith(`${language}-`) ? DEVICE_LOCALE : language;
}

/** Consecutive calendar days in the phone's time zone have consecutive numbers. */
function getDayNumber(date: Date): number {
  return (
    Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / MS_PER_DAY
  );
}

export function isSameDay(first: Date, second: Date): boolean {
  return getDayNumber(first) === getDayNumber(second);
}

export function formatTime(i18n: I18n, date: Date): string {
  return date.toLocaleTimeString(getLocale(i18n), {
    hour: 'numeric',
    minute: '2-digit',
  });
}

/** Returns "Today", "Yesterday", a weekday of the last week, or a date. */
export function formatDay(
  i18n: I18n,
  date: Date,
  now: Date,
  nameLength: 'short' | 'long',
): string {
  const ageDays = getDayNumber(now) - getDayNumber(date);
  if (ageDays <= 1) {
    return i18n.t(ageDays === 1 ? 'dates.yesterday' : 'dates.today');
  }
  if (ageDays < DAYS_PER_WEEK) {
    return date.toLocaleDateString(getLocale(i18n), { weekday: nameLength });
  }
  return date.toLocaleDateString(getLocale(i18n), {
    day: 'numeric',
    month: nameLength,
    year: date.getFullYear() === now.getFullYear() ? undefined : 'numeric',
  });
}

export function formatDayAndTime(i18n: I18n, date: Date): string {
  return `${formatDay(i18n, date, new Date(), 'long')} · ${formatTime(i18n, date)}`;
}

/** Returns "now", minutes within the last hour, a time of today, or a day. */
export function formatAge(i18n: I18n, date: Date, now: Date): string {
  const minuteCount = Math.floor(
    (now.getTime() - date.getTime()) / MS_PER_MINUTE,
  );
  if (minuteCount < 1) {
    return i18n.t('dates.now');
  }
  if (minuteCount < MINUTES_PER_HOUR) {
    return i18n.t('dates.minutes', { minuteCount });
  }
  return isSameDay(date, now)
    ? formatTime(i18n, date)
    : formatDay(i18n, date, now, 'short');
}
