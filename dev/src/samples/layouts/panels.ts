import {
  BLACK,
  createEmoji,
  createRectangle,
  createText,
  SCENE_WIDTH,
  WHITE,
} from '../drawing/shapes';
import type { LabelledEmoji, Layout } from './layout';

type Column = readonly [heading: string, emoji: string, text: string];

const ALIGNMENTS = [
  'LAWFUL GOOD',
  'CHAOTIC GOOD',
  'LAWFUL EVIL',
  'CHAOTIC EVIL',
];

export function createPreference(
  rejected: string,
  preferred: string,
  [rejectedEmoji, preferredEmoji] = ['😒', '🤩'],
): Layout {
  return palette => ({
    description: {
      en: 'One option rejected, another adored',
      tr: 'Reddedilen ve beğenilen iki seçenek',
    },
    height: 720,
    background: WHITE,
    shapes: [
      createRectangle([0, 0, 280, 360], palette.light),
      createRectangle([0, 360, 280, 360], palette.accent),
      createRectangle([280, 359, 440, 2], '#dcdee2'),
      createEmoji(rejectedEmoji, [40, 0, 200, 360]),
      createText(rejected, [304, 24, 392, 312]),
      createEmoji(preferredEmoji, [40, 360, 200, 360]),
      createText(preferred, [304, 384, 392, 312]),
    ],
  });
}

export function createEscalation(...steps: LabelledEmoji[]): Layout {
  const rowHeight = 220;
  return palette => ({
    description: { en: 'Escalating panels', tr: 'Giderek tırmanan kareler' },
    height: steps.length * rowHeight,
    background: WHITE,
    shapes: steps.flatMap(([emoji, text], index) => {
      const y = index * rowHeight;
      const background =
        [palette.lightest, palette.light, palette.primary][index] ??
        palette.dark;
      const size = 116 + index * 20;
      return [
        createRectangle([0, y, SCENE_WIDTH, rowHeight], background),
        createText(text, [36, y + 16, 450, rowHeight - 32], {
          align: 'left',
          maxSize: 40,
          color: index < 2 ? BLACK : WHITE,
        }),
        createEmoji(emoji, [602 - size / 2, y, size, rowHeight]),
      ];
    }),
  });
}

export function createComparison(left: Column, right: Column): Layout {
  return (palette, language) => ({
    description: { en: 'Two panels side by side', tr: 'Yan yana iki kare' },
    height: 660,
    background: palette.lightest,
    shapes: [
      createRectangle([360, 0, 360, 660], palette.light),
      ...[left, right].flatMap(([heading, emoji, text], index) => {
        const x = index * 360;
        return [
          createRectangle(
            [x, 0, 360, 140],
            index === 0 ? palette.primary : palette.dark,
          ),
          createText(
            heading.toLocaleUpperCase(language),
            [x + 20, 12, 320, 118],
            { font: 'display', maxSize: 56, color: WHITE },
          ),
          createEmoji(emoji, [x + 30, 180, 300, 200]),
          createText(text, [x + 22, 404, 316, 230], { maxSize: 36 }),
        ];
      }),
    ],
  });
}

export function createStarterPack(
  heading: string,
  ...items: LabelledEmoji[]
): Layout {
  const subheading = { en: 'STARTER PACK', tr: 'BAŞLANGIÇ PAKETİ' };
  return (palette, language) => ({
    description: { en: 'A collage', tr: 'Bir kolaj' },
    height: 860,
    background: palette.light,
    shapes: [
      createText(heading, [30, 24, 660, 70], { maxSize: 50 }),
      createText(subheading[language], [30, 94, 660, 66], {
        font: 'display',
        maxSize: 60,
        color: palette.dark,
      }),
      ...items.flatMap(([emoji, label], index) => {
        const x = 24 + (index % 2) * 344;
        const y = 176 + Math.floor(index / 2) * 338;
        return [
          createRectangle([x, y, 328, 322], WHITE, 28),
          createEmoji(emoji, [x + 20, y + 26, 288, 136]),
          createText(label, [x + 16, y + 176, 296, 132], { maxSize: 34 }),
        ];
      }),
    ],
  });
}

/** `cells` follow the order of `ALIGNMENTS`. */
export function createAlignmentGrid(
  heading: string,
  ...cells: LabelledEmoji[]
): Layout {
  return palette => ({
    description: { en: 'An alignment chart', tr: 'Bir karakter tablosu' },
    height: 880,
    background: BLACK,
    shapes: [
      createText(heading, [30, 14, 660, 110], { maxSize: 48, color: WHITE }),
      ...cells.flatMap(([emoji, label], index) => {
        const x = 12 + (index % 2) * 354;
        const y = 136 + Math.floor(index / 2) * 372;
        return [
          createRectangle(
            [x, y, 342, 360],
            index < 2 ? palette.lightest : palette.accent,
          ),
          createText(ALIGNMENTS[index] ?? '', [x, y + 14, 342, 56], {
            font: 'display',
            maxSize: 48,
            color: palette.dark,
          }),
          createEmoji(emoji, [x, y + 80, 342, 124]),
          createText(label, [x + 16, y + 216, 310, 130], { maxSize: 34 }),
        ];
      }),
    ],
  });
}
