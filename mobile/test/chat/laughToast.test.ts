import { screen } from '@testing-library/react-native';
import {
  createChat,
  laughAt,
  openThread,
  setForeground,
} from '../support/chat';
import { failRequest } from '../support/memoryServer/transport';
import { advanceTime, pressControl } from '../support/renderApp';

const TOAST_TITLE = 'Deniz laughed at your meme';

test('a laugh shows who laughed and the progress to the next level', async () => {
  const { ada, deniz, sendMeme, launchApp } = await createChat({
    laughsCaused: 46,
  });
  await launchApp();
  await laughAt(deniz, await sendMeme(ada, deniz));
  expect(screen.getByText(TOAST_TITLE)).toBeOnTheScreen();
  expect(screen.getByText('+1 · 3 more to Giggle pro')).toBeOnTheScreen();
});

test('a press on the toast opens the thread', async () => {
  const { ada, deniz, sendMeme, launchApp } = await createChat();
  await launchApp();
  await laughAt(deniz, await sendMeme(ada, deniz));
  await pressControl(new RegExp(TOAST_TITLE));
  expect(screen.getByText(/😂 laughed · /)).toBeOnTheScreen();
});

test('a burst of laughs merges into one toast', async () => {
  const { ada, deniz, addFriend, sendMeme, launchApp } = await createChat();
  const sam = await addFriend('Sam');
  await launchApp();
  for (const friend of [deniz, deniz, sam]) {
    await laughAt(friend, await sendMeme(ada, friend));
  }
  expect(screen.getByText('3 laughs from Sam and Deniz')).toBeOnTheScreen();
  expect(screen.getByText(/more to/)).toHaveTextContent(
    '+3 · 7 more to Chuckle dealer',
  );
});

test('a laugh after the toast has expired starts a new count', async () => {
  const { ada, deniz, sendMeme, launchApp } = await createChat();
  await launchApp();
  await laughAt(deniz, await sendMeme(ada, deniz));
  await advanceTime(5_100);
  await laughAt(deniz, await sendMeme(ada, deniz));
  expect(screen.getByText('+1 · 8 more to Chuckle dealer')).toBeOnTheScreen();
});

test('a laugh at a meme on screen shows its badge instead of a toast', async () => {
  const { ada, deniz, sendMeme, launchApp } = await createChat();
  const message = await sendMeme(ada, deniz);
  await launchApp();
  await openThread();
  await laughAt(deniz, message);
  expect(screen.getByText(/😂 laughed · /)).toBeOnTheScreen();
  expect(screen.queryByText(TOAST_TITLE)).toBeNull();
});

test('a laugh from while the app was closed is shown once', async () => {
  const { ada, deniz, sendMeme, launchApp, restartApp } = await createChat();
  await laughAt(deniz, await sendMeme(ada, deniz));
  await launchApp();
  expect(screen.getByText(TOAST_TITLE)).toBeOnTheScreen();
  await restartApp();
  expect(screen.queryByText(TOAST_TITLE)).toBeNull();
});

test('a shown laugh is not repeated while its mark is still queued', async () => {
  const { ada, deniz, sendMeme, transport, launchApp, restartApp } =
    await createChat();
  transport.interceptors.markLaughsSeen = failRequest;
  await launchApp();
  await laughAt(deniz, await sendMeme(ada, deniz));
  await restartApp();
  expect(ada.record.unseenLaughs).toHaveLength(1);
  expect(screen.queryByText(TOAST_TITLE)).toBeNull();
});

test('a live laugh does not hide a missed one whose fetch has failed', async () => {
  const { ada, deniz, sendMeme, transport, launchApp } = await createChat();
  await laughAt(deniz, await sendMeme(ada, deniz));
  transport.interceptors.getUnseenLaughs = failRequest;
  await launchApp();
  await laughAt(deniz, await sendMeme(ada, deniz));
  delete transport.interceptors.getUnseenLaughs;
  await advanceTime(3_000);
  expect(
    screen.getByText('Deniz laughed at 2 of your memes'),
  ).toBeOnTheScreen();
});

test('a laugh and its new level wait for the return to the foreground', async () => {
  const { ada, deniz, sendMeme, launchApp } = await createChat({
    laughsCaused: 9,
  });
  await launchApp();
  await setForeground(false);
  await laughAt(deniz, await sendMeme(ada, deniz));
  await advanceTime(5_100);
  await setForeground(true);
  expect(screen.getByText(TOAST_TITLE)).toBeOnTheScreen();
  expect(screen.getByText('New level!')).toBeOnTheScreen();
});
