import { expect, test } from 'vitest';
import { createMeme, createUpload } from '../support/memes';
import { listAllItems } from '../support/paging';
import { createReporters, toTarget } from '../support/reports';
import { setUpTestServer } from '../support/setUpTestServer';
import { createUser } from '../support/users';

const server = await setUpTestServer();

function createStaff() {
  return createUser(server, { role: 'staff' });
}

async function listOwnActions(staff) {
  const actions = await listAllItems(staff, 'listStaffActions');
  return actions.filter(action => action.staffHandle === staff.handle);
}

test.each([
  ['approveMeme', 'approve', { is_approved: false }],
  ['rejectMeme', 'reject', { is_approved: false }],
  ['hideMeme', 'hide', {}],
  ['unhideMeme', 'unhide', { is_hidden_by_staff: true }],
])('%s, sent twice, is recorded once', async (route, kind, columns) => {
  const [staff, uploader] = [await createStaff(), await createUser(server)];
  const upload = await createUpload(server, uploader, columns);
  const input = { memeId: upload.id, reason: 'spam' };
  await Promise.all([staff.call(route, input), staff.call(route, input)]);
  expect(await listOwnActions(staff)).toMatchObject([
    { kind, meme: { id: upload.id }, user: { id: uploader.id } },
  ]);
});

test.each([
  ['suspendUser', 'suspend', 'active'],
  ['unsuspendUser', 'unsuspend', 'suspended'],
])('%s, sent twice, is recorded once', async (route, kind, status) => {
  const staff = await createStaff();
  const user = await createUser(server, { status });
  const input = { userId: user.id };
  await Promise.all([staff.call(route, input), staff.call(route, input)]);
  expect(await listOwnActions(staff)).toMatchObject([
    { kind, meme: null, user: { id: user.id } },
  ]);
});

test('dismissReports, sent twice, is recorded once', async () => {
  const [staff, meme] = [await createStaff(), await createMeme(server)];
  const target = toTarget('meme', meme);
  await createReporters(server, target, 1);
  await staff.call('dismissReports', target);
  await staff.call('dismissReports', target);
  expect(await listOwnActions(staff)).toMatchObject([
    { kind: 'dismiss', meme: { id: meme.id }, user: null },
  ]);
});

test.each([
  ['hideMeme', 'unhideMeme'],
  ['suspendUser', 'unsuspendUser'],
])('only the %s that is in effect can be undone', async (route, undoRoute) => {
  const staff = await createStaff();
  const [meme, user] = [await createMeme(server), await createUser(server)];
  for (const routeName of [route, undoRoute, route]) {
    await staff.call(routeName, { memeId: meme.id, userId: user.id });
  }
  const actions = await listOwnActions(staff);
  expect(actions.map(action => action.canUndo)).toEqual([true, false, false]);
});

test('actions about a deleted account leave the list at once', async () => {
  const [staff, uploader] = [await createStaff(), await createUser(server)];
  const upload = await createUpload(server, uploader);
  await staff.call('hideMeme', { memeId: upload.id });
  await uploader.call('deleteMe');
  expect(await listOwnActions(staff)).toEqual([]);
});
