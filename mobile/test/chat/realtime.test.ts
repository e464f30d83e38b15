import { act, screen } from '@testing-library/react-native';
import {
  createChat,
  laughAt,
  openThread,
  renderThread,
  sendText,
  setForeground,
} from '../support/chat';
import { emitEvent } from '../support/memoryServer/records';
import { advanceTime, pressControl } from '../support/renderApp';

/** FlashList recycles its rows, so their order in the tree is not their order on screen. */
function getRowIndex(element) {
  return element.props.index ?? getRowIndex(element.parent);
}

function getMailboxTab() {
  return screen.getByRole('tab', { name: /^Mailbox/ });
}

test('a message moves its thread to the top of the mailbox without a request', async () => {
  const { ada, deniz, addFriend, transport, launchApp } = await createChat();
  await sendText(deniz, ada, 'First');
  await sendText(ada, await addFriend('Sam'), 'Second');
  await launchApp();
  await pressControl(/^Mailbox/, 'tab');
  transport.holdResponses('listThreads');
  await sendText(deniz, ada, 'Third');
  const rows = screen
    .getAllByLabelText(/^(Deniz|Sam),/)
    .sort((first, second) => getRowIndex(first) - getRowIndex(second));
  expect(rows.map(row => row.props.accessibilityLabel)).toEqual([
    'Deniz, 2 unread, Third, now',
    'Sam, You: Second, now',
  ]);
});

test('an unread count that a later one has overtaken is ignored', async () => {
  const { server, ada, deniz, launchApp } = await createChat();
  await launchApp();
  const { threadId } = await sendText(deniz, ada, 'Hello');
  const outdatedEvent = { threadId, unread: 7, unreadTotal: 7, revision: 0 };
  act(() =>
    emitEvent(server.records, [ada.id], 'thread.unread', outdatedEvent),
  );
  await advanceTime();
  expect(getMailboxTab()).toHaveAccessibleName('Mailbox, 1 new');
});

test('events during a fetch survive its older response', async () => {
  const { ada, deniz, sendMeme, transport, launchApp } = await createChat();
  const message = await sendMeme(ada, deniz);
  await launchApp();
  const releaseResponses = transport.holdResponses('listMessages');
  await openThread();
  await laughAt(deniz, message);
  await sendText(deniz, ada, 'Too good');
  releaseResponses();
  await advanceTime();
  expect(screen.getByText(/😂 laughed · /)).toBeOnTheScreen();
  expect(screen.getByText('Too good')).toBeOnTheScreen();
});

test('a closed thread that missed a message refetches even after a later event', async () => {
  const { ada, deniz, setOnline } = await renderThread();
  await pressControl('Back');
  await setOnline(false);
  await sendText(deniz, ada, 'Missed');
  await setOnline(true);
  await sendText(deniz, ada, 'Live');
  await openThread();
  expect(screen.getByText('Missed')).toBeOnTheScreen();
});

test('an open thread is marked as read only in the foreground', async () => {
  const { ada, deniz } = await renderThread();
  await setForeground(false);
  await sendText(deniz, ada, 'Hello');
  expect((await ada.call('listThreads')).unreadTotal).toBe(1);
  await setForeground(true);
  expect((await ada.call('listThreads')).unreadTotal).toBe(0);
});

test('a socket refused for a revoked session leads to sign-in', async () => {
  const { ada, transport, launchApp } = await createChat();
  await launchApp();
  act(() => transport.setReachable(false));
  await ada.call('signOut');
  act(() => transport.setReachable(true));
  await advanceTime();
  expect(screen.getByText('Continue with e-mail')).toBeOnTheScreen();
});
