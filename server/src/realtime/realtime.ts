import type http from 'node:http';
import type { ServerEvents } from '@kikir/common';
import type { Database } from '../db/database';
import type { ServerDependencies } from '../dependencies';
import { ApiError } from '../errors';
import { connectAdapter } from './adapter';
import { acceptConnections } from './connections';
import { startHeartbeatMonitor } from './heartbeat';
import { createOutbox } from './outbox';
import {
  createSocketServer,
  getSessionRoom,
  getUserRoom,
  type SocketCommand,
} from './socketServer';

/**
 * Delivers events to sockets on every instance. A client either receives each of
 * its events or has its transport closed, after which it reconnects and refetches.
 */
export interface Realtime {
  /** Accepts sockets on `httpServer`. A process that only emits does not call this. */
  attach(httpServer: http.Server): void;
  /** Call after the transaction has committed. */
  emitToUser<Event extends keyof ServerEvents>(
    userId: string,
    event: Event,
    ...payload: Parameters<ServerEvents[Event]>
  ): void;
  /**
   * Runs a write whose events go to `userIds`. If it loses the database, it may
   * have committed without them, so those users' clients are made to refetch.
   */
  runWithResync<Result>(
    userIds: readonly string[],
    write: () => Promise<Result>,
  ): Promise<Result>;
  disconnectSession(sessionId: string): void;
  disconnectUser(userId: string): void;
  /** Closes this instance's connections, so that their clients reconnect and refetch. */
  closeTransports(): void;
  /** Publishes the pending events first. */
  close(): Promise<void>;
}

export async function openRealtime(
  database: Database,
  { settings, logger }: ServerDependencies,
): Promise<Realtime> {
  const io = createSocketServer();
  const adapter = await connectAdapter(io, settings.databaseUrl, logger);
  const outbox = createOutbox(io, adapter);
  const connections = acceptConnections(io, {
    database,
    logger,
    canDeliver: () => adapter.isListening(),
  });
  const heartbeatMonitor = startHeartbeatMonitor(
    io,
    adapter,
    connections.closeAllTransports,
  );
  adapter.events.on('listenerLost', connections.closeAllTransports);
  adapter.events.on('queryFailed', connections.closeAllTransports);
  io.on('commands', commands => commands.forEach(connections.applyCommand));

  function broadcastCommand(command: SocketCommand): void {
    connections.applyCommand(command);
    outbox.add(command);
  }

  return {
    attach: httpServer => io.attach(httpServer),
    emitToUser: (userId, event, ...payload) =>
      broadcastCommand({
        type: 'emit',
        room: getUserRoom(userId),
        event,
        payload,
      }),
    async runWithResync(userIds, write) {
      try {
        return await write();
      } catch (error) {
        if (error instanceof ApiError && error.code === 'unavailable') {
          for (const userId of userIds) {
            broadcastCommand({ type: 'resync', room: getUserRoom(userId) });
          }
        }
        throw error;
      }
    },
    disconnectSession: sessionId =>
      broadcastCommand({ type: 'revoke', room: getSessionRoom(sessionId) }),
    disconnectUser: userId =>
      broadcastCommand({ type: 'revoke', room: getUserRoom(userId) }),
    closeTransports: connections.closeAllTransports,
    async close() {
      await outbox.flush();
      heartbeatMonitor.stop();
      await adapter.close();
    },
  };
}
