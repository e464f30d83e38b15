import {
  BLACK,
  createCircle,
  createEmoji,
  createRectangle,
  createText,
  GREY,
  SCENE_WIDTH,
  WHITE,
} from '../drawing/shapes';
import type { LabelledEmoji, Layout } from './layout';

/** `messages` alternate between the contact, who writes first, and the reader. */
export function createChat(
  [emoji, contactName]: LabelledEmoji,
  ...messages: string[]
): Layout {
  const rowHeight = 146;
  return palette => ({
    description: {
      en: 'A chat in which two sides take turns',
      tr: 'Karşılıklı bir yazışma',
    },
    height: 190 + messages.length * rowHeight,
    background: WHITE,
    shapes: [
      createRectangle([0, 0, SCENE_WIDTH, 140], palette.light),
      createCircle(84, 70, 52, WHITE),
      createEmoji(emoji, [48, 34, 72, 72]),
      createText(contactName, [156, 20, 530, 100], {
        align: 'left',
        maxSize: 42,
      }),
      ...messages.map((message, index) => {
        const isIncoming = index % 2 === 0;
        return createText(
          message,
          [isIncoming ? 54 : 126, 190 + index * rowHeight, 540, 98],
          {
            font: 'medium',
            maxSize: 38,
            align: isIncoming ? 'left' : 'right',
            color: isIncoming ? BLACK : WHITE,
            bubbleColor: isIncoming ? '#eceef1' : palette.primary,
          },
        );
      }),
    ],
  });
}

export function createDialog(
  [emoji, windowTitle]: LabelledEmoji,
  message: string,
  buttons: readonly [string, string],
): Layout {
  return palette => ({
    description: {
      en: 'A dialog box with two buttons',
      tr: 'İki düğmeli bir uyarı penceresi',
    },
    height: 600,
    background: palette.primary,
    shapes: [
      createRectangle([42, 64, 656, 496], '#00000045'),
      createRectangle([28, 48, 656, 496], '#f1f0ec'),
      createRectangle([34, 54, 644, 72], palette.dark),
      createText(windowTitle, [56, 54, 540, 72], {
        align: 'left',
        maxSize: 34,
        color: WHITE,
      }),
      createCircle(640, 90, 15, palette.accent),
      createEmoji(emoji, [58, 146, 136, 260]),
      createText(message, [222, 146, 440, 260], {
        font: 'medium',
        align: 'left',
        maxSize: 40,
      }),
      ...buttons.flatMap((label, index) => {
        const x = 56 + index * 310;
        return [
          createRectangle([x, 424, 290, 94], BLACK, 6),
          createRectangle(
            [x + 3, 427, 282, 84],
            index === 0 ? WHITE : palette.accent,
            4,
          ),
          createText(label, [x + 12, 429, 264, 80], { maxSize: 32 }),
        ];
      }),
    ],
  });
}

export function createReview(
  subject: string,
  starCount: number,
  review: string,
  [emoji, reviewer]: LabelledEmoji,
): Layout {
  return palette => ({
    description: { en: 'A review', tr: 'Bir değerlendirme' },
    height: 720,
    background: palette.accent,
    shapes: [
      createRectangle([32, 32, 656, 656], WHITE, 36),
      createText(subject, [72, 62, 576, 90], { align: 'left', maxSize: 56 }),
      createEmoji('⭐'.repeat(starCount), [70, 160, starCount * 62, 56]),
      createText(`${starCount}/5`, [88 + starCount * 62, 162, 120, 56], {
        align: 'left',
        maxSize: 38,
        color: GREY,
      }),
      createText(review, [72, 240, 576, 270], {
        font: 'medium',
        align: 'left',
      }),
      createCircle(138, 590, 66, palette.light),
      createEmoji(emoji, [92, 544, 92, 92]),
      createText(reviewer, [226, 540, 430, 100], {
        align: 'left',
        maxSize: 36,
        color: palette.primary,
      }),
    ],
  });
}
