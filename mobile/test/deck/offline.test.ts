import { screen } from '@testing-library/react-native';
import {
  getTopCardId,
  laughAtCards,
  listStoredSwipes,
  renderDeck,
} from '../support/deck';
import { pressControl, waitForCacheWrite } from '../support/renderApp';

async function renderStoredDeck() {
  const deck = await renderDeck();
  await waitForCacheWrite();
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

test("offline swipes extend yesterday's streak by one day", async () => {
  jest.setSystemTime(new Date('2027-01-15T12:00'));
  const { setOnline } = await renderDeck(3, {
    streakCurrent: 4,
    lastSwipeDate: '2027-01-14',
  });
  await setOnline(false);
  await laughAtCards(2);
  expect(screen.getByLabelText('5-day streak')).toBeOnTheScreen();
});
