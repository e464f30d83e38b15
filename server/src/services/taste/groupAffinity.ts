import { VARIANCE } from './model';

interface GroupTotals {
  swipeCount: number;
  laughCount: number;
  residualSum: number;
}

const EMPTY_TOTALS: GroupTotals = {
  swipeCount: 0,
  laughCount: 0,
  residualSum: 0,
};

/** One user's affinity for each community, or for each creator: a shrunken mean of their residuals. */
export class GroupAffinity {
  private readonly totalsByHash = new Map<number, GroupTotals>();
  private readonly priorSwipeCount: number;

  constructor(priorVariance: number) {
    this.priorSwipeCount = VARIANCE.noise / priorVariance;
  }

  addSwipe(groupHash: number, isLaugh: boolean, residual: number): void {
    const { swipeCount, laughCount, residualSum } = this.getTotals(groupHash);
    this.totalsByHash.set(groupHash, {
      swipeCount: swipeCount + 1,
      laughCount: laughCount + Number(isLaugh),
      residualSum: residualSum + residual,
    });
  }

  getLaughCount(groupHash: number): number {
    return this.getTotals(groupHash).laughCount;
  }

  getMean(groupHash: number): number {
    const { swipeCount, residualSum } = this.getTotals(groupHash);
    return residualSum / (swipeCount + this.priorSwipeCount);
  }

  /** Returns the posterior standard deviation that will remain after `pendingCount` more swipes. */
  getDeviation(groupHash: number, pendingCount: number): number {
    const { swipeCount } = this.getTotals(groupHash);
    return Math.sqrt(
      VARIANCE.noise / (swipeCount + pendingCount + this.priorSwipeCount),
    );
  }

  private getTotals(groupHash: number): GroupTotals {
    return this.totalsByHash.get(groupHash) ?? EMPTY_TOTALS;
  }
}
