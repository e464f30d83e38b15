import { createMemoryServer } from './memoryServer';
import { advanceTime, pressControl, renderApp } from './renderApp';

const SHEET_ANIMATION_MS = 600;

/** Opens the Profile tab, then presses each of the named buttons. */
export async function openProfile(...buttonNames: (string | RegExp)[]) {
  await pressControl(/^Profile/, 'tab');
  for (const name of buttonNames) {
    await pressControl(name);
  }
}

/** Launches the app for a new user on a server of their own. */
export async function renderNewUser(userFields = {}) {
  const server = createMemoryServer();
  const user = server.createUser(userFields);
  return { server, user, ...(await renderApp(server, user)) };
}

/** Presses a button whose action runs once its sheet has closed. */
export async function pressSheetButton(name: string) {
  await pressControl(name);
  await advanceTime(SHEET_ANIMATION_MS);
}
