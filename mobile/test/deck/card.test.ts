import { fireEvent, screen } from '@testing-library/react-native';
import {
  fireGesture,
  getTopCardId,
  listStoredSwipes,
  renderDeck,
} from '../support/deck';
import { createMemoryServer } from '../support/memoryServer';
import {
  advanceTime,
  pressControl,
  pressSheetButton,
  renderApp,
} from '../support/renderApp';

async function failImageLoad(meme) {
  fireEvent(screen.getByTestId(meme.imageUrl), 'error');
  await advanceTime();
}

async function chooseReportOption(name) {
  await pressControl('Report');
  await pressSheetButton(name);
}

test('a card credits its creator and community', async () => {
  await renderDeck();
  expect(
    screen.getByRole('link', { name: 'by test_creator · test_memes' }),
  ).toBeOnTheScreen();
});

test('a card whose image is gone is skipped without a verdict', async () => {
  const { memes, user } = await renderDeck();
  memes[0].status = 'hidden';
  await failImageLoad(memes[0]);
  expect(getTopCardId()).toBe(memes[1].id);
  expect(listStoredSwipes(user)).toEqual([]);
});

test('a card whose image fails for another reason stays, with a retry', async () => {
  const { memes } = await renderDeck();
  await failImageLoad(memes[0]);
  await pressControl('Try again');
  expect(screen.getByTestId(memes[0].imageUrl)).toBeOnTheScreen();
});

test('a failed image loads again on reconnection', async () => {
  const { memes, setOnline } = await renderDeck();
  await setOnline(false);
  await failImageLoad(memes[0]);
  await setOnline(true);
  expect(screen.getByTestId(memes[0].imageUrl)).toBeOnTheScreen();
});

test('a reported card leaves the deck', async () => {
  const { memes, user } = await renderDeck();
  await chooseReportOption('Spam');
  expect(user.record.reports.get(memes[0].id).reason).toBe('spam');
  expect(getTopCardId()).toBe(memes[1].id);
});

test('undoing a report returns its card', async () => {
  const { memes } = await renderDeck();
  await chooseReportOption('Spam');
  await pressControl('Undo');
  expect(getTopCardId()).toBe(memes[0].id);
});

test('a community that is muted offline stays out of the deck', async () => {
  const server = createMemoryServer();
  server.createMemes(3, { communityKey: 'muted' });
  const [otherMeme] = server.createMemes(1);
  const { setOnline } = await renderApp(server, server.createUser());
  await setOnline(false);
  await chooseReportOption(/^Mute this community/);
  expect(getTopCardId()).toBe(otherMeme.id);

  await setOnline(true);
  await pressControl('Meh');
  expect(screen.queryByTestId('top-card')).toBeNull();
});

test('the zoom view shares the original post with its credit', async () => {
  const { memes, device } = await renderDeck();
  await fireGesture(`tap-${memes[0].id}`);
  await pressControl('Share');
  expect(device.shareSheet.share).toHaveBeenCalledWith({
    message: 'Meme 1\nby test_creator · test_memes',
    url: memes[0].postUrl,
  });
});
