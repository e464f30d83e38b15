import type { LocalNotifications } from '@kikir/mobile/src/device/types';

const NOTICE_DURATION_MS = 8_000;

/** Displays what a phone's system UI would, on the page. */
export function showNotice(text: string, onPress?: () => void): void {
  const notice = document.createElement('button');
  notice.className = 'notification';
  notice.textContent = text;
  notice.onclick = () => {
    notice.remove();
    onPress?.();
  };
  document.body.append(notice);
  // Animation frames wait until the page is visible, so a notice is seen before it expires.
  requestAnimationFrame(() =>
    setTimeout(() => notice.remove(), NOTICE_DURATION_MS),
  );
}

export function createLocalNotifications(): LocalNotifications {
  const pressListeners = new Set<(threadId: string) => void>();
  return {
    requestPermission: () => Promise.resolve(),
    show({ threadId, title, body }) {
      showNotice(`${title}\n${body}`, () =>
        pressListeners.forEach(listener => listener(threadId)),
      );
      return Promise.resolve();
    },
    onPress(listener) {
      pressListeners.add(listener);
      return () => pressListeners.delete(listener);
    },
  };
}
