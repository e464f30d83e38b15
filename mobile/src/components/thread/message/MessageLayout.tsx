import type { Message, Thread } from '@kikir/common';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../theme';
import { ReplyQuote } from './ReplyQuote';

interface MessageLayoutProps {
  thread: Thread;
  message: Pick<Message, 'isReply' | 'replyTo'>;
  isOwn: boolean;
  children: ReactNode;
}

/** Aligns a message to its sender's side, below the quote of its parent. */
export function MessageLayout({
  thread,
  message,
  isOwn,
  children,
}: MessageLayoutProps): ReactElement {
  return (
    <View style={[styles.message, isOwn ? styles.own : styles.received]}>
      {message.isReply && (
        <ReplyQuote
          thread={thread}
          parent={message.replyTo}
          style={styles.quote}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { gap: SPACING.tinyGap, paddingBottom: SPACING.smallGap },
  own: { alignItems: 'flex-end' },
  received: { alignItems: 'flex-start' },
  quote: { maxWidth: '75%', marginTop: SPACING.tinyGap },
});
