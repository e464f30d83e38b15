import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { createMemoryServer, type MemoryUser } from './memoryServer';
import { advanceTime, pressControl, renderApp } from './renderApp';

/** Opens the Deck of a new user on a server with `memeCount` memes. */
export async function renderDeck(memeCount = 60, userFields = {}) {
  const server = createMemoryServer();
  const memes = server.createMemes(memeCount);
  const user = server.createUser(userFields);
  return { server, memes, user, ...(await renderApp(server, user)) };
}

export function getTopCardId() {
  return screen.getByTestId('top-card').props.id;
}

export async function fireGesture(testId: string, events?: object[]) {
  act(() => fireGestureHandler(getByGestureTestId(testId), events));
  await advanceTime();
}

/** Drags the top card and releases it. */
export function dragTopCard(distance: number, velocityX = 0) {
  return fireGesture(`drag-${getTopCardId()}`, [
    { state: State.BEGAN, absoluteX: 0 },
    { state: State.ACTIVE, absoluteX: distance },
    { state: State.END, absoluteX: distance, velocityX },
  ]);
}

/** Returns the swipes that the server has stored, as [meme id, verdict]. */
export function listStoredSwipes({ record }: MemoryUser) {
  return record.swipes.map(({ memeId, verdict }) => [memeId, verdict]);
}

export async function laughAtCards(count: number) {
  for (let index = 0; index < count; index++) {
    await pressControl('Laugh');
  }
}
