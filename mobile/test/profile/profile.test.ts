import { screen } from '@testing-library/react-native';
import { openProfile } from '../support/profile';
import {
  pressControl,
  renderNewUser,
  waitForCacheWrite,
} from '../support/renderApp';

test('the level card shows the progress to the next level', async () => {
  await renderNewUser({ laughsCaused: 40 });
  await openProfile();
  expect(screen.getByText('CHUCKLE DEALER')).toBeOnTheScreen();
  expect(screen.getByText('10 to Giggle pro')).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Progress to the next level'),
  ).toHaveAccessibilityValue({ now: 75 });
});

test('the highest level names no next level', async () => {
  await renderNewUser({ laughsCaused: 1200 });
  await openProfile();
  expect(screen.getByText('1,200 laughs caused')).toBeOnTheScreen();
  expect(screen.getByText('Top level')).toBeOnTheScreen();
});

test('a lapsed streak shows as 0 beside the best streak', async () => {
  await renderNewUser({
    streakCurrent: 4,
    streakBest: 12,
    lastSwipeDate: '2020-01-01',
  });
  await openProfile();
  expect(screen.getByLabelText('Day streak: 0')).toBeOnTheScreen();
  expect(screen.getByLabelText('Best streak: 12')).toBeOnTheScreen();
});

test('a soulmate found since the last visit appears on return', async () => {
  const { server, user } = await renderNewUser();
  await openProfile();
  expect(
    screen.getByText('Keep swiping to find your meme soulmate.'),
  ).toBeOnTheScreen();

  await pressControl('Deck', 'tab');
  const { id, handle } = server.createUser();
  user.record.user.soulmate = { id, handle, displayName: 'Deniz', score: 0.84 };
  await openProfile();
  expect(screen.getByText('84% match')).toBeOnTheScreen();
});

test('a laugh rate that changed since the last visit appears on return', async () => {
  const { server } = await renderNewUser();
  await openProfile();
  await pressControl('Deck', 'tab');
  server.handlers.getHumour = () => ({
    categories: [{ category: 'science', swipeCount: 8, laughCount: 6 }],
  });
  await openProfile();
  expect(
    screen.getByLabelText('Laugh rate in Science'),
  ).toHaveAccessibilityValue({ now: 75 });
});

test('a category with fewer than five swipes has no laugh rate', async () => {
  const { server } = await renderNewUser();
  server.handlers.getHumour = () => ({
    categories: [
      { category: 'comics', swipeCount: 4, laughCount: 4 },
      { category: 'science', swipeCount: 5, laughCount: 3 },
    ],
  });
  await openProfile();
  expect(screen.queryByLabelText('Laugh rate in Comics')).toBeNull();
  expect(screen.getByText('Too early to tell: Comics')).toBeOnTheScreen();
});

test('uploads show from the cache after an offline restart', async () => {
  const { server, user, setOnline, restartApp } = await renderNewUser();
  server.createMemes(1, { uploaderId: user.id, laughCount: 3 });
  await openProfile();
  await waitForCacheWrite();
  await setOnline(false);
  await restartApp();
  await openProfile();
  expect(screen.getByText('😂 3')).toBeOnTheScreen();
});
