import { rename, rm, writeFile } from 'node:fs/promises';
import { LIMITS } from '@kikir/common';
import sharp from 'sharp';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createUpload } from '../support/memes';
import { setUpTestServer } from '../support/setUpTestServer';
import { createUser } from '../support/users';
import { createImage } from './support/images';
import { listMediaFiles, uploadImage } from './support/uploads';

const server = await setUpTestServer();

/** A JPEG decoder ignores the padding after the end of the image. */
async function createImageOfSize(byteCount: number) {
  return Buffer.concat([await createImage()], byteCount);
}

test('an upload is pending and credited to its uploader', async () => {
  const user = await createUser(server);
  expect(
    await uploadImage(server, user, await createImage(), {
      caption: ' Çok iyi 😂 ',
    }),
  ).toMatchObject({
    status: 'pending',
    caption: 'Çok iyi 😂',
    sourceType: 'user',
    creatorName: user.handle,
    creatorKey: `user:${user.id}`,
    communityName: 'Kikir',
    communityKey: 'kikir',
  });
});

test('width and height are those of the image at imageUrl', async () => {
  const { imageUrl, width, height } = await uploadImage(
    server,
    await createUser(server),
    await createImage(1500, 1000),
  );
  const image = await (await fetch(imageUrl)).arrayBuffer();
  expect(await sharp(image).metadata()).toMatchObject({ width, height });
});

test('an image of exactly 8 MB is accepted', async () => {
  const image = await createImageOfSize(LIMITS.maxUploadBytes);
  expect(
    await uploadImage(server, await createUser(server), image),
  ).toMatchObject({ status: 'pending' });
});

test('a line break counts as one character of a caption', async () => {
  const caption = `${'a'.repeat(99)}\n${'b'.repeat(100)}`;
  expect(
    await uploadImage(server, await createUser(server), await createImage(), {
      caption,
    }),
  ).toMatchObject({ caption });
});

describe('refusals', () => {
  test.each([
    [
      'one byte over 8 MB',
      'image_too_large',
      () => createImageOfSize(LIMITS.maxUploadBytes + 1),
    ],
    ['12 MB', 'image_too_large', () => createImageOfSize(12 * 1024 * 1024)],
    ['no file', 'image_missing', () => undefined],
    ['an empty file', 'image_corrupt', () => Buffer.alloc(0)],
    [
      'a text file',
      'image_type_unsupported',
      () => Buffer.from('Not an image'),
    ],
  ])(
    '%s gives %s and leaves nothing behind',
    async (_name, code, createInput) => {
      const user = await createUser(server);
      const fileNames = await listMediaFiles(server);
      await expect(
        uploadImage(server, user, await createInput()),
      ).rejects.toMatchObject({ code });
      expect(await listMediaFiles(server)).toEqual(fileNames);
      expect((await user.call('listUploads')).items).toEqual([]);
    },
  );

  test.each([
    ['caption', 'a'.repeat(201)],
    ['caption', 'a'.repeat(9000)],
    ['category', 'politics'],
  ])('an invalid %s is named', async (field, value) => {
    await expect(
      uploadImage(server, await createUser(server), await createImage(), {
        [field]: value,
      }),
    ).rejects.toMatchObject({
      status: 400,
      message: expect.stringContaining(field),
    });
  });

  test('a malformed multipart body is invalid input', async () => {
    const { token } = await createUser(server);
    const response = await fetch(`${server.url}/memes`, {
      method: 'POST',
      headers: {
        Authorization: `Bearer ${token}`,
        'Content-Type': 'multipart/form-data; boundary=x',
      },
      body: '--x\r\nContent-Disposition: form-data; name="image"; filename="a"\r\n\r\npartial',
    });
    expect(await response.json()).toMatchObject({
      error: { code: 'invalid_input' },
    });
  });

  test('the 61st upload in an hour is rate limited', async () => {
    const user = await createUser(server);
    for (let count = 0; count < 60; count++) {
      await server.context.rateLimiter.consume('uploadsPerAccount', user.id);
    }
    await expect(
      uploadImage(server, user, await createImage()),
    ).rejects.toMatchObject({ status: 429 });
  });

  test('an unwritable media directory gives storage_unavailable and stores no row', async () => {
    const { mediaDirectory } = server.context.settings;
    // Unlike a permission change, a file in its place also stops the root user.
    await rename(mediaDirectory, `${mediaDirectory}.saved`);
    await writeFile(mediaDirectory, '');
    onTestFinished(async () => {
      await rm(mediaDirectory);
      await rename(`${mediaDirectory}.saved`, mediaDirectory);
    });
    const user = await createUser(server);
    await expect(
      uploadImage(server, user, await createImage()),
    ).rejects.toMatchObject({
      status: 503,
      code: 'storage_unavailable',
    });
    expect((await user.call('listUploads')).items).toEqual([]);
  });
});

describe('the list of uploads', () => {
  test("it holds only the caller's uploads, with any rejection reason", async () => {
    const user = await createUser(server);
    await createUpload(server, await createUser(server));
    const { id } = await createUpload(server, user, {
      rejection_reason: 'spam',
    });
    expect((await user.call('listUploads')).items).toMatchObject([
      { id, status: 'hidden', rejectionReason: 'spam' },
    ]);
  });

  test('its last page holds the oldest upload', async () => {
    const user = await createUser(server);
    const { id } = await createUpload(server, user);
    await Promise.all(
      Array.from({ length: 30 }, () => createUpload(server, user)),
    );
    const { next } = await user.call('listUploads');
    expect(await user.call('listUploads', { cursor: next })).toMatchObject({
      items: [{ id }],
      next: null,
    });
  });
});
