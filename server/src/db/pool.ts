import pg from 'pg';
import type { Logger } from '../logger';

const CONNECTION_TIMEOUT_MS = 5_000;

/** Creates a pool that survives a PostgreSQL restart. */
export function createPool(config: pg.PoolConfig, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    ...config,
  });
  // An unhandled 'error' event ends the process. A client emits one when its
  // connection breaks, and the pool repeats it if that client was idle.
  pool.on('connect', client => {
    client.on('error', err => logger.warn({ err }, 'database connection lost'));
  });
  pool.on('error', () => logger.debug('idle database client discarded'));
  return pool;
}
