import { describe, expect, test } from 'vitest';
import { listFriendIds } from '../support/relationships';
import { setUpTestServer } from '../support/setUpTestServer';
import { createUser } from '../support/users';

const server = await setUpTestServer();

function createPair(columns = {}) {
  return Promise.all([
    createUser(server, columns),
    createUser(server, columns),
  ]);
}

describe('simultaneous changes to a relationship', { repeats: 8 }, () => {
  test('two users who follow each other become friends', async () => {
    const [ada, deniz] = await createPair();
    await Promise.all([
      ada.call('followUser', { userId: deniz.id }),
      deniz.call('followUser', { userId: ada.id }),
    ]);
    expect(await listFriendIds(ada, 'mutuals')).toEqual([deniz.id]);
  });

  test('no follow survives a block', async () => {
    const [ada, deniz] = await createPair();
    await Promise.all([
      Promise.allSettled([deniz.call('followUser', { userId: ada.id })]),
      ada.call('blockUser', { userId: deniz.id }),
    ]);
    expect(await listFriendIds(ada, 'followers')).toEqual([]);
  });

  test('no friendship survives an unfollow', async () => {
    const [ada, deniz] = await createPair();
    await ada.call('followUser', { userId: deniz.id });
    await Promise.all([
      deniz.call('followUser', { userId: ada.id }),
      ada.call('unfollowUser', { userId: deniz.id }),
    ]);
    expect(await listFriendIds(ada, 'mutuals')).toEqual([]);
  });

  test('a follow of an account that is turning public ends up accepted', async () => {
    const [ada, deniz] = await createPair({ is_private: true });
    await Promise.all([
      deniz.call('followUser', { userId: ada.id }),
      ada.call('updateMe', { isPrivate: false }),
    ]);
    expect(await listFriendIds(ada, 'followers')).toEqual([deniz.id]);
  });

  test('two requesters of each other who both turn public become friends', async () => {
    const [ada, deniz] = await createPair({ is_private: true });
    await ada.call('followUser', { userId: deniz.id });
    await deniz.call('followUser', { userId: ada.id });
    await Promise.all([
      ada.call('updateMe', { isPrivate: false }),
      deniz.call('updateMe', { isPrivate: false }),
    ]);
    expect(await listFriendIds(ada, 'mutuals')).toEqual([deniz.id]);
  });
});
