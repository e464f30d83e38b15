import { describe, expect, test } from 'vitest';
import { createUpload } from '../support/memes';
import { sendText } from '../support/messages';
import { listFriendIds } from '../support/relationships';
import {
  createReporters,
  findReportedItem,
  getMemeStatus,
  sendReport,
  toTarget,
} from '../support/reports';
import { setUpTestServer } from '../support/setUpTestServer';
import { connectDevice, waitForNextEvent } from '../support/sockets';
import { createFriends, createUser } from '../support/users';

const server = await setUpTestServer();
const staff = await createUser(server, { role: 'staff' });

function suspendUser(user) {
  return staff.call('suspendUser', { userId: user.id });
}

async function suspendAndRestore(user) {
  await suspendUser(user);
  await staff.call('unsuspendUser', { userId: user.id });
}

describe.each([
  ['a suspension', suspendUser],
  ['a deletion', user => user.call('deleteMe')],
])('%s', (_name, deactivateUser) => {
  test('ends the sessions', async () => {
    const user = await createUser(server);
    await deactivateUser(user);
    await expect(user.call('getMe')).rejects.toMatchObject({ status: 401 });
  });

  test('disconnects the sockets', async () => {
    const user = await createUser(server);
    const { socket } = await connectDevice(server, user);
    const disconnectReason = waitForNextEvent(socket, 'disconnect');
    await deactivateUser(user);
    expect(await disconnectReason).toBe('io server disconnect');
  });

  test('hides the uploads', async () => {
    const user = await createUser(server);
    const upload = await createUpload(server, user);
    await deactivateUser(user);
    expect(await getMemeStatus(server, upload.id)).toBe('hidden');
  });

  test.each([
    ['user', user => user],
    ['meme', user => createUpload(server, user)],
    ['message', sendText],
  ])("resolves the account's %s reports", async (targetType, createTarget) => {
    const [user, friend] = await createFriends(server);
    const target = toTarget(targetType, await createTarget(user, friend));
    await sendReport(friend, target);
    await deactivateUser(user);
    expect(await findReportedItem(staff, target)).toBeUndefined();
  });
});

describe('undoing a suspension', () => {
  test('restores friendships', async () => {
    const [user, friend] = await createFriends(server);
    await suspendAndRestore(user);
    expect(await listFriendIds(friend, 'mutuals')).toEqual([user.id]);
  });

  test('restores no session', async () => {
    const user = await createUser(server);
    await suspendAndRestore(user);
    await expect(user.call('getMe')).rejects.toMatchObject({ status: 401 });
  });

  test.each([
    ['live', {}],
    ['pending', { is_approved: false }],
    ['hidden', { is_hidden_by_staff: true }],
  ])('returns a %s upload to that status', async (status, columns) => {
    const user = await createUser(server);
    const upload = await createUpload(server, user, columns);
    await suspendAndRestore(user);
    expect(await getMemeStatus(server, upload.id)).toBe(status);
  });

  test('returns an auto-hidden upload to the queue, still hidden', async () => {
    const user = await createUser(server);
    const target = toTarget('meme', await createUpload(server, user));
    await createReporters(server, target, 3);
    await suspendAndRestore(user);
    expect(await findReportedItem(staff, target)).toMatchObject({
      reportCount: 3,
      meme: { status: 'hidden' },
    });
  });
});

test.each(['suspendUser', 'unsuspendUser'])(
  '%s cannot revive a deleted account',
  async route => {
    const user = await createUser(server);
    await user.call('deleteMe');
    await expect(staff.call(route, { userId: user.id })).rejects.toMatchObject({
      status: 404,
    });
  },
);

test('staff cannot suspend themselves', async () => {
  await expect(suspendUser(staff)).rejects.toMatchObject({ status: 403 });
});

test('staff cannot suspend the curator', async () => {
  const curator = await server.database.queryRequiredRow(
    "SELECT id FROM users WHERE role = 'curator'",
  );
  await expect(suspendUser(curator)).rejects.toMatchObject({ status: 403 });
});
