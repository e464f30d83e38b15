import type { Category } from '@kikir/common';
import type { Catalog } from '../catalog/catalog';
import {
  STYLE_LENGTH,
  type TrainedMeme,
  type TrainedModel,
  UNTRAINED_MODEL,
  VARIANCE,
} from '../model';
import { PRIOR_SWIPE_COUNT } from '../qualityEstimator';
import { type Posterior, RidgeRegression } from '../ridgeRegression';
import { USER_INTERCEPT_INDEXES, USER_PRIOR_VARIANCES } from '../userTerms';

export interface TrainingSwipe {
  ordinal: number;
  isLaugh: boolean;
  /** What the swipe added to the meme's residual sum when it was stored. */
  residual: number;
}

interface MemeFit {
  category: Category;
  prior: number;
  swipeCount: number;
  storedResidualSum: number;
  /** Over the style vector, then quality minus prior. */
  posterior: Posterior;
  /** Collects the observations for the next posterior. */
  regression: RidgeRegression;
}

type SwipesByUser = readonly (readonly TrainingSwipe[])[];

const SWEEP_COUNT = 20;
/** Bounds the model's memory in each server. The least swiped memes gain least from training. */
const MAX_TRAINED_MEME_COUNT = 100_000;
/** The number of swipes that weigh as much as the untrained mean laugh rate. */
const MEAN_PRIOR_SWIPE_COUNT = 100;
const QUALITY_INDEX = STYLE_LENGTH;
const MEME_INTERCEPT_INDEXES = [QUALITY_INDEX];
const MEME_PRIOR_VARIANCES = [
  ...Array<number>(STYLE_LENGTH).fill(VARIANCE.style),
  VARIANCE.quality,
];

function estimateMeanLaughRate(swipesByUser: SwipesByUser): number {
  const swipes = swipesByUser.flat();
  const laughCount = swipes.filter(swipe => swipe.isLaugh).length;
  return (
    (laughCount + MEAN_PRIOR_SWIPE_COUNT * UNTRAINED_MODEL.meanLaughRate) /
    (swipes.length + MEAN_PRIOR_SWIPE_COUNT)
  );
}

function createMemeFit(
  catalog: Catalog,
  ordinal: number,
  random: () => number,
): MemeFit {
  const meme = catalog.getMeme(ordinal);
  const regression = new RidgeRegression(MEME_PRIOR_VARIANCES);
  const posterior = regression.computePosterior();
  // All-zero styles are a fixed point of the updates, so they start from noise.
  for (let index = 0; index < STYLE_LENGTH; index++) {
    posterior.mean[index] = (2 * random() - 1) * Math.sqrt(VARIANCE.style);
  }
  return {
    category: meme.category,
    prior: catalog.getPrior(meme),
    swipeCount: 0,
    storedResidualSum: 0,
    posterior,
    regression,
  };
}

/** Fits one user to the memes' posteriors, and adds the user's swipes to the memes' regressions. */
function addUserSwipes(
  swipes: readonly TrainingSwipe[],
  fits: ReadonlyMap<number, MemeFit>,
  meanLaughRate: number,
): void {
  const observations = swipes.map(({ ordinal, isLaugh }) => {
    const fit = fits.get(ordinal)!;
    const target = Number(isLaugh) - meanLaughRate - fit.prior;
    return { fit, userIndexes: USER_INTERCEPT_INDEXES[fit.category], target };
  });
  const regression = new RidgeRegression(USER_PRIOR_VARIANCES);
  for (const { fit, userIndexes, target } of observations) {
    regression.addUncertainObservation(
      fit.posterior,
      MEME_INTERCEPT_INDEXES,
      userIndexes,
      target,
    );
  }
  const user = regression.computePosterior();
  for (const { fit, userIndexes, target } of observations) {
    fit.regression.addUncertainObservation(
      user,
      userIndexes,
      MEME_INTERCEPT_INDEXES,
      target,
    );
  }
}

function toTrainedMeme(ordinal: number, fit: MemeFit): TrainedMeme {
  const { prior, swipeCount, storedResidualSum, posterior } = fit;
  const quality = prior + posterior.mean[QUALITY_INDEX]!;
  // The inverse of QualityEstimator.estimateQuality.
  const residualSum =
    quality * (PRIOR_SWIPE_COUNT + swipeCount) - PRIOR_SWIPE_COUNT * prior;
  return {
    ordinal,
    residualCorrection: residualSum - storedResidualSum,
    // An unused dimension decays below the range of PostgreSQL's real, which rounding turns into 0.
    style: Array.from(posterior.mean.subarray(0, STYLE_LENGTH), Math.fround),
  };
}

/** Fits the quality and style of every swiped live meme by variational alternating least squares. */
export function fitModel(
  allSwipesByUser: SwipesByUser,
  catalog: Catalog,
  random: () => number,
): TrainedModel {
  const swipesByUser = allSwipesByUser.map(swipes =>
    swipes.filter(({ ordinal }) => catalog.findMeme(ordinal)),
  );
  const meanLaughRate = estimateMeanLaughRate(swipesByUser);
  const fits = new Map<number, MemeFit>();
  for (const { ordinal, residual } of swipesByUser.flat()) {
    const fit = fits.get(ordinal) ?? createMemeFit(catalog, ordinal, random);
    fit.swipeCount += 1;
    fit.storedResidualSum += residual;
    fits.set(ordinal, fit);
  }

  for (let sweep = 0; sweep < SWEEP_COUNT; sweep++) {
    for (const swipes of swipesByUser) {
      addUserSwipes(swipes, fits, meanLaughRate);
    }
    for (const fit of fits.values()) {
      fit.posterior = fit.regression.computePosterior();
      fit.regression = new RidgeRegression(MEME_PRIOR_VARIANCES);
    }
  }
  const entries = [...fits]
    .sort(([, first], [, second]) => second.swipeCount - first.swipeCount)
    .slice(0, MAX_TRAINED_MEME_COUNT)
    .map(([ordinal, fit]) => [ordinal, toTrainedMeme(ordinal, fit)] as const);
  return { meanLaughRate, memes: new Map(entries) };
}
