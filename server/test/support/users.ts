import { randomBytes } from 'node:crypto';
import { createApiClient } from '@kikir/dev/apiClient';
import { upsertUser } from '../../src/services/account/users';
import { createSession } from '../../src/services/auth/sessions';
import { insertRow, updateRow } from './rows';
import type { TestServer } from './testServer';

export type TestUser = Awaited<ReturnType<typeof createUser>>;

/** Creates a signed-in user with a handle. `columns` overrides values of the `users` row. */
export async function createUser(
  { database, url }: Pick<TestServer, 'database' | 'url'>,
  columns = {},
) {
  const uniqueHandle = `user_${randomBytes(6).toString('hex')}`;
  const row = {
    email: `${uniqueHandle}@kikir.example`,
    handle: uniqueHandle,
    display_name: 'Test user',
    ...columns,
  };
  const id = await upsertUser(database, {
    email: row.email,
    language: 'en',
    timezone: 'UTC',
  });
  await updateRow(database, 'users', id, row);
  const token = await createSession(database, id);
  return {
    id,
    token,
    email: row.email,
    handle: row.handle,
    displayName: row.display_name,
    ...createApiClient(url, token),
  };
}

export async function makeFriends(
  { database }: Pick<TestServer, 'database'>,
  first: TestUser,
  second: TestUser,
) {
  const directions = [
    [first.id, second.id],
    [second.id, first.id],
  ];
  for (const [fromId, toId] of directions) {
    await insertRow(database, 'follows', {
      follower_id: fromId,
      followee_id: toId,
      state: 'accepted',
    });
  }
  for (const [fromId, toId] of directions) {
    await insertRow(database, 'friendships', {
      user_id: fromId,
      friend_id: toId,
    });
  }
}

/** Creates two users who follow each other. */
export async function createFriends(
  server: Pick<TestServer, 'database' | 'url'>,
) {
  const first = await createUser(server, { display_name: 'Ada' });
  const second = await createUser(server, { display_name: 'Deniz' });
  await makeFriends(server, first, second);
  return [first, second] as const;
}
