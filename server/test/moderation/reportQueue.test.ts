import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { createMeme, createMemes, createUpload } from '../support/memes';
import { createThread, sendText } from '../support/messages';
import { listAllItems } from '../support/paging';
import {
  createReporters,
  findReportedItem,
  getMemeStatus,
  sendReport,
  toTarget,
} from '../support/reports';
import { setUpTestServer } from '../support/setUpTestServer';
import { createFriends, createUser } from '../support/users';

const server = await setUpTestServer();
const staff = await createUser(server, { role: 'staff' });
const reporter = await createUser(server);

describe('a report', () => {
  test('that is repeated updates its reason', async () => {
    const target = toTarget('user', await createUser(server));
    await sendReport(reporter, target);
    await sendReport(reporter, target, 'hate');
    expect(await findReportedItem(staff, target)).toMatchObject({
      reportCount: 1,
      reasons: ['hate'],
    });
  });

  test('that is withdrawn, even twice, leaves the queue', async () => {
    const target = toTarget('user', await createUser(server));
    await sendReport(reporter, target);
    await reporter.call('withdrawReport', target);
    await reporter.call('withdrawReport', target);
    expect(await findReportedItem(staff, target)).toBeUndefined();
  });

  test.each(['user', 'message'])(
    'of a %s is accepted across a block',
    async targetType => {
      const [user, friend] = await createFriends(server);
      const message = await sendText(user, friend);
      await user.call('blockUser', { userId: friend.id });
      await friend.call('blockUser', { userId: user.id });
      const target = toTarget(targetType, { user, message }[targetType]);
      await sendReport(friend, target);
      expect(await findReportedItem(staff, target)).toMatchObject({
        user: { id: user.id },
      });
    },
  );

  test.each([
    ['meme', () => createMeme(server, { is_hidden_by_staff: true })],
    ['user', () => createUser(server, { status: 'suspended' })],
  ])(
    'of a %s that staff took down is accepted but not queued',
    async (targetType, createTarget) => {
      const target = toTarget(targetType, await createTarget());
      await sendReport(reporter, target);
      expect(await findReportedItem(staff, target)).toBeUndefined();
    },
  );

  test.each(['user', 'meme', 'message'])(
    'of an unknown %s is refused',
    async targetType => {
      await expect(
        sendReport(reporter, { targetType, targetId: randomUUID() }),
      ).rejects.toMatchObject({ status: 404 });
    },
  );

  test("of a message in other users' thread is refused", async () => {
    const { message } = await createThread(server);
    await expect(
      sendReport(reporter, toTarget('message', message)),
    ).rejects.toMatchObject({ status: 404 });
  });

  test("of another user's pending upload is refused", async () => {
    const upload = await createUpload(server, staff, { is_approved: false });
    await expect(
      sendReport(reporter, toTarget('meme', upload)),
    ).rejects.toMatchObject({ status: 404 });
  });
});

describe('the report queue', () => {
  test('groups the reports against one target', async () => {
    const meme = await createMeme(server);
    const target = toTarget('meme', meme);
    await sendReport(reporter, target, 'spam');
    await sendReport(staff, target, 'hate');
    expect(await findReportedItem(staff, target)).toMatchObject({
      reportCount: 2,
      reasons: ['hate', 'spam'],
      meme,
      user: null,
    });
  });

  test('shows a reported message without its parent', async () => {
    const [sender, recipient] = await createFriends(server);
    const parent = await sendText(recipient, sender, { text: 'A secret' });
    const message = await sendText(sender, recipient, {
      text: 'An insult',
      replyToId: parent.id,
    });
    const target = toTarget('message', message);
    await sendReport(recipient, target);
    const item = await findReportedItem(staff, target);
    expect(item.text).toBe('An insult');
    expect(JSON.stringify(item)).not.toContain('A secret');
  });

  test('is paged newest first, with each target once', async () => {
    const memes = await createMemes(server, 32);
    for (const user of [reporter, staff]) {
      for (const meme of memes) {
        await sendReport(user, toTarget('meme', meme));
      }
    }
    const expectedIds = memes.map(meme => meme.id).reverse();
    const items = await listAllItems(staff, 'listReportedItems');
    expect(
      items.map(item => item.targetId).filter(id => expectedIds.includes(id)),
    ).toEqual(expectedIds);
  });
});

describe('hiding a meme', () => {
  test.each(['meme', 'message'])(
    'resolves the reports against its %s',
    async targetType => {
      const thread = await createThread(server);
      const target = toTarget(targetType, thread[targetType]);
      await sendReport(thread.recipient, target);
      await staff.call('hideMeme', { memeId: thread.meme.id });
      expect(await findReportedItem(staff, target)).toBeUndefined();
    },
  );

  test('can be undone after an auto-hide', async () => {
    const meme = await createMeme(server);
    await createReporters(server, toTarget('meme', meme), 3);
    await staff.call('hideMeme', { memeId: meme.id });
    await staff.call('unhideMeme', { memeId: meme.id });
    expect(await getMemeStatus(server, meme.id)).toBe('live');
  });

  test('is not undone by a dismissal', async () => {
    const meme = await createMeme(server);
    await staff.call('hideMeme', { memeId: meme.id });
    await staff.call('dismissReports', toTarget('meme', meme));
    expect(await getMemeStatus(server, meme.id)).toBe('hidden');
  });
});
