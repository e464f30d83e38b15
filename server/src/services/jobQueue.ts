import type { ServerContext } from '../context';
import { runWithAdvisoryLock } from '../db/advisoryLock';
import type { Queryable } from '../db/database';

export type JobName =
  'ingest' | 'recheck' | 'train' | 'soulmates' | 'picks' | 'purge';

export const MAX_JOB_ATTEMPTS = 5;

/** Requests a run on any instance. Pending requests merge into one, and roll back with their transaction. */
export async function enqueueJob(
  database: Queryable,
  name: JobName,
): Promise<void> {
  await database.execute(
    'SELECT 1 FROM graphile_worker.add_job($1, job_key => $1, max_attempts => $2)',
    [name, MAX_JOB_ATTEMPTS],
  );
}

export function runJobExclusively(
  { settings, logger }: ServerContext,
  name: JobName,
  work: () => Promise<void>,
): Promise<void> {
  return runWithAdvisoryLock(
    { name: `job:${name}`, databaseUrl: settings.databaseUrl, logger },
    work,
  );
}
