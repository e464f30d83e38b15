import type { TextStyle } from 'react-native';

// Each weight is its own family. Adding fontWeight makes Android fall back to its system font.
const DISPLAY_FONT = 'BebasNeue-Regular';
const MEDIUM_FONT = 'Inter-Medium';
const BOLD_FONT = 'Inter-Bold';

export const TEXT_STYLES = {
  name: { fontFamily: BOLD_FONT, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: MEDIUM_FONT, fontSize: 15, lineHeight: 21 },
  bodyBold: { fontFamily: BOLD_FONT, fontSize: 15, lineHeight: 21 },
  secondary: { fontFamily: MEDIUM_FONT, fontSize: 13, lineHeight: 18 },
  secondaryBold: { fontFamily: BOLD_FONT, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: BOLD_FONT, fontSize: 12, lineHeight: 16 },
  // No lineHeight: on iOS it misaligns the text of a single-line input.
  input: { fontFamily: MEDIUM_FONT, fontSize: 16 },
} satisfies Record<string, TextStyle>;

// The line heights leave room for the marks on İ, Ü and Ş.
export const TITLE_STYLES = {
  hero: { fontFamily: DISPLAY_FONT, fontSize: 72, lineHeight: 80 },
  large: { fontFamily: DISPLAY_FONT, fontSize: 40, lineHeight: 48 },
  small: { fontFamily: DISPLAY_FONT, fontSize: 30, lineHeight: 36 },
} satisfies Record<string, TextStyle>;
