import type { Card, Category, ParsedInput } from '@kikir/common';
import type { ServerContext } from '../../context';
import { type MemeRow, toMeme } from '../memes/memeRow';
import {
  CandidateSource,
  type DeckState,
  findBestCandidate,
} from './candidates';
import { dealCards } from './dealCards';
import { loadEligibleMemes } from './eligibleMemes';
import { loadViewer } from './viewer';

/** Runs `select` on the user's current state, and again without any meme that the database then rejects. */
async function selectEligibleMemes<Selection extends { ordinal: number }>(
  { database, catalogReplica, swipeHistories }: ServerContext,
  userId: string,
  heldMemeIds: readonly string[],
  select: (state: DeckState) => Selection[],
): Promise<{ selection: Selection; row: MemeRow }[]> {
  const [catalog, viewer, history] = await Promise.all([
    catalogReplica.getCurrent(),
    loadViewer(database, userId, heldMemeIds),
    swipeHistories.getCurrent(userId),
  ]);
  while (true) {
    const selections = select({ catalog, viewer, history });
    const ordinals = selections.map(({ ordinal }) => ordinal);
    const rows = await loadEligibleMemes(database, userId, ordinals);
    const rejectedOrdinals = ordinals.filter(ordinal => !rows.has(ordinal));
    if (rejectedOrdinals.length === 0) {
      return selections.map(selection => ({
        selection,
        row: rows.get(selection.ordinal)!,
      }));
    }
    viewer.excludedOrdinals.push(...rejectedOrdinals);
  }
}

export async function getDeck(
  context: ServerContext,
  userId: string,
  { limit, holding }: ParsedInput<'getDeck'>,
): Promise<Card[]> {
  const cards = await selectEligibleMemes(context, userId, holding, state =>
    dealCards(state, limit, Math.random),
  );
  return cards.map(({ row, selection: { isExploration, reason } }) => ({
    ...toMeme(row, context.settings.publicUrl),
    isExploration,
    reason,
  }));
}

/** Returns the id of the meme in `categories` that the user may be dealt and is most likely to laugh at. */
export async function findBestMemeId(
  context: ServerContext,
  userId: string,
  categories: readonly Category[],
  excludedMemeIds: readonly string[],
): Promise<string | undefined> {
  const [best] = await selectEligibleMemes(
    context,
    userId,
    excludedMemeIds,
    state => {
      const source = new CandidateSource(state);
      const candidate = findBestCandidate(
        categories.flatMap(category => source.listCandidates(category, 1)),
        ({ score }) => score,
      );
      return candidate ? [candidate.meme] : [];
    },
  );
  return best?.row.id;
}
