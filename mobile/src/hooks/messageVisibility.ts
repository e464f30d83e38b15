import type { Thread } from '@kikir/common';
import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import {
  type BadgeVisibilityCheck,
  registerBadgeVisibility,
} from '../services/laughs/badgeVisibility';
import { useIsOnline } from './connectivity';
import { useIsForeground } from './foreground';
import { useUnreadCount } from './mailbox';
import { useAccount } from './services';

const MAX_RETRY_COUNT = 5;

/** True on the top screen of a foreground app. */
function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  return isFocused && isForeground;
}

/** Moves the read marker to `messageId` while the screen is visible. */
export function useReadMarker(
  thread: Thread,
  messageId: string | undefined,
): void {
  const { api } = useAccount();
  const isOnline = useIsOnline();
  const isScreenVisible = useIsScreenVisible();
  const hasUnread = useUnreadCount(thread) > 0;
  const { mutate: markRead } = useMutation({
    mutationFn: (id: string) =>
      api.call('markThreadRead', { threadId: thread.id, messageId: id }),
    retry: MAX_RETRY_COUNT,
  });
  useEffect(() => {
    if (messageId !== undefined && hasUnread && isScreenVisible && isOnline) {
      markRead(messageId);
    }
  }, [markRead, messageId, hasUnread, isScreenVisible, isOnline]);
}

/** Tells the laugh toast which laugh badges the user can see. */
export function useBadgeVisibility(isInViewport: BadgeVisibilityCheck): void {
  const isScreenVisible = useIsScreenVisible();
  useEffect(
    () => (isScreenVisible ? registerBadgeVisibility(isInViewport) : undefined),
    [isScreenVisible, isInViewport],
  );
}
