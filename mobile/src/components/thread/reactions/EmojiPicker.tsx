import { emojiSchema } from '@kikir/common';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-actions-sheet';
import { TextField } from '../../ui';
import { EmojiButton } from './EmojiButton';

interface EmojiPickerProps {
  selectedEmoji: string | undefined;
  onSelect: (emoji: string) => void;
}

const EMOJI_ROWS = [
  ['😂', '😭', '🥺', '😍', '😎', '🤯'],
  ['🤔', '🙄', '😬', '🙃', '😅', '🤡'],
  ['👍', '👎', '👏', '🙏', '👀', '🤝'],
  ['💯', '🎉', '✨', '🧠', '🗿', '🧿'],
];

/** Offers common emoji, and a field in which the phone's keyboard gives any other. */
export function EmojiPicker({
  selectedEmoji,
  onSelect,
}: EmojiPickerProps): ReactElement {
  const { t } = useTranslation();
  const [isTextInvalid, setIsTextInvalid] = useState(false);

  function handleTextChange(text: string): void {
    const { data: emoji } = emojiSchema.safeParse(text.trim());
    setIsTextInvalid(emoji === undefined && text !== '');
    if (emoji !== undefined) {
      onSelect(emoji);
    }
  }

  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled">
        {EMOJI_ROWS.map((emojis, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            {emojis.map(emoji => (
              <EmojiButton
                key={emoji}
                emoji={emoji}
                isSelected={emoji === selectedEmoji}
                onPress={() => onSelect(emoji)}
              />
            ))}
          </View>
        ))}
      </ScrollView>
      <TextField
        label={t('chat.reaction.typeAny')}
        error={isTextInvalid ? t('chat.reaction.notEmoji') : undefined}
        onChangeText={handleTextChange}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
});
