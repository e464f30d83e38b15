import type { ViewStyle } from 'react-native';
import { type ColorName, getShadow, useColors } from '../../theme';

const VARIANTS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'card', foreground: 'ink' },
  tinted: { background: 'accentWash', foreground: 'accent' },
  laugh: { background: 'laugh', foreground: 'onLaugh' },
  danger: { background: 'danger', foreground: 'onDanger' },
  ghost: { background: null, foreground: 'quietInk' },
} as const;

export type ButtonVariant = keyof typeof VARIANTS;

interface ButtonAppearance {
  surfaceStyle: ViewStyle | null;
  foreground: ColorName;
}

export function useButtonAppearance(variant: ButtonVariant): ButtonAppearance {
  const colors = useColors();
  const { background, foreground } = VARIANTS[variant];
  return {
    foreground,
    surfaceStyle: background && {
      backgroundColor: colors[background],
      boxShadow: variant === 'secondary' ? getShadow(colors) : undefined,
    },
  };
}
