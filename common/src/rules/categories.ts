export const CATEGORIES = [
  'classic',
  'science',
  'programming',
  'history',
  'comics',
  'animals',
  'gaming',
  'film_tv',
  'wholesome',
  'absurd',
] as const;

export type Category = (typeof CATEGORIES)[number];
