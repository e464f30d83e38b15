import type { RouteName } from '@kikir/common';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { invalidateRoutes } from '../services/cache/queryKeys';
import {
  getPreferencesKey,
  getRemainingCards,
  refillDeck,
  restartRefill,
} from '../services/deck/deckQuery';
import { VISIBLE_CARD_COUNT } from '../services/deck/deckState';
import { syncDeckWithQueue } from '../services/deck/deckSync';
import { useMe } from './account';
import { useIsOnline } from './connectivity';
import { useDeckCards, useDeckQuery } from './deck';
import { useAccount, useDevice } from './services';
import { useShowError } from './toasts';

const ROUTES_CHANGED_BY_SWIPES: RouteName[] = ['getHumour', 'listSavedLaughs'];

/** Refills the deck as swipes are stored, when it runs low, and when the preferences change. */
export function useDeckRefills(): void {
  const account = useAccount();
  const showError = useShowError();
  useEffect(() => syncDeckWithQueue(account, showError), [account, showError]);

  const remainingCount = useDeckCards().remainingCards.length;
  useEffect(() => {
    if (remainingCount <= VISIBLE_CARD_COUNT) {
      refillDeck(account);
    }
  }, [account, remainingCount]);

  const currentKey = getPreferencesKey(useMe());
  const cachedKey = useDeckQuery().data?.preferencesKey;
  useEffect(() => {
    if (cachedKey !== undefined && cachedKey !== currentKey) {
      restartRefill(account);
    }
  }, [account, cachedKey, currentKey]);
}

/** Downloads the image of every cached card, so that it displays at once and offline. */
export function useImagePrefetch(): void {
  const account = useAccount();
  const { imageCache } = useDevice();
  const isOnline = useIsOnline();
  const cachedCards = useDeckQuery().data?.cards;
  const requestedUrlsRef = useRef<string[]>([]);
  useEffect(() => {
    // Emptied offline, so that a reconnection repeats any interrupted download.
    const urls = isOnline
      ? getRemainingCards(account).map(card => card.imageUrl)
      : [];
    const newUrls = urls.filter(url => !requestedUrlsRef.current.includes(url));
    requestedUrlsRef.current = urls;
    if (newUrls.length > 0) {
      imageCache.prefetch(newUrls);
    }
  }, [account, imageCache, cachedCards, isOnline]);
}

/** Invalidates what swipes change on other screens, but not while the Deck has the focus. */
export function useSwipeInvalidation(): void {
  const { queue, queryClient } = useAccount();
  const isFocused = useIsFocused();
  const isOutdatedRef = useRef(false);
  useEffect(() => {
    function invalidateIfOutdated(): void {
      if (isOutdatedRef.current && !isFocused) {
        isOutdatedRef.current = false;
        void invalidateRoutes(queryClient, ROUTES_CHANGED_BY_SWIPES);
      }
    }
    invalidateIfOutdated();
    return queue.onResult(({ write: { route } }) => {
      isOutdatedRef.current ||=
        route === 'recordSwipes' || route === 'undoSwipe';
      invalidateIfOutdated();
    });
  }, [queue, queryClient, isFocused]);
}
