/** Returns a time zone in which the current hour is `localHour`. */
export function findTimezoneAtHour(localHour: number) {
  // From -12 to 11. The sign of an Etc zone is that of UTC minus local time.
  const offsetHours = ((new Date().getUTCHours() - localHour + 36) % 24) - 12;
  return `Etc/GMT${offsetHours < 0 ? '' : '+'}${offsetHours}`;
}
