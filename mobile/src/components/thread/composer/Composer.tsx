import { type Message, messageTextSchema, type Thread } from '@kikir/common';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Images from 'lucide-react-native/icons/images';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, View } from 'react-native';
import { v4 as generateUuid } from 'uuid';
import { useIsOnline } from '../../../hooks/connectivity';
import { useDraftField } from '../../../hooks/draft';
import { useOutboxActions } from '../../../hooks/outbox';
import { useAccount } from '../../../hooks/services';
import type { OutgoingContent } from '../../../services/chat/outbox';
import { SPACING } from '../../../theme';
import { IconButton, Input } from '../../ui';
import { ReplyQuote } from '../message/ReplyQuote';
import { LengthCounter } from './LengthCounter';
import { SavedLaughsSheet } from './SavedLaughsSheet';

interface ComposerProps {
  thread: Thread;
  recipientId: string;
  replyTo: Message | null;
  /** Runs when the reply is sent or cancelled. */
  onEndReply: () => void;
}

export function Composer({
  thread,
  recipientId,
  replyTo,
  onEndReply,
}: ComposerProps): ReactElement {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const isOnline = useIsOnline();
  const { submitMessage } = useOutboxActions();
  const [text, setText] = useDraftField(thread.id, 'text');
  const [isPickingMeme, setIsPickingMeme] = useState(false);
  const inputRef = useRef<TextInput>(null);

  useEffect(() => {
    if (replyTo) {
      inputRef.current?.focus();
    }
  }, [replyTo]);

  function sendContent(content: OutgoingContent): void {
    submitMessage({
      ...content,
      id: generateUuid(),
      threadId: thread.id,
      senderId: userId,
      recipientId,
      isReply: replyTo !== null,
      replyTo,
    });
    onEndReply();
  }

  function sendText(): void {
    sendContent({ kind: 'text', text: text.trim(), meme: null });
    setText('');
  }

  return (
    <View style={styles.composer}>
      {replyTo && (
        <View style={styles.reply}>
          <ReplyQuote thread={thread} parent={replyTo} style={styles.fill} />
          <IconButton
            icon={X}
            label={t('chat.composer.cancelReply')}
            variant="ghost"
            onPress={onEndReply}
          />
        </View>
      )}
      <LengthCounter text={text} />
      <View style={styles.controls}>
        <IconButton
          icon={Images}
          label={t('chat.composer.attach')}
          disabled={!isOnline}
          onPress={() => setIsPickingMeme(true)}
        />
        <Input
          ref={inputRef}
          label={t('chat.composer.message')}
          placeholder={t(
            isOnline ? 'chat.composer.message' : 'chat.composer.offline',
          )}
          multiline
          readOnly={!isOnline}
          value={text}
          onChangeText={setText}
          containerStyle={styles.fill}
          style={styles.input}
        />
        <IconButton
          icon={ArrowUp}
          label={t('chat.composer.send')}
          variant="primary"
          disabled={!isOnline || !messageTextSchema.safeParse(text).success}
          onPress={sendText}
        />
      </View>
      {isPickingMeme && (
        <SavedLaughsSheet
          onSelect={meme => sendContent({ kind: 'meme', text: null, meme })}
          onClose={() => setIsPickingMeme(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  composer: {
    gap: SPACING.smallGap,
    paddingHorizontal: SPACING.narrowGutter,
    paddingTop: SPACING.smallGap,
    paddingBottom: SPACING.gap,
  },
  reply: { flexDirection: 'row', alignItems: 'center', gap: SPACING.smallGap },
  controls: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACING.smallGap,
  },
  fill: { flex: 1 },
  // iOS ignores paddingVertical at the top of a multiline input.
  input: { maxHeight: 120, paddingTop: 11, paddingBottom: 11 },
});
