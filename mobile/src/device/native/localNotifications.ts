import notifee, {
  AndroidImportance,
  AuthorizationStatus,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { LocalNotifications, ThreadNotification } from '../types';
import { observeNotificationPresses } from './notificationPresses';

const CHANNEL_ID = 'messages';

async function requestPermission(channelName: string): Promise<void> {
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: channelName,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  await notifee.requestPermission();
}

async function hasPermission(): Promise<boolean> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  return authorizationStatus === AuthorizationStatus.AUTHORIZED;
}

/** On Android, notifee parses the title and the body as HTML. */
function formatText(text: string): string {
  return Platform.OS === 'android'
    ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')
    : text;
}

async function showNotification({
  threadId,
  title,
  body,
}: ThreadNotification): Promise<void> {
  if (!(await hasPermission())) {
    return;
  }
  await notifee.displayNotification({
    id: threadId,
    title: formatText(title),
    body: formatText(body),
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'ic_notification',
      showTimestamp: true,
      // Without a press action, a press does not open the app.
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  });
}

export function createLocalNotifications(): LocalNotifications {
  return {
    requestPermission,
    show: showNotification,
    onPress: observeNotificationPresses(),
  };
}
