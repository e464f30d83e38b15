/** Returns an IANA name. A phone with a fixed offset reports one like "GMT+03:00", which the server rejects. */
export function getDeviceTimezone(): string {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const [, sign, hours] = /^(?:GMT|UTC)?([+-])(\d\d?)/.exec(timeZone) ?? [];
  // The Etc zones have the opposite sign.
  return hours
    ? `Etc/GMT${sign === '+' ? '-' : '+'}${Number(hours)}`
    : timeZone;
}
