import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { getTopCardId } from '../support/deck';
import { createMemoryServer, makeFriends } from '../support/memoryServer';
import { openProfile } from '../support/profile';
import {
  pressControl,
  pressSheetButton,
  renderApp,
  renderNewUser,
} from '../support/renderApp';

/** Blocks a soulmate and then loses the connection, so that no refetch can hide them. */
async function blockSoulmate() {
  const server = createMemoryServer();
  const friend = server.createUser({ displayName: 'Bora' });
  const { id, handle, displayName } = friend;
  const user = server.createUser({
    soulmateId: id,
    soulmate: { id, handle, displayName, score: 1 },
  });
  const [upload] = server.createMemes(1, { uploaderId: id });
  const [otherMeme] = server.createMemes(1);
  await makeFriends(user, friend);
  await friend.call('sendMessage', {
    id: randomUUID(),
    recipientId: user.id,
    kind: 'text',
    text: 'Hello',
  });
  const { transport } = await renderApp(server, user);
  expect(getTopCardId()).toBe(upload.id);

  transport.interceptors.blockUser = respond => {
    transport.setReachable(false);
    return respond();
  };
  await openProfile('Friends', 'More options: Bora');
  await pressSheetButton('Block');
  return { otherMeme };
}

test('a block removes the user from the friend lists at once', async () => {
  await blockSoulmate();
  expect(screen.getByText(/^Search for a friend/)).toBeOnTheScreen();
});

test('a block clears the soulmate at once', async () => {
  await blockSoulmate();
  await pressControl('Back');
  expect(screen.getByText(/^Keep swiping to find/)).toBeOnTheScreen();
});

test('a block removes the thread and its unread count at once', async () => {
  await blockSoulmate();
  await pressControl('Back');
  await pressControl(/^Mailbox/, 'tab');
  expect(screen.getByText(/^Nothing here yet/)).toBeOnTheScreen();
  expect(screen.getByRole('tab', { selected: true })).toHaveAccessibleName(
    'Mailbox',
  );
});

test("a block removes the user's cached cards at once", async () => {
  const { otherMeme } = await blockSoulmate();
  await pressControl('Back');
  await pressControl('Deck', 'tab');
  expect(getTopCardId()).toBe(otherMeme.id);
});

test('a block that fails says so and hides nobody', async () => {
  const { server, user, setOnline } = await renderNewUser();
  await makeFriends(user, server.createUser({ displayName: 'Bora' }));
  await openProfile('Friends', 'More options: Bora');
  await setOnline(false);
  await pressSheetButton('Block');
  expect(screen.getByText(/^Can't reach Kikir/)).toBeOnTheScreen();
  expect(screen.getByText('Bora')).toBeOnTheScreen();
});

test('Settings lifts a block', async () => {
  const { server, user } = await renderNewUser();
  await user.call('blockUser', {
    userId: server.createUser({ displayName: 'Bora' }).id,
  });
  await openProfile('Settings', 'Blocked and muted', 'Unblock: Bora');
  expect(user.record.blockedIds.size).toBe(0);
  expect(screen.queryByText('Bora')).toBeNull();
});

test('unmuting a community in Settings returns its memes to the deck', async () => {
  const server = createMemoryServer();
  const user = server.createUser();
  const [meme] = server.createMemes(1, { communityName: 'puns' });
  await user.call('createMute', { memeId: meme.id, kind: 'community' });
  await renderApp(server, user);
  await openProfile('Settings', 'Blocked and muted');
  await pressControl('Muted', 'radio');
  await pressControl('Unmute: puns');
  await pressControl('Back');
  await pressControl('Back');
  await pressControl('Deck', 'tab');
  expect(getTopCardId()).toBe(meme.id);
});
