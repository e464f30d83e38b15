import { ingestJob } from './ingest';
import type { Job } from './job';
import { picksJob } from './picks';
import { purgeJob } from './purge';
import { recheckJob } from './recheck';
import { soulmatesJob } from './soulmates';
import { trainJob } from './train';

export const JOBS: readonly Job[] = [
  ingestJob,
  recheckJob,
  trainJob,
  soulmatesJob,
  picksJob,
  purgeJob,
];
