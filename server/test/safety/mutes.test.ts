import { expect, test } from 'vitest';
import { createMeme, createUpload } from '../support/memes';
import { listAllItems } from '../support/paging';
import { setUpTestServer } from '../support/setUpTestServer';
import { createUser } from '../support/users';

const server = await setUpTestServer();
const meme = await createMeme(server);

async function createMute(memeId = meme.id, kind = 'creator') {
  const user = await createUser(server);
  return { user, mute: await user.call('createMute', { memeId, kind }) };
}

async function muteUploader() {
  const uploader = await createUser(server);
  const upload = await createUpload(server, uploader);
  return { uploader, ...(await createMute(upload.id)) };
}

test.each([
  { kind: 'creator', key: meme.creatorKey, name: meme.creatorName },
  { kind: 'community', key: meme.communityKey, name: meme.communityName },
])("a mute lists the key and name of the meme's $kind", async expected => {
  const { user } = await createMute(meme.id, expected.kind);
  expect(await listAllItems(user, 'listMutes')).toMatchObject([expected]);
});

test('a repeat returns the existing mute', async () => {
  const { user, mute } = await createMute();
  expect(
    await user.call('createMute', { memeId: meme.id, kind: 'creator' }),
  ).toEqual(mute);
});

test('deleting a mute, even twice, removes it', async () => {
  const { user, mute } = await createMute();
  await user.call('deleteMute', { muteId: mute.id });
  await user.call('deleteMute', { muteId: mute.id });
  expect(await listAllItems(user, 'listMutes')).toEqual([]);
});

test("a user cannot delete another's mute", async () => {
  const { user, mute } = await createMute();
  const stranger = await createUser(server);
  await stranger.call('deleteMute', { muteId: mute.id });
  expect(await listAllItems(user, 'listMutes')).toEqual([mute]);
});

test('the creator of an auto-hidden meme can be muted', async () => {
  const hiddenMeme = await createMeme(server, { is_hidden_by_reports: true });
  const { mute } = await createMute(hiddenMeme.id);
  expect(mute.key).toBe(hiddenMeme.creatorKey);
});

test('a mute does not reveal the creator of a pending upload', async () => {
  const uploader = await createUser(server);
  const upload = await createUpload(server, uploader, { is_approved: false });
  await expect(createMute(upload.id)).rejects.toMatchObject({ status: 404 });
});

test('a muted uploader is listed under their current handle', async () => {
  const { user, uploader } = await muteUploader();
  await uploader.call('setHandle', { handle: 'renamed', displayName: 'Name' });
  expect(await listAllItems(user, 'listMutes')).toMatchObject([
    { name: 'renamed' },
  ]);
});

test('a deleted uploader leaves the muted list at once', async () => {
  const { user, uploader } = await muteUploader();
  await uploader.call('deleteMe');
  expect(await listAllItems(user, 'listMutes')).toEqual([]);
});
