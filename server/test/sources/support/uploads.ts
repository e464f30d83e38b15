import { readdir } from 'node:fs/promises';
import { uploadSchema } from '@kikir/common';
import { ResponseError } from '@kikir/dev/apiClient';
import type { TestServer } from '../../support/testServer';
import type { TestUser } from '../../support/users';

/** Sends `image` as the phone does: without a file extension or an image media type. */
export async function uploadImage(
  { url }: Pick<TestServer, 'url'>,
  { token }: Pick<TestUser, 'token'>,
  image: Buffer | undefined,
  fields = {},
) {
  const body = new FormData();
  for (const [name, value] of Object.entries({
    category: 'science',
    ...fields,
  })) {
    body.set(name, value);
  }
  if (image) {
    body.set('image', new Blob([image]), 'upload');
  }
  const response = await fetch(`${url}/memes`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${token}` },
    body,
  });
  if (!response.ok) {
    throw new ResponseError(response.status, await response.json());
  }
  return uploadSchema.parse(await response.json());
}

export async function listMediaFiles({ context }: Pick<TestServer, 'context'>) {
  const entries = await readdir(context.settings.mediaDirectory, {
    recursive: true,
    withFileTypes: true,
  });
  return entries.filter(entry => entry.isFile()).map(({ name }) => name);
}
