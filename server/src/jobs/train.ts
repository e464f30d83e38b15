import { runTrainingProcess } from '../services/taste/training/trainingProcess';
import type { Job } from './job';

export const trainJob: Job = {
  name: 'train',
  schedule: '40 * * * *',
  async run({ settings }, reportProgress) {
    const { userCount, memeCount } = await runTrainingProcess(settings);
    reportProgress(
      `Fitted ${memeCount} memes to the swipes of ${userCount} users.`,
    );
  },
};
