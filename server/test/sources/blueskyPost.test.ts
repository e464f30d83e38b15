import { buildBlueskyFeedItem } from '@kikir/dev/standIns/blueskyViews';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseBlueskyPost } from '../../src/services/ingest/bluesky/blueskyPost';
import { EXAMPLE_POST } from './support/examplePost';

const FEED_FIELDS = {
  communityName: 'Cats',
  communityKey: 'bluesky:cats',
  apiUrl: 'https://api.example',
};
const { post: POST_VIEW } = buildBlueskyFeedItem(EXAMPLE_POST);
const IMAGE = { fullsize: EXAMPLE_POST.imageUrl, alt: '' };

function buildEmbed(type: string, fields = {}) {
  return { $type: `app.bsky.embed.${type}#view`, ...fields };
}

function parseWithOverrides({
  author = {},
  record = {},
  reason = undefined,
  ...fields
}) {
  const post = {
    ...POST_VIEW,
    ...fields,
    author: { ...POST_VIEW.author, ...author },
    record: { ...POST_VIEW.record, ...record },
  };
  return parseBlueskyPost({ post, reason }, FEED_FIELDS);
}

test('a post keeps its credit, link, alt text and likes', () => {
  expect(parseWithOverrides({})).toMatchObject({
    sourceUri: 'at://did:web:poster.example/app.bsky.feed.post/7',
    postUrl: 'https://bsky.app/profile/did:web:poster.example/post/7',
    creatorName: 'poster.example',
    creatorKey: 'did:web:poster.example',
    communityName: 'Cats',
    caption: 'A title',
    altText: 'A cat',
    upvoteCount: 42,
  });
});

test('a repost is credited to the author, not the reposter', () => {
  const reason = {
    $type: 'app.bsky.feed.defs#reasonRepost',
    by: { handle: 'reposter.example' },
  };
  expect(parseWithOverrides({ reason })).toMatchObject({
    creatorName: 'poster.example',
  });
});

test('a backdated record does not make a post earlier', () => {
  expect(
    parseWithOverrides({ record: { createdAt: '2001-01-01T00:00:00Z' } }),
  ).toMatchObject({
    publishedAt: EXAMPLE_POST.publishedAt,
  });
});

test.each([
  [{ labels: [{ val: 'porn' }] }, 'adult'],
  [{ author: { labels: [{ val: 'sexual' }] } }, 'adult'],
  [{ record: { labels: { values: [{ val: 'graphic-media' }] } } }, 'adult'],
  [
    {
      labels: [
        { val: 'gore', src: 'a' },
        { val: 'gore', src: 'b', neg: true },
      ],
    },
    'adult',
  ],
  [{ labels: [{ val: '!hide' }] }, 'removed'],
  [{ author: { labels: [{ val: '!no-unauthenticated' }] } }, 'opted out'],
  [{ author: { labels: [{ val: 'bot' }] } }, 'bot'],
  [{ author: { handle: 'handle.invalid' } }, 'no creator'],
  [{ reason: { $type: 'app.bsky.feed.defs#reasonPin' } }, 'pinned'],
  [{ record: { reply: { parent: {} } } }, 'reply'],
  [{ record: { langs: ['de'] } }, 'other language'],
  [{ embed: undefined }, 'no image'],
  [{ embed: buildEmbed('video') }, 'no image'],
  [{ embed: buildEmbed('hologram', { images: [IMAGE] }) }, 'no image'],
  [
    { embed: buildEmbed('record', { record: { embeds: [POST_VIEW.embed] } }) },
    'no image',
  ],
  [
    { embed: buildEmbed('images', { images: [IMAGE, IMAGE] }) },
    'several images',
  ],
  [{ labels: 'porn' }, 'malformed'],
])('%j is skipped as "%s"', (overrides, reason) => {
  expect(parseWithOverrides(overrides)).toBe(reason);
});

test.each([
  [
    'a gallery of one image',
    { embed: buildEmbed('gallery', { items: [IMAGE] }) },
  ],
  [
    'a quote with its own image',
    { embed: buildEmbed('recordWithMedia', { media: POST_VIEW.embed }) },
  ],
  ['a post without text', { record: { text: '' } }],
  [
    'a post with a negated label',
    { labels: [{ val: 'porn' }, { val: 'porn', neg: true }] },
  ],
  [
    'a post with an expired label',
    { labels: [{ val: '!warn', exp: '2020-01-01T00:00:00Z' }] },
  ],
])('%s is accepted', (_name, overrides) => {
  expect(parseWithOverrides(overrides)).toMatchObject({
    imageUrl: EXAMPLE_POST.imageUrl,
  });
});

test.each([
  [undefined, null],
  [['en-US'], 'en'],
  [['de', 'tr'], 'tr'],
])('the language tags %j mean %s', (langs, language) => {
  expect(parseWithOverrides({ record: { langs } })).toMatchObject({ language });
});

test('no field value makes the parser throw', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...Object.keys(POST_VIEW)),
      fc.jsonValue(),
      (field, value) => {
        const post = { ...POST_VIEW, [field]: value };
        expect(() => parseBlueskyPost({ post }, FEED_FIELDS)).not.toThrow();
      },
    ),
  );
});
