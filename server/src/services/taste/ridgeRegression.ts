import { computeInverse, factorizeCholesky, solveInPlace } from './cholesky';
import { STYLE_LENGTH, VARIANCE } from './model';

export interface Posterior {
  mean: Float64Array;
  /** Row-major. */
  covariance: Float64Array;
}

/**
 * Estimates the parameters of one user from memes, or of one meme from users.
 * The parameters are a vector (taste or style) followed by intercepts, and each
 * observation says: target ≈ vector · features + the sum of some intercepts.
 */
export class RidgeRegression {
  private readonly size: number;
  /** The lower triangle of XᵀX plus the ridge penalties. */
  private readonly gram: Float64Array;
  /** Xᵀy. */
  private readonly moments: Float64Array;

  constructor(priorVariances: readonly number[]) {
    this.size = priorVariances.length;
    this.gram = new Float64Array(this.size * this.size);
    this.moments = new Float64Array(this.size);
    priorVariances.forEach((variance, index) => {
      this.gram[index * this.size + index] = VARIANCE.noise / variance;
    });
  }

  addObservation(
    features: ArrayLike<number>,
    interceptIndexes: readonly number[],
    target: number,
  ): void {
    const { gram, moments, size } = this;
    for (let row = 0; row < STYLE_LENGTH; row++) {
      const feature = features[row]!;
      moments[row]! += feature * target;
      for (let column = 0; column <= row; column++) {
        gram[row * size + column]! += feature * features[column]!;
      }
    }
    for (const row of interceptIndexes) {
      moments[row]! += target;
      for (let column = 0; column < STYLE_LENGTH; column++) {
        gram[row * size + column]! += features[column]!;
      }
      for (const column of interceptIndexes) {
        gram[row * size + column]! += 1;
      }
    }
  }

  /**
   * Adds an observation whose features are the vector of `other`, and whose
   * `target` still includes the given intercepts of `other`. Taking expectations
   * over `other`, as variational Bayes does, keeps sparse data from being overfitted.
   */
  addUncertainObservation(
    other: Posterior,
    otherInterceptIndexes: readonly number[],
    interceptIndexes: readonly number[],
    target: number,
  ): void {
    const { gram, moments, size } = this;
    const { mean, covariance } = other;
    const otherIntercept = sumEntries(mean, otherInterceptIndexes);
    this.addObservation(mean, interceptIndexes, target - otherIntercept);
    for (let row = 0; row < STYLE_LENGTH; row++) {
      for (let column = 0; column <= row; column++) {
        gram[row * size + column]! += covariance[row * mean.length + column]!;
      }
      for (const column of otherInterceptIndexes) {
        moments[row]! -= covariance[row * mean.length + column]!;
      }
    }
  }

  computeMean(): Float64Array {
    return this.solveForMean(factorizeCholesky(this.gram, this.size));
  }

  computePosterior(): Posterior {
    const factor = factorizeCholesky(this.gram, this.size);
    const covariance = computeInverse(factor, this.size);
    for (let index = 0; index < covariance.length; index++) {
      covariance[index]! *= VARIANCE.noise;
    }
    return { mean: this.solveForMean(factor), covariance };
  }

  private solveForMean(factor: Float64Array): Float64Array {
    const mean = this.moments.slice();
    solveInPlace(factor, mean);
    return mean;
  }
}

export function sumEntries(
  vector: Float64Array,
  indexes: readonly number[],
): number {
  return indexes.reduce((sum, index) => sum + vector[index]!, 0);
}
