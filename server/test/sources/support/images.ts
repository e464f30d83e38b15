import { randomBytes } from 'node:crypto';
import sharp from 'sharp';

const CELL_COUNT = 8;

/** Returns a pipeline for a blurred random pattern, unlike any other. */
export function drawPattern(width = 240, height = 240) {
  return sharp(randomBytes(CELL_COUNT ** 2 * 3), {
    raw: { width: CELL_COUNT, height: CELL_COUNT, channels: 3 },
  }).resize(width, height, { fit: 'fill' });
}

export function drawRectangle(
  width: number,
  height: number,
  background: string,
) {
  return sharp({ create: { width, height, background, channels: 4 } }).png();
}

export function createImage(width?: number, height?: number) {
  return drawPattern(width, height).jpeg().toBuffer();
}

export function joinFrames(frames: Buffer[]) {
  return sharp(frames, { join: { animated: true } });
}

export function reencodeImage(image: Buffer) {
  return sharp(image).resize(220).webp({ quality: 60 }).toBuffer();
}
