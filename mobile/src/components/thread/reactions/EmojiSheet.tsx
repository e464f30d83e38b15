import { emojiSchema, type Message } from '@kikir/common';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-actions-sheet';
import { useMessageResponses } from '../../../hooks/thread';
import { type CloseSheet, Sheet, TextField } from '../../ui';
import { EmojiButton } from './EmojiButton';

interface EmojiSheetProps {
  message: Message;
  onClose: () => void;
}

const EMOJI_ROWS = [
  ['🤣', '😭', '🥹', '😍', '😎', '🤯'],
  ['🤔', '🙄', '😬', '🫠', '🥲', '🤡'],
  ['👍', '👎', '👏', '🙏', '👀', '🤝'],
  ['💯', '🎉', '✨', '🧠', '🗿', '🧿'],
];

/** Offers common emoji, and a field in which the phone's keyboard gives any other. */
export function EmojiSheet({
  message,
  onClose,
}: EmojiSheetProps): ReactElement {
  const { t } = useTranslation();
  const { ownEmoji, toggleReaction } = useMessageResponses(message);
  const [isTextInvalid, setIsTextInvalid] = useState(false);

  function handleTextChange(text: string, closeSheet: CloseSheet): void {
    const { data: emoji } = emojiSchema.safeParse(text.trim());
    setIsTextInvalid(emoji === undefined && text !== '');
    if (emoji !== undefined) {
      closeSheet(() => toggleReaction(emoji));
    }
  }

  return (
    <Sheet title={t('chat.reaction.title')} onClose={onClose}>
      {closeSheet => (
        <>
          <ScrollView keyboardShouldPersistTaps="handled">
            {EMOJI_ROWS.map((emojis, rowIndex) => (
              <View key={rowIndex} style={styles.row}>
                {emojis.map(emoji => (
                  <EmojiButton
                    key={emoji}
                    emoji={emoji}
                    isSelected={emoji === ownEmoji}
                    onPress={() => closeSheet(() => toggleReaction(emoji))}
                  />
                ))}
              </View>
            ))}
          </ScrollView>
          <TextField
            label={t('chat.reaction.typeAny')}
            error={isTextInvalid ? t('chat.reaction.notEmoji') : undefined}
            onChangeText={text => handleTextChange(text, closeSheet)}
          />
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
});
