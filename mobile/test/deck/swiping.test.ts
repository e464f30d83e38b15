import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  dragTopCard,
  fireGesture,
  getTopCardId,
  listStoredSwipes,
  renderDeck,
} from '../support/deck';
import { advanceTime, pressControl } from '../support/renderApp';

test.each([
  ['a long drag to the right', 300, 0, 'laugh'],
  ['a long drag to the left', -300, 0, 'meh'],
  ['a short flick to the right', 40, 1500, 'laugh'],
])('%s records its verdict', async (_name, distance, velocityX, verdict) => {
  const { memes, user } = await renderDeck();
  await dragTopCard(distance, velocityX);
  expect(listStoredSwipes(user)).toEqual([[memes[0].id, verdict]]);
  expect(getTopCardId()).toBe(memes[1].id);
});

test.each([
  ['a short, slow drag', 40, 0],
  ['an unsteady tap', 10, 3000],
  ['a drag that is thrown back', 300, -5000],
])('%s records nothing', async (_name, distance, velocityX) => {
  const { memes, user } = await renderDeck();
  await dragTopCard(distance, velocityX);
  expect(listStoredSwipes(user)).toEqual([]);
  expect(getTopCardId()).toBe(memes[0].id);
});

test('a drag that the system cancels records nothing', async () => {
  const { user } = await renderDeck();
  await fireGesture(`drag-${getTopCardId()}`, [
    { state: State.BEGAN, absoluteX: 0 },
    { state: State.ACTIVE, absoluteX: 300 },
    { state: State.CANCELLED, absoluteX: 300 },
  ]);
  expect(listStoredSwipes(user)).toEqual([]);
});

test('a second press before the next render gives no verdict to the unseen card', async () => {
  const { memes, user } = await renderDeck();
  act(() => {
    fireEvent.press(screen.getByRole('button', { name: 'Laugh' }));
    fireEvent.press(screen.getByRole('button', { name: 'Meh' }));
  });
  await advanceTime();
  expect(listStoredSwipes(user)).toEqual([[memes[0].id, 'laugh']]);
});

test('a screen reader can give a verdict from the image', async () => {
  const { memes, user } = await renderDeck();
  fireEvent(
    screen.getByHintText('Opens the meme at full size'),
    'accessibilityAction',
    { nativeEvent: { actionName: 'meh' } },
  );
  await advanceTime();
  expect(listStoredSwipes(user)).toEqual([[memes[0].id, 'meh']]);
});

test('undo returns the card and its weight', async () => {
  const { memes, user } = await renderDeck();
  await dragTopCard(300);
  await pressControl('Undo last swipe');
  expect(getTopCardId()).toBe(memes[0].id);
  expect(user.record.user.weights.science).toBe(0.5);
});

test('an undone card can be dragged to the other verdict', async () => {
  const { memes, user } = await renderDeck();
  await dragTopCard(300);
  await pressControl('Undo last swipe');
  await dragTopCard(-300);
  expect(listStoredSwipes(user)).toEqual([[memes[0].id, 'meh']]);
});

test('undo is disabled before the first swipe', async () => {
  await renderDeck();
  expect(
    screen.getByRole('button', { name: 'Undo last swipe' }),
  ).toBeDisabled();
});

test('the first swipe of the day extends the streak', async () => {
  await renderDeck();
  expect(screen.getByLabelText('0-day streak')).toBeOnTheScreen();
  await pressControl('Meh');
  expect(screen.getByLabelText('1-day streak')).toBeOnTheScreen();
});

test('the hint shows until the first swipe', async () => {
  await renderDeck();
  expect(screen.getByText(/^Swipe right/)).toBeOnTheScreen();
  await pressControl('Meh');
  expect(screen.queryByText(/^Swipe right/)).toBeNull();
});

test('a refused swipe shows the reason', async () => {
  const { memes } = await renderDeck();
  memes[0].status = 'hidden';
  await pressControl('Laugh');
  expect(
    screen.getByText('That meme is no longer available.'),
  ).toBeOnTheScreen();
});
