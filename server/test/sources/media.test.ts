import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { writeImageFile } from '../../src/services/media/imageFiles';
import { createMeme } from '../support/memes';
import { setUpTestServer } from '../support/setUpTestServer';
import { drawPattern } from './support/images';

const server = await setUpTestServer();
const IMAGE = await drawPattern().webp().toBuffer();

async function createImageUrl(columns = {}) {
  const { id, imageUrl } = await createMeme(server, columns);
  await writeImageFile(
    server.context.settings.mediaDirectory,
    { id, image_format: 'webp' },
    IMAGE,
  );
  return imageUrl;
}

describe('a live image', () => {
  test('it needs no session', async () => {
    const response = await fetch(await createImageUrl());
    expect(Buffer.from(await response.arrayBuffer())).toEqual(IMAGE);
  });

  test('any origin may show it and cache it for a day', async () => {
    const { headers } = await fetch(await createImageUrl());
    expect(Object.fromEntries(headers)).toMatchObject({
      'content-type': 'image/webp',
      'cache-control': 'public, max-age=86400',
      'cross-origin-resource-policy': 'cross-origin',
    });
  });

  test('its ETag revalidates it', async () => {
    const url = await createImageUrl();
    const { headers } = await fetch(url);
    const response = await fetch(url, {
      cache: 'no-cache',
      headers: { 'If-None-Match': headers.get('etag') },
    });
    expect(response.status).toBe(304);
  });

  test('it is not found if its file is missing', async () => {
    const { imageUrl } = await createMeme(server);
    expect(await (await fetch(imageUrl)).json()).toMatchObject({
      error: { code: 'not_found' },
    });
  });
});

describe.each([
  ['pending', { is_approved: false }],
  ['hidden', { is_hidden_by_staff: true }],
])('a %s image', (_status, columns) => {
  test('its key serves it uncached', async () => {
    const response = await fetch(await createImageUrl(columns));
    expect(response.status).toBe(200);
    expect(response.headers.get('cache-control')).toBe('no-store');
  });

  test.each(['', 'key=wrong', 'key=a&key=b'])(
    'it is not found with the query "%s"',
    async query => {
      const url = new URL(await createImageUrl(columns));
      url.search = query;
      expect((await fetch(url)).status).toBe(404);
    },
  );
});

test.each([
  ['an unknown id', `${randomUUID()}.webp`],
  ['a relative path', '..%2Fsources.json'],
  ['NUL', '%00.webp'],
])('%s is not found', async (_name, fileName) => {
  expect((await fetch(`${server.url}/media/${fileName}`)).status).toBe(404);
});
