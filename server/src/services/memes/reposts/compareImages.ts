import sharp from 'sharp';
import { type GridSize, readGreyPixels } from './greyPixels';

const GRID_SIZE: GridSize = { width: 256, height: 230 };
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

/** Tests whether two converted images show the same picture with the same text. */
export async function isSameImage(
  first: Buffer,
  second: Buffer,
): Promise<boolean> {
  if (first.equals(second)) {
    return true;
  }
  const { pages: firstFrameCount = 1 } = await sharp(first).metadata();
  const { pages: secondFrameCount = 1 } = await sharp(second).metadata();
  const isAnimated = Math.max(firstFrameCount, secondFrameCount) > 1;
  for (const position of isAnimated ? FRAME_POSITIONS : [0]) {
    const [firstPixels, secondPixels] = await Promise.all([
      readGreyPixels(
        first,
        GRID_SIZE,
        Math.round(position * (firstFrameCount - 1)),
      ),
      readGreyPixels(
        second,
        GRID_SIZE,
        Math.round(position * (secondFrameCount - 1)),
      ),
    ]);
    if (!isSameGrid(firstPixels, secondPixels, GRID_SIZE.width)) {
      return false;
    }
  }
  return true;
}
