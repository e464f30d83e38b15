import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createThemedStyles, MIN_TARGET_SIZE, RADII } from '../../../theme';
import { AppText, Touchable } from '../../ui';

interface EmojiButtonProps {
  emoji: string;
  isSelected: boolean;
  onPress: () => void;
}

export function EmojiButton({
  emoji,
  isSelected,
  onPress,
}: EmojiButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const labelKey = isSelected ? 'chat.reaction.remove' : 'chat.reaction.react';
  return (
    <Touchable
      aria-label={t(labelKey, { emoji })}
      onPress={onPress}
      style={[styles.button, isSelected && styles.selected]}
    >
      <AppText allowFontScaling={false} style={styles.emoji}>
        {emoji}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    borderRadius: RADII.pill,
  },
  selected: {
    borderWidth: 1.5,
    borderColor: colors.accent,
    backgroundColor: colors.accentWash,
  },
  emoji: { fontSize: 20, lineHeight: 28 },
}));
