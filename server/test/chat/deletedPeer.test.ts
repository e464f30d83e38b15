import { expect, test } from 'vitest';
import { createUpload } from '../support/memes';
import { createThread, sendMeme, sendText } from '../support/messages';
import { listTablesContaining } from '../support/rows';
import { setUpTestServer } from '../support/setUpTestServer';
import { connectDevice, POLL_OPTIONS } from '../support/sockets';

const server = await setUpTestServer();
const { database } = server;

const CHAT_TABLES = [
  'threads',
  'thread_members',
  'unread_revisions',
  'messages',
  'message_laughs',
  'reactions',
];

function purgeUser(user) {
  return database.execute('DELETE FROM users WHERE id = $1', [user.id]);
}

/** Creates a thread in which `leaver` has sent, been quoted, uploaded, reacted and laughed. */
async function createHistory() {
  const {
    sender: leaver,
    recipient: friend,
    threadId,
    messageId,
  } = await createThread(server);
  const upload = await createUpload(server, leaver);
  const reply = await sendMeme(friend, leaver, upload, {
    replyToId: messageId,
  });
  const joke = await sendMeme(
    friend,
    leaver,
    await createUpload(server, friend),
  );
  await sendText(leaver, friend);
  await leaver.call('setReaction', { messageId: joke.id, emoji: '🔥' });
  await friend.call('laughAtMessage', { messageId });
  const { laughedAt } = await leaver.call('laughAtMessage', {
    messageId: joke.id,
  });
  return { leaver, friend, threadId, reply, joke: { ...joke, laughedAt } };
}

async function readScreens(user, threadId) {
  return {
    mailbox: await user.call('listThreads'),
    thread: await user.call('listMessages', { threadId }),
    unseenLaughs: await user.call('getUnseenLaughs'),
    savedLaughs: await user.call('listSavedLaughs'),
  };
}

test('the friend of a deleting account keeps only their own messages and score', async () => {
  const { leaver, friend, threadId, reply, joke } = await createHistory();

  await leaver.call('deleteMe');

  const { mailbox, thread, unseenLaughs } = await readScreens(friend, threadId);
  expect(thread.items).toEqual([
    joke,
    { ...reply, meme: null, memeId: null, replyTo: null, replyToId: null },
  ]);
  expect(mailbox).toMatchObject({
    items: [
      {
        peer: null,
        memberIds: [friend.id],
        canSend: false,
        preview: { kind: 'meme', isOwn: true },
      },
    ],
    unreadTotal: 0,
  });
  expect(unseenLaughs).toMatchObject({ laughs: [], laughsCaused: 1 });
});

test('the purge changes nothing that the friend sees', async () => {
  const { leaver, friend, threadId } = await createHistory();
  await leaver.call('deleteMe');
  const screensBeforePurge = await readScreens(friend, threadId);

  await purgeUser(leaver);

  expect(await readScreens(friend, threadId)).toEqual(screensBeforePurge);
});

test("the purge removes the user's id from every chat table", async () => {
  const { leaver } = await createHistory();
  expect(await listTablesContaining(database, leaver.id)).toEqual(
    expect.arrayContaining(CHAT_TABLES),
  );
  await purgeUser(leaver);
  expect(await listTablesContaining(database, leaver.id)).toEqual([]);
});

test('the purge of both members removes the thread', async () => {
  const { leaver, friend, threadId } = await createHistory();
  await purgeUser(leaver);
  await purgeUser(friend);
  expect(await listTablesContaining(database, threadId)).toEqual([]);
});

test('a thread in which only the deleting account wrote vanishes', async () => {
  const { sender, recipient } = await createThread(server);
  await sender.call('deleteMe');
  expect(await recipient.call('listThreads')).toEqual({
    items: [],
    next: null,
    unreadTotal: 0,
  });
});

test("a deletion clears the badge on the friend's devices", async () => {
  const { sender, recipient, threadId } = await createThread(server);
  const device = await connectDevice(server, recipient);
  await sender.call('deleteMe');
  await expect
    .poll(() => device.listPayloads('thread.unread').at(-1), POLL_OPTIONS)
    .toMatchObject({ threadId, unread: 0, unreadTotal: 0 });
});
