import type { Job } from './job';

export const JOBS: readonly Job[] = [];
