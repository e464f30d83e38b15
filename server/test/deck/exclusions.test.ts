import type { Meme } from '@kikir/common';
import { describe, expect, test } from 'vitest';
import { findBestMemeId } from '../../src/services/deck/deck';
import {
  createViewer,
  fetchCardIds,
  listIds,
  setUpDeckServer,
} from '../support/deck';
import { createMeme, createMemes, createUpload } from '../support/memes';
import { insertRow, updateRow } from '../support/rows';
import { swipeMemes } from '../support/swipes';
import { createUser, type TestUser } from '../support/users';

const server = await setUpDeckServer();
const { database } = server;

type Exclusion = (scene: {
  user: TestUser;
  uploader: TestUser;
  upload: Meme;
}) => Promise<unknown>;

function insertMute(user: TestUser, kind: string, key: string) {
  return insertRow(database, 'mutes', {
    user_id: user.id,
    kind,
    key,
    name: key,
  });
}

const EXCLUSIONS: Record<string, Exclusion> = {
  'a swiped meme': ({ user, upload }) => swipeMemes(user, [upload]),
  'a hidden meme': ({ upload }) =>
    updateRow(database, 'memes', upload.id, { is_hidden_by_staff: true }),
  'a deleted meme': ({ upload }) =>
    database.execute('DELETE FROM memes WHERE id = $1', [upload.id]),
  'a meme that the user reported': ({ user, upload }) =>
    insertRow(database, 'reports', {
      reporter_id: user.id,
      target_type: 'meme',
      target_id: upload.id,
      reason: 'other',
    }),
  "a blocked user's upload": ({ user, uploader }) =>
    insertRow(database, 'blocks', {
      blocker_id: user.id,
      blocked_id: uploader.id,
    }),
  "a blocking user's upload": ({ user, uploader }) =>
    insertRow(database, 'blocks', {
      blocker_id: uploader.id,
      blocked_id: user.id,
    }),
  "a muted creator's meme": ({ user, upload }) =>
    insertMute(user, 'creator', upload.creatorKey),
  "a muted community's meme": ({ user, upload }) =>
    insertMute(user, 'community', upload.communityKey),
};

test.each(Object.entries(EXCLUSIONS))(
  '%s is absent from the next deck',
  async (_name, excludeUpload) => {
    const [user, uploader] = [
      await createViewer(server),
      await createUser(server),
    ];
    const upload = await createUpload(server, uploader);
    const otherMeme = await createMeme(server);
    expect(await fetchCardIds(user)).toContain(upload.id);
    await excludeUpload({ user, uploader, upload });
    expect(await fetchCardIds(user)).toEqual([otherMeme.id]);
  },
);

test("a user's own upload is not dealt to them", async () => {
  const user = await createViewer(server);
  await createUpload(server, user);
  expect(await fetchCardIds(user)).toEqual([]);
});

test('a held card is not dealt again', async () => {
  const [heldMeme, otherMeme] = await createMemes(server, 2);
  expect(
    await fetchCardIds(await createViewer(server), 20, [heldMeme]),
  ).toEqual([otherMeme.id]);
});

test.each([
  ['en', 2],
  ['tr', 3],
])(
  'a user of "%s" gets %d of an English, a Turkish and an unmarked meme',
  async (language, expectedCount) => {
    const memes = await Promise.all(
      ['en', null, 'tr'].map(code => createMeme(server, { language: code })),
    );
    const cardIds = await fetchCardIds(await createUser(server, { language }));
    expect(cardIds.toSorted()).toEqual(
      listIds(memes.slice(0, expectedCount)).toSorted(),
    );
  },
);

test('memes that only the database check rejects are replaced', async () => {
  const user = await createViewer(server);
  const memes = await createMemes(server, 3, { category: 'comics' });
  // The in-memory filter knows one creator key for each uploader.
  for (let index = 0; index < 10; index++) {
    await createUpload(server, user, { creator_key: `alias:${index}` });
  }
  expect((await fetchCardIds(user, 3)).toSorted()).toEqual(
    listIds(memes).toSorted(),
  );
});

describe('findBestMemeId', () => {
  test('returns the best meme of the categories that is neither swiped nor excluded', async () => {
    const user = await createViewer(server);
    await createMeme(server, { category: 'gaming', upvote_count: 9000 });
    const [swiped, excluded, expected] = await Promise.all(
      [900, 800, 700, 5].map(count =>
        createMeme(server, { upvote_count: count }),
      ),
    );
    await swipeMemes(user, [swiped]);
    expect(
      await findBestMemeId(
        server.context,
        user.id,
        ['comics', 'science'],
        [excluded.id],
      ),
    ).toBe(expected.id);
  });

  test('returns undefined when the categories are exhausted', async () => {
    const user = await createViewer(server);
    await createMeme(server, { category: 'gaming' });
    expect(
      await findBestMemeId(server.context, user.id, ['science'], []),
    ).toBeUndefined();
  });
});
