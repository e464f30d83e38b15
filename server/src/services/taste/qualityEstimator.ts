import { type MemeFeatures, VARIANCE } from './model';

/** The number of swipes that weigh as much as a meme's prior. */
export const PRIOR_SWIPE_COUNT = VARIANCE.noise / VARIANCE.quality;

/** The number of well-known memes that weigh as much as a group's prior of 0. */
const PRIOR_MEME_COUNT = VARIANCE.quality / VARIANCE.groupQuality;
const QUALITY_PER_UPVOTE_DEVIATION = 0.025;
/** Keeps near-equal upvote counts from yielding large z-scores. */
const MIN_LOG_UPVOTE_VARIANCE = 0.25;

/** Sums over a group's memes, each weighted by seenCount ÷ (seenCount + PRIOR_SWIPE_COUNT). */
interface SwipeTotals {
  weight: number;
  meanResidual: number;
  logUpvotes: number;
}

function createSwipeTotals(): SwipeTotals {
  return { weight: 0, meanResidual: 0, logUpvotes: 0 };
}

/** Upvote counts are heavy-tailed, so their logarithms are compared. */
function getLogUpvotes({ upvoteCount }: MemeFeatures): number {
  return Math.log1p(Math.max(0, upvoteCount));
}

function addSwipeTotals(
  totals: SwipeTotals,
  meme: MemeFeatures,
  sign: 1 | -1,
): SwipeTotals {
  if (meme.seenCount === 0) {
    return totals;
  }
  const weight = (sign * meme.seenCount) / (meme.seenCount + PRIOR_SWIPE_COUNT);
  return {
    weight: totals.weight + weight,
    meanResidual:
      totals.meanResidual + (weight * meme.residualSum) / meme.seenCount,
    logUpvotes: totals.logUpvotes + weight * getLogUpvotes(meme),
  };
}

/** Estimates the quality of one community's memes, from running sums over them. */
export class QualityEstimator {
  private memeCount = 0;
  private logUpvoteSum = 0;
  private logUpvoteSquareSum = 0;
  private communityTotals = createSwipeTotals();
  private readonly totalsByCreator = new Map<number, SwipeTotals>();

  addMeme(meme: MemeFeatures): void {
    this.updateSums(meme, 1);
  }

  removeMeme(meme: MemeFeatures): void {
    this.updateSums(meme, -1);
  }

  /** Returns the quality expected of an added `meme` before its own swipes. */
  estimatePrior(meme: MemeFeatures): number {
    const creatorTotals = this.totalsByCreator.get(meme.creatorHash);
    const communityMean = this.estimateGroupMean(this.communityTotals, meme, 0);
    const groupMean = creatorTotals
      ? this.estimateGroupMean(creatorTotals, meme, communityMean)
      : communityMean;
    return groupMean + this.estimateUpvoteEffect(getLogUpvotes(meme), 1);
  }

  estimateQuality(meme: MemeFeatures, residualCorrection: number): number {
    return (
      (PRIOR_SWIPE_COUNT * this.estimatePrior(meme) +
        meme.residualSum +
        residualCorrection) /
      (PRIOR_SWIPE_COUNT + meme.seenCount)
    );
  }

  /** Returns the mean quality of a group's other memes beyond what their upvotes explain, shrunk toward `priorMean`. */
  private estimateGroupMean(
    totals: SwipeTotals,
    meme: MemeFeatures,
    priorMean: number,
  ): number {
    const { weight, meanResidual, logUpvotes } = addSwipeTotals(
      totals,
      meme,
      -1,
    );
    const excess = meanResidual - this.estimateUpvoteEffect(logUpvotes, weight);
    return (
      (PRIOR_MEME_COUNT * priorMean + excess) / (PRIOR_MEME_COUNT + weight)
    );
  }

  /** `logUpvotes` is a sum over memes whose weights total `weight`. */
  private estimateUpvoteEffect(logUpvotes: number, weight: number): number {
    const mean = this.logUpvoteSum / this.memeCount;
    const variance = this.logUpvoteSquareSum / this.memeCount - mean * mean;
    const zScore =
      (logUpvotes - weight * mean) /
      Math.sqrt(Math.max(variance, MIN_LOG_UPVOTE_VARIANCE));
    return QUALITY_PER_UPVOTE_DEVIATION * zScore;
  }

  private updateSums(meme: MemeFeatures, sign: 1 | -1): void {
    const logUpvotes = getLogUpvotes(meme);
    this.memeCount += sign;
    this.logUpvoteSum += sign * logUpvotes;
    this.logUpvoteSquareSum += sign * logUpvotes * logUpvotes;
    this.communityTotals = addSwipeTotals(this.communityTotals, meme, sign);
    if (meme.seenCount > 0) {
      const totals = this.totalsByCreator.get(meme.creatorHash);
      this.totalsByCreator.set(
        meme.creatorHash,
        addSwipeTotals(totals ?? createSwipeTotals(), meme, sign),
      );
    }
  }
}
