import path from 'node:path';

export const REPOSITORY_ROOT = path.resolve(import.meta.dirname, '../..');

/** Holds everything that development generates. Git ignores it. */
export const CACHE_DIRECTORY = path.join(REPOSITORY_ROOT, '.cache');
