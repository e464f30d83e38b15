import { CATEGORIES, type Category } from '@kikir/common';
import {
  computeDotProduct,
  type Observation,
  type RatedMeme,
  STYLE_LENGTH,
  VARIANCE,
} from './model';
import { RidgeRegression, sumEntries } from './ridgeRegression';

/** A user's taste vector, then their bias, then one affinity for each category. */
export type UserTerms = Float64Array;

export const USER_PRIOR_VARIANCES: readonly number[] = [
  ...Array<number>(STYLE_LENGTH).fill(VARIANCE.taste),
  VARIANCE.bias,
  ...CATEGORIES.map(() => VARIANCE.categoryAffinity),
];

const BIAS_INDEX = STYLE_LENGTH;
const ZERO_STYLE: readonly number[] = Array<number>(STYLE_LENGTH).fill(0);

/** The indexes in UserTerms of the bias and the affinity that apply to each category. */
export const USER_INTERCEPT_INDEXES = Object.fromEntries(
  CATEGORIES.map((category, index) => [
    category,
    [BIAS_INDEX, BIAS_INDEX + 1 + index],
  ]),
) as Record<Category, number[]>;

export function fitUserTerms(
  observations: readonly Observation[],
  meanLaughRate: number,
): UserTerms {
  const regression = new RidgeRegression(USER_PRIOR_VARIANCES);
  for (const { meme, isLaugh } of observations) {
    regression.addObservation(
      meme.style ?? ZERO_STYLE,
      USER_INTERCEPT_INDEXES[meme.category],
      Number(isLaugh) - meanLaughRate - meme.quality,
    );
  }
  return regression.computeMean();
}

/** Returns bias + affinity + taste · style. */
export function sumUserTerms(
  terms: UserTerms,
  { category, style }: Pick<RatedMeme, 'category' | 'style'>,
): number {
  return (
    sumEntries(terms, USER_INTERCEPT_INDEXES[category]) +
    (style ? computeDotProduct(terms, style) : 0)
  );
}
