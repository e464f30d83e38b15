import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createThread, getUnreadTotal, sendText } from '../support/messages';
import { listAllItems } from '../support/paging';
import { setUpTestServer } from '../support/setUpTestServer';
import { connectDevice, POLL_OPTIONS } from '../support/sockets';
import { createUser, makeFriends } from '../support/users';

const server = await setUpTestServer();

async function receiveFromNewFriend(user) {
  const friend = await createUser(server);
  await makeFriends(server, user, friend);
  return sendText(friend, user);
}

async function listThreadIds(user) {
  return (await listAllItems(user, 'listThreads')).map(({ id }) => id);
}

describe('the mailbox', () => {
  test("shows the peer, a preview and only the caller's unread count", async () => {
    const { sender, recipient, threadId } = await createThread(server);
    const { createdAt } = await sendText(sender, recipient, { text: 'Look' });
    expect(await recipient.call('listThreads')).toEqual({
      items: [
        {
          id: threadId,
          memberIds: [sender.id, recipient.id].sort(),
          lastMessageAt: createdAt,
          unread: { [recipient.id]: 2 },
          peer: {
            id: sender.id,
            handle: sender.handle,
            displayName: sender.displayName,
          },
          isCurator: false,
          canSend: true,
          preview: { kind: 'text', isOwn: false, text: 'Look', at: createdAt },
        },
      ],
      next: null,
      unreadTotal: 2,
    });
  });

  test('lists threads newest first, with a total over all pages', async () => {
    const user = await createUser(server);
    const newestFirstIds = [];
    for (let index = 0; index < 32; index++) {
      newestFirstIds.unshift((await receiveFromNewFriend(user)).threadId);
    }
    expect(await listThreadIds(user)).toEqual(newestFirstIds);
    expect(await getUnreadTotal(user)).toBe(32);
  });

  test("puts a received laugh at the top of the sender's list", async () => {
    const { sender, recipient, threadId, messageId } =
      await createThread(server);
    await receiveFromNewFriend(sender);
    const { laughedAt } = await recipient.call('laughAtMessage', { messageId });
    const { items } = await sender.call('listThreads');
    expect(items[0]).toMatchObject({
      id: threadId,
      preview: { kind: 'laugh', at: laughedAt },
    });
  });

  test("replaces a laugh's preview with the next message", async () => {
    const { sender, recipient, threadId, messageId } =
      await createThread(server);
    await recipient.call('laughAtMessage', { messageId });
    await sendText(sender, recipient);
    expect(await sender.call('getThread', { threadId })).toMatchObject({
      preview: { kind: 'text', isOwn: true },
    });
  });
});

test('a thread pages back by 50, unaffected by a message that arrives meanwhile', async () => {
  const { sender, recipient, threadId, message } = await createThread(server);
  await Promise.all(
    Array.from({ length: 50 }, () => sendText(sender, recipient)),
  );

  const firstPage = await recipient.call('listMessages', { threadId });
  await sendText(sender, recipient);

  expect(firstPage.items).toHaveLength(50);
  expect(
    await recipient.call('listMessages', { threadId, cursor: firstPage.next }),
  ).toEqual({ items: [message], next: null });
});

describe('unread counts', () => {
  test('equal the received messages after the furthest read marker', async () => {
    const actionArbitrary = fc.record({
      type: fc.constantFrom('receive', 'send', 'read'),
      position: fc.nat(),
    });
    await fc.assert(
      fc.asyncProperty(
        fc.array(actionArbitrary, { minLength: 8, maxLength: 16 }),
        async actions => {
          const {
            sender: peer,
            recipient: user,
            threadId,
            message,
          } = await createThread(server);
          const messages = [message];
          let readCount = 0;
          for (const { type, position } of actions) {
            if (type === 'read') {
              const index = position % messages.length;
              await user.call('markThreadRead', {
                threadId,
                messageId: messages[index].id,
              });
              readCount = Math.max(readCount, index + 1);
            } else {
              messages.push(
                await (type === 'send'
                  ? sendText(user, peer)
                  : sendText(peer, user)),
              );
            }
          }
          const unreadMessages = messages
            .slice(readCount)
            .filter(({ senderId }) => senderId === peer.id);
          expect(await getUnreadTotal(user)).toBe(unreadMessages.length);
        },
      ),
      { numRuns: 10 },
    );
  });

  test("reach the account's other devices after a read", async () => {
    const { recipient, threadId, messageId } = await createThread(server);
    await receiveFromNewFriend(recipient);
    const device = await connectDevice(server, recipient);

    await recipient.call('markThreadRead', { threadId, messageId });

    await expect
      .poll(() => device.listPayloads('thread.unread'), POLL_OPTIONS)
      .toContainEqual({ threadId, unread: 0, unreadTotal: 1, revision: 3 });
  });

  test('cannot be cleared with a message of another thread', async () => {
    const { recipient, threadId } = await createThread(server);
    const { id: messageId } = await receiveFromNewFriend(recipient);
    await expect(
      recipient.call('markThreadRead', { threadId, messageId }),
    ).rejects.toMatchObject({ status: 404 });
  });
});
