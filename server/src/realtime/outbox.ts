import pLimit from 'p-limit';
import type { MonitoredAdapter } from './adapter';
import type { SocketCommand, SocketServer } from './socketServer';

/** Passes commands to the other instances. */
export interface Outbox {
  add(command: SocketCommand): void;
  /** Waits until each command added so far is published or has failed. */
  flush(): Promise<void>;
}

/**
 * Publishes one batch at a time, holding whatever was added during the previous one.
 * With a query for each command, a busy server would build an unbounded backlog.
 */
export function createOutbox(
  io: SocketServer,
  adapter: MonitoredAdapter,
): Outbox {
  const runSerially = pLimit(1);
  const batch: SocketCommand[] = [];

  function publishBatch(): Promise<void> {
    io.serverSideEmit('commands', batch.splice(0));
    return adapter.flush();
  }

  return {
    add(command) {
      batch.push(command);
      if (batch.length === 1) {
        void runSerially(publishBatch);
      }
    },
    flush: () => runSerially(() => adapter.flush()),
  };
}
