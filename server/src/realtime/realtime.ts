import type http from 'node:http';
import type { ServerEvents } from '@kikir/common';
import { Server } from 'socket.io';
import type { Database } from '../db/database';
import { ApiError } from '../errors';
import type { Logger } from '../logger';
import { authenticateToken } from '../services/auth/sessions';

export interface Realtime {
  /** Accepts sockets on `httpServer`. A process that only emits does not call this. */
  attach(httpServer: http.Server): void;
  /** Call after the transaction has committed. */
  emitToUser<Event extends keyof ServerEvents>(
    userId: string,
    event: Event,
    ...payload: Parameters<ServerEvents[Event]>
  ): void;
  disconnectSession(sessionId: string): void;
  disconnectUser(userId: string): void;
  /** Closes this instance's connections, so that their clients reconnect and refetch. */
  closeTransports(): void;
  close(): Promise<void>;
}

export function createRealtime(database: Database, logger: Logger): Realtime {
  const io = new Server({ transports: ['websocket'], serveClient: false });

  io.use((socket, next) => {
    authenticateToken(database, socket.handshake.auth.token)
      .then(session =>
        socket.join([`user:${session.userId}`, `session:${session.id}`]),
      )
      .then(
        () => next(),
        (err: unknown) => {
          logger.debug({ err }, 'socket rejected');
          next(new Error(err instanceof ApiError ? err.code : 'internal'));
        },
      );
  });

  return {
    attach: httpServer => io.attach(httpServer),
    emitToUser: (userId, event, ...payload) =>
      io.to(`user:${userId}`).emit(event, ...payload),
    disconnectSession: sessionId =>
      io.in(`session:${sessionId}`).disconnectSockets(true),
    disconnectUser: userId => io.in(`user:${userId}`).disconnectSockets(true),
    closeTransports: () =>
      io.sockets.sockets.forEach(socket => socket.conn.close()),
    close: async () => io.sockets.adapter.close(),
  };
}
