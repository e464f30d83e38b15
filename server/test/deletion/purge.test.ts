import { mkdir, rm } from 'node:fs/promises';
import { beforeAll, describe, expect, test } from 'vitest';
import { purgeJob } from '../../src/jobs/purge';
import {
  getImagePath,
  writeImageFile,
} from '../../src/services/media/imageFiles';
import { listMediaFiles } from '../sources/support/uploads';
import { createMeme, createUpload } from '../support/memes';
import { getLaughsCaused, sendMeme, sendText } from '../support/messages';
import { listAllItems } from '../support/paging';
import {
  createReporters,
  getMemeStatus,
  sendReport,
  toTarget,
} from '../support/reports';
import { listTablesContaining } from '../support/rows';
import { setUpTestServer } from '../support/setUpTestServer';
import { getMemeCounters, swipeMemes } from '../support/swipes';
import { createFriends, createUser, makeFriends } from '../support/users';

const server = await setUpTestServer();
const { database } = server;
const { mediaDirectory } = server.context.settings;

function runPurgeJob() {
  return purgeJob.run(server.context, () => {});
}

/** Creates a moderator who has used every feature with a friend. */
async function createAccountWithHistory() {
  const user = await createUser(server, {
    role: 'staff',
    display_name: 'Purged Name',
    push_token: 'purged-push-token',
  });
  const friend = await createUser(server, { role: 'staff' });
  const stranger = await createUser(server);
  await makeFriends(server, user, friend);
  await server.call('requestSignInCode', { email: user.email });

  const meme = await createMeme(server);
  const upload = await createUpload(server, user);
  await writeImageFile(
    mediaDirectory,
    { id: upload.id, image_format: 'webp' },
    Buffer.from('image'),
  );
  await swipeMemes(user, [meme]);
  await swipeMemes(friend, [upload]);

  const text = await sendText(user, friend, { text: 'Purged words' });
  const reply = await sendMeme(friend, user, upload, { replyToId: text.id });
  const { id: messageId } = await sendMeme(friend, user, meme);
  await user.call('laughAtMessage', { messageId });
  await user.call('setReaction', { messageId, emoji: '🔥' });

  await friend.call('createMute', { memeId: upload.id, kind: 'creator' });
  for (const target of [
    toTarget('user', user),
    toTarget('meme', upload),
    toTarget('message', text),
  ]) {
    await sendReport(friend, target);
    await friend.call('dismissReports', target);
  }
  await sendReport(user, toTarget('user', stranger));
  await user.call('dismissReports', toTarget('user', stranger));
  await user.call('blockUser', { userId: stranger.id });
  await stranger.call('blockUser', { userId: user.id });
  return { user, friend, meme, upload, text, reply };
}

describe('after the purge of an account', async () => {
  const { user, friend, meme, upload, text, reply } =
    await createAccountWithHistory();
  beforeAll(async () => {
    await user.call('deleteMe');
    await runPurgeJob();
  });

  test('only the finished deletion request holds its id', async () => {
    expect(await listTablesContaining(database, user.id)).toEqual([
      'deletion_requests',
    ]);
    expect(
      await database.queryRow(
        'SELECT state FROM deletion_requests WHERE user_id = $1',
        [user.id],
      ),
    ).toEqual({ state: 'done' });
  });

  test.each([
    ['address', user.email],
    ['handle', user.handle],
    ['display name', user.displayName],
    ['push token', 'purged-push-token'],
    ["message's text", text.text],
    ["message's id", text.id],
    ["upload's id", upload.id],
  ])('no table holds its %s', async (_name, value) => {
    expect(await listTablesContaining(database, value)).toEqual([]);
  });

  test('the media directory holds no file', async () => {
    expect(await listMediaFiles(server)).toEqual([]);
  });

  test('its swipes no longer count', async () => {
    expect(await getMemeCounters(server, meme)).toMatchObject({
      seenCount: 0,
      laughCount: 0,
    });
  });

  test('the friend keeps their score', async () => {
    expect(await getLaughsCaused(friend)).toBe(1);
  });

  test('the friend keeps their messages, without the removed parent and meme', async () => {
    expect(
      await listAllItems(friend, 'listMessages', { threadId: reply.threadId }),
    ).toMatchObject([
      { meme: { id: meme.id } },
      { id: reply.id, isReply: true, replyTo: null, meme: null },
    ]);
  });

  test.each([
    'getMe',
    'getDeck',
    'getHumour',
    'getUnseenLaughs',
    'listThreads',
    'listFriends',
    'listSavedLaughs',
    'listMutes',
    'listReportedItems',
    'listStaffActions',
  ])("the friend's %s works and does not mention it", async route => {
    const response = await friend.call(route, { kind: 'mutuals' });
    expect(JSON.stringify(response)).not.toContain(user.id);
  });
});

test('more messages than one batch holds are removed', async () => {
  const [user, friend] = await createFriends(server);
  const { threadId } = await sendText(user, friend);
  await database.execute(
    `INSERT INTO messages (id, thread_id, sender_id, kind, text)
     SELECT gen_random_uuid(), $1, $2, 'text', 'Bulk words' FROM generate_series(1, 1500)`,
    [threadId, user.id],
  );
  await user.call('deleteMe');
  await runPurgeJob();
  expect(await listTablesContaining(database, 'Bulk words')).toEqual([]);
});

test("a purged user's report no longer hides a meme", async () => {
  const meme = await createMeme(server);
  const [reporter] = await createReporters(server, toTarget('meme', meme), 3);
  await reporter.call('deleteMe');
  await runPurgeJob();
  expect(await getMemeStatus(server, meme.id)).toBe('live');
});

test('a failed account delays no other, and the next run finishes it', async () => {
  const [failingUser, otherUser] = await createFriends(server);
  const { id } = await createUpload(server, failingUser);
  // A directory in place of the image makes its deletion fail.
  const imagePath = getImagePath(mediaDirectory, { id, image_format: 'webp' });
  await mkdir(imagePath, { recursive: true });
  await failingUser.call('deleteMe');
  await otherUser.call('deleteMe');
  await expect(runPurgeJob()).rejects.toThrow('Accounts purged: 1 of 2');

  await rm(imagePath, { recursive: true });
  await runPurgeJob();
  expect(await listTablesContaining(database, failingUser.email)).toEqual([]);
});

test('a suspended account is not purged', async () => {
  const user = await createUser(server, { status: 'suspended' });
  await runPurgeJob();
  expect(await listTablesContaining(database, user.email)).toEqual(['users']);
});

test.each(['sessions', 'sign_in_codes'])(
  'only the expired rows of %s are removed',
  async table => {
    async function createCredentials() {
      const { email } = await createUser(server);
      await server.call('requestSignInCode', { email });
    }
    await createCredentials();
    await database.execute(`UPDATE ${table} SET expires_at = now()`);
    await createCredentials();
    await runPurgeJob();
    expect(
      await database.queryRows(
        `SELECT expires_at > now() AS "isValid" FROM ${table}`,
      ),
    ).toEqual([{ isValid: true }]);
  },
);
