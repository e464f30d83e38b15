export interface Palette {
  /** Backgrounds for white text. */
  dark: string;
  primary: string;
  /** Backgrounds for black text. */
  accent: string;
  light: string;
  lightest: string;
}

// prettier-ignore
export const PALETTES: readonly Palette[] = [
  { dark: '#241b52', primary: '#5b3fc4', accent: '#ffb4d9', light: '#d5cbff', lightest: '#f4f1ff' },
  { dark: '#0b3538', primary: '#0d7a7a', accent: '#ffc49b', light: '#a9e5dd', lightest: '#ebfaf7' },
  { dark: '#47141f', primary: '#bd3149', accent: '#9fe0e6', light: '#ffc7cb', lightest: '#fff2f1' },
  { dark: '#0f2447', primary: '#1f5fc9', accent: '#a6f0c6', light: '#b9d9ff', lightest: '#eff6ff' },
  { dark: '#3b2112', primary: '#b34d12', accent: '#b5d8ff', light: '#ffd7ab', lightest: '#fff6e9' },
  { dark: '#16331c', primary: '#2f7a3c', accent: '#ffc2b3', light: '#c5e9b4', lightest: '#f3faec' },
  { dark: '#3a1238', primary: '#a02c86', accent: '#c9f08f', light: '#f5c6ec', lightest: '#fdf1fb' },
];
