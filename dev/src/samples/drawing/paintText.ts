import { fileURLToPath } from 'node:url';
import { GlobalFonts, type SKRSContext2D } from '@napi-rs/canvas';
import type { Font, TextShape } from './shapes';

const FONT_DIRECTORY = new URL(
  '../../../../mobile/assets/fonts/',
  import.meta.url,
);

const FONTS: Record<Font, { family: string; lineHeight: number }> = {
  display: { family: 'BebasNeue-Regular', lineHeight: 1.04 },
  bold: { family: 'Inter-Bold', lineHeight: 1.2 },
  medium: { family: 'Inter-Medium', lineHeight: 1.26 },
};

/** About 12 px on a card that is 340 px wide. */
const MIN_FONT_SIZE = 26;
const CAP_HEIGHT_RATIO = 0.72;
const BUBBLE_PADDING = { x: 24, y: 16 };
const BUBBLE_RADIUS = 32;
const ALIGN_RATIOS = { left: 0, center: 0.5, right: 1 };

for (const { family } of Object.values(FONTS)) {
  GlobalFonts.registerFromPath(
    fileURLToPath(new URL(`${family}.ttf`, FONT_DIRECTORY)),
    family,
  );
}

interface MeasuredText {
  text: string;
  width: number;
}

function wrapWords(
  words: MeasuredText[],
  spaceWidth: number,
  maxWidth: number,
): MeasuredText[] {
  const lines: MeasuredText[] = [];
  for (const word of words) {
    const line = lines.at(-1);
    if (line && line.width + spaceWidth + word.width <= maxWidth) {
      line.text += ` ${word.text}`;
      line.width += spaceWidth + word.width;
    } else {
      lines.push({ ...word });
    }
  }
  return lines;
}

/** Wraps at the narrowest width that adds no line, which evens out the line lengths. */
function wrapBalanced(
  words: MeasuredText[],
  spaceWidth: number,
  maxWidth: number,
): MeasuredText[] {
  const greedyLines = wrapWords(words, spaceWidth, maxWidth);
  for (let width = maxWidth / 2; width < maxWidth; width += 8) {
    const lines = wrapWords(words, spaceWidth, width);
    if (lines.length === greedyLines.length) {
      return lines;
    }
  }
  return greedyLines;
}

/** Sets `context.font` to the largest size at which `shape` fits its box. */
function fitText(
  context: SKRSContext2D,
  shape: TextShape,
): { lines: MeasuredText[]; size: number } {
  const [, , width, height] = shape.box;
  const { family, lineHeight } = FONTS[shape.font];
  for (let size = shape.maxSize; size >= MIN_FONT_SIZE; size -= 2) {
    context.font = `${size}px "${family}"`;
    const words = shape.content
      .split(' ')
      .map(text => ({ text, width: context.measureText(text).width }));
    const lines = wrapBalanced(words, context.measureText(' ').width, width);
    if (
      lines.length * size * lineHeight <= height &&
      lines.every(line => line.width <= width)
    ) {
      return { lines, size };
    }
  }
  throw new Error(
    `"${shape.content}" overflows its ${width}×${height} box at ${MIN_FONT_SIZE} px.`,
  );
}

export function paintText(context: SKRSContext2D, shape: TextShape): void {
  const [x, y, width, height] = shape.box;
  const { lines, size } = fitText(context, shape);
  const lineHeight = size * FONTS[shape.font].lineHeight;
  const top = y + (height - lines.length * lineHeight) / 2;
  const getLeft = (textWidth: number): number =>
    x + (width - textWidth) * ALIGN_RATIOS[shape.align];
  const blockWidth = Math.max(...lines.map(line => line.width));

  if (shape.bubbleColor) {
    context.fillStyle = shape.bubbleColor;
    context.beginPath();
    context.roundRect(
      getLeft(blockWidth) - BUBBLE_PADDING.x,
      top - BUBBLE_PADDING.y,
      blockWidth + 2 * BUBBLE_PADDING.x,
      lines.length * lineHeight + 2 * BUBBLE_PADDING.y,
      BUBBLE_RADIUS,
    );
    context.fill();
  }

  context.fillStyle = shape.color;
  const firstBaseline = top + (lineHeight + size * CAP_HEIGHT_RATIO) / 2;
  lines.forEach((line, index) => {
    context.fillText(
      line.text,
      getLeft(shape.bubbleColor ? blockWidth : line.width),
      firstBaseline + index * lineHeight,
    );
  });
}
