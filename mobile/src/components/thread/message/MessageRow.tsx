import type { Message, Thread } from '@kikir/common';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../../hooks/services';
import { useMessageResponses } from '../../../hooks/thread';
import { canRespond } from '../../../services/chat/permissions';
import { SPACING } from '../../../theme';
import { LaughBadge } from '../../laugh/LaughBadge';
import { LaughButton } from '../../laugh/LaughButton';
import { ReactionBar } from '../reactions/ReactionBar';
import { ReactionChips } from '../reactions/ReactionChips';
import { MessageBody } from './MessageBody';
import { MessageLayout } from './MessageLayout';

export interface MessageRowActions {
  onOpenMenu: (message: Message) => void;
  onPickEmoji: (message: Message) => void;
}

interface MessageRowProps extends MessageRowActions {
  thread: Thread;
  message: Message;
  /** Also true for a laugh that is still in the offline queue. */
  hasLaugh: boolean;
}

function MessageRowView({
  thread,
  message,
  hasLaugh,
  onOpenMenu,
  onPickEmoji,
}: MessageRowProps): ReactElement {
  const { ownEmoji, laughAtMessage, toggleReaction } =
    useMessageResponses(message);
  const isOwn = message.senderId === useAccount().userId;
  const isReceivedMeme = !isOwn && message.meme !== null;
  const hasReactionBar = isReceivedMeme && canRespond(thread);
  const hasLaughButton = hasReactionBar || (isReceivedMeme && hasLaugh);

  return (
    <MessageLayout thread={thread} message={message} isOwn={isOwn}>
      <MessageBody
        message={message}
        isOwn={isOwn}
        onOpenMenu={() => onOpenMenu(message)}
      />
      <ReactionChips
        thread={thread}
        message={message}
        isOwnReactionHidden={hasReactionBar}
      />
      {isOwn && message.kind === 'meme' && (
        <LaughBadge key={message.id} message={message} />
      )}
      {hasLaughButton && (
        <View style={styles.responseBar}>
          <LaughButton
            key={message.id}
            hasLaugh={hasLaugh}
            onPress={laughAtMessage}
          />
          {hasReactionBar && (
            <ReactionBar
              selectedEmoji={ownEmoji}
              onSelect={toggleReaction}
              onPickEmoji={() => onPickEmoji(message)}
            />
          )}
        </View>
      )}
    </MessageLayout>
  );
}

/** An event re-renders only the row whose message it changed. */
export const MessageRow = memo(MessageRowView);

const styles = StyleSheet.create({
  responseBar: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.smallGap,
    marginVertical: SPACING.tinyGap,
  },
});
