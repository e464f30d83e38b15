import { EventEmitter, once } from 'node:events';
import { setImmediate } from 'node:timers/promises';
import { createAdapter } from '@socket.io/postgres-adapter';
import type pg from 'pg';
import { createPool } from '../db/pool';
import type { Logger } from '../logger';
import { CHANNEL_PREFIX, connectListener } from './listenerClient';
import type { SocketServer } from './socketServer';

interface AdapterEvents {
  listening: [];
  /** Events of other instances are missed until the next `listening`. */
  listenerLost: [];
  /** An event may not have been published or received. */
  queryFailed: [];
}

export interface MonitoredAdapter {
  events: EventEmitter<AdapterEvents>;
  isListening(): boolean;
  /** Waits until each event emitted so far is published or has failed. */
  flush(): Promise<void>;
  close(): Promise<void>;
}

const PUBLISHER_POOL_SIZE = 3;
const QUERY_TIMEOUT_MS = 5_000;
/** PostgreSQL's limit. The adapter's default is one byte more. */
const MAX_NOTIFY_PAYLOAD_BYTES = 7_999;

/**
 * Connects `io` to the other instances through socket.io's PostgreSQL adapter.
 * The adapter does not report lost events, so it gets a pool that does: it calls
 * `connect` for its listening client, and `query` for everything else.
 */
export async function connectAdapter(
  io: SocketServer,
  databaseUrl: string,
  logger: Logger,
): Promise<MonitoredAdapter> {
  const events = new EventEmitter<AdapterEvents>();
  const pendingQueries = new Set<Promise<unknown>>();
  const publisherPool = createPool(
    {
      connectionString: databaseUrl,
      application_name: 'kikir-publisher',
      max: PUBLISHER_POOL_SIZE,
      query_timeout: QUERY_TIMEOUT_MS,
    },
    logger,
  );
  let isListening = false;
  let isClosed = false;

  function onLost(): void {
    isListening = false;
    events.emit('listenerLost');
  }

  async function connect(): Promise<pg.PoolClient> {
    const client = await connectListener({ databaseUrl, logger, onLost });
    if (isClosed) {
      client?.release();
      // Never settles: a closed adapter would keep a client, and retry after an error.
      return new Promise(() => {});
    }
    if (!client) {
      throw new Error('Cannot listen for events');
    }
    isListening = true;
    events.emit('listening');
    return client;
  }

  async function query(sql: string, values?: unknown[]): Promise<unknown> {
    const result = publisherPool.query(sql, values);
    pendingQueries.add(result);
    try {
      return await result;
    } catch (err) {
      logger.warn({ err }, 'event query failed');
      events.emit('queryFailed');
      throw err;
    } finally {
      pendingQueries.delete(result);
    }
  }

  async function flush(): Promise<void> {
    await Promise.allSettled(pendingQueries);
    // A large payload takes two queries; this lets the adapter start the second.
    await setImmediate();
    await Promise.allSettled(pendingQueries);
  }

  io.adapter(
    createAdapter({ connect, query } as pg.Pool, {
      channelPrefix: CHANNEL_PREFIX,
      payloadThreshold: MAX_NOTIFY_PAYLOAD_BYTES,
    }),
  );
  await once(events, 'listening');

  return {
    events,
    isListening: () => isListening,
    flush,
    async close() {
      isClosed = true;
      await io.sockets.adapter.close();
      await flush();
      await publisherPool.end();
    },
  };
}
