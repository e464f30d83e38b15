import type { Category, ParsedInput, RouteOutput } from '@kikir/common';
import type { ServerContext } from '../../context';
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
    catalogReplica.getCached(),
    loadViewer(database, userId, heldMemeIds),
    swipeHistories.getCurrent(userId),
  ]);
  return { catalog, viewer, history };
}

/**
 * Runs `selectMemes` and adds each meme's row. The catalog can be a second old, so this
 * selects again if the database rejects a meme, or if fewer than `expectedCount` are found.
 */
async function selectEligibleMemes<Selection extends { ordinal: number }>(
  { database, catalogReplica }: ServerContext,
  userId: string,
  state: DeckState,
  expectedCount: number,
  selectMemes: () => Selection[],
): Promise<(Selection & { row: MemeRow })[]> {
  while (true) {
    let selections = selectMemes();
    if (selections.length < expectedCount) {
      state.catalog = await catalogReplica.getCurrent();
      selections = selectMemes();
    }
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
    state.catalog = await catalogReplica.getCurrent();
  }
}

export async function getDeck(
  context: ServerContext,
  userId: string,
  { limit, holding }: ParsedInput<'getDeck'>,
): Promise<RouteOutput<'getDeck'>> {
  const state = await loadDeckState(context, userId, holding);
  const cards = await selectEligibleMemes(context, userId, state, limit, () =>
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
  const [best] = await selectEligibleMemes(context, userId, state, 1, () => {
    const source = new CandidateSource(state);
    const candidate = findBestCandidate(
      categories.flatMap(category =>
        source.listCandidates(category, CANDIDATES_PER_CATEGORY),
      ),
      ({ score }) => score,
    );
    return candidate ? [candidate.meme] : [];
  });
  return best?.row.id;
}
