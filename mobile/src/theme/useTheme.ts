import { StyleSheet, useColorScheme } from 'react-native';
import { type Colors, type ColorScheme, PALETTES } from './palettes';

export function useScheme(): ColorScheme {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function useColors(): Colors {
  return PALETTES[useScheme()];
}

/** Builds a style sheet for each colour scheme, and returns the hook that selects the current one. */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(buildStyles: (colors: Colors) => Styles): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(PALETTES.light)),
    dark: StyleSheet.create(buildStyles(PALETTES.dark)),
  };
  return function useStyles() {
    return styleSheets[useScheme()];
  };
}

/** Returns the `boxShadow` of a raised surface. */
export function getShadow(colors: Colors): string {
  return `0 4px 18px ${colors.shadow}`;
}
