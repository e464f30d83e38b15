import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { type ColorName, ICON_SIZE, MIN_TARGET_SIZE, RADII } from '../../theme';
import { Badge } from './Badge';
import { type ButtonVariant, useButtonAppearance } from './buttonVariants';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'small' | 'medium' | 'large';
  /** Overrides the variant's icon colour. */
  color?: ColorName;
  /** `label` must state it too. */
  badgeCount?: number;
  disabled?: boolean;
}

const LARGE_ICON_SIZE = 30;

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'secondary',
  size = 'small',
  color,
  badgeCount,
  disabled,
}: IconButtonProps): ReactElement {
  const { surfaceStyle, foreground } = useButtonAppearance(variant);
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      style={[styles.button, styles[size], surfaceStyle]}
    >
      <Icon
        icon={icon}
        color={color ?? foreground}
        size={size === 'large' ? LARGE_ICON_SIZE : ICON_SIZE}
      />
      {badgeCount !== undefined && (
        <Badge count={badgeCount} style={styles.badge} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  small: { width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE },
  medium: { width: 50, height: 50 },
  large: { width: 66, height: 66 },
  badge: { position: 'absolute', top: -4, right: -4 },
});
