import { renderScene } from '@kikir/dev/samples/drawing/renderScene';
import { createEmoji, createText } from '@kikir/dev/samples/drawing/shapes';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { createUser } from '../support/users';
import { createImage, joinFrames, reencodeImage } from './support/images';
import { setUpIngestServer } from './support/setUpIngestServer';
import { uploadImage } from './support/uploads';

const server = await setUpIngestServer();
const { database, imageHost, lemmyV3, bluesky } = server;
const { createPost, ingestPost, listMemes } = server;

const EARLIER_TIME = '2020-01-01T00:00:00Z';
const LATER_TIME = '2026-12-01T00:00:00Z';
const CAPTION = 'When the tests pass at 3 am';

function drawMeme(caption: string, { watermark = '', height = 900 } = {}) {
  return renderScene({
    height,
    background: '#ffffff',
    shapes: [
      createText(caption, [40, 100, 640, 60], {
        maxSize: 26,
        font: 'medium',
        align: 'left',
      }),
      createEmoji('😂', [110, 250, 500, 500]),
      createText(watermark, [400, 862, 300, 36], { maxSize: 26 }),
    ],
  });
}

async function ingestImage(image: Buffer, fields = {}) {
  const { outcomes } = await ingestPost(
    lemmyV3,
    createPost({ image, ...fields }),
  );
  return outcomes[0];
}

describe('matching', () => {
  test.each([
    ['re-encoded', image => sharp(image).jpeg({ quality: 40 }).toBuffer()],
    ['resized', image => sharp(image).resize(400).toBuffer()],
    ['watermarked', () => drawMeme(CAPTION, { watermark: 'memes.example' })],
  ])('a %s copy is a repost', async (_name, createCopy) => {
    const image = await drawMeme(CAPTION);
    await ingestImage(image);
    expect(await ingestImage(await createCopy(image))).toBe('repost');
  });

  test.each(['Another joke altogether', 'When the tests pass at 3 pm'])(
    '"%s" on the same template is a new meme',
    async caption => {
      await ingestImage(await drawMeme(CAPTION));
      expect(await ingestImage(await drawMeme(caption))).toBe('added');
    },
  );

  test('tall strips that differ only in their top caption are different memes', async () => {
    await ingestImage(await drawMeme(CAPTION, { height: 3600 }));
    expect(
      await ingestImage(await drawMeme('Another joke', { height: 3600 })),
    ).toBe('added');
  });

  test('animations that share only their first frame are different memes', async () => {
    const firstFrame = await createImage();
    const createAnimation = async () =>
      joinFrames([firstFrame, await createImage()])
        .gif()
        .toBuffer();
    await ingestImage(await createAnimation());
    expect(await ingestImage(await createAnimation())).toBe('added');
  });

  test('an animation in another format is a repost', async () => {
    const frames = [await createImage(), await createImage()];
    await ingestImage(await joinFrames(frames).gif().toBuffer());
    expect(await ingestImage(await joinFrames(frames).webp().toBuffer())).toBe(
      'repost',
    );
  });

  test('copies on one page become one meme', async () => {
    const image = await createImage();
    lemmyV3.addPost(createPost({ communityName: 'copies', image }));
    await ingestImage(await reencodeImage(image), { communityName: 'copies' });
    expect(await listMemes()).toHaveLength(1);
  });

  test('a cross-post behind an image proxy is not downloaded', async () => {
    const post = createPost();
    await ingestPost(lemmyV3, post);
    const imageUrl = `${imageHost.url}/api/v3/image_proxy?url=${encodeURIComponent(post.imageUrl)}`;
    expect(
      (await ingestPost(lemmyV3, createPost({ imageUrl }))).outcomes,
    ).toEqual(['repost']);
    expect(imageHost.requests).toHaveLength(1);
  });

  test('a repost does not bring back a hidden meme', async () => {
    const image = await createImage();
    await ingestImage(image);
    await database.execute('UPDATE memes SET is_hidden_by_staff = true');
    await ingestImage(await reencodeImage(image));
    expect(await listMemes()).toMatchObject([{ status: 'hidden' }]);
  });
});

describe('credit', () => {
  test('an earlier post on another network takes over the credit', async () => {
    const image = await createImage();
    await ingestImage(image);
    await ingestPost(
      bluesky,
      createPost({ image, creatorName: 'artist', publishedAt: EARLIER_TIME }),
    );
    expect(await listMemes()).toMatchObject([
      { source_type: 'bluesky', creator_name: 'artist.example' },
    ]);
  });

  test('a later post does not change the credit', async () => {
    const image = await createImage();
    await ingestImage(image, { creatorName: 'artist' });
    await ingestImage(image, { publishedAt: LATER_TIME });
    expect(await listMemes()).toMatchObject([{ creator_name: 'artist' }]);
  });
});

describe('uploads', () => {
  test('an upload that repeats a meme is pending, with the match recorded', async () => {
    const image = await createImage();
    await ingestImage(image);
    const [original] = await listMemes();
    await uploadImage(
      server,
      await createUser(server),
      await reencodeImage(image),
    );
    expect(await listMemes()).toMatchObject([
      original,
      { status: 'pending', duplicate_of_id: original.id },
    ]);
  });

  test('a pending upload does not keep out a public post', async () => {
    const image = await createImage();
    await uploadImage(server, await createUser(server), image);
    await ingestImage(image);
    const [upload, meme] = await listMemes();
    expect(upload).toMatchObject({ duplicate_of_id: meme.id });
  });

  test('a post that repeats an approved upload is a repost', async () => {
    const image = await createImage();
    await uploadImage(server, await createUser(server), image);
    await database.execute('UPDATE memes SET is_approved = true');
    await ingestImage(image, { publishedAt: EARLIER_TIME });
    expect(await listMemes()).toMatchObject([{ source_type: 'user' }]);
  });
});
