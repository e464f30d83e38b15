import { screen } from '@testing-library/react-native';
import {
  fireGesture,
  getTopCardId,
  laughAtCards,
  renderDeck,
} from '../support/deck';
import { createMemoryServer, RouteError } from '../support/memoryServer';
import { advanceTime, createPhone, pressControl } from '../support/renderApp';

const EMPTY_MESSAGE = "You've seen everything for now. Pull to refresh.";
const RETRY_DELAYS_MS = 3_100;

test('the fifth stored swipe requests new cards, holding the two visible ones', async () => {
  const { memes, transport } = await renderDeck();
  await laughAtCards(5);
  const requests = transport.listRequests('getDeck');
  expect(requests).toHaveLength(2);
  expect(requests[1].holding).toContain(`${memes[5].id},${memes[6].id}`);
});

test('the server can ask for a refill after every swipe', async () => {
  const server = createMemoryServer();
  server.createMemes(60);
  const { transport, launchApp } = await createPhone(
    server,
    server.createUser(),
  );
  transport.interceptors.getDeck = respond => ({
    ...respond(),
    refillInterval: 1,
  });
  await launchApp();
  await laughAtCards(2);
  expect(transport.listRequests('getDeck')).toHaveLength(3);
});

test('the images of the next 20 cards are prefetched', async () => {
  const { memes, device } = await renderDeck();
  expect(device.imageCache.prefetch).toHaveBeenCalledWith(
    expect.arrayContaining(memes.slice(0, 20).map(meme => meme.imageUrl)),
  );
});

test('the empty state follows the last meme', async () => {
  await renderDeck(1);
  await laughAtCards(1);
  expect(screen.getByText(EMPTY_MESSAGE)).toBeOnTheScreen();
});

test('a pull on the empty state fetches new memes', async () => {
  const { server } = await renderDeck(0);
  const [meme] = server.createMemes(1);
  await fireGesture('pull-to-refresh', [{ translationY: 120 }]);
  expect(getTopCardId()).toBe(meme.id);
});

test('a slow refill that holds only swiped cards is repeated', async () => {
  const { server, transport } = await renderDeck(25);
  const deliverCards = transport.holdResponses('getDeck');
  await laughAtCards(25);
  const [newMeme] = server.createMemes(1);
  delete transport.interceptors.getDeck;
  deliverCards();
  await advanceTime();
  expect(getTopCardId()).toBe(newMeme.id);
});

test('a deck that fails to load offers a retry', async () => {
  const server = createMemoryServer();
  const [meme] = server.createMemes(1);
  const { transport, launchApp } = await createPhone(
    server,
    server.createUser(),
  );
  transport.interceptors.getDeck = () =>
    Promise.reject(new RouteError('internal'));
  await launchApp();
  await advanceTime(RETRY_DELAYS_MS);

  delete transport.interceptors.getDeck;
  await pressControl('Try again');
  expect(getTopCardId()).toBe(meme.id);
});

test('a change of categories replaces the visible cards too', async () => {
  const { server, memes } = await renderDeck();
  server.records.memes.reverse();
  await pressControl('Profile', 'tab');
  await pressControl('Settings');
  await pressControl(/^Categories/);
  await pressControl(/History/, 'checkbox');
  await pressControl('Save');
  await pressControl('Back');
  await pressControl('Deck', 'tab');
  expect(getTopCardId()).toBe(memes.at(-1).id);
});

test('swipes refresh the humour profile once, on leaving the Deck', async () => {
  const { transport } = await renderDeck();
  await pressControl('Profile', 'tab');
  await pressControl('Deck', 'tab');
  await laughAtCards(3);
  await pressControl('Profile', 'tab');
  expect(transport.listRequests('getHumour')).toHaveLength(2);
});
