import Flame from 'lucide-react-native/icons/flame';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUndoSwipe } from '../../hooks/deck';
import { useCurrentStreak } from '../../hooks/streak';
import {
  createThemedStyles,
  getShadow,
  MIN_TARGET_SIZE,
  RADII,
  SPACING,
} from '../../theme';
import { AppText, Header, Icon, IconButton, WORDMARK } from '../ui';

interface DeckHeaderProps {
  canUndo: boolean;
}

export const DeckHeader = memo(function DeckHeaderView({
  canUndo,
}: DeckHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const undoSwipe = useUndoSwipe();
  const dayCount = useCurrentStreak();
  return (
    <Header title={WORDMARK}>
      <IconButton
        icon={Undo2}
        label={t('deck.undo')}
        disabled={!canUndo}
        onPress={undoSwipe}
      />
      <View
        accessible
        role="img"
        aria-label={t('deck.streak', { dayCount })}
        style={styles.streak}
      >
        <Icon
          icon={Flame}
          color={dayCount > 0 ? 'streak' : 'quietInk'}
          size={18}
        />
        <AppText variant="name">{dayCount}</AppText>
      </View>
    </Header>
  );
});

const useStyles = createThemedStyles(colors => ({
  streak: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tinyGap,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 14,
    borderRadius: RADII.pill,
    backgroundColor: colors.card,
    boxShadow: getShadow(colors),
  },
}));
