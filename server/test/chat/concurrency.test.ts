import { expect, test } from 'vitest';
import { insertMessage } from '../../src/services/messages/delivery';
import { waitForBlockedBackend } from '../support/locks';
import { createMeme } from '../support/memes';
import {
  createThread,
  getLaughsCaused,
  getUnreadTotal,
  sendMeme,
  sendText,
} from '../support/messages';
import { setUpTestServer } from '../support/setUpTestServer';
import { connectDevice, flushEvents } from '../support/sockets';
import { createFriends, createUser, makeFriends } from '../support/users';

const server = await setUpTestServer();

async function insertText(transaction, sender, recipient) {
  const id = crypto.randomUUID();
  await insertMessage(transaction, {
    id,
    senderId: sender.id,
    recipientId: recipient.id,
    kind: 'text',
    text: 'Hello',
  });
  return id;
}

test('50 simultaneous laughs at one message score and emit once', async () => {
  const { sender, recipient, messageId } = await createThread(server);
  const device = await connectDevice(server, sender);

  const messages = await Promise.all(
    Array.from({ length: 50 }, () =>
      recipient.call('laughAtMessage', { messageId }),
    ),
  );

  await flushEvents(server, device);
  expect(new Set(messages.map(message => message.laughedAt)).size).toBe(1);
  expect(await getLaughsCaused(sender)).toBe(1);
  expect(await device.waitForPayloads('message.laughed')).toHaveLength(1);
});

test("simultaneous laughs by many friends are numbered in the order of the sender's score", async () => {
  const sender = await createUser(server);
  const meme = await createMeme(server);
  const deliveries = await Promise.all(
    Array.from({ length: 12 }, async () => {
      const friend = await createUser(server);
      await makeFriends(server, sender, friend);
      return { friend, message: await sendMeme(sender, friend, meme) };
    }),
  );
  const device = await connectDevice(server, sender);

  await Promise.all(
    deliveries.map(({ friend, message }) =>
      friend.call('laughAtMessage', { messageId: message.id }),
    ),
  );

  const laughs = await device.waitForPayloads('message.laughed', 12);
  laughs.sort((first, second) => first.sequence - second.sequence);
  expect(laughs.map(laugh => laugh.laughsCaused)).toEqual(
    deliveries.map((_delivery, index) => index + 1),
  );
});

test('two people who write to each other first at the same moment get one thread', async () => {
  for (let round = 0; round < 10; round++) {
    const [first, second] = await createFriends(server);
    const messages = await Promise.all([
      sendText(first, second),
      sendText(second, first),
    ]);
    expect(messages[0].threadId).toBe(messages[1].threadId);
  }
});

test('simultaneous sends, laughs and reads in both directions all succeed', async () => {
  const [first, second] = await createFriends(server);
  const meme = await createMeme(server);

  async function exchangeMeme(sender, recipient) {
    const { id: messageId, threadId } = await sendMeme(sender, recipient, meme);
    await Promise.all([
      recipient.call('laughAtMessage', { messageId }),
      recipient.call('markThreadRead', { threadId, messageId }),
    ]);
  }
  await Promise.all(
    Array.from({ length: 40 }, () =>
      Promise.all([exchangeMeme(first, second), exchangeMeme(second, first)]),
    ),
  );

  for (const user of [first, second]) {
    expect(await getLaughsCaused(user)).toBe(40);
    expect(await getUnreadTotal(user)).toBe(0);
  }
});

test('a message that starts earlier but commits later is ordered later', async () => {
  const { sender, recipient, threadId } = await createThread(server);
  let waitingSend;

  const overtakingId = await server.database.runTransaction(
    async transaction => {
      await insertText(transaction, sender, recipient);
      waitingSend = sendText(recipient, sender);
      await waitForBlockedBackend(server);
      return insertText(transaction, sender, recipient);
    },
  );

  const { id: waitingId } = await waitingSend;
  const { items } = await sender.call('listMessages', { threadId });
  expect(items.slice(0, 2).map(({ id }) => id)).toEqual([
    waitingId,
    overtakingId,
  ]);
});

test('a message that commits while the read marker moves stays unread', async () => {
  const { sender, recipient, threadId, messageId } = await createThread(server);
  let waitingRead;

  await server.database.runTransaction(async transaction => {
    await insertText(transaction, sender, recipient);
    waitingRead = recipient.call('markThreadRead', { threadId, messageId });
    await waitForBlockedBackend(server);
  });

  await waitingRead;
  expect(await getUnreadTotal(recipient)).toBe(1);
});

test('a send that starts while a block removes the follows is refused', async () => {
  const [sender, recipient] = await createFriends(server);
  let waitingSend;

  await server.database.runTransaction(async transaction => {
    await transaction.execute(
      'DELETE FROM follows WHERE $1 IN (follower_id, followee_id)',
      [sender.id],
    );
    waitingSend = sendText(sender, recipient).catch(error => error);
    await waitForBlockedBackend(server);
  });

  expect(await waitingSend).toMatchObject({ code: 'not_friends' });
});

test('the unread event with the highest revision holds the final total', async () => {
  const recipient = await createUser(server);
  const senders = await Promise.all(
    Array.from({ length: 12 }, () => createUser(server)),
  );
  await Promise.all(
    senders.map(sender => makeFriends(server, sender, recipient)),
  );
  const device = await connectDevice(server, recipient);

  await Promise.all(senders.map(sender => sendText(sender, recipient)));

  const events = await device.waitForPayloads('thread.unread', 12);
  events.sort((first, second) => first.revision - second.revision);
  expect(events.at(-1).unreadTotal).toBe(12);
});
