import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { loadImage, type Image, type SKRSContext2D } from '@napi-rs/canvas';
import type { EmojiShape } from './shapes';

const ZERO_WIDTH_JOINER = '\u200d';
const VARIATION_SELECTOR = '\ufe0f';
const GAP_RATIO = 0.12;

const require = createRequire(import.meta.url);
const segmenter = new Intl.Segmenter();

async function loadEmoji(emoji: string, size: number): Promise<Image> {
  // Twemoji's file names keep the variation selector only in joined sequences.
  const sequence = emoji.includes(ZERO_WIDTH_JOINER)
    ? emoji
    : emoji.replaceAll(VARIATION_SELECTOR, '');
  const name = [...sequence]
    .map(character => character.codePointAt(0)?.toString(16))
    .join('-');
  const svg = await readFile(
    require.resolve(`@twemoji/svg/${name}.svg`),
    'utf8',
  );
  // An SVG is rasterised on load, at the size that it declares.
  return loadImage(
    Buffer.from(svg.replace('<svg', `<svg width="${size}" height="${size}"`)),
  );
}

export async function paintEmoji(
  context: SKRSContext2D,
  shape: EmojiShape,
): Promise<void> {
  const [x, y, width, height] = shape.box;
  const graphemes = [...segmenter.segment(shape.content)];
  const aspectRatio = graphemes.length * (1 + GAP_RATIO) - GAP_RATIO;
  const size = Math.floor(Math.min(height, width / aspectRatio));
  const left = x + (width - size * aspectRatio) / 2;
  for (const [index, { segment }] of graphemes.entries()) {
    context.drawImage(
      await loadEmoji(segment, size),
      Math.round(left + index * size * (1 + GAP_RATIO)),
      Math.round(y + (height - size) / 2),
    );
  }
}
