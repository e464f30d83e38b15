import notifee, {
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { LocalNotifications } from '../types';

/**
 * Starts observing presses and returns the function that subscribes to them.
 * The press that launches the app precedes every listener, so it is kept for
 * the first one.
 */
export function observeNotificationPresses(): LocalNotifications['onPress'] {
  const listeners = new Set<(threadId: string) => void>();
  let pendingThreadId: string | undefined;

  function flushPendingPress(): void {
    const threadId = pendingThreadId;
    if (threadId && listeners.size > 0) {
      pendingThreadId = undefined;
      listeners.forEach(listener => listener(threadId));
    }
  }

  function handlePress(notification: Notification): void {
    pendingThreadId = notification.id;
    flushPendingPress();
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS && detail.notification) {
      handlePress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(event => Promise.resolve(handleEvent(event)));
  // iOS delivers the launching press as a foreground event.
  if (Platform.OS === 'android') {
    void notifee.getInitialNotification().then(initialPress => {
      if (initialPress) {
        handlePress(initialPress.notification);
      }
    });
  }

  return listener => {
    listeners.add(listener);
    flushPendingPress();
    return () => listeners.delete(listener);
  };
}
