import {
  createCircle,
  createEmoji,
  createRectangle,
  createSector,
  createText,
  SCENE_WIDTH,
  WHITE,
  type Shape,
} from '../drawing/shapes';
import type { Layout } from './layout';

const RAY_COUNT = 14;

function createRays(centerY: number): Shape[] {
  return Array.from({ length: RAY_COUNT }, (_, index) =>
    createSector(
      [360, centerY, 900],
      index / RAY_COUNT,
      (index + 0.5) / RAY_COUNT,
      '#ffffff12',
    ),
  );
}

export function createPoster(
  topText: string,
  emoji: string,
  bottomText: string,
): Layout {
  const style = { font: 'display', maxSize: 88, color: WHITE } as const;
  return (palette, language) => ({
    description: { en: 'A poster', tr: 'Bir afiş' },
    height: 840,
    background: palette.primary,
    shapes: [
      ...createRays(420),
      createCircle(360, 420, 176, palette.light),
      createText(
        topText.toLocaleUpperCase(language),
        [36, 30, 648, 190],
        style,
      ),
      createEmoji(emoji, [235, 295, 250, 250]),
      createText(
        bottomText.toLocaleUpperCase(language),
        [36, 620, 648, 190],
        style,
      ),
    ],
  });
}

export function createReaction(caption: string, emoji: string): Layout {
  return palette => ({
    description: {
      en: 'A caption above a picture',
      tr: 'Üstünde yazı olan bir resim',
    },
    height: 740,
    background: WHITE,
    shapes: [
      createText(caption, [40, 24, 640, 240], { align: 'left', maxSize: 48 }),
      createRectangle([24, 286, 672, 430], palette.light, 28),
      createCircle(360, 501, 190, palette.lightest),
      createEmoji(emoji, [90, 361, 540, 280]),
    ],
  });
}

export function createAchievement(
  emoji: string,
  name: string,
  requirement: string,
): Layout {
  const heading = { en: 'ACHIEVEMENT UNLOCKED', tr: 'BAŞARIM AÇILDI' };
  return (palette, language) => ({
    description: { en: 'A game badge', tr: 'Bir oyun rozeti' },
    height: 780,
    background: palette.dark,
    shapes: [
      ...createRays(270),
      createText(heading[language], [40, 36, 640, 60], {
        maxSize: 34,
        color: palette.accent,
      }),
      createCircle(360, 270, 150, palette.accent),
      createCircle(360, 270, 134, palette.lightest),
      createEmoji(emoji, [272, 182, 176, 176]),
      createText(name.toLocaleUpperCase(language), [40, 450, 640, 110], {
        font: 'display',
        maxSize: 100,
        color: WHITE,
      }),
      createText(requirement, [50, 566, 620, 170], {
        font: 'medium',
        maxSize: 42,
        color: WHITE,
      }),
    ],
  });
}

export function createSign(
  heading: string,
  notice: string,
  emoji: string,
): Layout {
  return (palette, language) => ({
    description: { en: 'A signpost', tr: 'Bir tabela' },
    height: 800,
    background: '#cfeaff',
    shapes: [
      createRectangle([0, 700, SCENE_WIDTH, 100], '#9bd38a'),
      createRectangle([200, 480, 36, 270], '#8a6a4f', 8),
      createRectangle([40, 40, 640, 460], palette.primary, 32),
      createRectangle([54, 180, 612, 306], WHITE, 20),
      createText(heading.toLocaleUpperCase(language), [70, 56, 580, 110], {
        font: 'display',
        maxSize: 96,
        color: WHITE,
      }),
      createText(notice, [84, 200, 552, 266], { maxSize: 48 }),
      createEmoji(emoji, [290, 550, 390, 210]),
    ],
  });
}
