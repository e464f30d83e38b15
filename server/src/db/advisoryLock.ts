import type pg from 'pg';
import type { Logger } from '../logger';
import { createPool } from './pool';

interface AdvisoryLock {
  name: string;
  databaseUrl: string;
  logger: Logger;
}

/**
 * Waits until no other process holds the lock, then runs `work`. The lock has
 * its own connection, so PostgreSQL releases it if this process is killed.
 */
export async function runWithAdvisoryLock(
  { name, databaseUrl, logger }: AdvisoryLock,
  work: (client: pg.PoolClient) => Promise<void>,
): Promise<void> {
  const pool = createPool({ connectionString: databaseUrl }, logger);
  const client = await pool.connect();
  try {
    await client.query('SELECT pg_advisory_lock(hashtextextended($1, 0))', [
      name,
    ]);
    await work(client);
  } finally {
    client.release();
    await pool.end();
  }
}
