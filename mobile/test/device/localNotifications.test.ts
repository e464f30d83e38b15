import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { createLocalNotifications } from '../../src/device/native/localNotifications';

jest.mock('@notifee/react-native', () =>
  jest.requireActual('@notifee/react-native/jest-mock'),
);

const NOTIFICATION = { threadId: 'thread-1', title: '<b>Sam', body: 'R&D <3' };
const PRESS = {
  type: EventType.PRESS,
  detail: { notification: { id: 'thread-1' } },
};

/** Returns what notifee was asked to display. */
async function showNotification() {
  await createLocalNotifications().show(NOTIFICATION);
  return notifee.displayNotification.mock.lastCall?.[0];
}

function recordPresses(notifications) {
  const threadIds = [];
  notifications.onPress(threadId => threadIds.push(threadId));
  return threadIds;
}

async function emitEvent(registerHandler, event) {
  const [handleEvent] = registerHandler.mock.lastCall;
  await handleEvent(event);
}

beforeEach(() => {
  jest.clearAllMocks();
  notifee.getInitialNotification.mockResolvedValue(null);
  jest.replaceProperty(Platform, 'OS', 'ios');
});

describe('show', () => {
  test('uses the thread id as the id, so that a newer notification replaces it', async () => {
    expect((await showNotification()).id).toBe('thread-1');
  });

  test('posts to the channel that requestPermission names', async () => {
    await createLocalNotifications().requestPermission('Mesajlar');
    const { android } = await showNotification();

    expect(notifee.createChannel).toHaveBeenCalledWith(
      expect.objectContaining({ id: android.channelId, name: 'Mesajlar' }),
    );
  });

  test('does nothing without permission', async () => {
    notifee.getNotificationSettings.mockResolvedValueOnce({
      authorizationStatus: AuthorizationStatus.DENIED,
    });

    expect(await showNotification()).toBeUndefined();
  });

  test('escapes HTML on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    expect(await showNotification()).toMatchObject({
      title: '&lt;b>Sam',
      body: 'R&amp;D &lt;3',
    });
  });

  test('leaves the text unchanged on iOS', async () => {
    expect(await showNotification()).toMatchObject({
      title: '<b>Sam',
      body: 'R&D <3',
    });
  });
});

describe('onPress', () => {
  test.each(['onForegroundEvent', 'onBackgroundEvent'])(
    'reports a press from %s',
    async method => {
      const threadIds = recordPresses(createLocalNotifications());
      await emitEvent(notifee[method], PRESS);

      expect(threadIds).toEqual(['thread-1']);
    },
  );

  test('ignores a dismissal', async () => {
    const threadIds = recordPresses(createLocalNotifications());
    await emitEvent(notifee.onForegroundEvent, {
      ...PRESS,
      type: EventType.DISMISSED,
    });

    expect(threadIds).toEqual([]);
  });

  test('keeps an early press for the first listener only', async () => {
    const notifications = createLocalNotifications();
    await emitEvent(notifee.onForegroundEvent, PRESS);

    expect(recordPresses(notifications)).toEqual(['thread-1']);
    expect(recordPresses(notifications)).toEqual([]);
  });

  test('reports the press that launched the app on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    notifee.getInitialNotification.mockResolvedValueOnce(PRESS.detail);

    const threadId = await new Promise(createLocalNotifications().onPress);

    expect(threadId).toBe('thread-1');
  });
});
