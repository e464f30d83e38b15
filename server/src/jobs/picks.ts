import { sendDuePicks } from '../services/curator/picks';
import type { Job } from './job';

export const picksJob: Job = {
  name: 'picks',
  // Every time zone's 09:00 falls on a quarter hour.
  schedule: '*/15 * * * *',
  async run(context, reportProgress) {
    reportProgress(`Picks sent: ${await sendDuePicks(context)}`);
  },
};
