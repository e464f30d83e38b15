import { expect, test } from 'vitest';
import { createMeme, createMemes } from '../support/memes';
import { setUpTestServer } from '../support/setUpTestServer';
import { swipeMemes } from '../support/swipes';
import { createUser } from '../support/users';

const server = await setUpTestServer();

test('humour lists the swiped categories by laugh rate', async () => {
  const user = await createUser(server);
  await swipeMemes(user, await createMemes(server, 2, { category: 'comics' }));
  await swipeMemes(
    user,
    await createMemes(server, 3, { category: 'comics' }),
    'meh',
  );
  await swipeMemes(user, await createMemes(server, 1, { category: 'history' }));
  expect((await user.call('getHumour')).categories).toEqual([
    { category: 'history', swipeCount: 1, laughCount: 1 },
    { category: 'comics', swipeCount: 5, laughCount: 2 },
  ]);
});

test('humour and weights survive the deletion of a meme', async () => {
  const user = await createUser(server);
  const meme = await createMeme(server);
  await swipeMemes(user, [meme]);
  await server.database.execute('DELETE FROM memes WHERE id = $1', [meme.id]);
  expect((await user.call('getHumour')).categories).toEqual([
    { category: 'science', swipeCount: 1, laughCount: 1 },
  ]);
  expect((await user.call('getMe')).weights.science).toBe(0.15);
});
