import { describe, expect, test } from 'vitest';
import { listAllItems } from '../support/paging';
import { listFriendIds } from '../support/relationships';
import { updateRow } from '../support/rows';
import { setUpTestServer } from '../support/setUpTestServer';
import { createFriends, createUser } from '../support/users';

const server = await setUpTestServer();
const viewer = await createUser(server);
await createUser(server, { handle: 'irmak_i' });

async function searchHandles(q, user = viewer) {
  const profiles = await listAllItems(user, 'searchUsers', { q });
  return profiles.map(profile => profile.handle);
}

test('a profile holds the public fields only', async () => {
  const user = await createUser(server, { laughs_caused: 50 });
  await user.call('followUser', { userId: viewer.id });
  expect(await viewer.call('getUser', { userId: user.id })).toEqual({
    id: user.id,
    handle: user.handle,
    displayName: user.displayName,
    level: 2,
    isPrivate: false,
    followState: null,
    followerState: 'accepted',
  });
});

describe('search', () => {
  test.each([
    'irm',
    'irmak_i',
    '@irmak',
    ' ir mak ',
    'IRMAK',
    'İrmak',
    'ırmak',
  ])('"%s" finds irmak_i', async query => {
    expect(await searchHandles(query)).toEqual(['irmak_i']);
  });

  test.each(['', '@', 'rmak', '%', '_rmak', "i'--", 'i\\', '😂'])(
    '"%s" finds nobody',
    async query => {
      expect(await searchHandles(query)).toEqual([]);
    },
  );

  test('results are paged in handle order', async () => {
    const handles = Array.from({ length: 32 }, (_, index) => `page_${index}`);
    await Promise.all(handles.map(handle => createUser(server, { handle })));
    expect(await searchHandles('page')).toEqual(handles.toSorted());
  });

  test('the caller is left out', async () => {
    expect(await searchHandles(viewer.handle)).toEqual([]);
  });

  test('the curator is left out', async () => {
    expect(await searchHandles('kikir')).toEqual([]);
  });
});

describe.each([
  ['a suspended user', { status: 'suspended' }],
  ['a deleted user', { status: 'deleting' }],
  ['a user without a handle', { handle: null }],
])('%s', async (_name, columns) => {
  const [user, friend] = await createFriends(server);
  await updateRow(server.database, 'users', user.id, columns);

  test('is left out of search', async () => {
    expect(await searchHandles(user.handle, friend)).toEqual([]);
  });

  test.each(['mutuals', 'followers', 'following'])(
    'is left out of %s',
    async kind => {
      expect(await listFriendIds(friend, kind)).toEqual([]);
    },
  );

  test.each(['getUser', 'followUser'])('is not found by %s', async route => {
    await expect(viewer.call(route, { userId: user.id })).rejects.toMatchObject(
      { status: 404 },
    );
  });
});
