import { beforeEach, expect, test, vi } from 'vitest';
import { createThread, sendMeme, sendText } from '../support/messages';
import { setUpTestServer } from '../support/setUpTestServer';
import { createUser } from '../support/users';

const send = vi.fn();
const server = await setUpTestServer({
  dependencies: { pushSender: { send } },
});

beforeEach(() => {
  send.mockReset();
});

test("a meme is announced in the recipient's language", async () => {
  const { sender, recipient, meme, threadId } = await createThread(server);
  await sender.call('updateMe', { pushToken: 'sender-token' });
  await recipient.call('updateMe', { pushToken: 'token', language: 'tr' });
  await sendMeme(sender, recipient, meme);
  expect(send).toHaveBeenCalledExactlyOnceWith('token', {
    threadId,
    title: sender.displayName,
    body: 'Sana bir caps gönderdi',
  });
});

test('a text message is announced with its text', async () => {
  const { sender, recipient, threadId } = await createThread(server);
  await recipient.call('updateMe', { pushToken: 'token' });
  await sendText(sender, recipient, { text: 'Your turn' });
  expect(send).toHaveBeenCalledExactlyOnceWith('token', {
    threadId,
    title: sender.displayName,
    body: 'Your turn',
  });
});

test('a repeated laugh is announced to the sender once', async () => {
  const { sender, recipient, threadId, messageId } = await createThread(server);
  await sender.call('updateMe', { pushToken: 'token' });
  await recipient.call('laughAtMessage', { messageId });
  await recipient.call('laughAtMessage', { messageId });
  expect(send).toHaveBeenCalledExactlyOnceWith('token', {
    threadId,
    title: recipient.displayName,
    body: '😂 Laughed at your meme',
  });
});

test("a device that another account registers gets none of the first account's messages", async () => {
  const { sender, recipient } = await createThread(server);
  const nextOwner = await createUser(server);
  await recipient.call('updateMe', { pushToken: 'token' });
  await nextOwner.call('updateMe', { pushToken: 'token' });
  await sendText(sender, recipient);
  expect(send).not.toHaveBeenCalled();
});

test('a user without a push token gets no notification', async () => {
  await createThread(server);
  expect(send).not.toHaveBeenCalled();
});

test.each([
  ['fails', () => Promise.reject(new Error('Vendor error'))],
  ['never responds', () => new Promise(() => {})],
])('a send succeeds when the push vendor %s', async (_name, implementation) => {
  const { sender, recipient } = await createThread(server);
  await recipient.call('updateMe', { pushToken: 'token' });
  send.mockImplementation(implementation);
  await expect(sendText(sender, recipient)).resolves.toMatchObject({
    kind: 'text',
  });
  expect(send).toHaveBeenCalledOnce();
});
