import { expect, test } from 'vitest';
import { runJob } from '../../src/jobs/job';
import { trainJob } from '../../src/jobs/train';
import {
  createViewer,
  fetchCards,
  listIds,
  setUpDeckServer,
} from '../support/deck';
import { createMemes } from '../support/memes';
import { buildSwipe, sendSwipes } from '../support/swipes';
import { createUser, type TestUser } from '../support/users';

const server = await setUpDeckServer();

async function runTraining() {
  const messages: string[] = [];
  await runJob(server.context, trainJob, message => messages.push(message));
  return messages;
}

function swipeByTaste(
  user: TestUser,
  liked: { id: string }[],
  disliked: { id: string }[],
) {
  return sendSwipes(user, [
    ...liked.map(meme => buildSwipe(meme, 'laugh')),
    ...disliked.map(meme => buildSwipe(meme, 'meh')),
  ]);
}

test('training succeeds without any swipe', async () => {
  expect(await runTraining()).toEqual([
    'Fitted 0 memes to the swipes of 0 users.',
  ]);
});

test('after training, a running server deals what like-minded users laughed at', async () => {
  const [puns, satires] = [
    await createMemes(server, 10),
    await createMemes(server, 10),
  ];
  await Promise.all(
    Array.from({ length: 20 }, async () => {
      await swipeByTaste(await createUser(server), puns, satires);
      await swipeByTaste(await createUser(server), satires, puns);
    }),
  );
  await runTraining();

  const user = await createViewer(server);
  await swipeByTaste(user, puns.slice(0, 5), satires.slice(0, 5));
  await expect
    .poll(
      async () => {
        const cards = await fetchCards(user, 5);
        return listIds(
          cards.filter(card => card.reason === 'similar'),
        ).toSorted();
      },
      { timeout: 5000 },
    )
    .toEqual(listIds(puns.slice(5)).toSorted());
});
