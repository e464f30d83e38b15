import type { Streak } from '@kikir/common';
import { shallow } from 'zustand/vanilla/shallow';
import type { Unsubscribe } from '../../device/types';
import { invalidateRoutes, ME_QUERY_KEY } from '../cache/queryKeys';
import type { SentWrite } from '../queue/queuedWrite';
import { RequestError } from '../requestError';
import { removeCards, removeMutedCards } from './deckActions';
import {
  type DeckAccount,
  getCachedDeck,
  getRemainingCards,
  refillDeck,
} from './deckQuery';

type SentSwipes = Extract<SentWrite, { route: 'recordSwipes' }>;
type RefusalListener = (error: RequestError) => void;

function listRefusedMemeIds({ input, output }: SentSwipes): string[] {
  const refusedIds = output.results
    .filter(({ status }) => status === 'refused')
    .map(({ id }) => id);
  return input.swipes
    .filter(({ id }) => refusedIds.includes(id))
    .map(({ memeId }) => memeId);
}

/** Most swipes leave the streak as it is, and any cache write stores the whole cache again. */
function cacheStreak({ queryClient }: DeckAccount, streak: Streak): void {
  const me = queryClient.getQueryData(ME_QUERY_KEY);
  if (me && !shallow(me, { ...me, ...streak })) {
    queryClient.setQueryData(ME_QUERY_KEY, { ...me, ...streak });
  }
}

function applySwipeResults(
  account: DeckAccount,
  write: SentSwipes,
  onRefusal: RefusalListener,
): void {
  cacheStreak(account, write.output.streak);

  const refusedMemeIds = listRefusedMemeIds(write);
  if (refusedMemeIds.length > 0) {
    removeCards(account, ({ id }) => refusedMemeIds.includes(id));
    onRefusal(new RequestError('meme_unavailable'));
  } else if (
    getRemainingCards(account).length <= getCachedDeck(account).refillThreshold
  ) {
    refillDeck(account);
  }
}

/** Applies the responses to queued writes to the cached deck and streak. */
export function syncDeckWithQueue(
  account: DeckAccount,
  onRefusal: RefusalListener,
): Unsubscribe {
  return account.queue.onResult(({ status, write }) => {
    if (status !== 'sent') {
      return;
    }
    if (write.route === 'recordSwipes') {
      applySwipeResults(account, write, onRefusal);
    } else if (write.route === 'createMute') {
      // A refill can succeed while the mute waits for a retry.
      removeMutedCards(account, write.output);
      void invalidateRoutes(account.queryClient, ['listMutes']);
    }
  });
}
