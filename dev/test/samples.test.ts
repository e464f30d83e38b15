import { stat } from 'node:fs/promises';
import { CATEGORIES, LIMITS } from '@kikir/common';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { getSampleImagePath, SAMPLE_MEMES } from '../src/samples';
import { getAltText } from '../src/samples/altText';
import { CATALOG } from '../src/samples/catalog';
import { renderScene } from '../src/samples/drawing/renderScene';
import { createPoster, createProgressAnimation } from '../src/samples/layouts';
import { PALETTES } from '../src/samples/layouts/palettes';

const [PALETTE] = PALETTES;

describe('the catalog', () => {
  test.each(CATEGORIES)('has at least 20 English memes in %s', category => {
    const memes = SAMPLE_MEMES.filter(
      meme => meme.category === category && meme.language === 'en',
    );
    expect(memes.length).toBeGreaterThanOrEqual(20);
  });

  test('has at least 20 Turkish memes', () => {
    const memes = SAMPLE_MEMES.filter(meme => meme.language === 'tr');
    expect(memes.length).toBeGreaterThanOrEqual(20);
  });

  test.each(['title', 'fileName'] as const)('repeats no %s', field => {
    const values = new Set(SAMPLE_MEMES.map(meme => meme[field]));
    expect(values.size).toBe(SAMPLE_MEMES.length);
  });

  test('includes a tall strip', () => {
    expect(
      Math.max(...CATALOG.map(({ scene }) => scene.height)),
    ).toBeGreaterThan(2000);
  });
});

describe('getAltText', () => {
  test('transcribes a scene in its language and reading order', () => {
    const scene = createPoster('Bir çay', '🫖', 'iki şeker')(PALETTE, 'tr');
    expect(getAltText(scene, 'tr')).toBe('Bir afiş: BİR ÇAY. 🫖 İKİ ŞEKER.');
  });
});

describe('renderScene', () => {
  test('encodes an animation as a GIF with every frame', async () => {
    const scene = createProgressAnimation(['🐌', 'Loading'], ['🙃', 'Failed'])(
      PALETTE,
      'en',
    );
    const metadata = await sharp(await renderScene(scene)).metadata();
    expect(metadata).toMatchObject({ format: 'gif', pages: 6 });
  });

  test('rejects text that overflows at the minimum font size', async () => {
    const scene = createPoster('word '.repeat(200), '🙃', 'end')(PALETTE, 'en');
    await expect(renderScene(scene)).rejects.toThrow('overflows');
  });
});

describe('getSampleImagePath', () => {
  test('draws every meme at a size that the server accepts', async () => {
    for (const meme of SAMPLE_MEMES) {
      const { width, height } = await sharp(
        await getSampleImagePath(meme),
      ).metadata();
      expect(Math.min(width, height), meme.title).toBeGreaterThanOrEqual(
        LIMITS.minImageSide,
      );
    }
  });

  test('reuses a cached image', async () => {
    const first = await stat(await getSampleImagePath(SAMPLE_MEMES[0]));
    const second = await stat(await getSampleImagePath(SAMPLE_MEMES[0]));
    expect(second.mtimeMs).toBe(first.mtimeMs);
  });

  test('rejects a meme that is not in the catalog', async () => {
    const meme = { ...SAMPLE_MEMES[0], fileName: 'unknown.jpg' };
    await expect(getSampleImagePath(meme)).rejects.toThrow('unknown.jpg');
  });
});
