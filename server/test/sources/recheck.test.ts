import { describe, expect, test } from 'vitest';
import { recheckJob } from '../../src/jobs/recheck';
import { purgeAccount } from '../../src/services/deletion/purgeAccount';
import { createMeme, createUpload } from '../support/memes';
import { sendMeme } from '../support/messages';
import { createFriends, createUser } from '../support/users';
import { createImage, reencodeImage } from './support/images';
import { setUpIngestServer } from './support/setUpIngestServer';
import { listMediaFiles } from './support/uploads';

const server = await setUpIngestServer();
const { database, lemmyV3, lemmyV4, bluesky } = server;
const { createPost, ingestPost, listMemes } = server;

const DAY_MS = 24 * 60 * 60 * 1000;

/** Runs the job, and returns the state of the first meme. */
async function runRecheck() {
  await recheckJob.run(server.context, () => {});
  const [{ id, status }] = await listMemes();
  const fileNames = await listMediaFiles(server);
  return { status, hasFile: fileNames.includes(`${id}.webp`) };
}

describe.each([
  ['Lemmy v3', lemmyV3],
  ['Lemmy v4', lemmyV4],
  ['Bluesky', bluesky],
])('%s', (_name, network) => {
  async function ingestAndRemovePost(post = createPost()) {
    await ingestPost(network, post);
    network.removePost(post.id);
    return post;
  }

  test('a post that still exists stays live', async () => {
    await ingestPost(network);
    expect(await runRecheck()).toEqual({ status: 'live', hasFile: true });
  });

  test('the first miss hides the meme', async () => {
    await ingestAndRemovePost();
    expect(await runRecheck()).toEqual({ status: 'hidden', hasFile: true });
  });

  test('the second miss erases the file', async () => {
    await ingestAndRemovePost();
    await runRecheck();
    expect(await runRecheck()).toEqual({ status: 'hidden', hasFile: false });
  });

  test('a post that is back after one miss is live again', async () => {
    const post = await ingestAndRemovePost();
    await runRecheck();
    network.addPost(post);
    expect(await runRecheck()).toEqual({ status: 'live', hasFile: true });
  });

  test('an outage after one miss is not a second miss', async () => {
    await ingestAndRemovePost();
    await runRecheck();
    network.setInterceptor((_request, response) => response.sendStatus(503));
    expect(await runRecheck()).toEqual({ status: 'hidden', hasFile: true });
  });

  test.each([
    [400, { error: 'rate_limit_error' }],
    [429, { error: 'too_many_requests' }],
    [400, { error: 'instance_is_private' }],
    [404, '<html>Not found</html>'],
    [502, 'Bad gateway'],
    [200, {}],
  ])('status %i with %j is not a removal', async (status, body) => {
    await ingestPost(network);
    network.setInterceptor((request, response, next) =>
      request.path.startsWith('/nodeinfo')
        ? next()
        : response.status(status).send(body),
    );
    expect(await runRecheck()).toMatchObject({ status: 'live' });
  });
});

test.each([
  ['deleted but still served', 'hidden', lemmyV4, { deleted: true }],
  ['newly marked NSFW', 'hidden', lemmyV3, { nsfw: true }],
  ['newly labelled', 'hidden', bluesky, { labels: [{ val: 'nudity' }] }],
  ['newly pinned', 'live', lemmyV3, { featured_community: true }],
  ['in an unknown format', 'live', bluesky, { record: null }],
])('a post that is %s is %s', async (_change, status, network, fields) => {
  const post = createPost();
  await ingestPost(network, post);
  Object.assign(network.addPost(post).post, fields);
  expect(await runRecheck()).toMatchObject({ status });
});

test('the meme of an author who opts out of recommendations is hidden', async () => {
  await ingestPost(bluesky);
  const [meme] = await listMemes();
  bluesky.optedOutDids.add(meme.creator_key);
  expect(await runRecheck()).toMatchObject({ status: 'hidden' });
});

test('a removal beyond the first Bluesky batch is found', async () => {
  const posts = Array.from({ length: 26 }, () =>
    createPost({ communityName: 'large' }),
  );
  posts.slice(1).forEach(post => bluesky.addPost(post));
  await server.ingestCommunity(bluesky, posts[0]);
  await ingestPost(bluesky, posts[0]);
  bluesky.removePost(posts[0].id);
  await runRecheck();
  const statuses = (await listMemes()).map(meme => meme.status);
  expect(statuses).toEqual([...Array(25).fill('live'), 'hidden']);
});

test('a post whose lookup always fails does not block the others', async () => {
  const [brokenPost, removedPost] = [createPost(), createPost()];
  await ingestPost(lemmyV3, brokenPost);
  await ingestPost(lemmyV3, removedPost);
  lemmyV3.removePost(removedPost.id);
  lemmyV3.setInterceptor(({ query }, response, next) =>
    Number(query.id) === brokenPost.id ? response.sendStatus(500) : next(),
  );
  await runRecheck();
  await runRecheck();
  expect(await listMemes()).toMatchObject([
    { status: 'live' },
    { status: 'hidden' },
  ]);
});

test('a repost of an erased meme stays out', async () => {
  const image = await createImage();
  const post = createPost({ image });
  await ingestPost(lemmyV3, post);
  lemmyV3.removePost(post.id);
  await runRecheck();
  await runRecheck();
  const repost = createPost({ image: await reencodeImage(image) });
  expect((await ingestPost(bluesky, repost)).outcomes).toEqual(['repost']);
});

describe('retirement', () => {
  const created_at = new Date(Date.now() - 91 * DAY_MS);

  test('an unused meme retires after 90 days, and its file is erased', async () => {
    await ingestPost(lemmyV3);
    await database.execute('UPDATE memes SET created_at = $1', [created_at]);
    expect(await runRecheck()).toEqual({ status: 'hidden', hasFile: false });
  });

  test('a meme of 89 days stays', async () => {
    await createMeme(server, {
      created_at: new Date(Date.now() - 89 * DAY_MS),
    });
    expect(await runRecheck()).toMatchObject({ status: 'live' });
  });

  test('a meme that someone laughed at stays', async () => {
    await createMeme(server, { created_at, seen_count: 1, laugh_count: 1 });
    expect(await runRecheck()).toMatchObject({ status: 'live' });
  });

  test('a meme that someone sent stays', async () => {
    const [sender, recipient] = await createFriends(server);
    const meme = await createMeme(server, { created_at });
    await sendMeme(sender, recipient, meme);
    expect(await runRecheck()).toMatchObject({ status: 'live' });
  });

  test("a saved laugh stays after its sender's account is purged", async () => {
    const [sender, recipient] = await createFriends(server);
    const meme = await createMeme(server, { created_at });
    const { id: messageId } = await sendMeme(sender, recipient, meme);
    await recipient.call('laughAtMessage', { messageId });
    await purgeAccount(server.context, sender.id);
    expect(await runRecheck()).toMatchObject({ status: 'live' });
  });

  test('an upload stays', async () => {
    await createUpload(server, await createUser(server), { created_at });
    expect(await runRecheck()).toMatchObject({ status: 'live' });
  });
});
