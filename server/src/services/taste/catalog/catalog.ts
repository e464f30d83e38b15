import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type { Category } from '@kikir/common';
import type { MemeFeatures, RatedMeme, TrainedModel } from '../model';
import { QualityEstimator } from '../qualityEstimator';
import { MemeTable } from './memeTable';

/** The live memes that share a category, a community, an audience language and a trial state. */
export interface Partition {
  category: Category;
  communityHash: number;
  isTurkish: boolean;
  isOnTrial: boolean;
  /** By descending quality, as estimated when each meme last changed. */
  ordinals: number[];
}

interface Community {
  estimator: QualityEstimator;
  partitions: Partition[];
}

/** A meme is on trial until it has this many swipes. */
const TRIAL_SWIPE_COUNT = 20;
const MAX_CACHED_MEME_COUNT = 10_000;

/** The features of every live meme, ranked by quality. */
export class Catalog {
  maxOrdinal = 0;
  private readonly table = new MemeTable();
  private readonly communities = new Map<number, Community>();
  private readonly partitions: Partition[] = [];
  /** Concurrent decks rate mostly the same memes. Any change to the catalog clears this. */
  private readonly ratedMemeCache = new Map<number, RatedMeme>();

  private constructor(private model: TrainedModel) {}

  static async fromPages(
    pages: AsyncIterable<MemeFeatures[]> | Iterable<MemeFeatures[]>,
    model: TrainedModel,
  ): Promise<Catalog> {
    const catalog = new Catalog(model);
    for await (const page of pages) {
      for (const meme of page) {
        catalog.storeMeme(meme);
        catalog.ensurePartition(meme).ordinals.push(meme.ordinal);
      }
    }
    await catalog.sortPartitions();
    return catalog;
  }

  get meanLaughRate(): number {
    return this.model.meanLaughRate;
  }

  /** Scores switch to `model` at once. The catalog stays usable while it is re-ranked. */
  async applyModel(model: TrainedModel): Promise<void> {
    this.model = model;
    this.ratedMemeCache.clear();
    await this.sortPartitions();
  }

  /** Returns undefined unless the meme is live. */
  findMeme(ordinal: number): RatedMeme | undefined {
    return this.ratedMemeCache.get(ordinal) ?? this.rateMeme(ordinal);
  }

  getMeme(ordinal: number): RatedMeme {
    const meme = this.findMeme(ordinal);
    if (!meme) {
      throw new Error(`The catalog has no meme with ordinal ${ordinal}`);
    }
    return meme;
  }

  getPrior(meme: MemeFeatures): number {
    return this.ensureCommunity(meme).estimator.estimatePrior(meme);
  }

  listPartitions(category: Category): Partition[] {
    return this.partitions.filter(partition => partition.category === category);
  }

  upsertMeme(meme: MemeFeatures): void {
    this.removeMeme(meme.ordinal);
    this.storeMeme(meme);
    this.ratedMemeCache.clear();
    const { ordinals } = this.ensurePartition(meme);
    const { quality } = this.getMeme(meme.ordinal);
    ordinals.splice(this.findRank(ordinals, quality), 0, meme.ordinal);
  }

  removeMeme(ordinal: number): void {
    const meme = this.table.get(ordinal);
    if (meme) {
      const { ordinals } = this.ensurePartition(meme);
      ordinals.splice(ordinals.indexOf(ordinal), 1);
      this.ensureCommunity(meme).estimator.removeMeme(meme);
      this.table.delete(ordinal);
      this.ratedMemeCache.clear();
    }
  }

  private rateMeme(ordinal: number): RatedMeme | undefined {
    const meme = this.table.get(ordinal);
    if (!meme) {
      return undefined;
    }
    const trained = this.model.memes.get(ordinal);
    const { estimator } = this.ensureCommunity(meme);
    meme.quality = estimator.estimateQuality(
      meme,
      trained?.residualCorrection ?? 0,
    );
    meme.style = trained?.style ?? null;

    if (this.ratedMemeCache.size >= MAX_CACHED_MEME_COUNT) {
      this.ratedMemeCache.clear();
    }
    this.ratedMemeCache.set(ordinal, meme);
    return meme;
  }

  private storeMeme(meme: MemeFeatures): void {
    this.maxOrdinal = Math.max(this.maxOrdinal, meme.ordinal);
    this.table.set(meme);
    this.ensureCommunity(meme).estimator.addMeme(meme);
  }

  /** Among memes of equal quality, the newest comes first. */
  private async sortPartitions(): Promise<void> {
    for (const partition of this.partitions) {
      partition.ordinals = partition.ordinals
        .map(ordinal => ({ ordinal, quality: this.getMeme(ordinal).quality }))
        .sort(
          (first, second) =>
            second.quality - first.quality || second.ordinal - first.ordinal,
        )
        .map(({ ordinal }) => ordinal);
      await yieldToEventLoop();
    }
  }

  /** Returns, by binary search, the first index whose meme has at most `quality`. */
  private findRank(ordinals: readonly number[], quality: number): number {
    let low = 0;
    let high = ordinals.length;
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      if (this.getMeme(ordinals[middle]!).quality > quality) {
        low = middle + 1;
      } else {
        high = middle;
      }
    }
    return low;
  }

  private ensureCommunity({ communityHash }: MemeFeatures): Community {
    let community = this.communities.get(communityHash);
    if (!community) {
      community = { estimator: new QualityEstimator(), partitions: [] };
      this.communities.set(communityHash, community);
    }
    return community;
  }

  private ensurePartition(meme: MemeFeatures): Partition {
    const { category, communityHash, isTurkish } = meme;
    const isOnTrial = meme.seenCount < TRIAL_SWIPE_COUNT;
    const { partitions } = this.ensureCommunity(meme);
    let partition = partitions.find(
      other =>
        other.category === category &&
        other.isTurkish === isTurkish &&
        other.isOnTrial === isOnTrial,
    );
    if (!partition) {
      partition = {
        category,
        communityHash,
        isTurkish,
        isOnTrial,
        ordinals: [],
      };
      partitions.push(partition);
      this.partitions.push(partition);
    }
    return partition;
  }
}
