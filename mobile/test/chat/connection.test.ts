import { EventEmitter } from 'node:events';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { maintainConnection } from '../../src/services/realtime/connection';

let socket;
let closeConnection;

beforeEach(() => {
  onlineManager.setOnline(true);
  focusManager.setFocused(false);
  socket = Object.assign(new EventEmitter(), {
    active: false,
    connect: jest.fn(),
    disconnect: jest.fn(),
  });
  closeConnection = maintainConnection(socket, jest.fn());
  jest.clearAllMocks();
});

afterEach(() => closeConnection());

function measureRetryDelayMs(eventName: string, argument?: string) {
  const startTime = Date.now();
  socket.emit(eventName, argument);
  jest.advanceTimersToNextTimer();
  return Date.now() - startTime;
}

test('refused connections are retried with a capped, growing delay', () => {
  const delaysMs = Array.from({ length: 7 }, () =>
    measureRetryDelayMs('connect_error'),
  );
  expect(delaysMs).toEqual([1000, 2000, 4000, 8000, 16000, 30000, 30000]);
  expect(socket.connect).toHaveBeenCalledTimes(7);
});

test('a successful connection resets the delay', () => {
  measureRetryDelayMs('connect_error');
  socket.emit('connect');
  expect(measureRetryDelayMs('disconnect', 'io server disconnect')).toBe(1000);
});

test('a failure that socket.io retries itself starts no timer', () => {
  socket.active = true;
  socket.emit('disconnect', 'transport close');
  socket.emit('connect_error');
  expect(jest.getTimerCount()).toBe(0);
});

test('going offline disconnects and cancels the retry', () => {
  socket.emit('connect_error');
  onlineManager.setOnline(false);
  jest.runAllTimers();
  expect(socket.disconnect).toHaveBeenCalledTimes(1);
  expect(socket.connect).not.toHaveBeenCalled();
});

test('a return to the foreground replaces the connection', () => {
  focusManager.setFocused(true);
  expect(socket.disconnect).toHaveBeenCalledTimes(1);
  expect(socket.connect).toHaveBeenCalledTimes(1);
});
