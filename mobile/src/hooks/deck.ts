import type { Card, Mute, ReportReason, Swipe, Verdict } from '@kikir/common';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import {
  muteSource,
  removeCards,
  setCardSkipped,
  skipCardIfImageIsGone,
  swipeCard,
  undoLastSwipe,
} from '../services/deck/deckActions';
import { DECK_QUERY_KEY, fetchDeck } from '../services/deck/deckQuery';
import {
  type DeckState,
  EMPTY_DECK,
  listRemainingCards,
  listUndoableSwipes,
  type SwipedCard,
} from '../services/deck/deckState';
import { useMe } from './account';
import { useReport } from './reports';
import { useAccount } from './services';

export interface DeckCards {
  /** Top card first. */
  remainingCards: Card[];
  /** The swipes that can be undone, latest first. */
  swipedCards: SwipedCard[];
}

export function useDeckQuery(): UseQueryResult<DeckState> {
  const account = useAccount();
  return useQuery({
    queryKey: DECK_QUERY_KEY,
    queryFn: () => fetchDeck(account),
    // It matches array items by index, so it would copy every card that a refill moves.
    structuralSharing: false,
  });
}

function useRecentSwipes(): readonly Swipe[] {
  return useStore(useAccount().queue.store, state => state.recentSwipes);
}

export function useDeckCards(): DeckCards {
  const { data: deck = EMPTY_DECK } = useDeckQuery();
  const swipes = useRecentSwipes();
  return {
    remainingCards: listRemainingCards(deck, swipes),
    swipedCards: listUndoableSwipes(deck, swipes),
  };
}

export function useHasEverSwiped(): boolean {
  const { lastSwipeDate } = useMe();
  return useRecentSwipes().length > 0 || lastSwipeDate !== null;
}

export function useSwipeCard(): (memeId: string, verdict: Verdict) => void {
  const account = useAccount();
  return useCallback(
    (memeId, verdict) => swipeCard(account, memeId, verdict),
    [account],
  );
}

export function useUndoSwipe(): () => void {
  const account = useAccount();
  return () => undoLastSwipe(account);
}

/** Returns a stable function. Call it once the server has stopped dealing the matching cards. */
export function useRemoveCards(): (predicate: (card: Card) => boolean) => void {
  const account = useAccount();
  return useCallback(predicate => removeCards(account, predicate), [account]);
}

/** A reported card leaves the deck, and returns if the report is undone. */
export function useReportCard(): (card: Card, reason: ReportReason) => void {
  const account = useAccount();
  const report = useReport();
  return ({ id }, reason) => {
    setCardSkipped(account, id, true);
    report(
      { targetType: 'meme', targetId: id },
      { reason, onUndo: () => setCardSkipped(account, id, false) },
    );
  };
}

export function useMuteSource(): (card: Card, kind: Mute['kind']) => void {
  const account = useAccount();
  return (card, kind) => muteSource(account, card, kind);
}

export function useSkipIfImageIsGone(): (card: Card) => void {
  const account = useAccount();
  return card => void skipCardIfImageIsGone(account, card);
}
