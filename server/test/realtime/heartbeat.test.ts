import { EventEmitter } from 'node:events';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startHeartbeatMonitor } from '../../src/realtime/heartbeat';

const ONE_MINUTE_MS = 60_000;

/** Starts an observer's monitor, and a peer's monitor whose heartbeats it receives. */
function startMonitors() {
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());
  const createAdapter = () => ({
    events: new EventEmitter(),
    isListening: () => true,
  });

  const observerIo = Object.assign(new EventEmitter(), {
    serverSideEmit: vi.fn(),
  });
  const onEventsLost = vi.fn();
  startHeartbeatMonitor(observerIo, createAdapter(), onEventsLost);

  const peerIo = {
    on: vi.fn(),
    serverSideEmit: observerIo.emit.bind(observerIo),
  };
  const peerAdapter = createAdapter();
  const peerMonitor = startHeartbeatMonitor(peerIo, peerAdapter, vi.fn());
  return { onEventsLost, peerIo, peerAdapter, peerMonitor };
}

test('a healthy instance is never reported', () => {
  const { onEventsLost } = startMonitors();
  vi.advanceTimersByTime(ONE_MINUTE_MS);
  expect(onEventsLost).not.toHaveBeenCalled();
});

test('an instance that stops cleanly is never reported', () => {
  const { onEventsLost, peerMonitor } = startMonitors();
  peerMonitor.stop();
  vi.advanceTimersByTime(ONE_MINUTE_MS);
  expect(onEventsLost).not.toHaveBeenCalled();
});

test('an instance whose heartbeats end is reported once', () => {
  const { onEventsLost, peerIo } = startMonitors();
  peerIo.serverSideEmit = vi.fn();
  vi.advanceTimersByTime(ONE_MINUTE_MS);
  expect(onEventsLost).toHaveBeenCalledOnce();
});

test('a failed query is reported once', () => {
  const { onEventsLost, peerAdapter } = startMonitors();
  peerAdapter.events.emit('queryFailed');
  vi.advanceTimersByTime(ONE_MINUTE_MS);
  expect(onEventsLost).toHaveBeenCalledOnce();
});
