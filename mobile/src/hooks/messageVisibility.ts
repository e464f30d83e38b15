import type { Thread } from '@kikir/common';
import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { registerMessagesOnScreen } from '../services/chat/messagesOnScreen';
import type { TimelineItem } from '../services/chat/timeline';
import { useIsOnline } from './connectivity';
import { useIsForeground } from './foreground';
import { useUnreadCount } from './mailbox';
import { useAccount } from './services';

const MAX_RETRY_COUNT = 5;

/** Moves the read marker to `messageId` while the thread has unread messages. */
function useReadMarker(thread: Thread, messageId: string | undefined): void {
  const { api } = useAccount();
  const isOnline = useIsOnline();
  const hasUnread = useUnreadCount(thread) > 0;
  const { mutate: markRead } = useMutation({
    mutationFn: (id: string) =>
      api.call('markThreadRead', { threadId: thread.id, messageId: id }),
    retry: MAX_RETRY_COUNT,
  });
  useEffect(() => {
    if (messageId !== undefined && hasUnread && isOnline) {
      markRead(messageId);
    }
  }, [markRead, messageId, hasUnread, isOnline]);
}

/**
 * Returns a function that takes the ascending indices of the `items` in the viewport.
 * Those messages count as read only while the thread is the top screen of a foreground app.
 */
export function useMessageVisibility(
  thread: Thread,
  items: readonly TimelineItem[],
): (viewableIndices: number[]) => void {
  const [viewableIndices, setViewableIndices] = useState<number[]>([]);
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const visibleIndices = isFocused && isForeground ? viewableIndices : [];
  const messageIds = visibleIndices.flatMap(index => {
    const item = items[index];
    return item?.type === 'message' ? item.message.id : [];
  });

  useEffect(() => registerMessagesOnScreen(messageIds));
  useReadMarker(thread, messageIds.at(-1));
  return setViewableIndices;
}
