import { randomUUID } from 'node:crypto';
import type { MonitoredAdapter } from './adapter';
import type { Heartbeat, SocketServer } from './socketServer';

export interface HeartbeatMonitor {
  /** Call once every event is published. */
  stop(): void;
}

interface InstanceState {
  failureCount: number;
  missedHeartbeatCount: number;
}

const HEARTBEAT_INTERVAL_MS = 1_000;
const MAX_MISSED_HEARTBEATS = 4;

/**
 * Calls `onEventsLost` when another instance may have committed a change without
 * publishing its events: it reports a new failure, or its heartbeats end without
 * a final one.
 */
export function startHeartbeatMonitor(
  io: SocketServer,
  adapter: MonitoredAdapter,
  onEventsLost: () => void,
): HeartbeatMonitor {
  const instanceId = randomUUID();
  const otherInstances = new Map<string, InstanceState>();
  let failureCount = 0;

  function sendHeartbeat({ isFinal }: Pick<Heartbeat, 'isFinal'>): void {
    io.serverSideEmit('heartbeat', { instanceId, failureCount, isFinal });
  }

  function receiveHeartbeat(heartbeat: Heartbeat): void {
    const previous = otherInstances.get(heartbeat.instanceId);
    if (heartbeat.failureCount > (previous?.failureCount ?? 0)) {
      onEventsLost();
    }
    if (heartbeat.isFinal) {
      otherInstances.delete(heartbeat.instanceId);
    } else {
      otherInstances.set(heartbeat.instanceId, {
        failureCount: heartbeat.failureCount,
        missedHeartbeatCount: 0,
      });
    }
  }

  // Counts intervals instead of elapsed time, so that a pause of this process expires nothing.
  function expireInstances(): void {
    for (const [id, instance] of otherInstances) {
      instance.missedHeartbeatCount += 1;
      if (instance.missedHeartbeatCount > MAX_MISSED_HEARTBEATS) {
        otherInstances.delete(id);
        onEventsLost();
      }
    }
  }

  io.on('heartbeat', receiveHeartbeat);
  adapter.events.on('queryFailed', () => {
    failureCount += 1;
  });
  sendHeartbeat({ isFinal: false });
  const timer = setInterval(() => {
    sendHeartbeat({ isFinal: false });
    if (adapter.isListening()) {
      expireInstances();
    }
  }, HEARTBEAT_INTERVAL_MS);

  return {
    stop() {
      clearInterval(timer);
      sendHeartbeat({ isFinal: true });
    },
  };
}
