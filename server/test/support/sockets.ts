import type { ServerEvents } from '@kikir/common';
import { io, type Socket } from 'socket.io-client';
import { onTestFinished, vi } from 'vitest';
import type { TestServer } from './testServer';

export const POLL_OPTIONS = { timeout: 20_000, interval: 10 };

export type TestDevice = Awaited<ReturnType<typeof connectDevice>>;

/** Opens a socket that closes when the current test ends. */
export function openSocket(url: string, token: unknown, options = {}) {
  const socket = io(url, {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
    reconnectionDelay: 50,
    reconnectionDelayMax: 200,
    ...options,
  });
  onTestFinished(() => {
    socket.close();
  });
  return socket;
}

/** Resolves with the first argument of the socket's next event called `name`. */
export function waitForNextEvent(socket: Socket, name: string) {
  return new Promise(resolve => socket.once(name, resolve));
}

/** Connects a socket of `user` that records its events. */
export async function connectDevice(
  { url }: { url: string },
  user: { id: string; token: string },
) {
  const socket = openSocket(url, user.token);
  const events = [];
  socket.onAny((name, payload) => events.push({ name, payload }));
  await waitForNextEvent(socket, 'connect');

  function listPayloads(name: keyof ServerEvents) {
    return events
      .filter(event => event.name === name)
      .map(event => event.payload);
  }

  return {
    userId: user.id,
    socket,
    events,
    listPayloads,
    /** Resolves with the payloads of the events called `name`, once there are `count`. */
    async waitForPayloads(name: keyof ServerEvents, count = 1) {
      await vi.waitUntil(
        () => listPayloads(name).length >= count,
        POLL_OPTIONS,
      );
      return listPayloads(name);
    },
  };
}

/** Sends the device a marker event, and returns the events that arrived before it. */
export async function flushEvents({ context }: TestServer, device: TestDevice) {
  context.realtime.emitToUser(device.userId, 'marker');
  await device.waitForPayloads('marker');
  return device.events.filter(event => event.name !== 'marker');
}
