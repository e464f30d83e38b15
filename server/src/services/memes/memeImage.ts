import { type ConvertedImage, convertImage } from '../media/convertImage';
import type { ImagePolicy } from '../media/inspectImage';
import { computeFingerprint, type Fingerprint } from './reposts/fingerprint';

export interface MemeImage extends ConvertedImage {
  fingerprint: Fingerprint;
}

/** The one pipeline for uploaded and downloaded images. */
export async function prepareMemeImage(
  input: Buffer,
  policy: ImagePolicy,
): Promise<MemeImage> {
  const image = await convertImage(input, policy);
  return { ...image, fingerprint: await computeFingerprint(image.data) };
}
