import type { Message, Thread } from '@kikir/common';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useCallback, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PagedQuery } from '../../hooks/api';
import { useAutoScroll } from '../../hooks/autoScroll';
import {
  useBadgeVisibility,
  useReadMarker,
} from '../../hooks/messageVisibility';
import { useTimeline } from '../../hooks/thread';
import { loadNextPage } from '../../services/cache/loadNextPage';
import type { TimelineItem } from '../../services/chat/timeline';
import { SPACING } from '../../theme';
import { DayDivider } from './DayDivider';
import { JumpToLatestButton } from './JumpToLatestButton';
import { MessageRow, type MessageRowActions } from './message/MessageRow';
import { UnsentMessageRow } from './message/UnsentMessageRow';
import { OlderMessagesStatus } from './OlderMessagesStatus';

interface MessageListProps extends MessageRowActions {
  thread: Thread;
  messages: readonly Message[];
  query: PagedQuery<Message>;
}

const SCROLL_ANCHORING = { startRenderingFromBottom: true };
/** FlashList opens at the top of the last row, which can be taller than the list. The scroll view clamps this offset to the end. */
const INITIAL_SCROLL_PARAMS = { viewOffset: 100_000 };

function getItemType(item: TimelineItem): string {
  return item.type === 'message' ? item.message.kind : item.type;
}

/** Opens at the latest message, and loads older pages as the user scrolls up. */
export function MessageList({
  thread,
  messages,
  query,
  onOpenMenu,
  onPickEmoji,
}: MessageListProps): ReactElement {
  const { isAtEnd, isItemBottomVisible, scrollToEnd, listProps } =
    useAutoScroll<TimelineItem>();
  const items = useTimeline(thread.id, messages, query.hasNextPage);
  useReadMarker(thread, isAtEnd ? messages[0]?.id : undefined);
  useBadgeVisibility(messageId =>
    isItemBottomVisible(items.findIndex(({ key }) => key === messageId)),
  );

  const lastItem = items.at(-1);
  const lastUnsentKey = lastItem?.type === 'unsent' ? lastItem.key : null;
  useEffect(() => {
    if (lastUnsentKey !== null) {
      scrollToEnd();
    }
  }, [lastUnsentKey, scrollToEnd]);

  const renderItem = useCallback(
    ({ item }: { item: TimelineItem }): ReactElement => {
      switch (item.type) {
        case 'day':
          return <DayDivider timestamp={item.timestamp} />;
        case 'unsent':
          return <UnsentMessageRow thread={thread} message={item.message} />;
        case 'message':
          return (
            <MessageRow
              thread={thread}
              message={item.message}
              hasLaugh={item.hasLaugh}
              onOpenMenu={onOpenMenu}
              onPickEmoji={onPickEmoji}
            />
          );
      }
    },
    [thread, onOpenMenu, onPickEmoji],
  );

  return (
    <View style={styles.container}>
      <FlashList
        {...listProps}
        data={items}
        keyExtractor={item => item.key}
        getItemType={getItemType}
        renderItem={renderItem}
        ListHeaderComponent={<OlderMessagesStatus query={query} />}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        initialScrollIndexParams={INITIAL_SCROLL_PARAMS}
        onStartReached={() => void loadNextPage(query)}
        onStartReachedThreshold={1}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {!isAtEnd && <JumpToLatestButton thread={thread} onPress={scrollToEnd} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingHorizontal: SPACING.narrowGutter },
});
