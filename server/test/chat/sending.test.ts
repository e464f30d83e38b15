import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { createMeme } from '../support/memes';
import {
  createThread,
  getLatestMessage,
  getUnreadTotal,
  sendMeme,
  sendText,
} from '../support/messages';
import { listFriendIds } from '../support/relationships';
import { updateRow } from '../support/rows';
import { setUpTestServer } from '../support/setUpTestServer';
import { connectDevice, flushEvents } from '../support/sockets';
import { createFriends, createUser, makeFriends } from '../support/users';

const server = await setUpTestServer();

const NOT_FRIENDS = {
  status: 403,
  code: 'not_friends',
  message: 'You can only message friends who follow you back.',
};

describe('a message between friends', () => {
  test("appears in the recipient's thread with its credited meme", async () => {
    const { sender, recipient, meme, threadId } = await createThread(server);
    expect(await getLatestMessage(recipient, threadId)).toMatchObject({
      senderId: sender.id,
      kind: 'meme',
      memeId: meme.id,
      meme,
      laughedAt: null,
    });
  });

  test('reaches every device of both members', async () => {
    const [sender, recipient] = await createFriends(server);
    const devices = await Promise.all(
      [sender, recipient, recipient].map(user => connectDevice(server, user)),
    );
    const message = await sendText(sender, recipient);
    for (const device of devices) {
      expect(await device.waitForPayloads('message.new')).toEqual([message]);
    }
  });

  test("moves the recipient to the top of the sender's mutuals", async () => {
    const [sender, earlierFriend] = await createFriends(server);
    const laterFriend = await createUser(server);
    await makeFriends(server, sender, laterFriend);
    await sendText(sender, earlierFriend);
    expect(await listFriendIds(sender, 'mutuals')).toEqual([
      earlierFriend.id,
      laterFriend.id,
    ]);
  });

  test.each([
    ['1,000 emoji', '😂'.repeat(1000)],
    ['markup and quotes', `<b>"İyi"</b> '); -- $1 \\n\nsecond line`],
  ])('keeps a text of %s unchanged', async (_name, text) => {
    const [sender, recipient] = await createFriends(server);
    const { threadId } = await sendText(sender, recipient, { text });
    expect(await getLatestMessage(recipient, threadId)).toMatchObject({ text });
  });
});

describe('a send is refused', () => {
  test('when the recipient does not follow back', async () => {
    const [sender, recipient] = await createFriends(server);
    await recipient.call('unfollowUser', { userId: sender.id });
    await expect(sendText(sender, recipient)).rejects.toMatchObject(
      NOT_FRIENDS,
    );
  });

  test.each(['suspended', 'deleting'])(
    'when the recipient is %s',
    async status => {
      const [sender, recipient] = await createFriends(server);
      await updateRow(server.database, 'users', recipient.id, { status });
      await expect(sendText(sender, recipient)).rejects.toMatchObject(
        NOT_FRIENDS,
      );
    },
  );

  test('when the recipient is the sender', async () => {
    const user = await createUser(server);
    await expect(sendText(user, user)).rejects.toMatchObject(NOT_FRIENDS);
  });

  test('when the recipient does not exist', async () => {
    const user = await createUser(server);
    await expect(sendText(user, { id: randomUUID() })).rejects.toMatchObject(
      NOT_FRIENDS,
    );
  });

  test.each([
    ['blank', ' \n\u200b'],
    ['too long', 'a'.repeat(1001)],
  ])('when the text is %s', async (_name, text) => {
    const [sender, recipient] = await createFriends(server);
    await expect(sendText(sender, recipient, { text })).rejects.toMatchObject({
      status: 400,
    });
  });

  test.each(['meme', 'text'])(
    'when a %s message has both a meme and a text',
    async kind => {
      const [sender, recipient] = await createFriends(server);
      const { id: memeId } = await createMeme(server);
      await expect(
        sendText(sender, recipient, { kind, memeId }),
      ).rejects.toMatchObject({ status: 400 });
    },
  );

  test.each([
    ['pending', { is_approved: false }],
    ['hidden', { is_hidden_by_staff: true }],
  ])('when the meme is %s', async (_name, columns) => {
    const [sender, recipient] = await createFriends(server);
    const meme = await createMeme(server, columns);
    await expect(sendMeme(sender, recipient, meme)).rejects.toMatchObject({
      code: 'meme_unavailable',
    });
  });
});

describe('a retry', () => {
  test('returns the same message, even if the meme was hidden meanwhile', async () => {
    const { sender, recipient, meme, message } = await createThread(server);
    await updateRow(server.database, 'memes', meme.id, {
      is_hidden_by_staff: true,
    });
    expect(await sendMeme(sender, recipient, meme, { id: message.id })).toEqual(
      { ...message, meme: null, memeId: null },
    );
  });

  test('returns the same message after an unfollow', async () => {
    const { sender, recipient, meme, message } = await createThread(server);
    await recipient.call('unfollowUser', { userId: sender.id });
    expect(await sendMeme(sender, recipient, meme, { id: message.id })).toEqual(
      message,
    );
  });

  test('emits nothing', async () => {
    const { sender, recipient, meme, messageId } = await createThread(server);
    const device = await connectDevice(server, recipient);
    await sendMeme(sender, recipient, meme, { id: messageId });
    await flushEvents(server, device);
    expect(device.listPayloads('message.new')).toEqual([]);
  });

  test('that is concurrent with the first try counts once', async () => {
    const [sender, recipient] = await createFriends(server);
    const id = randomUUID();
    const messages = await Promise.all(
      Array.from({ length: 20 }, () => sendText(sender, recipient, { id })),
    );
    expect(messages).toEqual(Array(20).fill(messages[0]));
    expect(await getUnreadTotal(recipient)).toBe(1);
  });
});

describe('a used id is a conflict', () => {
  test('for another sender', async () => {
    const { sender, recipient, meme, messageId } = await createThread(server);
    await expect(
      sendMeme(recipient, sender, meme, { id: messageId }),
    ).rejects.toMatchObject({ status: 409, code: 'id_conflict' });
  });

  test('for other content', async () => {
    const { sender, recipient, messageId } = await createThread(server);
    await expect(
      sendText(sender, recipient, { id: messageId }),
    ).rejects.toMatchObject({ code: 'id_conflict' });
  });

  test('for another recipient', async () => {
    const { sender, meme, messageId } = await createThread(server);
    const otherFriend = await createUser(server);
    await makeFriends(server, sender, otherFriend);
    await expect(
      sendMeme(sender, otherFriend, meme, { id: messageId }),
    ).rejects.toMatchObject({ code: 'id_conflict' });
  });
});

describe('a reply', () => {
  test('quotes its parent', async () => {
    const { sender, recipient, meme, messageId } = await createThread(server);
    expect(
      await sendText(recipient, sender, { replyToId: messageId }),
    ).toMatchObject({
      isReply: true,
      replyToId: messageId,
      replyTo: { senderId: sender.id, kind: 'meme', text: null, meme },
    });
  });

  test("cannot quote a message from another of the sender's threads", async () => {
    const { sender, messageId } = await createThread(server);
    const otherFriend = await createUser(server);
    await makeFriends(server, sender, otherFriend);
    await expect(
      sendText(sender, otherFriend, { replyToId: messageId }),
    ).rejects.toMatchObject({ status: 404 });
  });
});
