/** A calendar day as YYYY-MM-DD. */
export type LocalDate = string;

const MS_PER_DAY = 24 * 60 * 60 * 1000;
const ASCII_PATTERN = /^[ -~]+$/;

// Constructing a formatter costs far more than using one. Time zone names are
// case-insensitive, so lowercase keys bound the cache to the number of zones.
const formatterCache = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const cacheKey = timeZone.toLowerCase();
  let formatter = formatterCache.get(cacheKey);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    });
    formatterCache.set(cacheKey, formatter);
  }
  return formatter;
}

export function isTimezone(name: string): boolean {
  try {
    getFormatter(name);
    // Some other characters lowercase to ASCII, and would match a cached name.
    return ASCII_PATTERN.test(name);
  } catch {
    return false;
  }
}

export function toLocalDate(instant: Date, timezone: string): LocalDate {
  const [month, day, year] = getFormatter(timezone).format(instant).split('/');
  return `${year}-${month}-${day}`;
}

/** Negative when `end` is before `start`. */
export function countDaysBetween(start: LocalDate, end: LocalDate): number {
  return (Date.parse(end) - Date.parse(start)) / MS_PER_DAY;
}
