import type { ServerEvents } from '@kikir/common';
import { Server, type Socket } from 'socket.io';

export interface Heartbeat {
  instanceId: string;
  /** How many of the instance's adapter queries have failed since it started. */
  failureCount: number;
  /** True when the instance stops after publishing all its events. */
  isFinal: boolean;
}

/** An action that every instance applies to its own sockets in `room`. */
export type SocketCommand =
  | {
      type: 'emit';
      room: string;
      event: keyof ServerEvents;
      payload: Parameters<ServerEvents[keyof ServerEvents]>;
    }
  /** Disconnects the sockets; their clients do not reconnect. */
  | { type: 'revoke'; room: string }
  /** Closes the transports, so that their clients reconnect and refetch. */
  | { type: 'resync'; room: string };

/** What the processes on one database tell each other. */
interface InstanceEvents {
  heartbeat: (heartbeat: Heartbeat) => void;
  commands: (commands: SocketCommand[]) => void;
}

type ClientEvents = Record<string, never>;

export type SocketServer = Server<ClientEvents, ServerEvents, InstanceEvents>;
export type ClientSocket = Socket<ClientEvents, ServerEvents, InstanceEvents>;

/** A client's largest frame is the handshake, which holds only its token. */
const MAX_FRAME_BYTES = 1024;
const HANDSHAKE_TIMEOUT_MS = 15_000;

export function createSocketServer(): SocketServer {
  return new Server({
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_FRAME_BYTES,
    connectTimeout: HANDSHAKE_TIMEOUT_MS,
  });
}

export function getUserRoom(userId: string): string {
  return `user:${userId}`;
}

export function getSessionRoom(sessionId: string): string {
  return `session:${sessionId}`;
}
