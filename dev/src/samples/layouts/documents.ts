import {
  BLACK,
  createEmoji,
  createRectangle,
  createText,
  GREY,
  SCENE_WIDTH,
} from '../drawing/shapes';
import type { Layout } from './layout';

export function createHeadline(
  newspaper: string,
  headline: string,
  emoji: string,
  summary: string,
): Layout {
  return (palette, language) => ({
    description: { en: 'A newspaper front page', tr: 'Bir gazete manşeti' },
    height: 800,
    background: '#f5f0e4',
    shapes: [
      createText(newspaper, [40, 26, 640, 70], { color: palette.primary }),
      createRectangle([40, 106, 640, 7], BLACK),
      createRectangle([40, 119, 640, 2], BLACK),
      createText(headline.toLocaleUpperCase(language), [40, 140, 640, 310], {
        font: 'display',
        maxSize: 98,
      }),
      createRectangle([40, 470, 290, 290], palette.light),
      createEmoji(emoji, [75, 505, 220, 220]),
      createText(summary, [356, 470, 330, 290], {
        font: 'medium',
        align: 'left',
        maxSize: 38,
      }),
    ],
  });
}

export function createDefinition(
  term: string,
  wordClass: string,
  meaning: string,
  emoji: string,
): Layout {
  return palette => ({
    description: { en: 'A dictionary entry', tr: 'Bir sözlük maddesi' },
    height: 620,
    background: palette.lightest,
    shapes: [
      createRectangle([0, 0, 20, 620], palette.primary),
      createText(term, [64, 50, 440, 150], { align: 'left', maxSize: 72 }),
      createText(wordClass, [64, 200, 440, 50], {
        font: 'medium',
        align: 'left',
        maxSize: 34,
        color: GREY,
      }),
      createRectangle([64, 276, 608, 4], palette.primary),
      createText(meaning, [64, 304, 608, 270], {
        font: 'medium',
        align: 'left',
        maxSize: 46,
      }),
      createEmoji(emoji, [516, 70, 160, 160]),
    ],
  });
}

/** A notepad on which every item but the last is ticked. */
export function createChecklist(heading: string, ...items: string[]): Layout {
  const rowHeight = 124;
  const height = 210 + items.length * rowHeight;
  return palette => ({
    description: { en: 'A checklist', tr: 'Bir yapılacaklar listesi' },
    height,
    background: '#fffbe8',
    shapes: [
      createRectangle([0, 0, SCENE_WIDTH, 28], palette.primary),
      createRectangle([124, 28, 3, height], '#f3b0a8'),
      createText(heading, [150, 40, 540, 124], {
        align: 'left',
        maxSize: 50,
        color: palette.primary,
      }),
      ...items.flatMap((item, index) => {
        const y = 176 + index * rowHeight;
        return [
          createRectangle([0, y, SCENE_WIDTH, 2], '#c5d8ea'),
          createEmoji(index === items.length - 1 ? '⬜' : '✅', [
            34,
            y,
            60,
            rowHeight,
          ]),
          createText(item, [150, y + 8, 540, rowHeight - 16], {
            font: 'medium',
            align: 'left',
            maxSize: 40,
          }),
        ];
      }),
    ],
  });
}
