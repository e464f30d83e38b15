import type { Database } from '../../../db/database';
import type { TrainedModel } from '../model';

const INSERT_PAGE_SIZE = 5000;

/** Replaces the stored model in one transaction. Each instance polls for its version. */
export function publishModel(
  database: Database,
  model: TrainedModel,
): Promise<void> {
  const memes = [...model.memes.values()];
  return database.runTransaction(async transaction => {
    await transaction.execute(
      `INSERT INTO taste_model (mean_laugh_rate) VALUES ($1)
       ON CONFLICT (is_current) DO UPDATE SET mean_laugh_rate = $1, version = taste_model.version + 1`,
      [model.meanLaughRate],
    );
    await transaction.execute('DELETE FROM trained_memes');
    for (let start = 0; start < memes.length; start += INSERT_PAGE_SIZE) {
      await transaction.execute(
        `INSERT INTO trained_memes (meme_ordinal, residual_correction, style)
         SELECT * FROM json_to_recordset($1) AS meme (ordinal integer, "residualCorrection" real, style real[])`,
        [JSON.stringify(memes.slice(start, start + INSERT_PAGE_SIZE))],
      );
    }
  });
}
