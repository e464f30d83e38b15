import { getListUri } from '@kikir/dev/standIns/blueskyServer';
import { describe, expect, test } from 'vitest';
import { ingestJob } from '../../src/jobs/ingest';
import { createImage } from './support/images';
import { setUpIngestServer } from './support/setUpIngestServer';

const server = await setUpIngestServer();
const { imageHost, lemmyV3, lemmyV4, bluesky } = server;
const { createPost, ingestPost, ingestCommunity, ingestEntries, listMemes } =
  server;

describe.each([
  ['Lemmy v3', lemmyV3],
  ['Lemmy v4', lemmyV4],
  ['Bluesky', bluesky],
])('%s', (_name, network) => {
  test('a post becomes a live, credited meme', async () => {
    const post = createPost({
      altText: 'A graph',
      language: 'tr',
      upvoteCount: 9,
    });
    await ingestPost(network, post);
    expect(await listMemes()).toMatchObject([
      {
        status: 'live',
        category: 'science',
        caption: post.title,
        alt_text: 'A graph',
        language: 'tr',
        upvote_count: 9,
        creator_name: expect.stringContaining(post.creatorName),
        community_name: post.communityName,
      },
    ]);
  });

  test('a second run downloads nothing', async () => {
    const post = createPost();
    await ingestPost(network, post);
    expect((await ingestCommunity(network, post)).outcomes).toEqual([
      'already seen',
    ]);
    expect(imageHost.requests).toHaveLength(1);
  });

  test('a later run updates the upvote count', async () => {
    const post = createPost();
    await ingestPost(network, post);
    await ingestPost(network, { ...post, upvoteCount: 500 });
    expect(await listMemes()).toMatchObject([{ upvote_count: 500 }]);
  });

  test('a post on the third page is reached', async () => {
    const post = createPost();
    for (let index = 0; index < 100; index++) {
      network.addPost(
        createPost({ communityName: post.communityName, imageUrl: '' }),
      );
    }
    const { outcomes } = await ingestPost(network, post);
    expect(outcomes).toEqual([...Array(100).fill('no image'), 'added']);
  });

  test('an empty source is not a failure', async () => {
    expect(await ingestCommunity(network, { communityName: 'empty' })).toEqual({
      name: expect.stringContaining('empty'),
      outcomes: [],
    });
  });
});

describe('Bluesky feeds', () => {
  test('an author feed is read', async () => {
    const { post } = bluesky.addPost(createPost());
    await ingestEntries({
      type: 'bluesky-author',
      id: post.author.handle,
      category: 'comics',
    });
    expect(await listMemes()).toMatchObject([
      { source_uri: post.uri, community_name: 'Bluesky' },
    ]);
  });

  test('a list feed is read', async () => {
    const { post } = bluesky.addPost(createPost({ communityName: 'artists' }));
    await ingestEntries({
      type: 'bluesky-list',
      id: getListUri('artists'),
      category: 'comics',
    });
    expect(await listMemes()).toMatchObject([{ source_uri: post.uri }]);
  });

  test('an empty page with a cursor does not end a feed', async () => {
    bluesky.setInterceptor((_request, response, next) =>
      bluesky.requests.length === 1
        ? response.json({ feed: [], cursor: '0' })
        : next(),
    );
    expect((await ingestPost(bluesky)).outcomes).toEqual(['added']);
  });

  test('an endless feed is read for five pages', async () => {
    bluesky.setInterceptor((_request, response) =>
      response.json({ feed: [], cursor: 'more' }),
    );
    await ingestCommunity(bluesky, { communityName: 'endless' });
    expect(bluesky.requests).toHaveLength(5);
  });

  test('an author who hides from recommendations is skipped', async () => {
    const post = createPost();
    bluesky.optedOutDids.add(bluesky.addPost(post).post.author.did);
    expect((await ingestCommunity(bluesky, post)).outcomes).toEqual([
      'opted out',
    ]);
  });

  test('an author whose declaration cannot be read is skipped', async () => {
    bluesky.setInterceptor((request, response, next) =>
      request.path.endsWith('getRecord') ? response.sendStatus(403) : next(),
    );
    expect((await ingestPost(bluesky)).outcomes).toEqual([
      'author lookup failed',
    ]);
  });
});

describe('failures', () => {
  test.each([
    [
      'is down',
      (_request, response) => response.sendStatus(503),
      'responded with 503',
    ],
    [
      'serves HTML',
      (_request, response) => response.send('<html>'),
      'Unexpected response',
    ],
    [
      'drops connections',
      request => request.socket.destroy(),
      'socket hang up',
    ],
  ])(
    'a source that %s does not stop another',
    async (_name, interceptor, failure) => {
      lemmyV3.setInterceptor(interceptor);
      const { community } = lemmyV4.addPost(createPost());
      const reports = await ingestEntries(
        lemmyV3.getSourceEntry('broken', 'science'),
        lemmyV4.getSourceEntry(community.name, 'science'),
      );
      expect(reports).toMatchObject([
        { failure: expect.stringContaining(failure) },
        { outcomes: ['added'] },
      ]);
    },
  );

  test('bad posts do not stop the rest of their page', async () => {
    const communityName = 'mixed';
    lemmyV3.addPost(
      createPost({ communityName, publishedAt: '0000-01-01T00:00:00Z' }),
    );
    lemmyV3.addPost(
      createPost({ communityName, imageUrl: `${imageHost.url}/missing.png` }),
    );
    lemmyV3.addPost(
      createPost({ communityName, image: Buffer.from('<html>') }),
    );
    lemmyV3.addPost(
      createPost({ communityName, image: Buffer.alloc(9 * 1024 * 1024) }),
    );
    const { outcomes } = await ingestPost(
      lemmyV3,
      createPost({ communityName }),
    );
    expect(outcomes).toEqual([
      'malformed',
      'download failed',
      'image type unsupported',
      'image too large',
      'added',
    ]);
  });

  test('a failed download is retried by the next run', async () => {
    const post = createPost();
    imageHost.setInterceptor((_request, response) => response.sendStatus(502));
    await ingestPost(lemmyV3, post);
    imageHost.setInterceptor();
    expect((await ingestCommunity(lemmyV3, post)).outcomes).toEqual(['added']);
  });

  test('a refused image is not downloaded again', async () => {
    const post = createPost({ image: await createImage(100, 100) });
    await ingestPost(lemmyV3, post);
    await ingestCommunity(lemmyV3, post);
    expect(imageHost.requests).toHaveLength(1);
  });
});

test('a post that two sources list is stored once', async () => {
  const { community } = lemmyV3.addPost(createPost());
  const entry = lemmyV3.getSourceEntry(community.name, 'science');
  await ingestEntries(entry, entry);
  expect(await listMemes()).toHaveLength(1);
});

test('the job reports what each source gave and why posts were skipped', async () => {
  lemmyV3.addPost(createPost({ communityName: 'reported' }));
  lemmyV3.addPost(createPost({ communityName: 'reported' })).post.nsfw = true;
  await server.writeSourcesFile([
    lemmyV3.getSourceEntry('reported', 'science'),
  ]);
  const lines: string[] = [];
  await ingestJob.run(server.context, line => lines.push(line));
  expect(lines).toContain('reported@v3.lemmy.example: 1 added, 1 adult');
});
