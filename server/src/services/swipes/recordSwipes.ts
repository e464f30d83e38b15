import {
  getActiveStreakLength,
  type RouteOutput,
  type Swipe,
  toLocalDate,
} from '@kikir/common';
import type { ServerContext } from '../../context';
import type { Catalog } from '../taste/catalog/catalog';
import { fitUserTerms, sumUserTerms, type UserTerms } from '../taste/userTerms';
import { insertSwipes, lockBatchState, type SwipeRow } from './batchQueries';
import { lockSwiperAndUploaders } from './locks';
import { type AcceptedSwipe, planBatch } from './planBatch';
import { extendStreak } from './streak';
import { listObservations } from './swipeHistory';

/** The phone's clock is trusted, except that a future time counts as `now`. */
function getSwipeTime({ at }: Swipe, now: Date): Date {
  return new Date(Math.min(Date.parse(at), now.getTime()));
}

function computeResidual(
  { verdict, meme: { ordinal, category } }: AcceptedSwipe,
  catalog: Catalog,
  terms: UserTerms,
): number {
  const style = catalog.findMeme(ordinal)?.style ?? null;
  const expected =
    catalog.meanLaughRate + sumUserTerms(terms, { category, style });
  return Number(verdict === 'laugh') - expected;
}

function toSwipeRow(
  swipe: AcceptedSwipe,
  residual: number,
  now: Date,
): SwipeRow {
  return {
    id: swipe.id,
    meme_id: swipe.memeId,
    category: swipe.meme.category,
    verdict: swipe.verdict,
    is_exploration: swipe.isExploration,
    at: getSwipeTime(swipe, now),
    residual,
    weight_before: swipe.weightBefore,
    weight_after: swipe.weightAfter,
  };
}

/** Stores a batch in one transaction. Repeating it changes nothing. */
export async function recordSwipes(
  { database, catalogReplica, swipeHistories }: ServerContext,
  userId: string,
  swipes: readonly Swipe[],
): Promise<RouteOutput<'recordSwipes'>> {
  const now = new Date();
  const catalog = await catalogReplica.getCached();
  const history = await swipeHistories.getCurrent(userId);
  const terms = fitUserTerms(
    listObservations(history, catalog),
    catalog.meanLaughRate,
  );

  return database.runTransaction(async transaction => {
    const memeIds = swipes.map(swipe => swipe.memeId);
    const { timezone, ...previousStreak } = await lockSwiperAndUploaders(
      transaction,
      userId,
      memeIds,
    );
    const state = await lockBatchState(transaction, userId, swipes);
    const { results, accepted } = planBatch(swipes, state);

    const rows = accepted.map(swipe =>
      toSwipeRow(swipe, computeResidual(swipe, catalog, terms), now),
    );
    await insertSwipes(transaction, userId, rows);

    const dates = accepted.map(swipe =>
      toLocalDate(getSwipeTime(swipe, now), swipe.timezone ?? timezone),
    );
    const streak = await extendStreak(
      transaction,
      userId,
      previousStreak,
      dates,
    );
    const streakCurrent = getActiveStreakLength(
      streak,
      toLocalDate(now, timezone),
    );
    return { results, streak: { ...streak, streakCurrent } };
  });
}
