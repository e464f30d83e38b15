import { fireEvent, screen } from '@testing-library/react-native';
import { makeFriends } from '../support/memoryServer';
import { openProfile } from '../support/profile';
import { advanceTime, pressControl, renderNewUser } from '../support/renderApp';

const SEARCH_TIMEOUT_MS = 400;

test('following a follower back makes them a mutual', async () => {
  const { server, user } = await renderNewUser();
  await server
    .createUser({ displayName: 'Deniz' })
    .call('followUser', { userId: user.id });
  await openProfile('Friends');
  await pressControl('Followers', 'radio');
  await pressControl('Follow back: Deniz');
  await pressControl('Mutuals', 'radio');
  expect(screen.getByText('Deniz')).toBeOnTheScreen();
});

test('unfollowing removes a mutual', async () => {
  const { server, user } = await renderNewUser();
  await makeFriends(user, server.createUser({ displayName: 'Deniz' }));
  await openProfile('Friends', 'Unfollow: Deniz');
  expect(screen.queryByText('Deniz')).toBeNull();
  expect(user.record.follows.size).toBe(0);
});

test('declining removes a follow request', async () => {
  const { server, user } = await renderNewUser({ isPrivate: true });
  const requester = server.createUser({ displayName: 'Ece' });
  await requester.call('followUser', { userId: user.id });
  await openProfile('Friends, 1 follow request', 'Decline: Ece');
  expect(screen.getByText('No follow requests are waiting.')).toBeOnTheScreen();
  expect(requester.record.follows.size).toBe(0);
});

test('typing a handle sends one search, in its stored form', async () => {
  const { transport } = await renderNewUser();
  await openProfile('Friends');
  for (const text of ['@İ', '@İp', '@İpek ']) {
    fireEvent.changeText(screen.getByLabelText('Search by handle'), text);
    await advanceTime();
  }
  await advanceTime(SEARCH_TIMEOUT_MS);
  expect(transport.listRequests('searchUsers')).toEqual([{ q: 'ipek' }]);
});

test('a cached profile is no longer shown after its owner blocks the viewer', async () => {
  const { server, user } = await renderNewUser();
  const friend = server.createUser({ handle: 'deniz' });
  await makeFriends(user, friend);
  await openProfile('Friends', /@deniz/, 'Back');
  await friend.call('blockUser', { userId: user.id });
  await pressControl(/@deniz/);
  expect(screen.getByText("This account isn't available.")).toBeOnTheScreen();
});
