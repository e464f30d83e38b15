import { focusManager, onlineManager } from '@tanstack/react-query';
import type { Unsubscribe } from '../../device/types';
import type { EventSocket } from '../transport';

const MIN_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;

/**
 * Keeps `socket` connected while the phone is online. socket.io retries a lost
 * transport itself, but not a refusal by the server, which also calls `onRefusal`.
 */
export function maintainConnection(
  socket: EventSocket,
  onRefusal: () => void,
): Unsubscribe {
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryDelayMs = MIN_RETRY_DELAY_MS;

  function closeConnection(): void {
    clearTimeout(retryTimer);
    socket.disconnect();
  }

  function resetConnection(): void {
    closeConnection();
    if (onlineManager.isOnline()) {
      socket.connect();
    }
  }

  function handleRefusal(): void {
    retryTimer = setTimeout(resetConnection, retryDelayMs);
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    onRefusal();
  }

  socket.on('connect', () => {
    retryDelayMs = MIN_RETRY_DELAY_MS;
  });
  socket.on('connect_error', () => {
    if (!socket.active) {
      handleRefusal();
    }
  });
  socket.on('disconnect', reason => {
    if (reason === 'io server disconnect') {
      handleRefusal();
    }
  });
  const unsubscribeFromOnline = onlineManager.subscribe(resetConnection);
  // The socket of a suspended app can be dead, and look connected until its ping timeout.
  const unsubscribeFromFocus = focusManager.subscribe(isForeground => {
    if (isForeground) {
      resetConnection();
    }
  });
  resetConnection();

  return () => {
    unsubscribeFromOnline();
    unsubscribeFromFocus();
    closeConnection();
  };
}
