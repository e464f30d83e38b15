import type { Category } from '@kikir/common';
import { listObservations, type SwipeHistory } from '../swipes/swipeHistory';
import type { RatedMeme } from '../taste/model';
import {
  fitTasteProfile,
  scoreMeme,
  type TasteProfile,
} from '../taste/tasteProfile';
import type { Catalog, Partition } from './catalog/catalog';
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

type MemeFilter = (meme: RatedMeme) => boolean;

const CANDIDATES_PER_CATEGORY = 300;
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
    this.excludedOrdinals = new OrdinalSet()
      .addAll(history.ordinals)
      .addAll(viewer.heldOrdinals)
      .addAll(viewer.excludedOrdinals);
    this.excludedCreatorHashes = new Set(viewer.excludedCreatorHashes);
    this.friendOrdinals = new Set(viewer.friendOrdinals);
  }

  /**
   * Returns at least `minCount` candidates if that many exist. Each partition
   * gets an equal share, so that a small community competes with the large ones.
   */
  listCandidates(
    category: Category,
    minCount: number,
    isIncluded: MemeFilter = () => true,
  ): Candidate[] {
    const partitions = this.listPartitions(category);
    const share = Math.ceil(CANDIDATES_PER_CATEGORY / partitions.length);
    return partitions.flatMap(partition =>
      this.scanPartition(partition, Math.max(share, minCount), isIncluded),
    );
  }

  private listPartitions(category: Category): Partition[] {
    const { catalog, viewer } = this.state;
    return catalog
      .listPartitions(category)
      .filter(
        ({ isTurkish, communityHash }) =>
          (!isTurkish || viewer.language === 'tr') &&
          !viewer.excludedCommunityHashes.includes(communityHash),
      );
  }

  private scanPartition(
    { ordinals }: Partition,
    limit: number,
    isIncluded: MemeFilter,
  ): Candidate[] {
    const candidates: Candidate[] = [];
    for (const ordinal of ordinals) {
      if (this.excludedOrdinals.has(ordinal)) {
        continue;
      }
      const meme = this.state.catalog.getMeme(ordinal);
      if (
        isIncluded(meme) &&
        !this.excludedCreatorHashes.has(meme.creatorHash)
      ) {
        const bonus = this.friendOrdinals.has(ordinal) ? FRIEND_BONUS : 0;
        candidates.push({ meme, score: scoreMeme(this.profile, meme) + bonus });
      }
      if (candidates.length === limit) {
        break;
      }
    }
    return candidates;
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
