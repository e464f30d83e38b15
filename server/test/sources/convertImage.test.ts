import fc from 'fast-check';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import {
  convertImage,
  getStoredWidth,
} from '../../src/services/media/convertImage';
import {
  INGEST_POLICY,
  UPLOAD_POLICY,
} from '../../src/services/media/inspectImage';
import {
  createImage,
  drawPattern,
  drawRectangle,
  joinFrames,
} from './support/images';

const SVG =
  '<svg xmlns="http://www.w3.org/2000/svg" width="300" height="300"/>';

async function readStoredMetadata(input: Buffer) {
  const { data } = await convertImage(input, UPLOAD_POLICY);
  return sharp(data).metadata();
}

async function createAnimation(format: 'gif' | 'webp') {
  const frames = [
    await createImage(300, 200),
    await createImage(300, 200),
    await createImage(300, 200),
  ];
  return joinFrames(frames)
    .toFormat(format, { delay: [100, 200, 300], loop: 1 })
    .toBuffer();
}

/** Repeats the bytes of one frame, which is much faster than encoding each. */
async function createLongGif(side: number, frameCount: number) {
  const gif = await drawRectangle(side, side, 'red').gif().toBuffer();
  const frameOffset = gif.indexOf('21f904', 0, 'hex');
  const frames = Array(frameCount).fill(gif.subarray(frameOffset, -1));
  return Buffer.concat([
    gif.subarray(0, frameOffset),
    ...frames,
    gif.subarray(-1),
  ]);
}

describe('stills', () => {
  test.each(['jpeg', 'png', 'gif', 'webp'] as const)(
    '%s becomes WebP of the same size',
    async format => {
      const input = await drawPattern(300, 200).toFormat(format).toBuffer();
      expect(await readStoredMetadata(input)).toMatchObject({
        format: 'webp',
        width: 300,
        height: 200,
      });
    },
  );

  test('EXIF rotation is applied', async () => {
    const input = await drawPattern(300, 200)
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();
    expect(await readStoredMetadata(input)).toMatchObject({
      width: 200,
      height: 300,
    });
  });

  test('a GPS position is removed', async () => {
    const input = await drawPattern()
      .withExif({ IFD3: { GPSLatitude: '41/1 0/1 0/1' } })
      .jpeg()
      .toBuffer();
    expect(await sharp(input).metadata()).toHaveProperty('exif');
    expect(await readStoredMetadata(input)).not.toHaveProperty('exif');
  });

  test('CMYK keeps its colour in sRGB', async () => {
    const input = await drawRectangle(200, 200, 'red')
      .removeAlpha()
      .toColourspace('cmyk')
      .jpeg()
      .toBuffer();
    const { data } = await convertImage(input, UPLOAD_POLICY);
    const [red, green, blue] = await sharp(data).raw().toBuffer();
    expect(red - Math.max(green, blue)).toBeGreaterThan(150);
  });

  test.each([
    ['a large photo is scaled to 1080 px', [2160, 1440], [1080, 720]],
    ['a wide strip stays readable', [4096, 400], [4096, 400]],
  ])('%s', async (_name, inputSize, [width, height]) => {
    const input = await createImage(...inputSize);
    expect(await convertImage(input, UPLOAD_POLICY)).toMatchObject({
      width,
      height,
    });
  });

  test('no image is enlarged', () => {
    const side = fc.integer({ min: 200, max: 4096 });
    fc.assert(
      fc.property(
        fc.record({
          width: side,
          height: side,
          frameCount: fc.integer({ min: 1, max: 600 }),
        }),
        shape => {
          expect(getStoredWidth(shape)).toBeLessThanOrEqual(shape.width);
        },
      ),
    );
  });
});

describe('animations', () => {
  test.each(['gif', 'webp'] as const)(
    '%s becomes a looping GIF with the same timing',
    async format => {
      expect(
        await readStoredMetadata(await createAnimation(format)),
      ).toMatchObject({
        format: 'gif',
        delay: [100, 200, 300],
        loop: 0,
      });
    },
  );

  test('the reported size is that of one frame', async () => {
    expect(
      await convertImage(await createAnimation('gif'), UPLOAD_POLICY),
    ).toMatchObject({ width: 300, height: 200 });
  });
});

describe('refusals', () => {
  test.each([
    ['an empty file', 'image_corrupt', () => Buffer.alloc(0)],
    ['SVG', 'image_type_unsupported', () => Buffer.from(SVG)],
    ['TIFF', 'image_type_unsupported', () => drawPattern().tiff().toBuffer()],
    [
      'AVIF',
      'image_type_unsupported',
      () => drawPattern().avif({ effort: 0 }).toBuffer(),
    ],
    ['a side of 199 px', 'image_sides_too_short', () => createImage(300, 199)],
    ['a side of 4097 px', 'image_sides_too_long', () => createImage(200, 4097)],
    ['601 frames', 'animation_too_long', () => createLongGif(200, 601)],
    [
      '251 million pixels',
      'animation_too_long',
      () => createLongGif(1000, 251),
    ],
  ])('%s is refused with %s', async (_name, code, createInput) => {
    await expect(
      convertImage(await createInput(), UPLOAD_POLICY),
    ).rejects.toMatchObject({ code });
  });

  test.each([
    ['JPEG', () => createImage()],
    ['PNG', () => drawPattern().png().toBuffer()],
    ['WebP', () => drawPattern().webp().toBuffer()],
    ['animated GIF', () => createAnimation('gif')],
    ['animated WebP', () => createAnimation('webp')],
  ])('a truncated %s is corrupt', async (_name, createInput) => {
    const input = await createInput();
    await expect(
      convertImage(input.subarray(0, input.length * 0.8), UPLOAD_POLICY),
    ).rejects.toMatchObject({
      code: 'image_corrupt',
    });
  });

  test('an animation with EXIF rotation is refused', async () => {
    const input = await sharp(await createAnimation('webp'), { animated: true })
      .withMetadata({ orientation: 6 })
      .toBuffer();
    await expect(convertImage(input, UPLOAD_POLICY)).rejects.toThrow(
      'EXIF rotation',
    );
  });

  test('HEIC is refused by name', async () => {
    // sharp has no HEVC encoder, so this relabels an AVIF container.
    const avif = await drawPattern().avif({ effort: 0 }).toBuffer();
    const heic = Buffer.from(
      avif.toString('latin1').replaceAll('avif', 'heic'),
      'latin1',
    );
    await expect(convertImage(heic, UPLOAD_POLICY)).rejects.toMatchObject({
      code: 'image_heic',
      message: expect.stringContaining('HEIC'),
    });
  });
});

describe('ingested images', () => {
  test('AVIF is accepted', async () => {
    const input = await drawPattern().avif({ effort: 0 }).toBuffer();
    expect(await convertImage(input, INGEST_POLICY)).toMatchObject({
      format: 'webp',
    });
  });

  test('a height of 16,000 px is accepted', async () => {
    const input = await createImage(200, 16_000);
    expect(await convertImage(input, INGEST_POLICY)).toMatchObject({
      height: 16_000,
    });
  });
});
