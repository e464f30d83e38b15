import type { Message, Thread } from '@kikir/common';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import type { PagedQuery } from '../../hooks/api';
import { useDraftField } from '../../hooks/draft';
import { QueryFallback } from '../ui';
import { Composer } from './composer/Composer';
import { MessageList } from './MessageList';
import { MessageMenu } from './MessageMenu';
import { EmojiSheet } from './reactions/EmojiSheet';
import { ReadOnlyNotice } from './ReadOnlyNotice';

interface ConversationProps {
  thread: Thread;
  messagesQuery: PagedQuery<Message>;
}

/** The messages and the composer of one thread, with the sheets that a message opens. */
export function Conversation({
  thread,
  messagesQuery,
}: ConversationProps): ReactElement {
  const [replyTo, setReplyTo] = useDraftField(thread.id, 'replyTo');
  const [menuMessage, setMenuMessage] = useState<Message | null>(null);
  const [emojiMessage, setEmojiMessage] = useState<Message | null>(null);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      {messagesQuery.data ? (
        <MessageList
          thread={thread}
          messages={messagesQuery.data}
          query={messagesQuery}
          onOpenMenu={setMenuMessage}
          onPickEmoji={setEmojiMessage}
        />
      ) : (
        <QueryFallback query={messagesQuery} />
      )}
      {thread.canSend && thread.peer ? (
        <Composer
          thread={thread}
          recipientId={thread.peer.id}
          replyTo={replyTo}
          onEndReply={() => setReplyTo(null)}
        />
      ) : (
        <ReadOnlyNotice thread={thread} />
      )}
      {menuMessage && (
        <MessageMenu
          thread={thread}
          message={menuMessage}
          onReply={() => setReplyTo(menuMessage)}
          onClose={() => setMenuMessage(null)}
        />
      )}
      {emojiMessage && (
        <EmojiSheet
          message={emojiMessage}
          onClose={() => setEmojiMessage(null)}
        />
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
