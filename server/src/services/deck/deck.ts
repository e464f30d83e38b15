import type { Category, ParsedInput, RouteOutput } from '@kikir/common';
import type { ServerContext } from '../../context';
import type { Queryable } from '../../db/database';
import { type MemeRow, toMeme } from '../memes/memeRow';
import {
  CANDIDATES_PER_CATEGORY,
  CandidateSource,
  type DeckState,
  findBestCandidate,
} from './candidates';
import { dealCards } from './dealCards';
import { loadEligibleMemes } from './eligibleMemes';
import { getRefillInterval } from './refillInterval';
import { loadViewer } from './viewer';

async function loadDeckState(
  { database, catalogReplica, swipeHistories }: ServerContext,
  userId: string,
  heldMemeIds: readonly string[],
): Promise<DeckState> {
  const [catalog, viewer, history] = await Promise.all([
    catalogReplica.getCurrent(),
    loadViewer(database, userId, heldMemeIds),
    swipeHistories.getCurrent(userId),
  ]);
  return { catalog, viewer, history };
}

/** Runs `selectMemes`, and again without any meme that the database rejects. Adds each meme's row. */
async function selectEligibleMemes<Selection extends { ordinal: number }>(
  database: Queryable,
  userId: string,
  state: DeckState,
  selectMemes: () => Selection[],
): Promise<(Selection & { row: MemeRow })[]> {
  while (true) {
    const selections = selectMemes();
    const ordinals = selections.map(({ ordinal }) => ordinal);
    const rows = await loadEligibleMemes(database, userId, ordinals);
    const rejectedOrdinals = ordinals.filter(ordinal => !rows.has(ordinal));
    if (rejectedOrdinals.length === 0) {
      return selections.map(selection => ({
        ...selection,
        row: rows.get(selection.ordinal)!,
      }));
    }
    state.viewer.excludedOrdinals.push(...rejectedOrdinals);
  }
}

export async function getDeck(
  context: ServerContext,
  userId: string,
  { limit, holding }: ParsedInput<'getDeck'>,
): Promise<RouteOutput<'getDeck'>> {
  const state = await loadDeckState(context, userId, holding);
  const cards = await selectEligibleMemes(context.database, userId, state, () =>
    dealCards(state, limit, Math.random),
  );
  return {
    cards: cards.map(({ row, isExploration, reason }) => ({
      ...toMeme(row, context.settings.publicUrl),
      isExploration,
      reason,
    })),
    refillInterval: getRefillInterval(state.viewer.swipeCount),
  };
}

/** Returns the id of the meme in `categories` that the user may be dealt and is most likely to laugh at. */
export async function findBestMemeId(
  context: ServerContext,
  userId: string,
  categories: readonly Category[],
  excludedMemeIds: readonly string[],
): Promise<string | undefined> {
  const state = await loadDeckState(context, userId, excludedMemeIds);
  const [best] = await selectEligibleMemes(
    context.database,
    userId,
    state,
    () => {
      const source = new CandidateSource(state);
      const candidate = findBestCandidate(
        categories.flatMap(category =>
          source.listCandidates(category, CANDIDATES_PER_CATEGORY),
        ),
        ({ score }) => score,
      );
      return candidate ? [candidate.meme] : [];
    },
  );
  return best?.row.id;
}
