import type { CardReason } from '@kikir/common';
import type { GroupAffinity } from '../taste/groupAffinity';
import { computeDotProduct, type RatedMeme } from '../taste/model';
import type { TasteProfile } from '../taste/tasteProfile';

/** A term that adds less than this to P(laugh) is not worth stating. */
const MIN_CONTRIBUTION = 0.02;

// Mehs elsewhere can make a term positive too, so each term below counts only
// with the evidence that the app's sentence for it claims.

function getStyleContribution(
  { terms, observations }: TasteProfile,
  { style }: RatedMeme,
): number {
  const resemblesLaugh =
    style !== null &&
    observations.some(
      ({ meme, isLaugh }) =>
        isLaugh && meme.style && computeDotProduct(meme.style, style) > 0,
    );
  return resemblesLaugh ? computeDotProduct(terms, style) : 0;
}

function getGroupContribution(
  affinity: GroupAffinity,
  groupHash: number,
): number {
  return affinity.getLaughCount(groupHash) > 0
    ? affinity.getMean(groupHash)
    : 0;
}

function isPopular({ quality, upvoteCount, residualSum }: RatedMeme): boolean {
  return quality >= MIN_CONTRIBUTION && (upvoteCount > 0 || residualSum > 0);
}

/** Names the largest personal term of the meme's score, or else its quality. */
export function getCardReason(
  profile: TasteProfile,
  meme: RatedMeme,
): CardReason {
  const contributions: [CardReason, number][] = [
    ['similar', getStyleContribution(profile, meme)],
    ['creator', getGroupContribution(profile.creators, meme.creatorHash)],
    [
      'community',
      getGroupContribution(profile.communities, meme.communityHash),
    ],
  ];
  const [reason, contribution] = contributions.reduce((largest, entry) =>
    entry[1] > largest[1] ? entry : largest,
  );
  if (contribution >= MIN_CONTRIBUTION) {
    return reason;
  }
  return isPopular(meme) ? 'popular' : 'category';
}
