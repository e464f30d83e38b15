import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { listFriendIds } from '../support/relationships';
import { setUpTestServer } from '../support/setUpTestServer';
import { createFriends, createUser } from '../support/users';

const server = await setUpTestServer();

async function createFollowRequest() {
  const owner = await createUser(server, { is_private: true });
  const requester = await createUser(server);
  await requester.call('followUser', { userId: owner.id });
  return { owner, requester };
}

describe('following a public account', () => {
  test('a one-way follow is listed on both sides and makes no friendship', async () => {
    const [fan, star] = [await createUser(server), await createUser(server)];
    expect(await fan.call('followUser', { userId: star.id })).toEqual({
      state: 'accepted',
    });
    expect(await listFriendIds(fan, 'following')).toEqual([star.id]);
    expect(await listFriendIds(star, 'followers')).toEqual([fan.id]);
    expect(await listFriendIds(fan, 'mutuals')).toEqual([]);
  });

  test('following back makes both users mutuals', async () => {
    const [ada, deniz] = [await createUser(server), await createUser(server)];
    await ada.call('followUser', { userId: deniz.id });
    await deniz.call('followUser', { userId: ada.id });
    expect(await listFriendIds(ada, 'mutuals')).toEqual([deniz.id]);
    expect(await listFriendIds(deniz, 'mutuals')).toEqual([ada.id]);
  });

  test('an unfollow ends the friendship and keeps the other follow', async () => {
    const [ada, deniz] = await createFriends(server);
    await ada.call('unfollowUser', { userId: deniz.id });
    expect(await listFriendIds(deniz, 'mutuals')).toEqual([]);
    expect(await listFriendIds(deniz, 'following')).toEqual([ada.id]);
  });

  test('a repeated follow stays accepted after the account turns private', async () => {
    const [ada, deniz] = await createFriends(server);
    await deniz.call('updateMe', { isPrivate: true });
    expect(await ada.call('followUser', { userId: deniz.id })).toEqual({
      state: 'accepted',
    });
  });

  test('a user cannot follow themselves', async () => {
    const user = await createUser(server);
    await expect(
      user.call('followUser', { userId: user.id }),
    ).rejects.toMatchObject({ status: 400 });
  });

  test('an unknown user cannot be followed', async () => {
    const user = await createUser(server);
    await expect(
      user.call('followUser', { userId: randomUUID() }),
    ).rejects.toMatchObject({ status: 404 });
  });
});

describe('following a private account', () => {
  test('the follow is a request', async () => {
    const { owner, requester } = await createFollowRequest();
    expect(await requester.call('getUser', { userId: owner.id })).toMatchObject(
      { followState: 'requested' },
    );
    expect(await listFriendIds(owner, 'requests')).toEqual([requester.id]);
    expect(await listFriendIds(owner, 'followers')).toEqual([]);
    expect(await listFriendIds(requester, 'following')).toEqual([]);
  });

  test('accepting, even twice, turns the request into a follow', async () => {
    const { owner, requester } = await createFollowRequest();
    await owner.call('acceptFollowRequest', { userId: requester.id });
    await owner.call('acceptFollowRequest', { userId: requester.id });
    expect(await listFriendIds(owner, 'requests')).toEqual([]);
    expect(await listFriendIds(owner, 'followers')).toEqual([requester.id]);
  });

  test('following a requester makes a friendship only once the request is accepted', async () => {
    const { owner, requester } = await createFollowRequest();
    await owner.call('followUser', { userId: requester.id });
    expect(await listFriendIds(requester, 'mutuals')).toEqual([]);
    await owner.call('acceptFollowRequest', { userId: requester.id });
    expect(await listFriendIds(requester, 'mutuals')).toEqual([owner.id]);
  });

  test('the requester cannot accept their own request', async () => {
    const { owner, requester } = await createFollowRequest();
    await expect(
      requester.call('acceptFollowRequest', { userId: owner.id }),
    ).rejects.toMatchObject({ status: 404 });
  });

  test('declining removes the request', async () => {
    const { owner, requester } = await createFollowRequest();
    await owner.call('declineFollowRequest', { userId: requester.id });
    expect(await requester.call('getUser', { userId: owner.id })).toMatchObject(
      { followState: null },
    );
  });

  test('declining leaves an accepted follow alone', async () => {
    const [ada, deniz] = await createFriends(server);
    await ada.call('declineFollowRequest', { userId: deniz.id });
    expect(await listFriendIds(ada, 'mutuals')).toEqual([deniz.id]);
  });

  test('an unfollow withdraws the request', async () => {
    const { owner, requester } = await createFollowRequest();
    await requester.call('unfollowUser', { userId: owner.id });
    expect(await listFriendIds(owner, 'requests')).toEqual([]);
  });

  test('turning private off accepts pending requests', async () => {
    const { owner, requester } = await createFollowRequest();
    await owner.call('updateMe', { isPrivate: false });
    expect(await listFriendIds(owner, 'followers')).toEqual([requester.id]);
  });

  test("turning private off leaves one's own requests pending", async () => {
    const { owner, requester } = await createFollowRequest();
    await requester.call('updateMe', { isPrivate: false });
    expect(await listFriendIds(owner, 'requests')).toEqual([requester.id]);
  });

  test('changing another preference accepts no request', async () => {
    const { owner, requester } = await createFollowRequest();
    await owner.call('updateMe', { language: 'tr' });
    expect(await listFriendIds(owner, 'requests')).toEqual([requester.id]);
  });
});

test('followers are paged newest first, without gaps or repeats', async () => {
  const star = await createUser(server);
  const expectedIds = [];
  for (let index = 0; index < 32; index++) {
    const fan = await createUser(server);
    await fan.call('followUser', { userId: star.id });
    expectedIds.unshift(fan.id);
  }
  expect(await listFriendIds(star, 'followers')).toEqual(expectedIds);
});
