const lightColors = {
  page: '#FAFAF8',
  card: '#FFFFFF',
  sunken: '#F1F1ED',
  ink: '#141414',
  quietInk: '#69696D',
  line: '#ECECE8',
  accent: '#1F7A52',
  onAccent: '#FFFFFF',
  accentWash: '#E6F4EC',
  /** A large green surface. Unlike `accent`, it stays dark enough for yellow in both schemes. */
  brand: '#1F7A52',
  onBrand: '#FFFFFF',
  brandTrack: '#FFFFFF3D',
  /** Yellow is reserved for laughs. */
  laugh: '#FFC933',
  onLaugh: '#141414',
  laughWash: '#FFF3CC',
  danger: '#C62222',
  onDanger: '#FFFFFF',
  streak: '#D9480F',
  shadow: '#14141412',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  page: '#0E1311',
  card: '#19211D',
  sunken: '#121815',
  ink: '#F2F5F3',
  quietInk: '#A0ACA6',
  line: '#26302B',
  accent: '#4FCB8D',
  onAccent: '#08130D',
  accentWash: '#16352A',
  brand: '#185C3F',
  onBrand: '#FFFFFF',
  brandTrack: '#FFFFFF3D',
  laugh: '#FFC933',
  onLaugh: '#141414',
  laughWash: '#3B3110',
  danger: '#F87171',
  onDanger: '#1C0606',
  streak: '#FF9152',
  shadow: '#00000052',
};

export const PALETTES = { light: lightColors, dark: darkColors };

export type ColorScheme = keyof typeof PALETTES;

/** The same in both schemes. `ink` has AA contrast on every background. */
export const AVATAR_COLORS = {
  ink: '#FFFFFF',
  backgrounds: [
    '#1F7A52',
    '#6B46D1',
    '#B45309',
    '#1D63C9',
    '#B5306E',
    '#0E7482',
  ],
};

/** The sign-in illustration, which is the same in both schemes. */
export const ILLUSTRATION_COLORS = {
  violet: '#42387F',
  peach: '#FFD9A8',
  mint: '#BFE8D0',
  paper: '#FFFFFF',
  ink: '#141414',
};
