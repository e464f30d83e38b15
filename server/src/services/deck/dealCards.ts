import type { CardReason, Category } from '@kikir/common';
import type { RatedMeme } from '../taste/model';
import {
  type Candidate,
  CandidateSource,
  type DeckState,
  findBestCandidate,
} from './candidates';
import { getCardReason } from './cardReason';
import { CardSequence } from './cardSequence';
import { fillSlots, type Slot } from './slots';

export interface DealtCard {
  ordinal: number;
  isExploration: boolean;
  reason: CardReason;
}

/** A meme is on trial until it has this many swipes. */
const TRIAL_SWIPE_COUNT = 20;

function isOnTrial({ seenCount }: RatedMeme): boolean {
  return seenCount < TRIAL_SWIPE_COUNT;
}

/** Selects the meme of each slot of one deck. */
class CardSelector {
  private readonly source: CandidateSource;
  private readonly sequence: CardSequence;
  private readonly candidatesByCategory = new Map<Category, Candidate[]>();

  constructor(
    state: DeckState,
    private readonly cardCount: number,
  ) {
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
    return {
      ordinal: meme.ordinal,
      isExploration: reason === 'exploration',
      reason,
    };
  }

  /** Uploads go first: they have no upvotes, so their prior alone would rarely get them dealt. */
  private findTrialMeme(category: Category): RatedMeme | undefined {
    const candidates = this.source
      .listCandidates(category, this.cardCount, isOnTrial)
      .filter(({ meme }) => this.sequence.canAppend(meme));
    const uploads = candidates.filter(({ meme }) => meme.isUpload);
    return this.findBestMeme(uploads) ?? this.findBestMeme(candidates);
  }

  /** A creator exceeds their limit only when the category offers nobody else. */
  private findRegularMeme(category: Category): RatedMeme | undefined {
    const candidates =
      this.candidatesByCategory.get(category) ??
      this.source.listCandidates(category, this.cardCount);
    this.candidatesByCategory.set(category, candidates);
    return (
      this.findBestMeme(
        candidates.filter(({ meme }) => this.sequence.canAppend(meme)),
      ) ??
      this.findBestMeme(
        candidates.filter(({ meme }) => !this.sequence.isPending(meme)),
      )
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
  const selector = new CardSelector(state, cardCount);
  return fillSlots(
    { weights, firstCardIndex: swipeCount + heldOrdinals.length, cardCount },
    slot => selector.selectCard(slot),
    random,
  );
}
