import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, getShadow, RADII } from '../../../theme';
import { IconButton } from '../../ui';
import { EmojiButton } from './EmojiButton';

interface ReactionBarProps {
  selectedEmoji: string | undefined;
  onSelect: (emoji: string) => void;
  onPickEmoji: () => void;
}

const QUICK_EMOJIS = ['❤️', '💀', '🔥', '😮'];

/** Any other selected emoji replaces the last one, so that a press can remove it. */
function getBarEmojis(selectedEmoji: string | undefined): string[] {
  return selectedEmoji === undefined || QUICK_EMOJIS.includes(selectedEmoji)
    ? QUICK_EMOJIS
    : [...QUICK_EMOJIS.slice(0, -1), selectedEmoji];
}

export function ReactionBar({
  selectedEmoji,
  onSelect,
  onPickEmoji,
}: ReactionBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      {getBarEmojis(selectedEmoji).map(emoji => (
        <EmojiButton
          key={emoji}
          emoji={emoji}
          isSelected={emoji === selectedEmoji}
          onPress={() => onSelect(emoji)}
        />
      ))}
      <IconButton
        icon={Plus}
        label={t('chat.reaction.more')}
        variant="ghost"
        onPress={onPickEmoji}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    alignSelf: 'flex-start',
    borderRadius: RADII.pill,
    backgroundColor: colors.card,
    boxShadow: getShadow(colors),
  },
}));
