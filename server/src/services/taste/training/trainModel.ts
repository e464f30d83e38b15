import type { Database } from '../../../db/database';
import { loadCatalog } from '../catalog/catalogQueries';
import { fitModel } from './fitModel';
import { publishModel } from './publishModel';
import { loadTrainingSwipes } from './trainingSwipes';

export interface TrainingSummary {
  userCount: number;
  memeCount: number;
}

/** Fits and publishes a model. It blocks the event loop, so a server calls runTrainingProcess instead. */
export async function trainModel(database: Database): Promise<TrainingSummary> {
  const { catalog } = await loadCatalog(database);
  const swipesByUser = await loadTrainingSwipes(database);
  const model = fitModel(swipesByUser, catalog, Math.random);
  await publishModel(database, model);
  return { userCount: swipesByUser.length, memeCount: model.memes.size };
}
