import {
  createEmoji,
  createRectangle,
  createText,
  WHITE,
} from '../drawing/shapes';
import type { LabelledEmoji, Layout } from './layout';

const PROGRESS_PERCENTAGES = [12, 38, 64, 87, 99];

/** An animated progress bar that reaches 99% and then ends in `outcome`. */
export function createProgressAnimation(
  [emoji, task]: LabelledEmoji,
  [outcomeEmoji, outcome]: LabelledEmoji,
): Layout {
  return palette => ({
    description: {
      en: 'An animated progress bar that resets at 99%',
      tr: '%99’da sıfırlanan hareketli bir yükleme çubuğu',
    },
    height: 600,
    background: palette.dark,
    shapes: [
      createText(task, [40, 30, 640, 130], { maxSize: 50, color: WHITE }),
      createRectangle([60, 370, 600, 56], '#ffffff24', 28),
    ],
    frames: [
      ...PROGRESS_PERCENTAGES.map(percentage => [
        createEmoji(emoji, [percentage * 5.4, 200, 150, 150]),
        createRectangle([60, 370, percentage * 6, 56], palette.accent, 28),
        createText(`${percentage}%`, [40, 446, 640, 130], {
          font: 'display',
          maxSize: 100,
          color: WHITE,
        }),
      ]),
      [
        createEmoji(outcomeEmoji, [280, 186, 160, 160]),
        createText(outcome, [40, 446, 640, 130], { color: palette.accent }),
      ],
    ],
  });
}
