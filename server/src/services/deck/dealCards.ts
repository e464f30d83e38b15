import type { CardReason, Category } from '@kikir/common';
import type { RatedMeme } from '../taste/model';
import {
  type Candidate,
  CANDIDATES_PER_CATEGORY,
  CandidateSource,
  type DeckState,
  findBestCandidate,
} from './candidates';
import { getCardReason } from './cardReason';
import { CardSequence } from './cardSequence';
import { fillSlots, getDrawProbability, type Slot } from './slots';

export interface DealtCard {
  ordinal: number;
  isExploration: boolean;
  reason: CardReason;
}

/** How many memes one deck scores at first. The categories share them by weight. */
const CANDIDATES_PER_DECK = 1000;
const CANDIDATES_PER_TRIAL = 50;

/** Selects the meme of each slot of one deck. */
class CardSelector {
  private readonly source: CandidateSource;
  private readonly sequence: CardSequence;
  private readonly shortlists = new Map<Category, Candidate[]>();

  constructor(private readonly state: DeckState) {
    this.source = new CandidateSource(state);
    this.sequence = new CardSequence(
      this.source.profile.observations.map(({ meme }) => meme),
      state.viewer.heldOrdinals.flatMap(
        ordinal => state.catalog.findMeme(ordinal) ?? [],
      ),
    );
  }

  selectCard({ category, kind }: Slot): DealtCard | undefined {
    const trialMeme =
      kind === 'trial' ? this.findTrialMeme(category) : undefined;
    if (trialMeme) {
      return this.dealMeme(trialMeme, 'trial');
    }
    const meme = this.findRegularMeme(category);
    if (!meme) {
      return undefined;
    }
    return this.dealMeme(
      meme,
      kind === 'exploration' ? kind : getCardReason(this.source.profile, meme),
    );
  }

  private dealMeme(meme: RatedMeme, reason: CardReason): DealtCard {
    this.sequence.appendMeme(meme);
    this.source.excludeMeme(meme.ordinal);
    return {
      ordinal: meme.ordinal,
      isExploration: reason === 'exploration',
      reason,
    };
  }

  /** Uploads go first: they have no upvotes, so their prior alone would rarely get them dealt. */
  private findTrialMeme(category: Category): RatedMeme | undefined {
    const candidates = this.source.listTrialCandidates(
      category,
      CANDIDATES_PER_TRIAL,
    );
    const uploads = candidates.filter(({ meme }) => meme.isUpload);
    return (
      this.findAppendableMeme(uploads) ?? this.findAppendableMeme(candidates)
    );
  }

  /** A creator exceeds their limit only when a wider search finds nobody else. */
  private findRegularMeme(category: Category): RatedMeme | undefined {
    const meme = this.findAppendableMeme(this.getShortlist(category));
    if (meme) {
      return meme;
    }
    const candidates = this.source.listCandidates(
      category,
      CANDIDATES_PER_CATEGORY,
    );
    this.shortlists.set(category, candidates);
    return this.findAppendableMeme(candidates) ?? this.findBestMeme(candidates);
  }

  private getShortlist(category: Category): Candidate[] {
    let shortlist = this.shortlists.get(category);
    if (!shortlist) {
      const share = getDrawProbability(this.state.viewer.weights, category);
      shortlist = this.source.listCandidates(
        category,
        share * CANDIDATES_PER_DECK,
      );
      this.shortlists.set(category, shortlist);
    }
    return shortlist;
  }

  private findAppendableMeme(
    candidates: readonly Candidate[],
  ): RatedMeme | undefined {
    return this.findBestMeme(
      candidates.filter(({ meme }) => this.sequence.canAppend(meme)),
    );
  }

  /** Ranks by an upper confidence bound, so that a deck samples the communities that it knows least. */
  private findBestMeme(
    candidates: readonly Candidate[],
  ): RatedMeme | undefined {
    const { communities } = this.source.profile;
    return findBestCandidate(
      candidates,
      ({ meme: { communityHash }, score }) => {
        const pendingCount = this.sequence.countPending(communityHash);
        return score + communities.getDeviation(communityHash, pendingCount);
      },
    )?.meme;
  }
}

/** Deals the cards that follow the held ones: `cardCount` of them, unless fewer eligible memes are left. */
export function dealCards(
  state: DeckState,
  cardCount: number,
  random: () => number,
): DealtCard[] {
  const { weights, swipeCount, heldOrdinals } = state.viewer;
  const selector = new CardSelector(state);
  return fillSlots(
    { weights, firstCardIndex: swipeCount + heldOrdinals.length, cardCount },
    slot => selector.selectCard(slot),
    random,
  );
}
