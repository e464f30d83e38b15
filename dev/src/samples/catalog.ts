import { createHash } from 'node:crypto';
import type { Category, Language } from '@kikir/common';
import { getAltText } from './altText';
import type { Scene } from './drawing/shapes';
import { COMMUNITIES } from './jokes';
import { PALETTES } from './layouts/palettes';

export interface SampleMeme {
  id: number;
  title: string;
  altText: string;
  category: Category;
  language: Language;
  creatorName: string;
  communityName: string;
  upvoteCount: number;
  /** A hash of the image's content, with its extension. */
  fileName: string;
}

const MIN_UPVOTE_COUNT = 120;
const UPVOTE_COUNT_RANGE = 900;

function getDigest(text: string): Buffer {
  return createHash('sha256').update(text).digest();
}

function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  return items[index % items.length] as Item;
}

const POSTS = COMMUNITIES.flatMap(community =>
  Object.entries(community.layoutsByTitle).map(([title, layout]) => ({
    community,
    title,
    layout,
  })),
);

export const CATALOG: readonly { meme: SampleMeme; scene: Scene }[] = POSTS.map(
  ({ community, title, layout }, index) => {
    const { category, language } = community;
    // Seeded by the title, so that adding a joke changes no other image.
    const seed = getDigest(title).readUInt16BE();
    const scene = layout(getCyclicItem(PALETTES, seed), language);
    const contentHash = getDigest(JSON.stringify(scene)).toString('hex', 0, 8);
    const meme = {
      id: index + 1,
      title,
      altText: getAltText(scene, language),
      category,
      language,
      creatorName: getCyclicItem(community.creatorNames, index),
      communityName: community.name,
      upvoteCount: MIN_UPVOTE_COUNT + (seed % UPVOTE_COUNT_RANGE),
      fileName: `${contentHash}.${scene.frames ? 'gif' : 'jpg'}`,
    };
    return { meme, scene };
  },
);
