import { fireEvent, screen } from '@testing-library/react-native';
import {
  openThread,
  renderThread,
  sendText,
  submitText,
} from '../support/chat';
import { respondWithError } from '../support/memoryServer/transport';
import {
  pressControl,
  pressSheetButton,
  waitForSheet,
} from '../support/renderApp';

async function openMenu(text: string, eventName = 'longPress') {
  fireEvent(screen.getByRole('button', { name: text }), eventName);
  await waitForSheet();
}

test('a laugh offline shows at once and is stored on reconnection', async () => {
  const { deniz, setOnline } = await renderThread();
  await setOnline(false);
  await pressControl('Laugh');
  expect(screen.getByText('😂 You laughed')).toBeOnTheScreen();
  await setOnline(true);
  expect(deniz.record.user.laughsCaused).toBe(1);
  expect(screen.getByText('😂 You laughed')).toBeOnTheScreen();
});

test('a refused laugh is rolled back', async () => {
  const { transport } = await renderThread();
  transport.interceptors.laughAtMessage = respondWithError('not_found');
  await pressControl('Laugh');
  expect(screen.getByText("That's no longer available.")).toBeOnTheScreen();
  expect(screen.queryByText('😂 You laughed')).toBeNull();
});

test('a laugh stays displayed once the thread is read-only', async () => {
  const { ada, deniz } = await renderThread();
  await pressControl('Laugh');
  await pressControl('Back');
  await deniz.call('unfollowUser', { userId: ada.id });
  await openThread();
  expect(screen.queryByLabelText('More emoji')).toBeNull();
  expect(screen.getByText('😂 You laughed')).toBeOnTheScreen();
});

test('the last of several offline reactions is shown and stored', async () => {
  const { server, ada, setOnline } = await renderThread();
  await setOnline(false);
  await pressControl('React with 💀');
  await pressControl('React with 🔥');
  expect(screen.getByLabelText(/^Remove your/)).toHaveTextContent('🔥');
  await setOnline(true);
  expect(server.records.messages[0].reactions).toEqual({ [ada.id]: '🔥' });
});

test('a second press removes a reaction', async () => {
  const { server } = await renderThread();
  await pressControl('React with 🔥');
  await pressControl('Remove your 🔥');
  expect(server.records.messages[0].reactions).toEqual({});
});

test('any typed emoji becomes the reaction', async () => {
  await renderThread();
  await pressSheetButton('More emoji');
  fireEvent.changeText(screen.getByLabelText('Or type any emoji'), '👩🏽‍🚀');
  await waitForSheet();
  expect(screen.getByLabelText('Remove your 👩🏽‍🚀')).toBeOnTheScreen();
});

test('typed text that is not an emoji is refused', async () => {
  await renderThread();
  await pressSheetButton('More emoji');
  fireEvent.changeText(screen.getByLabelText('Or type any emoji'), 'lol');
  expect(
    screen.getByText('Type one emoji, and nothing else.'),
  ).toBeOnTheScreen();
});

test.each(['longPress', 'accessibilityAction'])(
  'the %s event leads to a reply that quotes the message',
  async eventName => {
    const { server, ada, deniz } = await renderThread();
    const parent = await sendText(deniz, ada, 'Lunch?');
    await openMenu('Lunch?', eventName);
    await pressSheetButton('Reply');
    await submitText('Yes');
    expect(server.records.messages.at(-1).replyToId).toBe(parent.id);
    expect(screen.getAllByText('Lunch?')).toHaveLength(2);
  },
);

test('a long press leads to a report of the message', async () => {
  const { ada, deniz } = await renderThread();
  const message = await sendText(deniz, ada, 'Buy now');
  await openMenu('Buy now');
  await pressSheetButton('Report');
  expect(ada.record.reports.get(message.id)).toMatchObject({
    targetType: 'message',
  });
});
