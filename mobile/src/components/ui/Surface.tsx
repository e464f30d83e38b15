import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { createThemedStyles, getShadow, RADII, SPACING } from '../../theme';
import { Touchable } from './Touchable';

interface SurfaceProps {
  children: ReactNode;
  /** Makes the whole surface one button. */
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** A raised, rounded container. */
export function Surface({
  children,
  onPress,
  accessibilityLabel,
  style,
}: SurfaceProps): ReactElement {
  const styles = useStyles();
  return onPress ? (
    <Touchable
      onPress={onPress}
      aria-label={accessibilityLabel}
      style={[styles.surface, style]}
    >
      {children}
    </Touchable>
  ) : (
    <View style={[styles.surface, style]}>{children}</View>
  );
}

const useStyles = createThemedStyles(colors => ({
  surface: {
    padding: SPACING.narrowGutter,
    borderRadius: RADII.card,
    backgroundColor: colors.card,
    boxShadow: getShadow(colors),
  },
}));
