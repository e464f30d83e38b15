import { expect, test } from 'vitest';
import {
  createThread,
  getLatestMessage,
  getLaughsCaused,
} from '../support/messages';
import { setUpTestServer } from '../support/setUpTestServer';
import { connectDevice, flushEvents } from '../support/sockets';

const server = await setUpTestServer();

test("a new emoji replaces only that user's reaction", async () => {
  const { sender, recipient, threadId, messageId } = await createThread(server);
  await sender.call('setReaction', { messageId, emoji: '👍🏽' });
  await recipient.call('setReaction', { messageId, emoji: '❤️' });

  const message = await recipient.call('setReaction', {
    messageId,
    emoji: '🔥',
  });

  expect(message.reactions).toEqual({
    [sender.id]: '👍🏽',
    [recipient.id]: '🔥',
  });
  expect(await getLatestMessage(sender, threadId)).toEqual(message);
});

test('null removes the reaction', async () => {
  const { sender, recipient, threadId, messageId } = await createThread(server);
  await recipient.call('setReaction', { messageId, emoji: '🔥' });

  const message = await recipient.call('setReaction', {
    messageId,
    emoji: null,
  });

  expect(message.reactions).toEqual({});
  expect(await getLatestMessage(sender, threadId)).toEqual(message);
});

test('a repeated reaction reaches each member once', async () => {
  const { sender, recipient, threadId, messageId } = await createThread(server);
  const devices = [
    await connectDevice(server, sender),
    await connectDevice(server, recipient),
  ];

  await recipient.call('setReaction', { messageId, emoji: '🔥' });
  await recipient.call('setReaction', { messageId, emoji: '🔥' });

  for (const device of devices) {
    await flushEvents(server, device);
    expect(await device.waitForPayloads('reaction.set')).toEqual([
      { messageId, threadId, userId: recipient.id, emoji: '🔥' },
    ]);
  }
});

test('a 😂 reaction does not score', async () => {
  const { sender, recipient, messageId } = await createThread(server);
  await recipient.call('setReaction', { messageId, emoji: '😂' });
  expect(await getLaughsCaused(sender)).toBe(0);
});

test.each(['', 'lol', '🔥🔥'])('"%s" is not a reaction', async emoji => {
  const { recipient, messageId } = await createThread(server);
  await expect(
    recipient.call('setReaction', { messageId, emoji }),
  ).rejects.toMatchObject({ status: 400 });
});
