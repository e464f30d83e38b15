import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { removeUserSwipes } from '../../src/services/swipes/removeUserSwipes';
import { createViewer } from '../support/deck';
import { createMeme, createMemes, createUpload } from '../support/memes';
import { updateRow } from '../support/rows';
import { setUpTestServer } from '../support/setUpTestServer';
import {
  buildSwipe,
  getMemeCounters,
  sendSwipes,
  swipeMemes,
} from '../support/swipes';
import { createUser } from '../support/users';

const server = await setUpTestServer();

describe('weights', () => {
  test.each([
    ['laugh', 0.6],
    ['meh', 0.45],
  ] as const)('a %s moves a weight of 0.5 to %d', async (verdict, expected) => {
    const user = await createViewer(server);
    await swipeMemes(user, [await createMeme(server)], verdict);
    expect((await user.call('getMe')).weights.science).toBe(expected);
  });

  test('a batch is clamped swipe by swipe, in order', async () => {
    const user = await createViewer(server);
    const memes = await createMemes(server, 8);
    await sendSwipes(
      user,
      memes.map((meme, index) => buildSwipe(meme, index < 7 ? 'laugh' : 'meh')),
    );
    expect((await user.call('getMe')).weights.science).toBe(0.95);
  });
});

describe('results', () => {
  test('an empty batch is accepted', async () => {
    expect(await sendSwipes(await createUser(server), [])).toEqual([]);
  });

  test('a refused swipe does not fail its batch', async () => {
    const memes = [
      await createMeme(server, { is_hidden_by_staff: true }),
      await createMeme(server, { is_approved: false }),
      { id: randomUUID() },
      await createMeme(server),
    ];
    const statuses = await sendSwipes(
      await createUser(server),
      memes.map(meme => buildSwipe(meme)),
    );
    expect(statuses).toEqual(['refused', 'refused', 'refused', 'stored']);
  });

  test('an id or a meme that repeats within a batch is a duplicate', async () => {
    const [meme, otherMeme] = await createMemes(server, 2);
    const swipe = buildSwipe(meme);
    const statuses = await sendSwipes(await createUser(server), [
      swipe,
      buildSwipe(meme, 'meh'),
      buildSwipe(otherMeme, 'laugh', { id: swipe.id }),
    ]);
    expect(statuses).toEqual(['stored', 'duplicate', 'duplicate']);
  });

  test('a replay is a duplicate even after its meme is hidden', async () => {
    const user = await createUser(server);
    const meme = await createMeme(server);
    const swipes = await swipeMemes(user, [meme]);
    await updateRow(server.database, 'memes', meme.id, {
      is_hidden_by_staff: true,
    });
    expect(await sendSwipes(user, swipes)).toEqual(['duplicate']);
  });

  test("another user's swipe id is not a duplicate", async () => {
    const swipes = await swipeMemes(await createUser(server), [
      await createMeme(server),
    ]);
    expect(await sendSwipes(await createUser(server), swipes)).toEqual([
      'stored',
    ]);
  });

  test('a batch of 101 is rejected', async () => {
    const swipes = Array.from({ length: 101 }, () =>
      buildSwipe({ id: randomUUID() }),
    );
    await expect(
      sendSwipes(await createUser(server), swipes),
    ).rejects.toMatchObject({
      status: 400,
      message: expect.stringContaining('100'),
    });
  });
});

describe("an uploader's score", () => {
  test.each([
    ['laugh', 1],
    ['meh', 0],
  ] as const)('a repeated %s adds %d', async (verdict, expected) => {
    const [uploader, user] = [
      await createUser(server),
      await createUser(server),
    ];
    const upload = await createUpload(server, uploader);
    await swipeMemes(user, [upload], verdict);
    await swipeMemes(user, [upload], verdict);
    expect((await uploader.call('getMe')).laughsCaused).toBe(expected);
  });

  test('their own laugh adds nothing', async () => {
    const uploader = await createUser(server);
    await swipeMemes(uploader, [await createUpload(server, uploader)]);
    expect((await uploader.call('getMe')).laughsCaused).toBe(0);
  });
});

describe('concurrency', () => {
  test('simultaneous copies of a swipe count once', async () => {
    const user = await createUser(server);
    const meme = await createMeme(server);
    const swipe = buildSwipe(meme);
    await Promise.all(
      Array.from({ length: 20 }, () => sendSwipes(user, [swipe])),
    );
    expect(await getMemeCounters(server, meme)).toMatchObject({
      seenCount: 1,
      laughCount: 1,
    });
  });

  test('simultaneous batches of one user lose no weight update', async () => {
    const user = await createUser(server);
    const memes = await createMemes(server, 9);
    await Promise.all(memes.map(meme => swipeMemes(user, [meme])));
    expect((await user.call('getMe')).weights.science).toBe(0.95);
  });

  test("users who swipe each other's uploads in opposite orders do not deadlock", async () => {
    const users = await Promise.all(
      Array.from({ length: 8 }, () => createUser(server)),
    );
    const uploads = await Promise.all(
      users.map(user => createUpload(server, user)),
    );
    const memes = await createMemes(server, 40);
    await Promise.all(
      users.map((user, index) => {
        const batch = [uploads.at(-1 - index)!, ...memes];
        return swipeMemes(user, index % 2 === 0 ? batch : batch.toReversed());
      }),
    );
    const accounts = await Promise.all(users.map(user => user.call('getMe')));
    expect(accounts.map(account => account.laughsCaused)).toEqual(
      Array(8).fill(1),
    );
  });
});

test('a laugh says less about a meme when its user laughs at everything', async () => {
  const [frequentLaugher, rareLaugher] = [
    await createUser(server),
    await createUser(server),
  ];
  const [firstMeme, secondMeme, ...others] = await createMemes(server, 12);
  await server.context.catalogReplica.getCurrent();
  await swipeMemes(frequentLaugher, others, 'laugh');
  await swipeMemes(rareLaugher, others, 'meh');
  await swipeMemes(frequentLaugher, [firstMeme]);
  await swipeMemes(rareLaugher, [secondMeme]);
  expect((await getMemeCounters(server, firstMeme)).residualSum).toBeLessThan(
    (await getMemeCounters(server, secondMeme)).residualSum / 2,
  );
});

test("removing a user's swipes restores the counters of their memes", async () => {
  const meme = await createMeme(server);
  await swipeMemes(await createUser(server), [meme], 'meh');
  const expected = await getMemeCounters(server, meme);
  const user = await createUser(server);
  await swipeMemes(user, [meme]);
  await server.database.runTransaction(transaction =>
    removeUserSwipes(transaction, user.id),
  );
  expect(await getMemeCounters(server, meme)).toEqual(expected);
});
