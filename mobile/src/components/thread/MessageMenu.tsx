import type { Message, Thread } from '@kikir/common';
import Flag from 'lucide-react-native/icons/flag';
import Reply from 'lucide-react-native/icons/reply';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useReport } from '../../hooks/reports';
import { useAccount } from '../../hooks/services';
import { useMessageResponses } from '../../hooks/thread';
import { formatDayAndTime } from '../../i18n/formatDates';
import { canRespond } from '../../services/chat/permissions';
import { type CloseSheet, MenuRow, Sheet } from '../ui';
import { EmojiPicker } from './reactions/EmojiPicker';
import { ReactionBar } from './reactions/ReactionBar';

interface MessageMenuProps {
  thread: Thread;
  message: Message;
  onReply: () => void;
  onClose: () => void;
}

/** What a long press opens. Its title is the time of the message. */
export function MessageMenu({
  thread,
  message,
  onReply,
  onClose,
}: MessageMenuProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { userId } = useAccount();
  const sendReport = useReport();
  const { ownEmoji, toggleReaction } = useMessageResponses(message);
  const [isPickingEmoji, setIsPickingEmoji] = useState(false);
  const title = formatDayAndTime(i18n, new Date(message.createdAt));

  function reportMessage(): void {
    sendReport({ targetType: 'message', targetId: message.id });
  }

  function renderContent(closeSheet: CloseSheet): ReactElement {
    const selectEmoji = (emoji: string): void =>
      closeSheet(() => toggleReaction(emoji));
    if (isPickingEmoji) {
      return <EmojiPicker selectedEmoji={ownEmoji} onSelect={selectEmoji} />;
    }
    return (
      <>
        {canRespond(thread) && (
          <ReactionBar
            selectedEmoji={ownEmoji}
            onSelect={selectEmoji}
            onPickEmoji={() => setIsPickingEmoji(true)}
          />
        )}
        <View>
          {thread.canSend && (
            <MenuRow
              icon={Reply}
              label={t('chat.message.reply')}
              onPress={() => closeSheet(onReply)}
            />
          )}
          {message.senderId !== userId && (
            <MenuRow
              icon={Flag}
              label={t('reports.report')}
              isDestructive
              onPress={() => closeSheet(reportMessage)}
            />
          )}
        </View>
      </>
    );
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {renderContent}
    </Sheet>
  );
}
