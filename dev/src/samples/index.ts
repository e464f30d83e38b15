/**
 * The sample memes that the stand-in sources serve in development.
 *
 * Their art is Twemoji (https://github.com/jdecked/twemoji), copyright Twitter,
 * Inc. and other contributors, resized and combined with text under CC BY 4.0
 * (https://creativecommons.org/licenses/by/4.0/).
 */
import { CATALOG, type SampleMeme } from './catalog';

export type { SampleMeme };
export { getSampleImagePath } from './imageCache';

export const SAMPLE_MEMES: readonly SampleMeme[] = CATALOG.map(
  ({ meme }) => meme,
);
