import { recheckPosts } from '../services/ingest/recheckPosts';
import { formatReport } from '../services/ingest/report';
import {
  eraseExpiredImages,
  retireUnusedMemes,
} from '../services/ingest/retention';
import type { Job } from './job';

export const recheckJob: Job = {
  name: 'recheck',
  schedule: '23 */6 * * *',
  async run(context, reportProgress) {
    for (const report of await recheckPosts(context)) {
      reportProgress(formatReport(report));
    }
    const retiredCount = await retireUnusedMemes(context.database);
    const erasedCount = await eraseExpiredImages(context);
    reportProgress(
      `Memes retired: ${retiredCount}; images erased: ${erasedCount}`,
    );
  },
};
