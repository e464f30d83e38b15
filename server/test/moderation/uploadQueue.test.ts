import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createMeme, createUpload } from '../support/memes';
import { listAllItems } from '../support/paging';
import { getMemeStatus } from '../support/reports';
import { setUpTestServer } from '../support/setUpTestServer';
import { createUser } from '../support/users';

const server = await setUpTestServer();
const staff = await createUser(server, { role: 'staff' });

async function createPendingUpload(columns = {}) {
  const uploader = await createUser(server);
  const { id } = await createUpload(server, uploader, {
    is_approved: false,
    ...columns,
  });
  return { uploader, memeId: id };
}

async function findPendingUpload(memeId) {
  const uploads = await listAllItems(staff, 'listPendingUploads');
  return uploads.find(upload => upload.id === memeId);
}

test('a pending upload is listed with the key to its image', async () => {
  const { memeId } = await createPendingUpload();
  expect(await findPendingUpload(memeId)).toMatchObject({
    imageUrl: expect.stringContaining('?key='),
    duplicateOf: null,
  });
});

test('a repost is listed with the meme that it repeats', async () => {
  const original = await createMeme(server);
  const { memeId } = await createPendingUpload({
    duplicate_of_id: original.id,
  });
  expect((await findPendingUpload(memeId)).duplicateOf).toEqual(original);
});

test("a repost does not show a deleted account's upload", async () => {
  const firstUploader = await createUser(server);
  const original = await createUpload(server, firstUploader);
  const { memeId } = await createPendingUpload({
    duplicate_of_id: original.id,
  });
  await firstUploader.call('deleteMe');
  expect((await findPendingUpload(memeId)).duplicateOf).toBeNull();
});

test('approving makes the upload live and removes it from the queue', async () => {
  const { memeId } = await createPendingUpload();
  await staff.call('approveMeme', { memeId });
  expect(await getMemeStatus(server, memeId)).toBe('live');
  expect(await findPendingUpload(memeId)).toBeUndefined();
});

test('the uploader sees the reason for a rejection', async () => {
  const { uploader, memeId } = await createPendingUpload();
  await staff.call('rejectMeme', { memeId, reason: 'spam' });
  expect(await listAllItems(uploader, 'listUploads')).toMatchObject([
    { status: 'hidden', rejectionReason: 'spam' },
  ]);
});

test('a rejected upload cannot be approved from a stale queue', async () => {
  const { memeId } = await createPendingUpload();
  await staff.call('rejectMeme', { memeId, reason: 'hate' });
  await expect(staff.call('approveMeme', { memeId })).rejects.toMatchObject({
    code: 'meme_unavailable',
  });
});

test('an uploader cannot approve their own upload', async () => {
  const { uploader, memeId } = await createPendingUpload();
  await expect(uploader.call('approveMeme', { memeId })).rejects.toMatchObject({
    status: 403,
  });
});

test("a suspended user's upload leaves the queue", async () => {
  const { uploader, memeId } = await createPendingUpload();
  await staff.call('suspendUser', { userId: uploader.id });
  expect(await findPendingUpload(memeId)).toBeUndefined();
});

test('an unknown meme cannot be approved', async () => {
  await expect(
    staff.call('approveMeme', { memeId: randomUUID() }),
  ).rejects.toMatchObject({ status: 404 });
});
