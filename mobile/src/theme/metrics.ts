export const RADII = {
  sheet: 28,
  card: 22,
  control: 18,
  thumbnail: 10,
  pill: 999,
} as const;

export const SPACING = {
  gutter: 24,
  narrowGutter: 16,
  gap: 12,
  smallGap: 8,
  tinyGap: 4,
} as const;

export const ICON_SIZE = 22;

export const MIN_TARGET_SIZE = 44;
