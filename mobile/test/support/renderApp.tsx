import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../src/App';
import { createFakeDevice } from './fakeDevice';
import {
  createMemoryServer,
  type MemoryServer,
  type MemoryUser,
} from './memoryServer';
import { createMemoryTransport } from './memoryServer/transport';

const SERVER_URL = 'https://kikir.example';
const FRAME_MS = 16;
/** Enough for a request, the render of its response, and the requests that this starts. */
const SETTLE_MS = 5 * FRAME_MS;
const SHEET_ANIMATION_MS = 400;
const CACHE_WRITE_DELAY_MS = 1_100;

/** Advances the fake clock frame by frame, running promises and renders in between. */
export async function advanceTime(durationMs = SETTLE_MS) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += FRAME_MS) {
    await act(() => jest.advanceTimersByTimeAsync(FRAME_MS));
  }
}

/** Waits until a sheet has opened or closed. */
export function waitForSheet() {
  return advanceTime(SHEET_ANIMATION_MS);
}

/** Waits for the query cache's throttled write to storage. */
export function waitForCacheWrite() {
  return advanceTime(CACHE_WRITE_DELAY_MS);
}

/** Presses a control and lets the app settle. */
export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

/** Presses a button that opens or closes a sheet. */
export async function pressSheetButton(name: string | RegExp) {
  await pressControl(name);
  await waitForSheet();
}

/** A phone on which the app is not yet running, for a test that first prepares the device or the transport. */
export async function createPhone(server: MemoryServer, user?: MemoryUser) {
  const device = createFakeDevice();
  const transport = createMemoryTransport(server);
  if (user) {
    await device.tokenStore.write(
      JSON.stringify({ userId: user.id, token: user.token }),
    );
  }

  async function launchApp() {
    render(
      <App device={device} serverUrl={SERVER_URL} transport={transport} />,
    );
    await advanceTime();
  }

  return {
    device,
    transport,
    launchApp,
    /** As when the process is killed, no pending timer runs. */
    async restartApp() {
      screen.unmount();
      jest.clearAllTimers();
      await launchApp();
    },
    async setOnline(isOnline: boolean) {
      act(() => {
        transport.setReachable(isOnline);
        device.setOnline(isOnline);
      });
      await advanceTime();
    },
  };
}

/** Launches the whole app against `server`, with the stored session of `user` if one is given. */
export async function renderApp(server: MemoryServer, user?: MemoryUser) {
  const phone = await createPhone(server, user);
  await phone.launchApp();
  return phone;
}

/** Launches the app for a new user on a server of their own. */
export async function renderNewUser(userFields = {}) {
  const server = createMemoryServer();
  const user = server.createUser(userFields);
  return { server, user, ...(await renderApp(server, user)) };
}
