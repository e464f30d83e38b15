import type { Category } from '@kikir/common';
import { listObservations, type SwipeHistory } from '../swipes/swipeHistory';
import type { RatedMeme } from '../taste/model';
import {
  fitTasteProfile,
  scoreMeme,
  type TasteProfile,
} from '../taste/tasteProfile';
import type { Catalog, Partition } from '../taste/catalog/catalog';
import { OrdinalSet } from './ordinalSet';
import type { Viewer } from './viewer';

/** Everything that dealing to one user depends on. */
export interface DeckState {
  catalog: Catalog;
  viewer: Viewer;
  history: SwipeHistory;
}

export interface Candidate {
  meme: RatedMeme;
  score: number;
}

export const CANDIDATES_PER_CATEGORY = 300;

/** Breaks near-ties, so that friends reach the common memes that a soulmate needs. */
const FRIEND_BONUS = 0.01;

/** Retrieves and scores the best memes that one user may be dealt. */
export class CandidateSource {
  readonly profile: TasteProfile;
  private readonly excludedOrdinals: OrdinalSet;
  private readonly excludedCreatorHashes: Set<number>;
  private readonly friendOrdinals: Set<number>;

  constructor(private readonly state: DeckState) {
    const { catalog, viewer, history } = state;
    this.profile = fitTasteProfile(
      listObservations(history, catalog),
      catalog.meanLaughRate,
    );
    this.excludedOrdinals = new OrdinalSet(catalog.maxOrdinal)
      .addAll(history.ordinals)
      .addAll(viewer.heldOrdinals)
      .addAll(viewer.excludedOrdinals);
    this.excludedCreatorHashes = new Set(viewer.excludedCreatorHashes);
    this.friendOrdinals = new Set(viewer.friendOrdinals);
  }

  /** Returns about `count` candidates, and none only if the category is exhausted. */
  listCandidates(category: Category, count: number): Candidate[] {
    return this.scanPartitions(this.listPartitions(category), count);
  }

  listTrialCandidates(category: Category, count: number): Candidate[] {
    const partitions = this.listPartitions(category).filter(
      partition => partition.isOnTrial,
    );
    return this.scanPartitions(partitions, count);
  }

  excludeMeme(ordinal: number): void {
    this.excludedOrdinals.addAll([ordinal]);
  }

  private listPartitions(category: Category): Partition[] {
    const { catalog, viewer } = this.state;
    return catalog
      .listPartitions(category)
      .filter(
        ({ ordinals, isTurkish, communityHash }) =>
          ordinals.length > 0 &&
          (!isTurkish || viewer.language === 'tr') &&
          !viewer.excludedCommunityHashes.includes(communityHash),
      );
  }

  /** Each partition gets an equal share of `count`, so that a small community competes with the large ones. */
  private scanPartitions(
    partitions: readonly Partition[],
    count: number,
  ): Candidate[] {
    const candidates: Candidate[] = [];
    for (const { ordinals } of partitions) {
      const targetLength = candidates.length + count / partitions.length;
      let index = this.excludedOrdinals.findAbsentIndex(ordinals, 0);
      while (index < ordinals.length && candidates.length < targetLength) {
        const meme = this.state.catalog.getMeme(ordinals[index]!);
        if (!this.excludedCreatorHashes.has(meme.creatorHash)) {
          candidates.push(this.toCandidate(meme));
        }
        index = this.excludedOrdinals.findAbsentIndex(ordinals, index + 1);
      }
    }
    return candidates;
  }

  private toCandidate(meme: RatedMeme): Candidate {
    const bonus = this.friendOrdinals.has(meme.ordinal) ? FRIEND_BONUS : 0;
    return { meme, score: scoreMeme(this.profile, meme) + bonus };
  }
}

/** Returns the first of the candidates with the highest value. */
export function findBestCandidate(
  candidates: readonly Candidate[],
  getValue: (candidate: Candidate) => number,
): Candidate | undefined {
  let best: Candidate | undefined;
  let bestValue = -Infinity;
  for (const candidate of candidates) {
    const value = getValue(candidate);
    if (value > bestValue) {
      best = candidate;
      bestValue = value;
    }
  }
  return best;
}
