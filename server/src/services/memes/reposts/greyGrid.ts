import sharp, { type Sharp } from 'sharp';

/** The share of the height, at the top and again at the bottom, where watermarks go. */
const WATERMARK_MARGIN = 0.05;

export interface GridSize {
  width: number;
  height: number;
}

/** Scales one frame, without its watermark margins, to a grid of one byte per pixel. */
export function scaleToGreyGrid(
  data: Buffer,
  { width, height }: GridSize,
  frameIndex = 0,
): Sharp {
  const marginHeight = Math.ceil(
    (height * WATERMARK_MARGIN) / (1 - 2 * WATERMARK_MARGIN),
  );
  return sharp(data, { page: frameIndex })
    .flatten({ background: 'white' })
    .resize(width, height + 2 * marginHeight, { fit: 'fill' })
    .extract({ left: 0, top: marginHeight, width, height })
    .greyscale()
    .raw();
}
