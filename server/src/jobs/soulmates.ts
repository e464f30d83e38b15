import { updateSoulmates } from '../services/friends/soulmates';
import type { Job } from './job';

export const soulmatesJob: Job = {
  name: 'soulmates',
  schedule: '30 1 * * *',
  async run({ database }, reportProgress) {
    const userCount = await updateSoulmates(database);
    reportProgress(`Users with a soulmate: ${userCount}`);
  },
};
