import { buildLemmyPostView } from '@kikir/dev/standIns/lemmyViews';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  parseLemmyPost,
  unwrapImageUrl,
} from '../../src/services/ingest/lemmy/lemmyPost';
import { EXAMPLE_POST } from './support/examplePost';

const API_URL = 'https://instance.example';

describe.each([3, 4] as const)('API v%i', apiVersion => {
  const origin = `https://v${apiVersion}.lemmy.example`;
  const view = buildLemmyPostView(EXAMPLE_POST, apiVersion);

  function parseWithOverrides({
    post = {},
    creator = {},
    community = {},
    ...fields
  }) {
    return parseLemmyPost(
      {
        ...view,
        ...fields,
        post: { ...view.post, ...post },
        creator: { ...view.creator, ...creator },
        community: { ...view.community, ...community },
      },
      API_URL,
    );
  }

  test('a post keeps its credit, link, alt text and upvotes', () => {
    expect(parseLemmyPost(view, API_URL)).toMatchObject({
      sourceUri: `${origin}/post/7`,
      postUrl: `${origin}/post/7`,
      creatorName: 'poster',
      creatorKey: `${origin}/u/poster`,
      communityName: 'memes',
      communityKey: `${origin}/c/memes`,
      caption: 'A title',
      altText: 'A cat',
      upvoteCount: 42,
      publishedAt: EXAMPLE_POST.publishedAt,
    });
  });

  test.each([
    [{ post: { nsfw: true } }, 'adult'],
    [{ community: { nsfw: true } }, 'adult'],
    [{ post: { removed: true } }, 'removed'],
    [{ post: { deleted: true } }, 'removed'],
    [{ community: { removed: true } }, 'removed'],
    [{ community: { local_removed: true } }, 'removed'],
    [{ creator: { deleted: true } }, 'removed'],
    [{ post: { featured_community: true } }, 'pinned'],
    [{ post: { featured_local: true } }, 'pinned'],
    [{ creator: { bot_account: true } }, 'bot'],
    [{ creator: { banned: true } }, 'banned creator'],
    [{ creator_banned: true }, 'banned creator'],
    [{ creator_banned_from_community: true }, 'banned creator'],
    [{ creator: { name: ' ' } }, 'no creator'],
    [{ post: { url: null } }, 'no image'],
    [{ post: { url: 'ftp://images.example/cat.png' } }, 'no image'],
    [{ post: { url_content_type: 'text/html' } }, 'no image'],
    [{ post: { language_id: 32 } }, 'other language'],
    [{ post: { ap_id: 'javascript:void(0)' } }, 'malformed'],
  ])('%j is skipped as "%s"', (overrides, reason) => {
    expect(parseWithOverrides(overrides)).toBe(reason);
  });

  test('a post without a creator is skipped', () => {
    expect(parseLemmyPost({ ...view, creator: undefined }, API_URL)).toBe(
      'no creator',
    );
  });

  test.each([
    [0, null],
    [37, 'en'],
    [164, 'tr'],
  ])('language id %i means %s', (language_id, language) => {
    expect(parseWithOverrides({ post: { language_id } })).toMatchObject({
      language,
    });
  });

  test('the content type identifies an image without an extension', () => {
    const post = {
      url: 'https://images.example/1',
      url_content_type: 'image/avif',
    };
    expect(parseWithOverrides({ post })).toMatchObject({ imageUrl: post.url });
  });

  test('NUL is removed from a title', () => {
    expect(parseWithOverrides({ post: { name: 'a\0b' } })).toMatchObject({
      caption: 'ab',
    });
  });

  test('no field value makes the parser throw', () => {
    fc.assert(
      fc.property(
        fc.constantFrom(...Object.keys(view.post)),
        fc.jsonValue(),
        (field, value) => {
          expect(() =>
            parseWithOverrides({ post: { [field]: value } }),
          ).not.toThrow();
        },
      ),
    );
  });
});

test('a timestamp without a time zone is in UTC', () => {
  const view = buildLemmyPostView(
    { ...EXAMPLE_POST, publishedAt: '2023-08-01T09:30:00.123456' },
    3,
  );
  expect(parseLemmyPost(view, API_URL)).toMatchObject({
    publishedAt: '2023-08-01T09:30:00.123Z',
  });
});

test('any nesting of image proxies unwraps to the original URL', () => {
  const proxyPaths = fc.array(
    fc.constantFrom('/api/v3/image_proxy', '/api/v4/image/proxy'),
    { maxLength: 4 },
  );
  fc.assert(
    fc.property(
      fc.webUrl({ withQueryParameters: true }),
      proxyPaths,
      (url, paths) => {
        const { href } = new URL(url);
        const proxiedUrl = paths.reduce(
          (innerUrl, path) =>
            `${API_URL}${path}?url=${encodeURIComponent(innerUrl)}`,
          href,
        );
        expect(unwrapImageUrl(proxiedUrl)).toBe(href);
      },
    ),
  );
});
