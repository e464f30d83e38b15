import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useHasEverSwiped } from '../../hooks/deck';
import { createThemedStyles, RADII, SPACING } from '../../theme';
import { AppText, Icon } from '../ui';

/** Teaches the gesture until the account's first swipe. */
export function SwipeHint(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasEverSwiped = useHasEverSwiped();
  return hasEverSwiped ? null : (
    <View style={styles.hint}>
      <Icon icon={MoveHorizontal} color="page" size={18} />
      <AppText variant="secondaryBold" color="page" style={styles.text}>
        {t('deck.hint')}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  // Across the card's bottom edge, where it covers neither the meme nor a button.
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: SPACING.smallGap,
    marginTop: 'auto',
    marginBottom: -16,
    marginHorizontal: SPACING.smallGap,
    paddingHorizontal: 14,
    paddingVertical: 5,
    borderRadius: RADII.control,
    backgroundColor: colors.ink,
    pointerEvents: 'none',
  },
  text: { flexShrink: 1 },
}));
