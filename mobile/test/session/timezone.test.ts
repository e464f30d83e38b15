import { getDeviceTimezone } from '../../src/services/timezone';

test.each([
  ['Europe/Istanbul', 'Europe/Istanbul'],
  ['GMT+03:00', 'Etc/GMT-3'],
  ['GMT-0800', 'Etc/GMT+8'],
])('a phone in %s reports %s', (timeZone, expected) => {
  jest
    .spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions')
    .mockReturnValueOnce({ timeZone });
  expect(getDeviceTimezone()).toBe(expected);
});
