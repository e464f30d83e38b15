import { scaleToGreyGrid } from './greyGrid';

export interface Fingerprint {
  /** 64 bits that change little when an image is re-encoded or resized. */
  perceptualHash: Buffer;
  /** 32×32 grey pixels: enough to tell most captions apart, too few to read one. */
  thumbnail: Buffer;
}

const THUMBNAIL_SIDE = 32;
const HASH_SIDE = 8;

/** The lowest frequencies of the discrete cosine transform. */
const DCT_BASIS = Array.from({ length: HASH_SIDE }, (_row, frequency) =>
  Array.from({ length: THUMBNAIL_SIDE }, (_cell, index) =>
    Math.cos(((index + 0.5) * frequency * Math.PI) / THUMBNAIL_SIDE),
  ),
);

function computeDct(getSample: (index: number) => number): number[] {
  return DCT_BASIS.map(basis =>
    basis.reduce((sum, weight, index) => sum + weight * getSample(index), 0),
  );
}

/** Sets one bit for each low-frequency coefficient that exceeds the median. */
function computePerceptualHash(thumbnail: Buffer): Buffer {
  const rowSpectra = Array.from({ length: THUMBNAIL_SIDE }, (_row, y) =>
    computeDct(x => thumbnail[y * THUMBNAIL_SIDE + x]!),
  );
  const coefficients = DCT_BASIS.map((_basis, frequency) =>
    computeDct(y => rowSpectra[y]![frequency]!),
  );
  const sortedCoefficients = coefficients.flat().sort((a, b) => a - b);
  const median = sortedCoefficients[sortedCoefficients.length / 2]!;
  return Buffer.from(
    coefficients.map(row =>
      row.reduce((byte, value) => (byte << 1) | Number(value > median), 0),
    ),
  );
}

export async function computeFingerprint(data: Buffer): Promise<Fingerprint> {
  const thumbnail = await scaleToGreyGrid(data, {
    width: THUMBNAIL_SIDE,
    height: THUMBNAIL_SIDE,
  }).toBuffer();
  return { perceptualHash: computePerceptualHash(thumbnail), thumbnail };
}

/** Returns the largest difference between corresponding pixels, from 0 to 255. */
export function getThumbnailDistance(first: Buffer, second: Buffer): number {
  let distance = 0;
  for (let index = 0; index < first.length; index++) {
    distance = Math.max(distance, Math.abs(first[index]! - second[index]!));
  }
  return distance;
}
