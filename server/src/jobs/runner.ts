import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import {
  Logger as WorkerLogger,
  parseCronItems,
  run,
  type Runner,
  type TaskList,
} from 'graphile-worker';
import type { ServerContext } from '../context';
import { enqueueJob, MAX_JOB_ATTEMPTS } from '../services/jobQueue';
import { JOBS } from '.';
import { runJob } from './job';

export interface JobRunner {
  /** Takes no further job, and waits a few seconds at most for the running ones. */
  stop(): Promise<void>;
}

const CONCURRENT_JOB_COUNT = 3;
/** Longer than the longest schedule interval, so that a start catches up on every missed job. */
const BACKFILL_PERIOD_MS = 25 * 60 * 60 * 1000;
const RESTART_DELAY_MS = 5_000;
const STOP_TIMEOUT_MS = 3_000;
const LOG_LEVELS = {
  error: 'error',
  warning: 'warn',
  info: 'debug',
  debug: 'trace',
} as const;

function startWorker(context: ServerContext): Promise<Runner> {
  const { settings, logger } = context;
  const taskList: TaskList = {};
  for (const job of JOBS) {
    taskList[job.name] = () =>
      runJob(context, job, message => logger.info({ job: job.name }, message));
  }
  return run({
    connectionString: settings.databaseUrl,
    concurrency: CONCURRENT_JOB_COUNT,
    maxPoolSize: CONCURRENT_JOB_COUNT,
    noHandleSignals: true,
    // Without batching, a job that ends during an outage causes an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: new WorkerLogger(
      () => (level, message) => logger[LOG_LEVELS[level]](message),
    ),
    taskList,
    parsedCronItems: parseCronItems(
      JOBS.map(({ name, schedule }) => ({
        task: name,
        match: schedule,
        // The job key merges all missed runs into one.
        options: {
          jobKey: name,
          backfillPeriod: BACKFILL_PERIOD_MS,
          maxAttempts: MAX_JOB_ATTEMPTS,
        },
      })),
    ),
  });
}

/** Resolves when the worker has stopped: by itself, after `aborted`, or after a failed fetch of a job. */
async function runWorker(
  context: ServerContext,
  aborted: Promise<unknown>,
): Promise<void> {
  const worker = await startWorker(context);
  // A worker caches the failure of its first fetch, and would never fetch a job again.
  const fetchFailed = once(worker.events, 'worker:getJob:error');
  const isRunning = await Promise.race([
    worker.promise.then(() => false),
    Promise.race([fetchFailed, aborted]).then(() => true),
  ]);
  if (isRunning) {
    await worker.stop();
  }
}

/** graphile-worker stops for good after some database errors, so this restarts it until `signal` aborts. */
async function superviseWorker(
  context: ServerContext,
  signal: AbortSignal,
): Promise<void> {
  const aborted = once(signal, 'abort');
  while (!signal.aborted) {
    try {
      for (const job of JOBS.filter(({ runsAtStartup }) => runsAtStartup)) {
        await enqueueJob(context.database, job.name);
      }
      await runWorker(context, aborted);
    } catch (err) {
      context.logger.error({ err }, 'job worker failed');
    }
    await Promise.race([
      sleep(RESTART_DELAY_MS, undefined, { ref: false }),
      aborted,
    ]);
  }
}

/** Runs scheduled and enqueued jobs. With several instances, each run happens on one of them. */
export function startJobRunner(context: ServerContext): JobRunner {
  const controller = new AbortController();
  const stopped = superviseWorker(context, controller.signal);
  return {
    stop() {
      controller.abort();
      return Promise.race([
        stopped,
        sleep(STOP_TIMEOUT_MS, undefined, { ref: false }),
      ]);
    },
  };
}
