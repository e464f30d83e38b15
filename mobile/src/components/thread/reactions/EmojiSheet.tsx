import type { Message } from '@kikir/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMessageResponses } from '../../../hooks/thread';
import { Sheet } from '../../ui';
import { EmojiPicker } from './EmojiPicker';

interface EmojiSheetProps {
  message: Message;
  onClose: () => void;
}

export function EmojiSheet({
  message,
  onClose,
}: EmojiSheetProps): ReactElement {
  const { t } = useTranslation();
  const { ownEmoji, toggleReaction } = useMessageResponses(message);
  return (
    <Sheet title={t('chat.reaction.title')} onClose={onClose}>
      {closeSheet => (
        <EmojiPicker
          selectedEmoji={ownEmoji}
          onSelect={emoji => closeSheet(() => toggleReaction(emoji))}
        />
      )}
    </Sheet>
  );
}
