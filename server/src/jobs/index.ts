import { ingestJob } from './ingest';
import type { Job } from './job';
import { recheckJob } from './recheck';

export const JOBS: readonly Job[] = [ingestJob, recheckJob];
