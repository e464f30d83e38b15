import type { ServerEvents } from '@kikir/common';
import type { AxiosAdapter } from 'axios';
import { io, type Socket } from 'socket.io-client';

export type EventSocket = Pick<
  Socket<ServerEvents>,
  'on' | 'connect' | 'disconnect' | 'active'
>;

/** How the app reaches its server. */
export interface Transport {
  /** Defaults to the platform's XMLHttpRequest. */
  httpAdapter?: AxiosAdapter;
  /** Returns a socket that is not yet connected. */
  createSocket(serverUrl: string, token: string): EventSocket;
}

export const NETWORK_TRANSPORT: Transport = {
  createSocket: (serverUrl, token) =>
    io(serverUrl, {
      auth: { token },
      transports: ['websocket'],
      autoConnect: false,
      forceNew: true,
    }),
};
