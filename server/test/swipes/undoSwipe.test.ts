import { VERDICTS } from '@kikir/common';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createViewer, fetchCardIds, setUpDeckServer } from '../support/deck';
import { createMeme, createMemes, createUpload } from '../support/memes';
import {
  buildSwipe,
  getMemeCounters,
  sendSwipes,
  swipeMemes,
} from '../support/swipes';
import { createUser } from '../support/users';

const server = await setUpDeckServer();

async function createUserWithSwipe() {
  const user = await createViewer(server);
  const meme = await createMeme(server);
  const [swipe] = await swipeMemes(user, [meme]);
  const undoSwipe = () => user.call('undoSwipe', { swipeId: swipe.id });
  return { user, meme, swipe, undoSwipe };
}

test('undo restores the exact weight, counts, quality and score after any history', async () => {
  const uploader = await createUser(server);
  const upload = await createUpload(server, uploader);
  const memes = await createMemes(server, 14);
  const verdictArbitrary = fc.constantFrom(...VERDICTS);
  await fc.assert(
    fc.asyncProperty(
      fc.array(verdictArbitrary, { maxLength: memes.length }),
      verdictArbitrary,
      async (earlierVerdicts, verdict) => {
        const user = await createViewer(server);
        const readState = async () => ({
          weights: (await user.call('getMe')).weights,
          humour: await user.call('getHumour'),
          counters: await getMemeCounters(server, upload),
          score: (await uploader.call('getMe')).laughsCaused,
        });
        await sendSwipes(
          user,
          earlierVerdicts.map((earlier, index) =>
            buildSwipe(memes[index], earlier),
          ),
        );
        const expected = await readState();
        const [swipe] = await swipeMemes(user, [upload], verdict);
        await user.call('undoSwipe', { swipeId: swipe.id });
        expect(await readState()).toEqual(expected);
      },
    ),
    {
      numRuns: 15,
      // The weight is clamped at 1 and at 0.05.
      examples: [
        [['meh', ...Array(5).fill('laugh')], 'laugh'],
        [Array(9).fill('meh'), 'meh'],
      ],
    },
  );
});

test('an undone meme is dealt again', async () => {
  const { user, meme, undoSwipe } = await createUserWithSwipe();
  expect(await fetchCardIds(user)).toEqual([]);
  await undoSwipe();
  expect(await fetchCardIds(user)).toEqual([meme.id]);
});

test('an undone meme can get another verdict', async () => {
  const { user, meme, undoSwipe } = await createUserWithSwipe();
  await undoSwipe();
  expect(await sendSwipes(user, [buildSwipe(meme, 'meh')])).toEqual(['stored']);
});

test('simultaneous undos revert once', async () => {
  const { meme, undoSwipe } = await createUserWithSwipe();
  await Promise.all(Array.from({ length: 5 }, undoSwipe));
  expect((await getMemeCounters(server, meme)).seenCount).toBe(0);
});

test('replaying an undone swipe changes nothing', async () => {
  const { user, swipe, undoSwipe } = await createUserWithSwipe();
  await undoSwipe();
  expect(await sendSwipes(user, [swipe])).toEqual(['duplicate']);
  expect((await user.call('getMe')).weights.science).toBe(0.5);
});

test('replaying an undo keeps a later swipe of the same meme', async () => {
  const { user, meme, undoSwipe } = await createUserWithSwipe();
  await undoSwipe();
  await swipeMemes(user, [meme], 'meh');
  await undoSwipe();
  expect((await getMemeCounters(server, meme)).seenCount).toBe(1);
});

test('undo keeps the streak', async () => {
  const { user, undoSwipe } = await createUserWithSwipe();
  await undoSwipe();
  expect((await user.call('getMe')).streakCurrent).toBe(1);
});

test('undo keeps a weight that Settings has reset since', async () => {
  const { user, undoSwipe } = await createUserWithSwipe();
  await user.call('setCategories', { categories: ['comics'] });
  await undoSwipe();
  expect((await user.call('getMe')).weights.science).toBe(0.05);
});

test('only the last swipe of a batch can be undone', async () => {
  const user = await createUser(server);
  const [swipe] = await swipeMemes(user, await createMemes(server, 2));
  await expect(
    user.call('undoSwipe', { swipeId: swipe.id }),
  ).rejects.toMatchObject({
    status: 409,
    code: 'swipe_not_latest',
  });
});

test("another user's swipe is not found", async () => {
  const { swipe } = await createUserWithSwipe();
  const stranger = await createUser(server);
  await expect(
    stranger.call('undoSwipe', { swipeId: swipe.id }),
  ).rejects.toMatchObject({ status: 404 });
});
