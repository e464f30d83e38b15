import sharp, { type Metadata } from 'sharp';
import { type GridSize, scaleToGreyGrid } from './greyGrid';

/** For the shorter side. At 256 px, a changed word of small text goes unnoticed. */
const MAX_GRID_SIDE = 720;
/** At its full size, a downscaled copy is too blurred to match its original. */
const MAX_GRID_SCALE = 0.66;
/** Without it, the darkness of a thin line depends on where it falls in the grid. */
const BLUR_OPTIONS = { sigma: 0.6, minAmplitude: 0.05 };
const GREY_TOLERANCE = 56;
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
  let minimum = 255;
  let maximum = 0;
  for (let centre = index - width; centre <= index + width; centre += width) {
    for (let neighbour = centre - 1; neighbour <= centre + 1; neighbour++) {
      minimum = Math.min(minimum, pixels[neighbour] ?? minimum);
      maximum = Math.max(maximum, pixels[neighbour] ?? maximum);
    }
  }
  return value >= minimum - GREY_TOLERANCE && value <= maximum + GREY_TOLERANCE;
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

function readFrame(
  data: Buffer,
  { pages = 1 }: Metadata,
  position: number,
  grid: GridSize,
): Promise<Buffer> {
  const frameIndex = Math.round(position * (pages - 1));
  return scaleToGreyGrid(data, grid, frameIndex).blur(BLUR_OPTIONS).toBuffer();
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
      readFrame(first, firstMetadata, position, grid),
      readFrame(second, secondMetadata, position, grid),
    ]);
    if (!isSameGrid(firstPixels, secondPixels, grid.width)) {
      return false;
    }
  }
  return true;
}
