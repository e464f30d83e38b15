import { recheckPosts } from '../services/ingest/recheckPosts';
import { formatRunSummary } from '../services/ingest/runSummary';
import {
  eraseExpiredImages,
  retireUnusedMemes,
} from '../services/ingest/retention';
import type { Job } from './job';

export const recheckJob: Job = {
  name: 'recheck',
  schedule: '23 */6 * * *',
  async run(context, reportProgress) {
    for (const summary of await recheckPosts(context)) {
      reportProgress(formatRunSummary(summary));
    }
    const retiredCount = await retireUnusedMemes(context.database);
    const erasedCount = await eraseExpiredImages(context);
    reportProgress(
      `Memes retired: ${retiredCount}; images erased: ${erasedCount}`,
    );
  },
};
