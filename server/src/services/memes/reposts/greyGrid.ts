import sharp, { type Sharp } from 'sharp';

/** The share of the height, at the top and again at the bottom, where watermarks go. */
const WATERMARK_MARGIN = 0.05;
/** The margins stop growing at this ratio of height to width, or they could hold a whole caption. */
const MAX_MARGIN_ASPECT_RATIO = 1.5;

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
  const marginBasis = Math.min(height, width * MAX_MARGIN_ASPECT_RATIO);
  const marginHeight = Math.ceil(
    (marginBasis * WATERMARK_MARGIN) / (1 - 2 * WATERMARK_MARGIN),
  );
  return sharp(data, { page: frameIndex })
    .flatten({ background: 'white' })
    .resize(width, height + 2 * marginHeight, { fit: 'fill' })
    .extract({ left: 0, top: marginHeight, width, height })
    .greyscale()
    .raw();
}
