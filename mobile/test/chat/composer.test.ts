import { fireEvent, screen } from '@testing-library/react-native';
import { buildSwipe } from '../support/builders';
import {
  createChat,
  getComposer,
  openThread,
  renderThread,
  submitText,
} from '../support/chat';
import { failRequest } from '../support/memoryServer/transport';
import {
  advanceTime,
  pressControl,
  pressSheetButton,
  waitForCacheWrite,
  waitForSheet,
} from '../support/renderApp';

function getSendButton() {
  return screen.getByRole('button', { name: 'Send message' });
}

test('a text of 1,000 emoji is sent whole', async () => {
  const { server } = await renderThread();
  await submitText('😂'.repeat(1000));
  expect(server.records.messages.at(-1).text).toBe('😂'.repeat(1000));
});

test('a text over the limit is kept, and cannot be sent', async () => {
  await renderThread();
  fireEvent.changeText(getComposer(), 'a'.repeat(1001));
  expect(screen.getByText('Too long: 1001 / 1000')).toBeOnTheScreen();
  expect(getSendButton()).toBeDisabled();
});

test('sending is disabled offline', async () => {
  const { setOnline } = await renderThread();
  fireEvent.changeText(getComposer(), 'Hello');
  await setOnline(false);
  expect(getSendButton()).toBeDisabled();
});

test('a draft survives going back and a restart', async () => {
  const { restartApp } = await renderThread();
  fireEvent.changeText(getComposer(), 'Half a thou');
  await pressControl('Back');
  await waitForCacheWrite();
  await restartApp();
  await openThread();
  expect(getComposer()).toHaveDisplayValue('Half a thou');
});

test('a message waits for the response to the one before it', async () => {
  const { transport } = await renderThread();
  const releaseResponses = transport.holdResponses('sendMessage');
  await submitText('First');
  await submitText('Second');
  expect(transport.listRequests('sendMessage')).toHaveLength(1);
  releaseResponses();
  await advanceTime();
  expect(transport.listRequests('sendMessage')).toMatchObject([
    { text: 'First' },
    { text: 'Second' },
  ]);
});

test('a message whose response was lost shows once, as sent', async () => {
  const { transport } = await renderThread();
  transport.interceptors.sendMessage = respond => {
    respond();
    failRequest();
  };
  await submitText('Hello');
  expect(screen.getAllByText('Hello')).toHaveLength(1);
  expect(screen.queryByText('Not sent')).toBeNull();
});

test('a send that a restart interrupted can be retried', async () => {
  const { server, transport, restartApp } = await renderThread();
  transport.interceptors.sendMessage = () => new Promise(jest.fn());
  await submitText('Hello');
  await waitForCacheWrite();
  delete transport.interceptors.sendMessage;
  await restartApp();
  await openThread();
  await pressControl('Try again');
  expect(server.records.messages.at(-1).text).toBe('Hello');
});

test('a saved laugh can be attached', async () => {
  const { server, ada, meme } = await renderThread();
  await ada.call('recordSwipes', { swipes: [buildSwipe(meme)] });
  await pressSheetButton('Attach a meme');
  fireEvent.press(screen.getByHintText('Sends this meme'));
  await waitForSheet();
  expect(server.records.messages.at(-1)).toMatchObject({
    senderId: ada.id,
    memeId: meme.id,
  });
});

test('a refused send keeps its text and makes the thread read-only', async () => {
  const { ada, deniz } = await renderThread();
  await deniz.call('unfollowUser', { userId: ada.id });
  await submitText('Hello');
  expect(screen.getByText('Hello')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
  expect(screen.queryByText('Laugh')).toBeNull();
});

test("the curator's thread offers Laugh, but no composer", async () => {
  const { ada, addFriend, sendMeme, launchApp } = await createChat();
  const curator = await addFriend('Kikir', { role: 'curator' });
  await sendMeme(curator, ada);
  await curator.call('unfollowUser', { userId: ada.id });
  await launchApp();
  await openThread('Kikir');
  expect(screen.getByRole('button', { name: 'Laugh' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
});
