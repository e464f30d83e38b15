import {
  type RateLimiterAbstract,
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
} from 'rate-limiter-flexible';
import { createUnavailableError, type Database } from '../db/database';
import { RateLimitError } from '../errors';
import type { Settings } from '../settings';
import { hashSecret } from './hash';

export type RateLimitName =
  | 'requestsPerAccount'
  | 'codeRequestsPerEmail'
  | 'dailyCodeRequestsPerEmail'
  | 'codeRequestsPerIp'
  | 'wrongCodesPerEmail'
  | 'dailyWrongCodesPerEmail'
  | 'wrongCodesPerIp'
  | 'uploadsPerAccount';

export interface RateLimiter {
  /** Counts one use by `subject`, or throws a RateLimitError. */
  consume(name: RateLimitName, subject: string): Promise<void>;
  /** Reverts one `consume`. */
  refund(name: RateLimitName, subject: string): Promise<void>;
}

const MINUTE_SECONDS = 60;
const HOUR_SECONDS = 60 * MINUTE_SECONDS;
const DAY_SECONDS = 24 * HOUR_SECONDS;

/** Hashing keeps e-mail and IP addresses out of the rate_limits table. */
function toStorageKey(subject: string): string {
  return hashSecret(subject).toString('base64url');
}

export function createRateLimiter(
  { pool }: Database,
  settings: Settings,
): RateLimiter {
  /** A limit that all instances share, at the cost of one write per use. */
  function createSharedLimit(
    keyPrefix: string,
    points: number,
    duration: number,
  ): RateLimiterAbstract {
    return new RateLimiterPostgres({
      storeClient: pool,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      keyPrefix,
      points,
      duration,
    });
  }

  const limits: Record<RateLimitName, RateLimiterAbstract> = {
    requestsPerAccount: new RateLimiterMemory({
      points: settings.accountRequestsPerMinute,
      duration: MINUTE_SECONDS,
    }),
    codeRequestsPerEmail: createSharedLimit('code', 10, 10 * MINUTE_SECONDS),
    dailyCodeRequestsPerEmail: createSharedLimit('code-day', 100, DAY_SECONDS),
    codeRequestsPerIp: createSharedLimit('code-ip', 500, 10 * MINUTE_SECONDS),
    wrongCodesPerEmail: createSharedLimit('wrong', 5, 10 * MINUTE_SECONDS),
    dailyWrongCodesPerEmail: createSharedLimit('wrong-day', 20, DAY_SECONDS),
    wrongCodesPerIp: createSharedLimit('wrong-ip', 500, 10 * MINUTE_SECONDS),
    uploadsPerAccount: createSharedLimit('upload', 60, HOUR_SECONDS),
  };

  return {
    async consume(name, subject) {
      const limit = limits[name];
      try {
        await limit.consume(toStorageKey(subject));
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) {
          throw createUnavailableError(rejection);
        }
        const waitSeconds = Math.max(
          1,
          Math.ceil(rejection.msBeforeNext / 1000),
        );
        throw new RateLimitError(
          `Rate limit ${name} allows ${limit.points} per ${limit.duration} s; retry in ${waitSeconds} s`,
          waitSeconds,
        );
      }
    },
    async refund(name, subject) {
      await limits[name]
        .reward(toStorageKey(subject))
        .catch((error: unknown) => {
          throw createUnavailableError(error);
        });
    },
  };
}
