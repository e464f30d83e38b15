import { describe, expect, test } from 'vitest';
import { createUpload } from '../support/memes';
import {
  createThread,
  getLatestMessage,
  sendMeme,
  sendText,
} from '../support/messages';
import { updateRow } from '../support/rows';
import { setUpTestServer } from '../support/setUpTestServer';
import { connectDevice, flushEvents, POLL_OPTIONS } from '../support/sockets';
import { createFriends, createUser, makeFriends } from '../support/users';

const server = await setUpTestServer();

const THREAD_ROUTES = [
  'getThread',
  'listMessages',
  'markThreadRead',
  'laughAtMessage',
  'setReaction',
] as const;

/** Resolves with the response, or with the error of a refusal. */
function callThreadRoute(user, routeName, { threadId, messageId }) {
  return user
    .call(routeName, { threadId, messageId, emoji: '🔥' })
    .catch(({ status, code, message }) => ({ status, code, message }));
}

describe('a third user', () => {
  async function createThreadWithOutsider() {
    const thread = await createThread(server);
    const outsider = await createUser(server);
    await makeFriends(server, outsider, thread.sender);
    await makeFriends(server, outsider, thread.recipient);
    return { ...thread, outsider };
  }

  test.each(THREAD_ROUTES)('gets 404 from %s', async routeName => {
    const thread = await createThreadWithOutsider();
    expect(
      await callThreadRoute(thread.outsider, routeName, thread),
    ).toMatchObject({ status: 404 });
  });

  test('cannot reply into the thread', async () => {
    const { outsider, sender, messageId } = await createThreadWithOutsider();
    await expect(
      sendText(outsider, sender, { replyToId: messageId }),
    ).rejects.toMatchObject({ status: 404 });
  });

  test("receives none of the thread's events", async () => {
    const thread = await createThreadWithOutsider();
    const device = await connectDevice(server, thread.outsider);
    await sendText(thread.sender, thread.recipient);
    for (const routeName of THREAD_ROUTES) {
      await callThreadRoute(thread.recipient, routeName, thread);
    }
    expect(await flushEvents(server, device)).toEqual([]);
  });
});

test("the sender never receives the recipient's unread counts", async () => {
  const [sender, recipient] = await createFriends(server);
  const device = await connectDevice(server, sender);
  const { id: messageId, threadId } = await sendText(sender, recipient);
  await recipient.call('markThreadRead', { threadId, messageId });
  await flushEvents(server, device);
  expect(device.listPayloads('thread.unread')).toEqual([]);
});

describe('after an unfollow', () => {
  test('the thread can still be read', async () => {
    const { sender, recipient, threadId, message } = await createThread(server);
    await sender.call('unfollowUser', { userId: recipient.id });
    expect(await recipient.call('getThread', { threadId })).toMatchObject({
      canSend: false,
    });
    expect(await getLatestMessage(recipient, threadId)).toEqual(message);
  });

  test.each(['laughAtMessage', 'setReaction'])(
    '%s is refused',
    async routeName => {
      const thread = await createThread(server);
      await thread.sender.call('unfollowUser', { userId: thread.recipient.id });
      expect(
        await callThreadRoute(thread.recipient, routeName, thread),
      ).toMatchObject({ code: 'not_friends' });
    },
  );
});

describe('a block', () => {
  test("removes the thread and its unread count from the blocker's mailbox", async () => {
    const { sender, recipient } = await createThread(server);
    await recipient.call('blockUser', { userId: sender.id });
    expect(await recipient.call('listThreads')).toEqual({
      items: [],
      next: null,
      unreadTotal: 0,
    });
  });

  test("clears the badge on the blocker's other devices", async () => {
    const { sender, recipient, threadId } = await createThread(server);
    const device = await connectDevice(server, recipient);
    await recipient.call('blockUser', { userId: sender.id });
    await expect
      .poll(() => device.listPayloads('thread.unread').at(-1), POLL_OPTIONS)
      .toMatchObject({ threadId, unread: 0, unreadTotal: 0 });
  });

  test('outdates the unread event of an earlier message', async () => {
    const [sender, recipient] = await createFriends(server);
    const device = await connectDevice(server, recipient);
    await sendText(sender, recipient);
    await recipient.call('blockUser', { userId: sender.id });
    const [before, after] = await device.waitForPayloads('thread.unread', 2);
    expect(after.revision).toBeGreaterThan(before.revision);
  });

  test.each(THREAD_ROUTES)('gives the blocker 404 from %s', async routeName => {
    const thread = await createThread(server);
    await thread.recipient.call('blockUser', { userId: thread.sender.id });
    expect(
      await callThreadRoute(thread.recipient, routeName, thread),
    ).toMatchObject({ status: 404 });
  });

  test("hides the blocked user's unseen laughs", async () => {
    const { sender, recipient, messageId } = await createThread(server);
    await recipient.call('laughAtMessage', { messageId });
    await sender.call('blockUser', { userId: recipient.id });
    expect(await sender.call('getUnseenLaughs')).toMatchObject({
      laughs: [],
      totalCount: 0,
    });
  });

  test("hides the blocked user's upload in a friend's message, from the blocker only", async () => {
    const [sender, blocker] = await createFriends(server);
    const uploader = await createUser(server);
    const upload = await createUpload(server, uploader);
    await blocker.call('blockUser', { userId: uploader.id });
    const device = await connectDevice(server, blocker);

    const message = await sendMeme(sender, blocker, upload);

    expect(message.meme).toEqual(upload);
    expect(await device.waitForPayloads('message.new')).toMatchObject([
      { meme: null },
    ]);
    expect(await getLatestMessage(blocker, message.threadId)).toMatchObject({
      meme: null,
    });
  });

  test("of an uploader does not show in the laugh that the blocker's friend receives", async () => {
    const [sender, blocker] = await createFriends(server);
    const uploader = await createUser(server);
    const upload = await createUpload(server, uploader);
    const { id: messageId } = await sendMeme(sender, blocker, upload);
    await blocker.call('blockUser', { userId: uploader.id });
    const device = await connectDevice(server, sender);

    await blocker.call('laughAtMessage', { messageId });

    expect(await device.waitForPayloads('message.laughed')).toMatchObject([
      { imageUrl: upload.imageUrl },
    ]);
  });

  test('looks like an unfollow to the blocked user', async () => {
    const thread = await createThread(server);
    const { sender: blocker, recipient: blocked } = thread;
    const collectResponses = () =>
      Promise.all([
        blocked.call('listThreads'),
        sendText(blocked, blocker).catch(error => error.message),
        ...THREAD_ROUTES.map(name => callThreadRoute(blocked, name, thread)),
      ]);
    await callThreadRoute(blocked, 'markThreadRead', thread);
    await blocker.call('unfollowUser', { userId: blocked.id });
    const responsesAfterUnfollow = await collectResponses();

    await blocker.call('blockUser', { userId: blocked.id });

    expect(await collectResponses()).toEqual(responsesAfterUnfollow);
  });

  test('that is lifted restores the thread, read-only', async () => {
    const { sender, recipient, threadId } = await createThread(server);
    await recipient.call('blockUser', { userId: sender.id });
    await recipient.call('unblockUser', { userId: sender.id });
    expect(await recipient.call('listThreads')).toMatchObject({
      items: [{ id: threadId, canSend: false }],
      unreadTotal: 1,
    });
  });
});

test('a hidden meme is null in its message and in a quote', async () => {
  const { sender, recipient, meme, threadId, messageId } =
    await createThread(server);
  await sendText(recipient, sender, { replyToId: messageId });
  await updateRow(server.database, 'memes', meme.id, {
    is_hidden_by_staff: true,
  });
  expect(await sender.call('listMessages', { threadId })).toMatchObject({
    items: [
      { replyTo: { kind: 'meme', meme: null } },
      { kind: 'meme', meme: null },
    ],
  });
});
