import fc from 'fast-check';
import { createI18n } from '../../src/i18n';
import { formatAge } from '../../src/i18n/formatDates';
import { buildTimeline } from '../../src/services/chat/timeline';

const NOW = new Date('2027-01-15T14:32');

function listTimelineKeys(messages, hasOlderMessages: boolean) {
  return buildTimeline({
    userId: 'user',
    messages,
    hasOlderMessages,
    unsentMessages: [],
    queuedWrites: [],
  }).map(({ key }) => key);
}

test.each([
  ['2027-01-15T14:33', 'şimdi'],
  ['2027-01-15T14:20', '12 dk'],
  ['2027-01-15T13:05', '13:05'],
  ['2027-01-14T23:59', 'Dün'],
  ['2027-01-11T09:00', 'Pzt'],
  ['2027-01-08T09:00', '8 Oca'],
  ['2026-12-31T09:00', '31 Ara 2026'],
])('the age of %s reads "%s" in Turkish', async (localTime, expected) => {
  const i18n = createI18n();
  await i18n.changeLanguage('tr');
  expect(formatAge(i18n, new Date(localTime), NOW)).toBe(expected);
});

test('a divider precedes the first message of each local day', () => {
  const messages = [
    { id: 'c', createdAt: '2027-01-15T00:00' },
    { id: 'b', createdAt: '2027-01-14T23:59' },
    { id: 'a', createdAt: '2027-01-14T00:00' },
  ];
  expect(listTimelineKeys(messages, false)).toEqual([
    'day:a',
    'a',
    'b',
    'day:c',
    'c',
  ]);
});

test('an older page only prepends rows', () => {
  const date = fc.date({
    min: new Date('2027-01-10'),
    max: NOW,
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(
      fc.array(date, { minLength: 1 }),
      fc.integer({ min: 1, max: 10 }),
      (dates, pageSize) => {
        const messages = dates
          .sort((first, second) => second.getTime() - first.getTime())
          .map((createdAt, index) => ({
            id: String(index),
            createdAt: createdAt.toISOString(),
          }));
        const firstPageKeys = listTimelineKeys(
          messages.slice(0, pageSize),
          true,
        );
        const allKeys = listTimelineKeys(messages, false);
        expect(allKeys.slice(-firstPageKeys.length)).toEqual(firstPageKeys);
      },
    ),
  );
});
