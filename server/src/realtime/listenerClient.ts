import pg from 'pg';
import type { Logger } from '../logger';

interface ListenerOptions {
  databaseUrl: string;
  logger: Logger;
  /** Called when the connection breaks or stops responding. */
  onLost: () => void;
}

export const CHANNEL_PREFIX = 'socket.io';

const MAIN_NAMESPACE_CHANNEL = `${CHANNEL_PREFIX}#/`;
const TIMEOUT_MS = 5_000;
const PROBE_INTERVAL_MS = 5_000;

/**
 * Returns a client that listens on the adapter's channel, or undefined if it cannot
 * connect. It belongs to no pool, because the adapter never releases a lost client.
 */
export async function connectListener({
  databaseUrl,
  logger,
  onLost,
}: ListenerOptions): Promise<pg.PoolClient | undefined> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    application_name: 'kikir-listener',
    connectionTimeoutMillis: TIMEOUT_MS,
    query_timeout: TIMEOUT_MS,
  });
  // A client that only listens would never notice a half-open connection.
  const probeTimer = setInterval(() => {
    client.query('SELECT 1').catch(handleError);
  }, PROBE_INTERVAL_MS);

  function release(): void {
    clearInterval(probeTimer);
    void client.end();
  }

  function handleError(err: unknown): void {
    logger.warn({ err }, 'event listener disconnected');
    release();
    onLost();
  }

  client.on('error', handleError);
  try {
    await client.connect();
    // The adapter repeats this, but does not report when it has taken effect.
    await client.query(`LISTEN "${MAIN_NAMESPACE_CHANNEL}"`);
  } catch (error) {
    handleError(error);
    return undefined;
  }
  return Object.assign(client, { release });
}
