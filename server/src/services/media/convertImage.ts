import pLimit from 'p-limit';
import sharp, { type WebpOptions } from 'sharp';
import { getErrorMessage } from '../../errors';
import type { ImageFile } from './imageFiles';
import {
  createCorruptImageError,
  type ImagePolicy,
  type ImageShape,
  inspectImage,
  InvalidImageError,
} from './inspectImage';

export interface ConvertedImage {
  data: Buffer;
  format: ImageFile['image_format'];
  width: number;
  height: number;
}

export const MAX_STORED_WIDTH = 1080;
/** Effort 2 takes little more than half the default's time, for files 5% larger. */
export const WEBP_OPTIONS: WebpOptions = { quality: 80, effort: 2 };
export const CONCURRENT_STILL_COUNT = 2;

/** A wide strip keeps this height, and so may exceed MAX_STORED_WIDTH. */
const MIN_READABLE_HEIGHT = 480;
/** Over all frames. It bounds the encoding time and file size of a GIF. */
const MAX_STORED_PIXELS = 60_000_000;
const ANIMATION_TIMEOUT_SECONDS = 60;

// Separate queues keep slow animations from delaying stills. Together they
// leave one of libuv's four threads free for file and DNS work.
const limitStills = pLimit(CONCURRENT_STILL_COUNT);
const limitAnimations = pLimit(1);

export function getStoredWidth({
  width,
  height,
  frameCount,
}: ImageShape): number {
  const displayScale = Math.max(
    MAX_STORED_WIDTH / width,
    MIN_READABLE_HEIGHT / height,
  );
  const pixelScale = Math.sqrt(
    MAX_STORED_PIXELS / (width * height * frameCount),
  );
  return Math.round(width * Math.min(1, displayScale, pixelScale));
}

async function encodeStill(
  input: Buffer,
  width: number,
): Promise<ConvertedImage> {
  const { data, info } = await sharp(input)
    .autoOrient()
    .resize({ width })
    .webp(WEBP_OPTIONS)
    .toBuffer({ resolveWithObject: true });
  return { data, format: 'webp', width: info.width, height: info.height };
}

async function encodeAnimation(
  input: Buffer,
  width: number,
): Promise<ConvertedImage> {
  const { data, info } = await sharp(input, { animated: true })
    .resize({ width })
    // A finite loop would end while its card is still behind the top card.
    .gif({ loop: 0, effort: 1, interFrameMaxError: 4 })
    .timeout({ seconds: ANIMATION_TIMEOUT_SECONDS })
    .toBuffer({ resolveWithObject: true });
  const height = info.pageHeight ?? info.height;
  return { data, format: 'gif', width: info.width, height };
}

/**
 * Validates an untrusted image and re-encodes it upright, in sRGB and without
 * metadata. Throws an InvalidImageError that names the cause of a refusal.
 */
export async function convertImage(
  input: Buffer,
  policy: ImagePolicy,
): Promise<ConvertedImage> {
  const shape = await inspectImage(input, policy);
  const width = getStoredWidth(shape);
  try {
    return shape.frameCount > 1
      ? await limitAnimations(encodeAnimation, input, width)
      : await limitStills(encodeStill, input, width);
  } catch (error) {
    if (getErrorMessage(error).includes('timeout')) {
      throw new InvalidImageError(
        'animation_too_long',
        `The animation did not convert within ${ANIMATION_TIMEOUT_SECONDS} s`,
      );
    }
    throw createCorruptImageError(error);
  }
}
