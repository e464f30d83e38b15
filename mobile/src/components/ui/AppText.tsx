import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { type ColorName, TEXT_STYLES, useColors } from '../../theme';

export interface AppTextProps extends TextProps {
  variant?: keyof typeof TEXT_STYLES;
  color?: ColorName;
}

export const MAX_FONT_SCALE = 2;

export function AppText({
  variant = 'body',
  color = 'ink',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TEXT_STYLES[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
