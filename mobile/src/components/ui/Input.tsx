import type { LucideIcon } from 'lucide-react-native';
import { type ReactElement, type Ref, useState } from 'react';
import {
  type StyleProp,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native';
import {
  createThemedStyles,
  RADII,
  SPACING,
  TEXT_STYLES,
  useColors,
} from '../../theme';
import { MAX_FONT_SCALE } from './AppText';
import { Icon } from './Icon';

export interface InputProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  /** Read by screen readers. TextField also displays it. */
  label: string;
  icon?: LucideIcon;
  isInvalid?: boolean;
  containerStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function Input({
  label,
  icon,
  isInvalid = false,
  containerStyle,
  style,
  ...inputProps
}: InputProps): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        styles.container,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
        containerStyle,
      ]}
    >
      {icon && <Icon icon={icon} color="quietInk" size={20} />}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.quietInk}
        cursorColor={colors.accent}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, style]}
        {...inputProps}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.smallGap,
    paddingHorizontal: 14,
    borderWidth: 1.5,
    borderColor: colors.line,
    borderRadius: RADII.control,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  input: {
    ...TEXT_STYLES.input,
    flex: 1,
    minWidth: 0,
    paddingVertical: 14,
    color: colors.ink,
    // The container's border is the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
