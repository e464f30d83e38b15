import { fireEvent, screen } from '@testing-library/react-native';
import {
  getTopCardId,
  laughAtCards,
  listStoredSwipes,
  renderDeck,
} from '../support/deck';
import { advanceTime, pressControl } from '../support/renderApp';

const CACHE_WRITE_INTERVAL_MS = 1_000;

async function renderStoredDeck() {
  const deck = await renderDeck();
  await advanceTime(CACHE_WRITE_INTERVAL_MS);
  return deck;
}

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

/** Queues one swipe, and lets the app find its session revoked. */
async function expireSessionWithQueuedSwipe() {
  const deck = await renderDeck();
  await deck.setOnline(false);
  await laughAtCards(1);
  await deck.user.call('signOut');
  await deck.setOnline(true);
  return deck;
}

test('20 cards are available offline, even just before a refill', async () => {
  const { user, setOnline } = await renderDeck();
  await laughAtCards(4);
  await setOnline(false);
  await laughAtCards(20);
  await setOnline(true);
  expect(listStoredSwipes(user)).toHaveLength(24);
});

test('a restart directly after a stored swipe does not show that card again', async () => {
  const { memes, transport, restartApp } = await renderStoredDeck();
  await laughAtCards(1);
  transport.setReachable(false);
  await restartApp();
  expect(getTopCardId()).toBe(memes[1].id);
});

test('offline swipes and an undo survive a restart, and are sent in order', async () => {
  const { memes, user, setOnline, restartApp } = await renderStoredDeck();
  await setOnline(false);
  await laughAtCards(2);
  await restartApp();
  await pressControl('Undo last swipe');
  await pressControl('Meh');
  await setOnline(true);
  expect(listStoredSwipes(user)).toEqual([
    [memes[0].id, 'laugh'],
    [memes[1].id, 'meh'],
  ]);
});

test('running out of cards offline does not claim that everything was seen', async () => {
  const { setOnline } = await renderDeck(1);
  await setOnline(false);
  await laughAtCards(1);
  expect(screen.getByText(/back online/)).toBeOnTheScreen();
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
