import {
  applyVerdict,
  CATEGORIES,
  computeStreak,
  type Meme,
  type Swipe,
  toLocalDate,
} from '@kikir/common';
import {
  type AccountRecord,
  getById,
  type Handlers,
  RouteError,
} from './records';

function hasSwiped({ swipes }: AccountRecord, memeId: string) {
  return swipes.some(swipe => swipe.memeId === memeId);
}

function isEligible(meme: Meme, caller: AccountRecord) {
  return (
    meme.status === 'live' &&
    meme.uploaderId !== caller.user.id &&
    !hasSwiped(caller, meme.id) &&
    !caller.blockedIds.has(meme.uploaderId) &&
    !caller.reports.has(meme.id) &&
    !caller.mutes.some(({ kind, key }) => meme[`${kind}Key`] === key)
  );
}

function storeSwipe(swipe: Swipe, caller: AccountRecord, memes: Meme[]) {
  if (hasSwiped(caller, swipe.memeId) || caller.undoneSwipeIds.has(swipe.id)) {
    return 'duplicate';
  }
  const meme = memes.find(({ id }) => id === swipe.memeId);
  if (meme?.status !== 'live') {
    return 'refused';
  }
  const { weights, timezone } = caller.user;
  const weightBefore = weights[meme.category];
  weights[meme.category] =
    applyVerdict(Math.round(weightBefore * 100), swipe.verdict) / 100;
  caller.swipes.push({ ...swipe, weightBefore });
  caller.swipeDates.push(
    toLocalDate(new Date(swipe.at), swipe.timezone ?? timezone),
  );
  return 'stored';
}

export const deckHandlers: Handlers = {
  /** Deals in insertion order, so that a test knows which card is next. */
  getDeck: ({ limit, holding }, caller, { memes }) => ({
    cards: memes
      .filter(meme => isEligible(meme, caller) && !holding.includes(meme.id))
      .slice(0, limit)
      .map(meme => ({ ...meme, isExploration: false, reason: 'category' })),
    refillInterval: 5,
  }),

  recordSwipes({ swipes }, caller, { memes }) {
    const results = swipes.map(swipe => ({
      id: swipe.id,
      status: storeSwipe(swipe, caller, memes),
    }));
    const streak = computeStreak(caller.swipeDates);
    Object.assign(caller.user, streak);
    return { results, streak };
  },

  undoSwipe({ swipeId }, { user, swipes, undoneSwipeIds }, { memes }) {
    if (undoneSwipeIds.has(swipeId)) {
      return;
    }
    if (getById(swipes, swipeId) !== swipes.at(-1)) {
      throw new RouteError('swipe_not_latest');
    }
    const { memeId, weightBefore } = swipes.pop();
    user.weights[getById(memes, memeId).category] = weightBefore;
    undoneSwipeIds.add(swipeId);
  },

  getHumour(_input, { swipes }, { memes }) {
    const categories = CATEGORIES.map(category => {
      const matches = swipes.filter(
        ({ memeId }) => getById(memes, memeId).category === category,
      );
      const laughs = matches.filter(({ verdict }) => verdict === 'laugh');
      return {
        category,
        swipeCount: matches.length,
        laughCount: laughs.length,
      };
    });
    return {
      categories: categories.filter(({ swipeCount }) => swipeCount > 0),
    };
  },
};
