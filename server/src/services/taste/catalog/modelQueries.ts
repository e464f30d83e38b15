import type { Queryable } from '../../../db/database';
import { type TrainedMeme, type TrainedModel, UNTRAINED_MODEL } from '../model';

export interface VersionedModel {
  /** Null before the first training run. */
  modelVersion: number | null;
  model: TrainedModel;
}

const PAGE_SIZE = 2000;

/** Reads the version first, so that a model published during the load is found as a change. */
export async function loadModel(database: Queryable): Promise<VersionedModel> {
  const row = await database.queryRow<{
    version: number;
    meanLaughRate: number;
  }>('SELECT version, mean_laugh_rate AS "meanLaughRate" FROM taste_model');
  if (!row) {
    return { modelVersion: null, model: UNTRAINED_MODEL };
  }
  const memes = new Map<number, TrainedMeme>();
  let page: TrainedMeme[] = [];
  do {
    page = await database.queryRows<TrainedMeme>(
      `SELECT meme_ordinal AS ordinal, residual_correction AS "residualCorrection", to_json(style) AS style
       FROM trained_memes WHERE meme_ordinal > $1 ORDER BY meme_ordinal LIMIT $2`,
      [page.at(-1)?.ordinal ?? 0, PAGE_SIZE],
    );
    page.forEach(meme => memes.set(meme.ordinal, meme));
  } while (page.length === PAGE_SIZE);
  return {
    modelVersion: row.version,
    model: { meanLaughRate: row.meanLaughRate, memes },
  };
}
