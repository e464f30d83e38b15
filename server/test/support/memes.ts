import { randomUUID } from 'node:crypto';
import { type MemeRow, toMeme } from '../../src/services/memes/memeRow';
import { insertRow } from './rows';
import type { TestServer } from './testServer';
import type { TestUser } from './users';

type MemeHost = Pick<TestServer, 'database' | 'url'>;

/** Inserts a live Lemmy meme without an image file. `columns` overrides values of the `memes` row. */
export async function createMeme({ database, url }: MemeHost, columns = {}) {
  const id = randomUUID();
  const row = await insertRow<MemeRow>(database, 'memes', {
    id,
    image_format: 'webp',
    width: 600,
    height: 600,
    caption: `Meme ${id.slice(0, 8)}`,
    category: 'science',
    source_type: 'lemmy',
    source_uri: `https://lemmy.example/post/${id}`,
    post_url: `https://lemmy.example/post/${id}`,
    creator_name: 'test_creator',
    creator_key: `https://lemmy.example/u/${id}`,
    community_name: 'test_memes',
    community_key: 'https://lemmy.example/c/test_memes',
    is_approved: true,
    ...columns,
  });
  return toMeme(row, url);
}

export function createMemes(server: MemeHost, count: number, columns = {}) {
  return Promise.all(
    Array.from({ length: count }, () => createMeme(server, columns)),
  );
}

/** Inserts an approved upload without an image file. */
export function createUpload(
  server: MemeHost,
  uploader: TestUser,
  columns = {},
) {
  return createMeme(server, {
    source_type: 'user',
    post_url: null,
    uploader_id: uploader.id,
    creator_name: uploader.handle,
    creator_key: `user:${uploader.id}`,
    community_name: 'Kikir',
    community_key: 'kikir',
    ...columns,
  });
}
