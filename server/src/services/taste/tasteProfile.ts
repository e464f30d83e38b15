import { GroupAffinity } from './groupAffinity';
import { type Observation, type RatedMeme, VARIANCE } from './model';
import { fitUserTerms, sumUserTerms, type UserTerms } from './userTerms';

/** What a user's recent swipes reveal. It is fitted for each request and never stored. */
export interface TasteProfile {
  /** Oldest first. */
  observations: readonly Observation[];
  terms: UserTerms;
  communities: GroupAffinity;
  creators: GroupAffinity;
}

/** Fits the user's terms, then communities to what those leave unexplained, then creators to the rest. */
export function fitTasteProfile(
  observations: readonly Observation[],
  meanLaughRate: number,
): TasteProfile {
  const terms = fitUserTerms(observations, meanLaughRate);
  const swipes = observations.map(({ meme, isLaugh }) => ({
    meme,
    isLaugh,
    residual:
      Number(isLaugh) -
      meanLaughRate -
      meme.quality -
      sumUserTerms(terms, meme),
  }));

  const communities = new GroupAffinity(VARIANCE.communityAffinity);
  for (const { meme, isLaugh, residual } of swipes) {
    communities.addSwipe(meme.communityHash, isLaugh, residual);
  }
  const creators = new GroupAffinity(VARIANCE.creatorAffinity);
  for (const { meme, isLaugh, residual } of swipes) {
    const communityAffinity = communities.getMean(meme.communityHash);
    creators.addSwipe(meme.creatorHash, isLaugh, residual - communityAffinity);
  }
  return { observations, terms, communities, creators };
}

/** Returns the probability that the user laughs at `meme`, minus the mean laugh rate. */
export function scoreMeme(profile: TasteProfile, meme: RatedMeme): number {
  return (
    meme.quality +
    sumUserTerms(profile.terms, meme) +
    profile.communities.getMean(meme.communityHash) +
    profile.creators.getMean(meme.creatorHash)
  );
}
