import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createMeme } from '../support/memes';
import { setUpTestServer } from '../support/setUpTestServer';
import { buildSwipe } from '../support/swipes';
import { createUser, type TestUser } from '../support/users';

const server = await setUpTestServer();

const MS_PER_DAY = 24 * 60 * 60 * 1000;

function getTimeDaysAgo(dayCount: number) {
  return new Date(Date.now() - dayCount * MS_PER_DAY).toISOString();
}

function getDateDaysAgo(dayCount: number) {
  return getTimeDaysAgo(dayCount).slice(0, 10);
}

/** Sends one batch with a swipe at each of `times`, and returns the streak. */
async function swipeAtTimes(
  user: TestUser,
  times: string[],
  timezone?: string,
) {
  const swipes = await Promise.all(
    times.map(async at =>
      buildSwipe(await createMeme(server), 'meh', { at, timezone }),
    ),
  );
  return (await user.call('recordSwipes', { swipes })).streak;
}

test('Acceptance 7: Streak', async () => {
  const user = await createUser(server, {
    streak_current: 4,
    streak_best: 4,
    last_swipe_date: getDateDaysAgo(1),
  });
  const expected = {
    streakCurrent: 5,
    streakBest: 5,
    lastSwipeDate: getDateDaysAgo(0),
  };
  expect(await swipeAtTimes(user, [getTimeDaysAgo(0)])).toEqual(expected);
  expect(await swipeAtTimes(user, [getTimeDaysAgo(0)])).toEqual(expected);
  expect(await user.call('getMe')).toMatchObject(expected);
});

test.each([
  [
    'local midnight starts a new day',
    'Europe/Istanbul',
    ['2025-05-01T20:59:59Z', '2025-05-01T21:00:00Z'],
    2,
  ],
  [
    'UTC midnight does not',
    'Europe/Istanbul',
    ['2025-05-01T23:59:59Z', '2025-05-02T00:00:00Z'],
    1,
  ],
  [
    'a 25-hour day is one day',
    'America/New_York',
    ['2025-11-02T00:00:00-04:00', '2025-11-02T23:59:59-05:00'],
    1,
  ],
  [
    'a 23-hour day joins its neighbours',
    'America/New_York',
    [
      '2025-03-08T23:59:00-05:00',
      '2025-03-09T12:00:00-04:00',
      '2025-03-10T00:00:00-04:00',
    ],
    3,
  ],
  [
    'skipping a 23-hour day breaks the streak',
    'America/New_York',
    ['2025-03-08T23:59:00-05:00', '2025-03-10T00:00:00-04:00'],
    1,
  ],
])('%s', async (_name, timezone, times, expectedLength) => {
  const user = await createUser(server, { timezone });
  expect((await swipeAtTimes(user, times)).streakBest).toBe(expectedLength);
});

test("a swipe counts in the time zone where it was made, not the account's", async () => {
  const user = await createUser(server, { timezone: 'America/Los_Angeles' });
  const streak = await swipeAtTimes(
    user,
    ['2025-05-01T16:00:00Z'],
    'Asia/Tokyo',
  );
  expect(streak.lastSwipeDate).toBe('2025-05-02');
});

test('travelling back across the date line does not move the last swipe date back', async () => {
  const user = await createUser(server);
  await swipeAtTimes(user, ['2025-05-02T09:00:00+12:00'], 'Pacific/Auckland');
  const streak = await swipeAtTimes(
    user,
    ['2025-05-01T21:00:00-10:00'],
    'Pacific/Honolulu',
  );
  expect(streak.lastSwipeDate).toBe('2025-05-02');
});

test('offline swipes sent days later count for the days on which they were made', async () => {
  const streak = await swipeAtTimes(
    await createUser(server),
    [3, 2, 1].map(getTimeDaysAgo),
  );
  expect(streak).toEqual({
    streakCurrent: 3,
    streakBest: 3,
    lastSwipeDate: getDateDaysAgo(1),
  });
});

test('a late day from another device fills its gap', async () => {
  const user = await createUser(server);
  await swipeAtTimes(user, [4, 3, 1, 0].map(getTimeDaysAgo));
  expect((await swipeAtTimes(user, [getTimeDaysAgo(2)])).streakCurrent).toBe(5);
});

test('a missed day resets the streak to 1 and keeps the best', async () => {
  const streak = await swipeAtTimes(
    await createUser(server),
    [4, 3, 2, 0].map(getTimeDaysAgo),
  );
  expect(streak).toMatchObject({ streakCurrent: 1, streakBest: 3 });
});

test('a lapsed streak is 0', async () => {
  const streak = await swipeAtTimes(
    await createUser(server),
    [3, 2].map(getTimeDaysAgo),
  );
  expect(streak).toMatchObject({ streakCurrent: 0, streakBest: 2 });
});

test('a future time counts as now', async () => {
  const streak = await swipeAtTimes(await createUser(server), [
    getTimeDaysAgo(-30),
  ]);
  expect(streak.lastSwipeDate).toBe(getDateDaysAgo(0));
});

test('the streak does not depend on the order in which days arrive', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(fc.nat(7), { maxLength: 7 }), async dayCounts => {
      const times = dayCounts.map(getTimeDaysAgo);
      const user = await createUser(server);
      for (const time of times) {
        await swipeAtTimes(user, [time]);
      }
      const expected = await swipeAtTimes(
        await createUser(server),
        times.toSorted(),
      );
      expect(await user.call('getMe')).toMatchObject(expected);
    }),
    { numRuns: 12 },
  );
});
