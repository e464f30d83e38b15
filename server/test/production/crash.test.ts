import { beforeAll, describe, expect, test, vi } from 'vitest';
import { startServerProcess } from '@kikir/dev/serverProcess';
import getPort from 'get-port';
import { bindUser } from '../support/instances';
import { createUpload } from '../support/memes';
import { sendMeme } from '../support/messages';
import { sendRawRequest } from '../support/routeScenario';
import { setUpTestServer } from '../support/setUpTestServer';
import { POLL_OPTIONS } from '../support/sockets';
import { swipeMemes } from '../support/swipes';
import { createFriends } from '../support/users';

const server = await setUpTestServer();
const CLIENT_COUNT = 6;
const KILL_COUNT = 2;
const LAUGHS_BEFORE_KILL = 20;
const acknowledged = {
  swipeIds: [],
  messageIds: [],
  laughedMessageIds: [],
  imageUrls: [],
};

/** Writes through `instance` until a request fails. */
async function generateWrites(instance, friends) {
  const [user, friend] = friends.map(member => bindUser(member, instance.url));
  while (true) {
    const meme = await createUpload(server, user);
    const [swipe] = await swipeMemes(friend, [meme]);
    acknowledged.swipeIds.push(swipe.id);
    const { id: messageId } = await sendMeme(user, friend, meme);
    acknowledged.messageIds.push(messageId);
    await friend.call('laughAtMessage', { messageId });
    acknowledged.laughedMessageIds.push(messageId);
    const upload = await sendRawRequest(
      instance,
      'uploadMeme',
      { category: 'science' },
      user.token,
    );
    acknowledged.imageUrls.push(JSON.parse(upload.text).imageUrl);
  }
}

async function killInstanceUnderLoad() {
  const instance = await startServerProcess({
    ...server.sandbox.environment,
    PORT: String(await getPort()),
  });
  const clients = Promise.allSettled(
    Array.from({ length: CLIENT_COUNT }, async () =>
      generateWrites(instance, await createFriends(server)),
    ),
  );
  const targetCount =
    acknowledged.laughedMessageIds.length + LAUGHS_BEFORE_KILL;
  await vi
    .waitUntil(
      () => acknowledged.laughedMessageIds.length >= targetCount,
      POLL_OPTIONS,
    )
    .finally(() => instance.stop('SIGKILL'));
  await clients;
}

async function selectIds(sql) {
  return (await server.database.queryRows(sql)).map(row => row.id);
}

describe('after SIGKILL under load', () => {
  beforeAll(async () => {
    for (let index = 0; index < KILL_COUNT; index++) {
      await killInstanceUnderLoad();
    }
  });

  test.each([
    ['swipeIds', 'SELECT id FROM swipes'],
    ['messageIds', 'SELECT id FROM messages'],
    ['laughedMessageIds', 'SELECT message_id AS id FROM message_laughs'],
  ])('all acknowledged %s are stored', async (kind, sql) => {
    expect(await selectIds(sql)).toEqual(
      expect.arrayContaining(acknowledged[kind]),
    );
  });

  test('every acknowledged upload has its image', async () => {
    const responses = await Promise.all(
      acknowledged.imageUrls.map(url => fetch(url, { method: 'HEAD' })),
    );
    expect(new Set(responses.map(response => response.status))).toEqual(
      new Set([200]),
    );
  });

  test.each([
    [
      'memes',
      'seen_count',
      'SELECT count(*) FROM swipes WHERE meme_id = memes.id',
    ],
    [
      'memes',
      'laugh_count',
      `SELECT count(*) FROM swipes WHERE meme_id = memes.id AND verdict = 'laugh'`,
    ],
    [
      'memes',
      'residual_sum',
      'SELECT coalesce(sum(residual), 0) FROM swipes WHERE meme_id = memes.id',
    ],
    [
      'category_weights',
      'swipe_count',
      `SELECT count(*) FROM swipes JOIN memes ON memes.id = meme_id
       WHERE user_id = category_weights.user_id AND category = category_weights.category`,
    ],
    [
      'users',
      'laughs_caused',
      `(SELECT count(*) FROM message_laughs WHERE sender_id = users.id AND is_scored)
       + (SELECT coalesce(sum(laugh_count), 0) FROM memes WHERE uploader_id = users.id)`,
    ],
    [
      'thread_members',
      'unread_count',
      `SELECT count(*) FROM messages
       WHERE thread_id = thread_members.thread_id AND sender_id = peer_id AND sequence > read_sequence`,
    ],
  ])(
    '%s.%s agrees with the rows that it summarizes',
    async (table, column, expectedSql) => {
      expect(
        await server.database.queryRows(
          `SELECT * FROM ${table} WHERE ${column} <> (${expectedSql})`,
        ),
      ).toEqual([]);
    },
  );
});
