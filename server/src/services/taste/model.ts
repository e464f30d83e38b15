// P(laugh) ≈ mean + quality[meme] + bias[user] + affinity[user, category] + taste[user] · style[meme]
// A laugh is 1 and a meh is 0. Every term has a Gaussian prior. See docs/deck.md.
import type { Category } from '@kikir/common';

/** The length of a style or taste vector. */
export const STYLE_LENGTH = 8;

export const VARIANCE = {
  noise: 0.15,
  // Terms of a meme
  quality: 0.011,
  style: 0.00225,
  /** Of the mean quality of a community or a creator. */
  groupQuality: 0.003,
  // Terms of a user
  bias: 0.045,
  taste: 1,
  categoryAffinity: 0.0034,
  communityAffinity: 0.015,
  creatorAffinity: 0.01,
} as const;

/** What the model knows about a meme. */
export interface MemeFeatures {
  ordinal: number;
  category: Category;
  /** 32-bit hashes of `community_key` and `creator_key`. */
  communityHash: number;
  creatorHash: number;
  isUpload: boolean;
  isTurkish: boolean;
  upvoteCount: number;
  seenCount: number;
  /** The sum, over its swipes, of the outcome minus the mean and the user's terms. */
  residualSum: number;
}

export interface RatedMeme extends MemeFeatures {
  quality: number;
  /** Null until a training run has included the meme. */
  style: readonly number[] | null;
}

export interface TrainedMeme {
  ordinal: number;
  /** Adding this to the meme's residual sum yields the fitted quality. */
  residualCorrection: number;
  style: readonly number[];
}

export interface TrainedModel {
  meanLaughRate: number;
  /** By ordinal. */
  memes: ReadonlyMap<number, TrainedMeme>;
}

export const UNTRAINED_MODEL: TrainedModel = {
  meanLaughRate: 1 / 3,
  memes: new Map(),
};

/** One swipe of a user. */
export interface Observation {
  meme: RatedMeme;
  isLaugh: boolean;
}

export function computeDotProduct(
  first: ArrayLike<number>,
  second: ArrayLike<number>,
): number {
  let sum = 0;
  for (let index = 0; index < STYLE_LENGTH; index++) {
    sum += first[index]! * second[index]!;
  }
  return sum;
}
