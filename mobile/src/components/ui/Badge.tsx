import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { createThemedStyles, RADII } from '../../theme';
import { AppText } from './AppText';

interface BadgeProps {
  count: number;
  style?: StyleProp<ViewStyle>;
}

const MAX_DISPLAYED_COUNT = 99;
const MAX_BADGE_FONT_SCALE = 1.3;

/** A count of waiting items, hidden at 0. Screen readers skip it, so the enclosing control's label must state it. */
export function Badge({ count, style }: BadgeProps): ReactElement | null {
  const styles = useStyles();
  return count === 0 ? null : (
    <View aria-hidden style={[styles.badge, style]}>
      <AppText
        variant="label"
        color="onAccent"
        maxFontSizeMultiplier={MAX_BADGE_FONT_SCALE}
      >
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  badge: {
    alignItems: 'center',
    minWidth: 20,
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderRadius: RADII.pill,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
}));
