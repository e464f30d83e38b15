import { beforeEach, describe, expect, test, vi } from 'vitest';
import { sendDuePicks } from '../../src/services/curator/picks';
import { isDeliveryTime } from '../../src/services/curator/schedule';
import { runBuiltCommand } from '../support/builtCommand';
import { createMeme, createMemes } from '../support/memes';
import { sendText } from '../support/messages';
import { setUpTestServer } from '../support/setUpTestServer';
import { connectDevice } from '../support/sockets';
import { swipeMemes } from '../support/swipes';
import { findTimezoneAtHour } from '../support/timezones';
import { createUser } from '../support/users';

const send = vi.fn();
const server = await setUpTestServer({
  dependencies: { pushSender: { send } },
});
const { context, database } = server;

beforeEach(async () => {
  await database.execute(`DELETE FROM users WHERE role <> 'curator'`);
  await database.execute('DELETE FROM memes');
});

async function createScienceFan(columns = {}) {
  const user = await createUser(server, {
    timezone: findTimezoneAtHour(12),
    ...columns,
  });
  await user.call('setCategories', { categories: ['science'] });
  return user;
}

/** Runs the job, and returns every pick that `user` has received, newest first. */
async function collectPicks(user) {
  await sendDuePicks(context);
  const [thread] = (await user.call('listThreads')).items;
  return thread
    ? (await user.call('listMessages', { threadId: thread.id })).items
    : [];
}

function backdatePicks(interval) {
  return database.execute(
    'UPDATE curator_picks SET sent_at = sent_at - $1::interval',
    [interval],
  );
}

describe('a pick', () => {
  test('arrives unread in a thread from @kikir that has no composer', async () => {
    const meme = await createMeme(server);
    const user = await createScienceFan();
    expect(await collectPicks(user)).toMatchObject([{ meme }]);
    expect(await user.call('listThreads')).toMatchObject({
      items: [{ peer: { handle: 'kikir' }, isCurator: true, canSend: false }],
      unreadTotal: 1,
    });
  });

  test("is announced in the user's language", async () => {
    await createMeme(server);
    const [{ threadId }] = await collectPicks(
      await createScienceFan({ language: 'tr', push_token: 'token' }),
    );
    expect(send).toHaveBeenCalledExactlyOnceWith('token', {
      threadId,
      title: 'Kikir',
      body: 'Senin için bir tane seçti',
    });
  });

  test('from the admin command reaches a socket of a running server', async () => {
    const meme = await createMeme(server);
    const device = await connectDevice(server, await createScienceFan());

    await runBuiltCommand(server, ['admin.js', 'job', 'picks']);

    expect(await device.waitForPayloads('message.new')).toMatchObject([
      { meme },
    ]);
    expect(await device.waitForPayloads('thread.unread')).toMatchObject([
      { unreadTotal: 1 },
    ]);
  });

  test('accepts a laugh, which earns the curator nothing', async () => {
    await createMeme(server);
    const user = await createScienceFan();
    const [pick] = await collectPicks(user);
    await user.call('laughAtMessage', { messageId: pick.id });
    expect(
      await database.queryRow(
        `SELECT laughs_caused FROM users WHERE role = 'curator'`,
      ),
    ).toEqual({ laughs_caused: 0 });
  });

  test('cannot be answered', async () => {
    await createMeme(server);
    const user = await createScienceFan();
    const [pick] = await collectPicks(user);
    await expect(sendText(user, { id: pick.senderId })).rejects.toMatchObject({
      code: 'not_friends',
    });
  });

  test('is purged with its recipient', async () => {
    await createMeme(server);
    const user = await createScienceFan();
    expect(await collectPicks(user)).toHaveLength(1);
    await database.execute('DELETE FROM users WHERE id = $1', [user.id]);
    expect(await database.queryRows('SELECT id FROM threads')).toEqual([]);
  });
});

describe('the picked meme', () => {
  test("has the deck's best score", async () => {
    const memes = await createMemes(server, 6);
    const otherUser = await createUser(server);
    await swipeMemes(otherUser, [memes[3]], 'laugh');
    await swipeMemes(otherUser, memes.toSpliced(3, 1), 'meh');
    expect(await collectPicks(await createScienceFan())).toMatchObject([
      { memeId: memes[3].id },
    ]);
  });

  test('may come from the second category but not the third', async () => {
    const user = await createScienceFan();
    const [secondCategoryMeme, ...historyMemes] = await createMemes(server, 3, {
      category: 'history',
    });
    const [, comic] = await createMemes(server, 2, { category: 'comics' });
    await swipeMemes(user, [...historyMemes, comic], 'laugh');
    await sendDuePicks(context);
    await backdatePicks('3 days');
    expect(await collectPicks(user)).toMatchObject([
      { memeId: secondCategoryMeme.id },
    ]);
  });

  test('never comes from a category that the user has shown no liking for', async () => {
    await createMeme(server, { category: 'absurd' });
    expect(await collectPicks(await createScienceFan())).toEqual([]);
  });

  test('was never swiped by the user', async () => {
    const user = await createScienceFan();
    await swipeMemes(user, [await createMeme(server)]);
    expect(await collectPicks(user)).toEqual([]);
  });

  test('was never picked for the user', async () => {
    const memes = await createMemes(server, 2);
    const user = await createScienceFan();
    await sendDuePicks(context);
    await backdatePicks('3 days');
    const picks = await collectPicks(user);
    expect(picks.map(pick => pick.memeId).sort()).toEqual(
      memes.map(meme => meme.id).sort(),
    );
  });

  test('is live', async () => {
    await createMeme(server, { is_hidden_by_reports: true });
    expect(await collectPicks(await createScienceFan())).toEqual([]);
  });
});

describe('the schedule', () => {
  test('sends one pick when two runs overlap', async () => {
    await createMemes(server, 3);
    const user = await createScienceFan();
    await Promise.all([sendDuePicks(context), sendDuePicks(context)]);
    expect(await collectPicks(user)).toHaveLength(1);
  });

  test.each([
    ['71 hours', 1],
    ['72 hours', 2],
  ])('after %s has sent %i in all', async (interval, expectedCount) => {
    await createMemes(server, 3);
    const user = await createScienceFan();
    await sendDuePicks(context);
    await backdatePicks(interval);
    expect(await collectPicks(user)).toHaveLength(expectedCount);
  });

  test('skips a user for whom it is night', async () => {
    await createMeme(server);
    const user = await createScienceFan({ timezone: findTimezoneAtHour(3) });
    expect(await collectPicks(user)).toEqual([]);
  });

  test('skips a user who has chosen no category', async () => {
    const [swipedMeme] = await createMemes(server, 2);
    const user = await createUser(server, { timezone: findTimezoneAtHour(12) });
    await swipeMemes(user, [swipedMeme]);
    expect(await collectPicks(user)).toEqual([]);
  });

  test('skips a deleting account', async () => {
    await createMeme(server);
    await (await createScienceFan()).call('deleteMe');
    expect(await sendDuePicks(context)).toBe(0);
  });

  test.each([
    ['08:59', false],
    ['09:00', true],
    ['20:59', true],
    ['21:00', false],
  ])('treats %s local time as deliverable: %s', (time, expected) => {
    const instant = new Date(`2026-06-01T${time}+05:45`);
    expect(isDeliveryTime(instant, 'Asia/Kathmandu')).toBe(expected);
  });

  test("runs at once for a newcomer's first pick", async () => {
    await database.execute(`SELECT FROM graphile_worker.remove_job('picks')`);
    await createScienceFan();
    expect(
      await database.queryRows(
        'SELECT task_identifier FROM graphile_worker.jobs',
      ),
    ).toEqual([{ task_identifier: 'picks' }]);
  });
});
