import {
  BLACK,
  createCircle,
  createEmoji,
  createPath,
  createRectangle,
  createSector,
  createText,
  WHITE,
  type Shape,
} from '../drawing/shapes';
import type { Layout } from './layout';

type DataPoint = readonly [label: string, percentage: number];

function createHeading(heading: string): Shape {
  return createText(heading, [40, 28, 640, 124], { maxSize: 50 });
}

export function createBarChart(heading: string, ...bars: DataPoint[]): Layout {
  const rowHeight = 146;
  const lengths = bars.map(([, percentage]) => percentage).join(', ');
  return palette => ({
    description: {
      en: `A chart with bars of length ${lengths}`,
      tr: `Çubukları ${lengths} uzunluğunda bir grafik`,
    },
    height: 204 + bars.length * rowHeight,
    background: palette.light,
    shapes: [
      createHeading(heading),
      ...bars.flatMap(([label, percentage], index) => {
        const y = 170 + index * rowHeight;
        return [
          createText(label, [40, y, 640, 56], {
            align: 'left',
            font: 'medium',
            maxSize: 38,
          }),
          createRectangle([40, y + 60, 640, 60], palette.lightest, 12),
          createRectangle(
            [40, y + 60, 6.4 * percentage, 60],
            palette.primary,
            12,
          ),
        ];
      }),
    ],
  });
}

export function createPieChart(
  heading: string,
  ...slices: DataPoint[]
): Layout {
  const rowHeight = 88;
  const getStartTurns = (index: number): number =>
    slices
      .slice(0, index)
      .reduce((sum, [, percentage]) => sum + percentage / 100, 0);
  return (palette, language) => ({
    description: { en: 'A pie chart', tr: 'Bir pasta grafiği' },
    height: 600 + slices.length * rowHeight,
    background: palette.lightest,
    shapes: [
      createHeading(heading),
      ...slices.flatMap(([label, percentage], index) => {
        const y = 570 + index * rowHeight;
        const color =
          [palette.primary, palette.dark][slices.length - 1 - index] ??
          palette.accent;
        const share = (percentage / 100).toLocaleString(language, {
          style: 'percent',
        });
        return [
          createSector(
            [360, 364, 184],
            getStartTurns(index),
            getStartTurns(index + 1),
            color,
          ),
          createRectangle([40, y + 14, 104, 56], color, 14),
          createText(share, [40, y + 14, 104, 56], {
            maxSize: 32,
            color: color === palette.accent ? BLACK : WHITE,
          }),
          createText(label, [164, y, 530, 84], { align: 'left', maxSize: 34 }),
        ];
      }),
    ],
  });
}

export function createVennDiagram(
  left: string,
  right: string,
  emoji: string,
  overlap: string,
): Layout {
  return palette => ({
    description: {
      en: 'A Venn diagram of two sets and their overlap',
      tr: 'İki küme ve kesişimleri',
    },
    height: 680,
    background: WHITE,
    shapes: [
      createCircle(228, 240, 208, palette.light),
      createCircle(492, 240, 208, palette.accent),
      createPath(
        'M360 79.3A208 208 0 0 1 360 400.7A208 208 0 0 1 360 79.3Z',
        palette.primary,
      ),
      createText(left, [44, 140, 230, 200], { maxSize: 38 }),
      createText(right, [446, 140, 230, 200], { maxSize: 38 }),
      createRectangle([356, 390, 8, 100], palette.primary),
      createCircle(360, 240, 62, WHITE),
      createEmoji(emoji, [318, 198, 84, 84]),
      createRectangle([40, 480, 640, 168], palette.primary, 28),
      createText(overlap, [64, 492, 592, 144], { color: WHITE }),
    ],
  });
}
