import type { Database } from '../db/database';
import { ApiError } from '../errors';
import type { Logger } from '../logger';
import { authenticateToken } from '../services/auth/sessions';
import {
  type ClientSocket,
  getSessionRoom,
  getUserRoom,
  type SocketCommand,
  type SocketServer,
} from './socketServer';

/** The sockets of this instance. */
export interface Connections {
  applyCommand(this: void, command: SocketCommand): void;
  closeAllTransports(this: void): void;
}

interface ConnectionOptions {
  database: Database;
  logger: Logger;
  /** Whether a new socket would receive every event. */
  canDeliver: () => boolean;
}

/** Admits the sockets that present a valid session token. */
export function acceptConnections(
  io: SocketServer,
  { database, logger, canDeliver }: ConnectionOptions,
): Connections {
  // A socket is in no room during its handshake, so revocations are recorded for it.
  const revokedRoomsByHandshake = new Map<ClientSocket, Set<string>>();

  async function authenticateSocket(socket: ClientSocket): Promise<void> {
    if (!canDeliver()) {
      throw new ApiError('unavailable', 'Events cannot be delivered');
    }
    const revokedRooms = new Set<string>();
    revokedRoomsByHandshake.set(socket, revokedRooms);
    try {
      const session = await authenticateToken(
        database,
        socket.handshake.auth.token,
      );
      const rooms = [getUserRoom(session.userId), getSessionRoom(session.id)];
      if (rooms.some(room => revokedRooms.has(room))) {
        throw new ApiError('unauthenticated', 'The session was revoked');
      }
      await socket.join(rooms);
    } finally {
      revokedRoomsByHandshake.delete(socket);
    }
  }

  io.use((socket, next) => {
    authenticateSocket(socket).then(
      () => next(),
      (err: unknown) => {
        logger.debug({ err }, 'socket rejected');
        if (err instanceof ApiError && err.code === 'unauthenticated') {
          next(new Error(err.code));
          return;
        }
        // A client retries after a closed transport, but not after a middleware error.
        socket.conn.close();
        next(new Error('unavailable'));
      },
    );
  });

  // The protocol has no client events.
  io.on('connection', socket => socket.onAny(() => socket.disconnect(true)));

  return {
    applyCommand(command) {
      const { room } = command;
      switch (command.type) {
        case 'emit':
          io.local.to(room).emit(command.event, ...command.payload);
          break;
        case 'revoke':
          revokedRoomsByHandshake.forEach(rooms => rooms.add(room));
          io.local.in(room).disconnectSockets(true);
          break;
        case 'resync':
          for (const socketId of io.sockets.adapter.rooms.get(room) ?? []) {
            io.sockets.sockets.get(socketId)?.conn.close();
          }
      }
    },
    closeAllTransports() {
      const sockets = [
        ...revokedRoomsByHandshake.keys(),
        ...io.sockets.sockets.values(),
      ];
      sockets.forEach(socket => socket.conn.close());
    },
  };
}
