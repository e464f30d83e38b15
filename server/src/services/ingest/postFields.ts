import { z } from 'zod';

/** Below PostgreSQL's limit on the size of a B-tree entry. */
const MAX_URL_LENGTH = 2000;
/** A range whose ISO strings PostgreSQL can parse. */
const EARLIEST_POST_TIME = new Date('1970-01-01');
const LATEST_POST_TIME = new Date('9999-01-01');
const TIMEZONE_SUFFIX_PATTERN = /(Z|[+-]\d\d:\d\d)$/;

export const webUrlSchema = z
  .url({ protocol: /^https?$/, normalize: true, abort: true })
  .max(MAX_URL_LENGTH);

/** Trimmed and without NUL, which PostgreSQL cannot store. A missing value becomes ''. */
export const postTextSchema = z
  .string()
  .nullish()
  .transform(text => text?.replaceAll('\0', '').trim() ?? '');

/** A timestamp without a time zone, as older Lemmy servers send it, is in UTC. */
export const postTimeSchema = z.iso
  .datetime({ offset: true, local: true })
  .transform(
    time => new Date(TIMEZONE_SUFFIX_PATTERN.test(time) ? time : `${time}Z`),
  )
  .pipe(z.date().min(EARLIEST_POST_TIME).max(LATEST_POST_TIME))
  .transform(date => date.toISOString());

export const upvoteCountSchema = z.int32().nonnegative().catch(0);
