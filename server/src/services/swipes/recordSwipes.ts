import {
  getActiveStreakLength,
  type RouteOutput,
  type Streak,
  type Swipe,
  toLocalDate,
} from '@kikir/common';
import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import type { Catalog } from '../taste/catalog/catalog';
import { fitUserTerms, sumUserTerms, type UserTerms } from '../taste/userTerms';
import {
  loadSwiperState,
  storeSwipes,
  type SwipeRow,
  type SwiperState,
} from './batchQueries';
import { type AcceptedSwipe, planBatch } from './planBatch';
import { extendStreak } from './streak';
import { listObservations, type SwipeHistory } from './swipeHistory';

/** The swipes between two decks share a history, and so one fit. */
const termsByHistory = new WeakMap<SwipeHistory, UserTerms>();

/** The phone's clock is trusted, except that a future time counts as `now`. */
function getSwipeTime({ at }: Swipe, now: Date): Date {
  return new Date(Math.min(Date.parse(at), now.getTime()));
}

function getUserTerms(history: SwipeHistory, catalog: Catalog): UserTerms {
  const terms =
    termsByHistory.get(history) ??
    fitUserTerms(listObservations(history, catalog), catalog.meanLaughRate);
  termsByHistory.set(history, terms);
  return terms;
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
    verdict: swipe.verdict,
    is_exploration: swipe.isExploration,
    at: getSwipeTime(swipe, now),
    residual,
    weight_before: swipe.weightBefore,
    weight_after: swipe.weightAfter,
  };
}

async function buildSwipeRows(
  { catalogReplica, swipeHistories }: ServerContext,
  userId: string,
  swipes: readonly AcceptedSwipe[],
  now: Date,
): Promise<SwipeRow[]> {
  const catalog = await catalogReplica.getCached();
  const history = await swipeHistories.getCached(userId);
  const terms = getUserTerms(history, catalog);
  return swipes.map(swipe =>
    toSwipeRow(swipe, computeResidual(swipe, catalog, terms), now),
  );
}

/** A laugh at someone else's upload scores for its uploader. */
function listScoredUserIds(
  userId: string,
  swipes: readonly AcceptedSwipe[],
): string[] {
  return swipes
    .filter(
      ({ verdict, meme }) => verdict === 'laugh' && meme.uploaderId !== userId,
    )
    .flatMap(({ meme }) => meme.uploaderId ?? []);
}

/** Returns the streak to display. Only the first swipe of a day needs a write. */
async function updateStreak(
  database: Database,
  userId: string,
  state: SwiperState,
  swipes: readonly Swipe[],
  now: Date,
): Promise<Streak> {
  const newDates = swipes
    .map(swipe =>
      toLocalDate(getSwipeTime(swipe, now), swipe.timezone ?? state.timezone),
    )
    .filter(date => date !== state.lastSwipeDate);
  const streak =
    newDates.length > 0
      ? await extendStreak(database, userId, newDates)
      : state;
  return {
    streakCurrent: getActiveStreakLength(
      streak,
      toLocalDate(now, state.timezone),
    ),
    streakBest: streak.streakBest,
    lastSwipeDate: streak.lastSwipeDate,
  };
}

/**
 * Plans a batch without locks and stores it atomically, planning again if another
 * request changed the user's swipes meanwhile. Repeating a batch changes nothing.
 */
export async function recordSwipes(
  context: ServerContext,
  userId: string,
  swipes: readonly Swipe[],
): Promise<RouteOutput<'recordSwipes'>> {
  const { database } = context;
  const now = new Date();
  const state = await loadSwiperState(database, userId, swipes);
  const { results, accepted } = planBatch(swipes, state);

  // The streak goes first: after a crash between the two writes, the retry repeats both.
  const streak = await updateStreak(database, userId, state, accepted, now);
  const isStored = await storeSwipes(database, {
    userId,
    revision: state.revision,
    rows: await buildSwipeRows(context, userId, accepted, now),
    scoredUserIds: listScoredUserIds(userId, accepted),
  });
  return isStored ? { results, streak } : recordSwipes(context, userId, swipes);
}
