import { fireEvent, screen } from '@testing-library/react-native';
import {
  getComposer,
  openThread,
  renderThread,
  submitText,
} from '../support/chat';
import {
  getTopCardId,
  laughAtCards,
  listStoredSwipes,
  renderDeck,
} from '../support/deck';
import { createMemoryServer } from '../support/memoryServer';
import {
  failRequest,
  respondWithError,
} from '../support/memoryServer/transport';
import { openProfile } from '../support/profile';
import {
  advanceTime,
  pressControl,
  renderApp,
  waitForCacheWrite,
} from '../support/renderApp';

async function signIn(server, email) {
  await pressControl('Continue with e-mail');
  fireEvent.changeText(screen.getByLabelText('E-mail'), email);
  await pressControl('Send code');
  fireEvent.changeText(
    screen.getByLabelText('Code'),
    server.codesByEmail.get(email),
  );
  await advanceTime();
}

/** Revokes the session, and lets the app find that out on reconnection. */
async function expireSession(user, setOnline) {
  await setOnline(false);
  await user.call('signOut');
  await setOnline(true);
  await waitForCacheWrite();
}

async function expireSessionWithQueuedSwipe() {
  const deck = await renderDeck();
  await deck.setOnline(false);
  await laughAtCards(1);
  await expireSession(deck.user, deck.setOnline);
  return deck;
}

/** Opens the sign-in screen in English, for an account that uses Turkish. */
async function renderSignIn() {
  const server = createMemoryServer();
  const user = server.createUser({ language: 'tr' });
  await renderApp(server);
  return { server, user };
}

test("a language chosen at sign-in replaces the account's", async () => {
  const { server, user } = await renderSignIn();
  await pressControl('English', 'radio');
  await signIn(server, user.email);
  expect(screen.getByRole('tab', { name: 'Deck' })).toBeOnTheScreen();
  expect(user.record.user.language).toBe('en');
});

test("without a choice at sign-in, the account's language applies", async () => {
  const { server, user } = await renderSignIn();
  await signIn(server, user.email);
  expect(screen.getByRole('tab', { name: 'Deste' })).toBeOnTheScreen();
});

test('an expired session keeps the queue for the next sign-in', async () => {
  const { server, memes, user } = await expireSessionWithQueuedSwipe();
  await signIn(server, user.email);
  expect(listStoredSwipes(user)).toEqual([[memes[0].id, 'laugh']]);
});

test("another account does not send an expired session's queue", async () => {
  const { server, memes } = await expireSessionWithQueuedSwipe();
  const otherUser = server.createUser();
  await signIn(server, otherUser.email);
  expect(getTopCardId()).toBe(memes[0].id);
  expect(listStoredSwipes(otherUser)).toEqual([]);
});

test('an expired session keeps a draft for the next sign-in', async () => {
  const { server, ada, setOnline } = await renderThread();
  fireEvent.changeText(getComposer(), 'Half a thou');
  await expireSession(ada, setOnline);
  await signIn(server, ada.email);
  await openThread();
  expect(getComposer()).toHaveDisplayValue('Half a thou');
});

test('a message sent with an expired session can be retried after sign-in', async () => {
  const { server, ada, transport } = await renderThread();
  transport.interceptors.sendMessage = respondWithError('unauthenticated');
  await submitText('Hello');
  await waitForCacheWrite();
  delete transport.interceptors.sendMessage;
  await signIn(server, ada.email);
  await openThread();
  await pressControl('Try again');
  expect(server.records.messages.at(-1).text).toBe('Hello');
});

test('an expired session erases the cached reads', async () => {
  const { ada, device, setOnline } = await renderThread();
  await waitForCacheWrite();
  expect(JSON.stringify([...device.storedValues])).toContain('Deniz');
  await expireSession(ada, setOnline);
  expect(JSON.stringify([...device.storedValues])).not.toContain('Deniz');
});

test('signing out asks first when a message is unsent', async () => {
  const { transport } = await renderThread();
  transport.interceptors.sendMessage = failRequest;
  await submitText('Hello');
  await pressControl('Back');
  await openProfile('Settings', /^Sign out/);
  expect(screen.getByText(/they will be lost/)).toBeOnTheScreen();
});
