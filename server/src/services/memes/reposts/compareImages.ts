import sharp, { type Metadata } from 'sharp';
import { type GridSize, readGreyPixels } from './greyPixels';

/** For the shorter side. At half this size, a changed word of small text goes unnoticed. */
const MAX_GRID_SIDE = 540;
/** At its full size, a downscaled copy is too blurred to match its original. */
const MAX_GRID_SCALE = 0.66;
const GREY_TOLERANCE = 48;
const MAX_OUTLIER_COUNT = 3;
/** Where animations are compared, as shares of their length. A caption may appear late. */
const FRAME_POSITIONS = [0, 0.25, 0.5, 0.75, 1];

/** Tests whether `value` is within GREY_TOLERANCE of the range of the 3×3 pixels around `index`. */
function isWithinLocalRange(
  value: number,
  pixels: Buffer,
  index: number,
  width: number,
): boolean {
  const neighbours = [index - width, index, index + width].flatMap(centre => [
    ...pixels.subarray(Math.max(0, centre - 1), Math.max(0, centre + 2)),
  ]);
  return (
    value >= Math.min(...neighbours) - GREY_TOLERANCE &&
    value <= Math.max(...neighbours) + GREY_TOLERANCE
  );
}

/** The local range absorbs blur and sub-pixel shifts, but not a different letter. */
function isSameGrid(first: Buffer, second: Buffer, width: number): boolean {
  let outlierCount = 0;
  for (let index = 0; index < first.length; index++) {
    const firstValue = first[index]!;
    const secondValue = second[index]!;
    const isMatch =
      Math.abs(firstValue - secondValue) <= GREY_TOLERANCE ||
      (isWithinLocalRange(firstValue, second, index, width) &&
        isWithinLocalRange(secondValue, first, index, width));
    if (!isMatch && ++outlierCount > MAX_OUTLIER_COUNT) {
      return false;
    }
  }
  return true;
}

function getGridSize(first: GridSize, second: GridSize): GridSize {
  const { width, height } = first.width < second.width ? first : second;
  const scale = Math.min(
    MAX_GRID_SCALE,
    MAX_GRID_SIDE / Math.min(width, height),
  );
  return {
    width: Math.round(width * scale),
    height: Math.round(height * scale),
  };
}

function getFrameIndex({ pages = 1 }: Metadata, position: number): number {
  return Math.round(position * (pages - 1));
}

/** Tests whether two converted images show the same picture with the same text. */
export async function isSameImage(
  first: Buffer,
  second: Buffer,
): Promise<boolean> {
  if (first.equals(second)) {
    return true;
  }
  const firstMetadata = await sharp(first).metadata();
  const secondMetadata = await sharp(second).metadata();
  const isAnimated = [firstMetadata.format, secondMetadata.format].includes(
    'gif',
  );

  const grid = getGridSize(firstMetadata, secondMetadata);
  for (const position of isAnimated ? FRAME_POSITIONS : [0]) {
    const [firstPixels, secondPixels] = await Promise.all([
      readGreyPixels(first, grid, getFrameIndex(firstMetadata, position)),
      readGreyPixels(second, grid, getFrameIndex(secondMetadata, position)),
    ]);
    if (!isSameGrid(firstPixels, secondPixels, grid.width)) {
      return false;
    }
  }
  return true;
}
