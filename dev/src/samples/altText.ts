import type { Language } from '@kikir/common';
import type { Shape } from './drawing/shapes';
import type { DescribedScene } from './layouts/layout';

const FINAL_PUNCTUATION = /[.,:!?…]”?$/;

function transcribeShape(shape: Shape): string[] {
  if (shape.kind === 'text') {
    return [
      FINAL_PUNCTUATION.test(shape.content)
        ? shape.content
        : `${shape.content}.`,
    ];
  }
  // Emoji stay as characters, which a screen reader names in its own language.
  return shape.kind === 'emoji' && !shape.isDecorative ? [shape.content] : [];
}

/** Names the format of `scene` and transcribes it; of an animation, the last frame. */
export function getAltText(scene: DescribedScene, language: Language): string {
  const shapes = [...scene.shapes, ...(scene.frames?.at(-1) ?? [])];
  return `${scene.description[language]}: ${shapes.flatMap(transcribeShape).join(' ')}`;
}
