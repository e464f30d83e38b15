import { describe, expect, test } from 'vitest';
import { createMeme, createMemes, createUpload } from '../support/memes';
import {
  createThread,
  getLatestMessage,
  getLaughsCaused,
  sendMeme,
  sendText,
} from '../support/messages';
import { listAllItems } from '../support/paging';
import { updateRow } from '../support/rows';
import { setUpTestServer } from '../support/setUpTestServer';
import { connectDevice } from '../support/sockets';
import { swipeMemes } from '../support/swipes';
import { createFriends } from '../support/users';

const server = await setUpTestServer();

async function sendAndLaugh(sender, recipient, meme) {
  const { id } = await sendMeme(sender, recipient, meme);
  return recipient.call('laughAtMessage', { messageId: id });
}

describe('a laugh', () => {
  test("shows in the sender's thread and adds 1 to their score", async () => {
    const { sender, recipient, threadId, messageId } =
      await createThread(server);
    const message = await recipient.call('laughAtMessage', { messageId });
    expect(message.laughedAt).not.toBeNull();
    expect(await getLatestMessage(sender, threadId)).toEqual(message);
    expect(await getLaughsCaused(sender)).toBe(1);
  });

  test('reaches the sender with their new score and level', async () => {
    const { sender, recipient, meme, threadId, messageId } =
      await createThread(server);
    await updateRow(server.database, 'users', sender.id, { laughs_caused: 9 });
    const device = await connectDevice(server, sender);

    const { laughedAt } = await recipient.call('laughAtMessage', { messageId });

    expect(await device.waitForPayloads('message.laughed')).toEqual([
      {
        messageId,
        threadId,
        laughedAt,
        sequence: expect.any(Number),
        recipient: {
          id: recipient.id,
          handle: recipient.handle,
          displayName: recipient.displayName,
        },
        imageUrl: meme.imageUrl,
        isScored: true,
        laughsCaused: 10,
        level: 1,
      },
    ]);
  });

  test("reaches the recipient's devices without the sender's score", async () => {
    const { recipient, threadId, messageId } = await createThread(server);
    const device = await connectDevice(server, recipient);
    const { laughedAt } = await recipient.call('laughAtMessage', { messageId });
    expect(await device.waitForPayloads('message.laughed')).toEqual([
      { messageId, threadId, laughedAt },
    ]);
  });

  test("at one's own message is refused and scores nothing", async () => {
    const { sender, messageId } = await createThread(server);
    await expect(
      sender.call('laughAtMessage', { messageId }),
    ).rejects.toMatchObject({ status: 403, code: 'cannot_laugh' });
    expect(await getLaughsCaused(sender)).toBe(0);
  });

  test('at a text message is refused', async () => {
    const [sender, recipient] = await createFriends(server);
    const { id: messageId } = await sendText(sender, recipient);
    await expect(
      recipient.call('laughAtMessage', { messageId }),
    ).rejects.toMatchObject({ code: 'cannot_laugh' });
  });

  test("at the recipient's own upload shows but does not score", async () => {
    const [sender, recipient] = await createFriends(server);
    await sendAndLaugh(
      sender,
      recipient,
      await createUpload(server, recipient),
    );
    expect(await sender.call('getUnseenLaughs')).toMatchObject({
      laughs: [{ isScored: false }],
      totalCount: 1,
      scoredCount: 0,
      laughsCaused: 0,
    });
  });

  test('that is replayed after an unfollow still succeeds', async () => {
    const { sender, recipient, messageId } = await createThread(server);
    const message = await recipient.call('laughAtMessage', { messageId });
    await sender.call('unfollowUser', { userId: recipient.id });
    expect(await recipient.call('laughAtMessage', { messageId })).toEqual(
      message,
    );
  });
});

describe('unseen laughs', () => {
  test('match the events that a connected device received', async () => {
    const { sender, recipient, messageId } = await createThread(server);
    const device = await connectDevice(server, sender);
    await recipient.call('laughAtMessage', { messageId });
    const { laughs } = await sender.call('getUnseenLaughs');
    expect(await device.waitForPayloads('message.laughed')).toMatchObject(
      laughs,
    );
  });

  test('list the newest 20 and count all', async () => {
    const { sender, recipient, meme } = await createThread(server);
    const newestFirstIds = [];
    for (let index = 0; index < 22; index++) {
      newestFirstIds.unshift((await sendAndLaugh(sender, recipient, meme)).id);
    }
    const { laughs, ...counts } = await sender.call('getUnseenLaughs');
    expect(laughs.map(laugh => laugh.messageId)).toEqual(
      newestFirstIds.slice(0, 20),
    );
    expect(counts).toEqual({
      totalCount: 22,
      scoredCount: 22,
      laughsCaused: 22,
    });
  });

  test('keep a laugh that came after the one marked as seen', async () => {
    const { sender, recipient, meme } = await createThread(server);
    await sendAndLaugh(sender, recipient, meme);
    const { laughs } = await sender.call('getUnseenLaughs');
    const laterMessage = await sendAndLaugh(sender, recipient, meme);

    await sender.call('markLaughsSeen', { sequence: laughs[0].sequence });

    expect(await sender.call('getUnseenLaughs')).toMatchObject({
      laughs: [{ messageId: laterMessage.id }],
      totalCount: 1,
    });
  });
});

describe('saved laughs', () => {
  async function listSavedIds(user) {
    return (await listAllItems(user, 'listSavedLaughs')).map(({ id }) => id);
  }

  test('merge the deck and threads, newest first', async () => {
    const [sender, user] = await createFriends(server);
    const [first, second, third] = await createMemes(server, 3);
    await swipeMemes(user, [first], 'laugh');
    await sendAndLaugh(sender, user, second);
    await swipeMemes(user, [third], 'laugh');
    expect(await listSavedIds(user)).toEqual([third.id, second.id, first.id]);
  });

  test('list a meme once, also when its laughs fall on different pages', async () => {
    const [sender, user] = await createFriends(server);
    const [repeated, ...others] = await createMemes(server, 35);
    await swipeMemes(user, [repeated, ...others], 'laugh');
    await sendAndLaugh(sender, user, repeated);
    expect(await listSavedIds(user)).toEqual(
      [repeated, ...others.toReversed()].map(({ id }) => id),
    );
  });

  test('leave out a meh', async () => {
    const [user] = await createFriends(server);
    await swipeMemes(user, [await createMeme(server)], 'meh');
    expect(await listSavedIds(user)).toEqual([]);
  });

  test('leave out a meme that is no longer live', async () => {
    const { recipient, meme, messageId } = await createThread(server);
    await recipient.call('laughAtMessage', { messageId });
    await updateRow(server.database, 'memes', meme.id, {
      is_hidden_by_staff: true,
    });
    expect(await listSavedIds(recipient)).toEqual([]);
  });
});
