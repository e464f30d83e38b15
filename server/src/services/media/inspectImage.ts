import { LIMITS } from '@kikir/common';
import sharp, { type Metadata } from 'sharp';
import { ApiError, getErrorMessage } from '../../errors';
import { isTruncated } from './truncation';

export interface ImagePolicy {
  formats: readonly string[];
  maxHeight: number;
}

/** The sides of one frame as displayed, after EXIF rotation. */
export interface ImageShape {
  width: number;
  height: number;
  frameCount: number;
}

/** The image itself is unacceptable, so a retry would fail too. */
export class InvalidImageError extends ApiError {}

export const UPLOAD_POLICY: ImagePolicy = {
  formats: ['jpeg', 'png', 'gif', 'webp'],
  maxHeight: LIMITS.maxImageSide,
};

export const INGEST_POLICY: ImagePolicy = {
  formats: [...UPLOAD_POLICY.formats, 'avif'],
  maxHeight: 16_000,
};

// Untrusted bytes must not reach the SVG, TIFF or any other unneeded parser.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: [
    'VipsForeignLoadJpeg',
    'VipsForeignLoadPng',
    'VipsForeignLoadNsgif',
    'VipsForeignLoadWebp',
    'VipsForeignLoadHeif',
  ],
});
// No image is processed the same way twice, so the cache would only hold memory.
sharp.cache(false);

export function createCorruptImageError(cause: unknown): InvalidImageError {
  const [firstLine] = getErrorMessage(cause).split('\n');
  return new InvalidImageError(
    'image_corrupt',
    `The image does not decode completely: ${firstLine}`,
  );
}

function createUnsupportedTypeError(policy: ImagePolicy): InvalidImageError {
  return new InvalidImageError(
    'image_type_unsupported',
    `The image type must be one of ${policy.formats.join(', ').toUpperCase()}`,
  );
}

async function readMetadata(
  data: Buffer,
  policy: ImagePolicy,
): Promise<Metadata> {
  try {
    // Only the header is read; validateShape applies the pixel limits.
    return await sharp(data, { limitInputPixels: false }).metadata();
  } catch (error) {
    throw getErrorMessage(error).includes('unsupported image format')
      ? createUnsupportedTypeError(policy)
      : createCorruptImageError(error);
  }
}

function validateFormat(
  { format, compression }: Metadata,
  policy: ImagePolicy,
): void {
  if (compression === 'hevc') {
    throw new InvalidImageError(
      'image_heic',
      'HEIC images are not supported; export the image as JPEG or PNG',
    );
  }
  if (!policy.formats.includes(compression === 'av1' ? 'avif' : format)) {
    throw createUnsupportedTypeError(policy);
  }
}

function validateShape(
  { width, height, frameCount }: ImageShape,
  { maxHeight }: ImagePolicy,
): void {
  const { minImageSide, maxImageSide, maxAnimationFrames, maxAnimationPixels } =
    LIMITS;
  if (Math.min(width, height) < minImageSide) {
    throw new InvalidImageError(
      'image_sides_too_short',
      `The image is ${width}×${height} px; each side must be at least ${minImageSide} px`,
    );
  }
  if (width > maxImageSide || height > maxHeight) {
    throw new InvalidImageError(
      'image_sides_too_long',
      `The image is ${width}×${height} px; it must be at most ${maxImageSide}×${maxHeight} px`,
    );
  }
  const pixelCount = width * height * frameCount;
  if (frameCount > maxAnimationFrames || pixelCount > maxAnimationPixels) {
    throw new InvalidImageError(
      'animation_too_long',
      `The animation has ${frameCount} frames and ${pixelCount} pixels; the limits are ${maxAnimationFrames} and ${maxAnimationPixels}`,
    );
  }
}

/** Checks the header of an image against `policy`, without decoding its pixels. */
export async function inspectImage(
  data: Buffer,
  policy: ImagePolicy,
): Promise<ImageShape> {
  const metadata = await readMetadata(data, policy);
  validateFormat(metadata, policy);
  if (isTruncated(data, metadata.format)) {
    throw createCorruptImageError('the file is truncated');
  }
  // The pages of a HEIF container are separate images, not frames.
  const frameCount = metadata.format === 'heif' ? 1 : (metadata.pages ?? 1);
  // sharp cannot rotate an animation, which would be stored sideways.
  if (frameCount > 1 && (metadata.orientation ?? 1) > 1) {
    throw new InvalidImageError(
      'image_type_unsupported',
      'An animation with EXIF rotation is not supported; export it as GIF',
    );
  }
  const shape = { ...metadata.autoOrient, frameCount };
  validateShape(shape, policy);
  return shape;
}
