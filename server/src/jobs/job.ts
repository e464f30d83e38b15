import type { ServerContext } from '../context';
import { type JobName, runJobExclusively } from '../services/jobQueue';

export type ProgressReporter = (message: string) => void;

export interface Job {
  name: JobName;
  /** A cron expression, in UTC. */
  schedule: string;
  /** Whether each server start also enqueues the job. */
  runsAtStartup?: boolean;
  /** Must be safe to repeat, also after an interrupted run. */
  run(context: ServerContext, reportProgress: ProgressReporter): Promise<void>;
}

/** Runs `job` now, after any run of it in another process has finished. */
export function runJob(
  context: ServerContext,
  job: Job,
  reportProgress: ProgressReporter,
): Promise<void> {
  return runJobExclusively(context, job.name, () =>
    job.run(context, reportProgress),
  );
}
