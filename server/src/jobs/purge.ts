import { listUserIdsToPurge } from '../services/deletion/deletionRequests';
import { deleteExpiredCredentials } from '../services/deletion/expiredCredentials';
import { purgeAccount } from '../services/deletion/purgeAccount';
import type { Job } from './job';

export const purgeJob: Job = {
  name: 'purge',
  schedule: '0 1 * * *',
  async run(context, reportProgress) {
    await deleteExpiredCredentials(context.database);

    const userIds = await listUserIdsToPurge(context.database);
    const errors: unknown[] = [];
    for (const userId of userIds) {
      // One failing account must not delay the others.
      await purgeAccount(context, userId).catch(error => errors.push(error));
    }
    const summary = `Accounts purged: ${userIds.length - errors.length} of ${userIds.length}`;
    if (errors.length > 0) {
      throw new Error(summary, { cause: errors[0] });
    }
    reportProgress(summary);
  },
};
