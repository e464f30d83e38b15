import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { MIN_TARGET_SIZE, RADII, SPACING, useColors } from '../../theme';
import { AppText } from './AppText';
import { type ButtonVariant, useButtonAppearance } from './buttonVariants';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'large' | 'small';
  icon?: LucideIcon;
  isLoading?: boolean;
  disabled?: boolean;
  /** For a `label` that is ambiguous without its surroundings. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isLoading = false,
  disabled = false,
  accessibilityLabel,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { surfaceStyle, foreground } = useButtonAppearance(variant);
  return (
    <Touchable
      onPress={onPress}
      disabled={disabled || isLoading}
      aria-busy={isLoading}
      aria-label={accessibilityLabel}
      style={[styles.button, styles[size], surfaceStyle, style]}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[foreground]} aria-hidden />
      ) : (
        icon && <Icon icon={icon} color={foreground} size={20} />
      )}
      <AppText
        variant={size === 'large' ? 'name' : 'secondaryBold'}
        color={foreground}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.smallGap,
    paddingVertical: SPACING.smallGap,
    borderRadius: RADII.control,
  },
  large: { minHeight: 56, paddingHorizontal: 22 },
  small: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: 14 },
  label: { flexShrink: 1, textAlign: 'center' },
});
