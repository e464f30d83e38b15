import type { Language } from '@kikir/common';
import type { Scene } from '../drawing/shapes';
import type { Palette } from './palettes';

export interface DescribedScene extends Scene {
  /** Opens the alt text, which continues with the scene's text and emoji. */
  description: Record<Language, string>;
}

/** A joke arranged in a meme format, ready to be given its colours. */
export type Layout = (palette: Palette, language: Language) => DescribedScene;

export type LabelledEmoji = readonly [emoji: string, label: string];
