import { ingestSources } from '../services/ingest/ingestSources';
import { formatReport } from '../services/ingest/report';
import type { Job } from './job';

export const ingestJob: Job = {
  name: 'ingest',
  schedule: '7 * * * *',
  runsAtStartup: true,
  async run(context, reportProgress) {
    const reports = await ingestSources(context, reportProgress);
    const outcomes = reports.flatMap(report => report.outcomes);
    for (const report of [...reports, { name: 'Total', outcomes }]) {
      reportProgress(formatReport(report));
    }
  },
};
