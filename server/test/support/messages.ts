import { randomUUID } from 'node:crypto';
import { createMeme } from './memes';
import type { TestServer } from './testServer';
import { createFriends, type TestUser } from './users';

/** `fields` overrides values of the request. */
export function sendText(
  sender: TestUser,
  recipient: { id: string },
  fields = {},
) {
  return sender.call('sendMessage', {
    id: randomUUID(),
    recipientId: recipient.id,
    kind: 'text',
    text: 'Hello',
    ...fields,
  });
}

export function sendMeme(
  sender: TestUser,
  recipient: { id: string },
  meme: { id: string },
  fields = {},
) {
  return sender.call('sendMessage', {
    id: randomUUID(),
    recipientId: recipient.id,
    kind: 'meme',
    memeId: meme.id,
    ...fields,
  });
}

/** Creates two friends and their thread, which holds one meme message. */
export async function createThread(
  server: Pick<TestServer, 'database' | 'url'>,
) {
  const [sender, recipient] = await createFriends(server);
  const meme = await createMeme(server);
  const message = await sendMeme(sender, recipient, meme);
  const { id: messageId, threadId } = message;
  return { sender, recipient, meme, message, messageId, threadId };
}

export async function getLatestMessage(user: TestUser, threadId: string) {
  const { items } = await user.call('listMessages', { threadId });
  return items[0];
}

export async function getLaughsCaused(user: TestUser) {
  return (await user.call('getMe')).laughsCaused;
}

export async function getUnreadTotal(user: TestUser) {
  return (await user.call('listThreads')).unreadTotal;
}
