import { act, screen } from '@testing-library/react-native';
import { createChat, laughAt, sendText, setForeground } from '../support/chat';
import { advanceTime, pressControl } from '../support/renderApp';

function createPushGateway(token: string | null) {
  return { register: async () => token, onReceive: jest.fn(() => jest.fn()) };
}

test('a first message in the background notifies with its sender and text', async () => {
  const { ada, deniz, device, launchApp } = await createChat();
  await launchApp();
  await setForeground(false);
  const { threadId } = await sendText(deniz, ada, 'Lunch?');
  expect(device.localNotifications.show.mock.calls).toEqual([
    [{ threadId, title: 'Deniz', body: 'Lunch?' }],
  ]);
});

test("a laugh in the background notifies, and the user's own send does not", async () => {
  const { ada, deniz, sendMeme, device, launchApp } = await createChat();
  await launchApp();
  await setForeground(false);
  const { threadId } = await laughAt(deniz, await sendMeme(ada, deniz));
  expect(device.localNotifications.show.mock.calls).toEqual([
    [{ threadId, title: 'Deniz', body: '😂 Laughed at your meme' }],
  ]);
});

test('nothing notifies in the foreground', async () => {
  const { ada, deniz, sendMeme, device, launchApp } = await createChat();
  await launchApp();
  await sendText(deniz, ada, 'Lunch?');
  await laughAt(deniz, await sendMeme(ada, deniz));
  expect(device.localNotifications.show).not.toHaveBeenCalled();
});

test('the press that launches the app opens its thread', async () => {
  const { ada, deniz, device, launchApp } = await createChat();
  const { threadId } = await sendText(deniz, ada, 'Lunch?');
  device.localNotifications.onPress.mockImplementationOnce(listener => {
    listener(threadId);
    return jest.fn();
  });
  await launchApp();
  expect(screen.getByRole('button', { name: 'Lunch?' })).toBeOnTheScreen();
});

test('permission is requested in the Mailbox, not at launch', async () => {
  const { device, launchApp } = await createChat();
  const { requestPermission } = device.localNotifications;
  await launchApp();
  expect(requestPermission).not.toHaveBeenCalled();
  await pressControl('Mailbox', 'tab');
  expect(requestPermission).toHaveBeenCalledWith('Messages and laughs');
});

test("a push gateway's token reaches the server", async () => {
  const { ada, device, launchApp } = await createChat();
  device.pushGateway = createPushGateway('push-token');
  await launchApp();
  expect(ada.record.user.pushToken).toBe('push-token');
});

test('a received push refetches the mailbox', async () => {
  const { device, transport, launchApp } = await createChat();
  device.pushGateway = createPushGateway(null);
  await launchApp();
  const requestCount = transport.listRequests('listThreads').length;
  const [receivePush] = device.pushGateway.onReceive.mock.lastCall;
  act(() => receivePush({ threadId: 'thread', title: 'Kikir', body: 'Pick' }));
  await advanceTime();
  expect(transport.listRequests('listThreads')).toHaveLength(requestCount + 1);
});
