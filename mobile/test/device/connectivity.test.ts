import { AppState, DeviceEventEmitter } from 'react-native';
import { createConnectivity } from '../../src/device/native/connectivity';

// NetInfo's own probing code runs; only its native module is replaced.
jest.mock('@react-native-community/netinfo', () => {
  jest.requireActual('react-native').NativeModules.RNCNetInfo = {
    configure: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
  };
  return jest.requireActual('@react-native-community/netinfo');
});

const fetchMock = jest.spyOn(globalThis, 'fetch');

async function flushPromises() {
  await jest.advanceTimersByTimeAsync(0);
}

async function recordStates() {
  const states = [];
  const unsubscribe = createConnectivity('https://kikir.test').subscribe(
    isOnline => states.push(isOnline),
  );
  await flushPromises();
  return { states, unsubscribe };
}

async function emitNetworkChange(type) {
  const state = { type, isConnected: type !== 'none' };
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
  await flushPromises();
}

beforeEach(() => {
  jest.useFakeTimers();
  fetchMock.mockReset().mockResolvedValue({ ok: true });
});

test("probes only the server's health check", async () => {
  await recordStates();

  const urls = new Set(fetchMock.mock.calls.map(([url]) => url));
  expect([...urls]).toEqual(['https://kikir.test/health']);
});

test('reports a lost and a regained network', async () => {
  const { states } = await recordStates();
  await emitNetworkChange('none');
  await emitNetworkChange('cellular');

  expect(states).toEqual([true, false, true]);
});

test('reports no change for a switch between two working networks', async () => {
  const { states } = await recordStates();
  await emitNetworkChange('cellular');

  expect(states).toEqual([true]);
});

test('reports offline until a failing health check recovers', async () => {
  fetchMock.mockResolvedValue({ ok: false });
  const { states } = await recordStates();
  fetchMock.mockResolvedValue({ ok: true });
  await jest.runOnlyPendingTimersAsync();

  expect(states).toEqual([false, true]);
});

test('probes again when the app returns to the foreground', async () => {
  const { states } = await recordStates();
  fetchMock.mockRejectedValue(new TypeError('Network request failed'));
  const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;
  handleAppStateChange('active');
  await flushPromises();

  expect(states).toEqual([true, false]);
});

test('reports nothing after unsubscribing', async () => {
  const { states, unsubscribe } = await recordStates();
  unsubscribe();
  await emitNetworkChange('none');

  expect(states).toEqual([true]);
});
