import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { createThemedStyles, getShadow, RADII, SPACING } from '../../theme';
import { Touchable } from './Touchable';

interface SurfaceProps {
  children: ReactNode;
  /** Makes the whole surface one button. */
  onPress?: () => void;
  accessibilityLabel?: string;
  testID?: string;
  style?: StyleProp<ViewStyle>;
}

/** A raised, rounded container. */
export function Surface({
  children,
  onPress,
  accessibilityLabel,
  testID,
  style,
}: SurfaceProps): ReactElement {
  const styles = useStyles();
  return onPress ? (
    <Touchable
      onPress={onPress}
      aria-label={accessibilityLabel}
      testID={testID}
      style={[styles.surface, style]}
    >
      {children}
    </Touchable>
  ) : (
    <View testID={testID} style={[styles.surface, style]}>
      {children}
    </View>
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
