import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import {
  createMemoryServer,
  makeFriends,
} from '../../mobile/test/support/memoryServer';
import { MemorySocket } from '../../mobile/test/support/memoryServer/socket';
import { createMemes } from './support/memes';
import { setUpTestServer } from './support/setUpTestServer';
import { openSocket, waitForNextEvent } from './support/sockets';
import { buildSwipe, sendSwipes, swipeMemes } from './support/swipes';
import { createUser } from './support/users';

const MEME_COUNT = 3;
const realServer = await setUpTestServer();
const memoryServer = createMemoryServer();

// Both clients also validate every response against the route table.
const SERVERS = [
  {
    name: 'real',
    memes: await createMemes(realServer, MEME_COUNT),
    createMember: () => createUser(realServer),
    connectSocket: ({ token }) => openSocket(realServer.url, token),
  },
  {
    name: 'in-memory',
    memes: memoryServer.createMemes(MEME_COUNT),
    createMember: async () => memoryServer.createUser({ categories: [] }),
    connectSocket: ({ token }) =>
      new MemorySocket(memoryServer, token, true).connect(),
  },
];

describe.each(SERVERS)(
  'the $name server',
  ({ memes, createMember, connectSocket }) => {
    async function listDealtIds(user, holding = '') {
      const { cards } = await user.call('getDeck', { holding });
      return cards.map(card => card.id);
    }

    async function createFriends() {
      const friends = [await createMember(), await createMember()];
      await makeFriends(...friends);
      return friends;
    }

    function sendMeme(sender, recipient) {
      return sender.call('sendMessage', {
        id: randomUUID(),
        recipientId: recipient.id,
        kind: 'meme',
        memeId: memes[0].id,
      });
    }

    /** Returns the first event called `name` that `user` receives once `action` runs. */
    async function captureEvent(user, name, action) {
      const socket = connectSocket(user);
      await waitForNextEvent(socket, 'connect');
      const [event] = await Promise.all([
        waitForNextEvent(socket, name),
        action(),
      ]);
      return event;
    }

    test('refuses a taken handle', async () => {
      const { handle } = await createMember();
      const user = await createMember();
      await expect(
        user.call('setHandle', { handle, displayName: 'Ada' }),
      ).rejects.toMatchObject({ code: 'handle_taken' });
    });

    test('deals no swiped or held meme', async () => {
      const user = await createMember();
      await swipeMemes(user, [memes[0]]);
      expect(await listDealtIds(user, memes[1].id)).toEqual([memes[2].id]);
    });

    test('deals no reported or muted meme', async () => {
      const user = await createMember();
      await user.call('createReport', {
        targetType: 'meme',
        targetId: memes[0].id,
        reason: 'spam',
      });
      await user.call('createMute', { memeId: memes[1].id, kind: 'creator' });
      expect(await listDealtIds(user)).toEqual([memes[2].id]);
    });

    test('gives each swipe of a batch its own status', async () => {
      const swipe = buildSwipe(memes[0]);
      const swipes = [buildSwipe({ id: randomUUID() }), swipe, swipe];
      expect(await sendSwipes(await createMember(), swipes)).toEqual([
        'refused',
        'stored',
        'duplicate',
      ]);
    });

    test('reverts the weight of an undone swipe, even if it is replayed', async () => {
      const user = await createMember();
      await user.call('setCategories', { categories: ['science'] });
      const [, swipe] = await swipeMemes(user, memes.slice(0, 2));
      await user.call('undoSwipe', { swipeId: swipe.id });
      await sendSwipes(user, [swipe]);
      expect(await user.call('getMe')).toMatchObject({
        weights: { science: 0.6 },
        streakCurrent: 1,
      });
    });

    test('undoes only the latest swipe', async () => {
      const user = await createMember();
      const [swipe] = await swipeMemes(user, memes);
      await expect(
        user.call('undoSwipe', { swipeId: swipe.id }),
      ).rejects.toMatchObject({ code: 'swipe_not_latest' });
    });

    test('turns a follow of a private account into a request', async () => {
      const [user, follower] = [await createMember(), await createMember()];
      await user.call('updateMe', { isPrivate: true });
      expect(await follower.call('followUser', { userId: user.id })).toEqual({
        state: 'requested',
      });
    });

    test('refuses a message across a block', async () => {
      const [sender, recipient] = await createFriends();
      await recipient.call('blockUser', { userId: sender.id });
      await expect(sendMeme(sender, recipient)).rejects.toMatchObject({
        code: 'not_friends',
      });
    });

    test("lists a sent meme as unread in the recipient's mailbox", async () => {
      const [sender, recipient] = await createFriends();
      await sendMeme(sender, recipient);
      expect(await recipient.call('listThreads')).toMatchObject({
        unreadTotal: 1,
        items: [
          {
            peer: { id: sender.id },
            canSend: true,
            preview: { kind: 'meme', isOwn: false },
          },
        ],
      });
    });

    test.each([
      ['message.new', { kind: 'meme', laughedAt: null }],
      ['thread.unread', { unread: 1, unreadTotal: 1 }],
    ])('emits %s to the recipient', async (name, expectedEvent) => {
      const [sender, recipient] = await createFriends();
      const event = await captureEvent(recipient, name, () =>
        sendMeme(sender, recipient),
      );
      expect(event).toMatchObject(expectedEvent);
    });

    test.each([
      [
        'message.laughed',
        'laughAtMessage',
        {},
        { laughsCaused: 1, isScored: true },
      ],
      ['reaction.set', 'setReaction', { emoji: '🔥' }, { emoji: '🔥' }],
    ])('emits %s to the sender', async (name, route, input, expectedEvent) => {
      const [sender, recipient] = await createFriends();
      const { id: messageId } = await sendMeme(sender, recipient);
      const event = await captureEvent(sender, name, () =>
        recipient.call(route, { messageId, ...input }),
      );
      expect(event).toMatchObject({ messageId, ...expectedEvent });
    });

    test('ends the session of a deleted account', async () => {
      const user = await createMember();
      await user.call('deleteMe');
      await expect(user.call('getMe')).rejects.toMatchObject({
        code: 'unauthenticated',
      });
    });
  },
);
