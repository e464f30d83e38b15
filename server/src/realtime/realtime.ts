import type http from 'node:http';
import type { ServerEvents } from '@kikir/common';
import type { Database } from '../db/database';
import type { ServerDependencies } from '../dependencies';
import { ApiError } from '../errors';
import { connectAdapter } from './adapter';
import { acceptConnections } from './connections';
import { startHeartbeatMonitor } from './heartbeat';
import {
  createSocketServer,
  getSessionRoom,
  getUserRoom,
} from './socketServer';

/**
 * Delivers events to sockets on every instance. A client either receives each of
 * its events or has its transport closed, after which it reconnects and refetches.
 */
export interface Realtime {
  /** Accepts sockets on `httpServer`. A process that only emits does not call this. */
  attach(httpServer: http.Server): void;
  /** Call after the commit. `userIds` is never empty, which socket.io would treat as everyone. */
  emitToUsers<Event extends keyof ServerEvents>(
    userIds: readonly [string, ...string[]],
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
  io.on('revoke', connections.revokeRoom);
  io.on('resync', connections.closeRoomTransports);

  function broadcastRevocation(room: string): void {
    connections.revokeRoom(room);
    io.serverSideEmit('revoke', room);
  }

  function broadcastResync(rooms: string[]): void {
    connections.closeRoomTransports(rooms);
    io.serverSideEmit('resync', rooms);
  }

  return {
    attach: httpServer => io.attach(httpServer),
    emitToUsers: (userIds, event, ...payload) =>
      io.to(userIds.map(getUserRoom)).emit(event, ...payload),
    async runWithResync(userIds, write) {
      try {
        return await write();
      } catch (error) {
        if (error instanceof ApiError && error.code === 'unavailable') {
          broadcastResync(userIds.map(getUserRoom));
        }
        throw error;
      }
    },
    disconnectSession: id => broadcastRevocation(getSessionRoom(id)),
    disconnectUser: id => broadcastRevocation(getUserRoom(id)),
    closeTransports: connections.closeAllTransports,
    async close() {
      await adapter.flush();
      heartbeatMonitor.stop();
      await adapter.close();
    },
  };
}
