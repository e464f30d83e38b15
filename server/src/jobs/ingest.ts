import { ingestSources } from '../services/ingest/ingestSources';
import { formatRunSummary } from '../services/ingest/runSummary';
import type { Job } from './job';

export const ingestJob: Job = {
  name: 'ingest',
  schedule: '7 * * * *',
  runsAtStartup: true,
  async run(context, reportProgress) {
    const summaries = await ingestSources(context, reportProgress);
    const outcomes = summaries.flatMap(summary => summary.outcomes);
    for (const summary of [...summaries, { name: 'Total', outcomes }]) {
      reportProgress(formatRunSummary(summary));
    }
  },
};
