import { QueryObserver } from '@tanstack/react-query';
import fc from 'fast-check';
import { ME_QUERY_KEY } from '../../src/services/cache/queryKeys';
import {
  setCardSkipped,
  swipeCard,
  undoLastSwipe,
} from '../../src/services/deck/deckActions';
import {
  DECK_QUERY_KEY,
  fetchDeck,
  getRemainingCards,
  restartRefill,
} from '../../src/services/deck/deckQuery';
import { syncDeckWithQueue } from '../../src/services/deck/deckSync';
import { createServices } from '../support/services';

/** Opens a deck whose responses arrive only when the test delivers them. */
async function openDeck(memeCount) {
  const account = await createServices(memeCount);
  const { queryClient, transport, user } = account;
  queryClient.setQueryData(ME_QUERY_KEY, await user.call('getMe'));
  new QueryObserver(queryClient, {
    queryKey: DECK_QUERY_KEY,
    queryFn: () => fetchDeck(account),
  }).subscribe(jest.fn());
  syncDeckWithQueue(account, jest.fn());
  await jest.advanceTimersByTimeAsync(0);
  expect(getRemainingCards(account)).toHaveLength(Math.min(memeCount, 25));
  return {
    account,
    listCardIds: () => getRemainingCards(account).map(({ id }) => id),
    deliverCards: transport.holdResponses('getDeck'),
    deliverSwipeResults: transport.holdResponses('recordSwipes'),
  };
}

const ACTIONS = [
  'laugh',
  'meh',
  'laugh',
  'meh',
  'undo',
  'skip',
  'refill',
  'deliverCards',
  'deliverSwipeResults',
];

/** Runs random actions, and calls `checkStep` after each with the card ids before and after it. */
function assertForEachStep(checkStep) {
  const actionsArbitrary = fc.array(fc.constantFrom(...ACTIONS), {
    maxLength: 200,
    size: 'max',
  });
  return fc.assert(
    fc.asyncProperty(
      fc.nat(120),
      actionsArbitrary,
      async (memeCount, actions) => {
        const { account, listCardIds, deliverCards, deliverSwipeResults } =
          await openDeck(memeCount);
        const swipedIds = [];
        const skippedIds = [];
        const swipeTopCard = verdict => topId => {
          swipeCard(account, topId, verdict);
          swipedIds.push(topId);
        };
        const cardActions = {
          laugh: swipeTopCard('laugh'),
          meh: swipeTopCard('meh'),
          skip(topId) {
            setCardSkipped(account, topId, true);
            skippedIds.push(topId);
          },
        };
        const networkActions = {
          refill: () => restartRefill(account),
          deliverCards,
          deliverSwipeResults,
        };

        for (const action of actions) {
          const before = listCardIds();
          let undoneId;
          if (action === 'undo') {
            undoLastSwipe(account);
            undoneId = listCardIds().length > before.length && swipedIds.pop();
          } else if (action in networkActions) {
            networkActions[action]();
          } else if (before.length > 0) {
            cardActions[action](before[0]);
          }
          await jest.advanceTimersByTimeAsync(0);
          checkStep({
            before,
            after: listCardIds(),
            isNetworkAction: action in networkActions,
            undoneId,
            dismissedIds: [...swipedIds, ...skippedIds],
          });
        }
        account.queue.close();
      },
    ),
    { numRuns: 25 },
  );
}

test('no card is in the deck twice, or after its swipe or skip', () =>
  assertForEachStep(({ after, dismissedIds }) => {
    const ids = [...dismissedIds, ...after];
    expect(new Set(ids).size).toBe(ids.length);
  }));

test('no response replaces a visible card', () =>
  assertForEachStep(({ before, after, isNetworkAction }) => {
    const visibleIds = isNetworkAction ? before.slice(0, 2) : [];
    expect(after.slice(0, visibleIds.length)).toEqual(visibleIds);
  }));

test('undo puts the last swiped card on top and moves no other', () =>
  assertForEachStep(({ before, after, undoneId }) => {
    if (undoneId) {
      expect(after).toEqual([undoneId, ...before]);
    }
  }));

test('a dealt card keeps its position when a swipe is made during the request', async () => {
  const { account, listCardIds, deliverCards } = await openDeck(60);
  const dealtCards = account.memes.slice(30, 40);
  account.memes.slice(2, 30).forEach(meme => (meme.status = 'hidden'));
  restartRefill(account);
  await jest.advanceTimersByTimeAsync(0);

  swipeCard(account, listCardIds()[0], 'laugh');
  deliverCards();
  await jest.advanceTimersByTimeAsync(0);

  // Dealt for index 2 + 5, which the swipe has reduced by one.
  expect(listCardIds()[6]).toBe(dealtCards[5].id);
});
