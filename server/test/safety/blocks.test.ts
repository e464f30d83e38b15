import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { listAllItems } from '../support/paging';
import { listFriendIds } from '../support/relationships';
import { setUpTestServer } from '../support/setUpTestServer';
import { createFriends, createUser } from '../support/users';

const server = await setUpTestServer();

async function createBlock() {
  const [blocker, blocked] = await createFriends(server);
  await blocker.call('blockUser', { userId: blocked.id });
  return { blocker, blocked };
}

test.each(['mutuals', 'followers', 'following'])(
  'a block removes the user from %s',
  async kind => {
    const { blocker } = await createBlock();
    expect(await listFriendIds(blocker, kind)).toEqual([]);
  },
);

describe.each([
  ['blocker', 'blocked'],
  ['blocked', 'blocker'],
])('across a block, from the %s side', async (viewerSide, otherSide) => {
  const { [viewerSide]: viewer, [otherSide]: other } = await createBlock();

  test.each(['getUser', 'followUser'])(
    '%s fails as for an unknown user',
    async route => {
      await expect(
        viewer.call(route, { userId: other.id }),
      ).rejects.toMatchObject({
        status: 404,
        message: `userId: no user has the id ${other.id}`,
      });
    },
  );

  test('search leaves the other user out', async () => {
    expect(
      await listAllItems(viewer, 'searchUsers', { q: other.handle }),
    ).toEqual([]);
  });
});

test('a repeated block is listed once, for the blocker alone', async () => {
  const { blocker, blocked } = await createBlock();
  await blocker.call('blockUser', { userId: blocked.id });
  expect(await listAllItems(blocker, 'listBlocks')).toEqual([
    { id: blocked.id, handle: blocked.handle, displayName: 'Deniz' },
  ]);
  expect(await listAllItems(blocked, 'listBlocks')).toEqual([]);
});

test('undo lifts the block and restores no follow', async () => {
  const { blocker, blocked } = await createBlock();
  await blocker.call('unblockUser', { userId: blocked.id });
  expect(await blocker.call('getUser', { userId: blocked.id })).toMatchObject({
    followState: null,
    followerState: null,
  });
});

test('the blocked user cannot lift the block', async () => {
  const { blocker, blocked } = await createBlock();
  await blocked.call('unblockUser', { userId: blocker.id });
  expect(await listAllItems(blocker, 'listBlocks')).toHaveLength(1);
});

test("a block in return outlasts the first block's undo", async () => {
  const { blocker, blocked } = await createBlock();
  await blocked.call('blockUser', { userId: blocker.id });
  await blocker.call('unblockUser', { userId: blocked.id });
  await expect(
    blocker.call('followUser', { userId: blocked.id }),
  ).rejects.toMatchObject({ status: 404 });
});

test('a deleted account leaves the blocked list at once', async () => {
  const { blocker, blocked } = await createBlock();
  await blocked.call('deleteMe');
  expect(await listAllItems(blocker, 'listBlocks')).toEqual([]);
});

test('a user cannot block themselves', async () => {
  const user = await createUser(server);
  await expect(
    user.call('blockUser', { userId: user.id }),
  ).rejects.toMatchObject({ status: 400 });
});

test('an unknown user cannot be blocked', async () => {
  const user = await createUser(server);
  await expect(
    user.call('blockUser', { userId: randomUUID() }),
  ).rejects.toMatchObject({ status: 404 });
});
