export const LEVELS = [0, 1, 2, 3, 4, 5] as const;

export type Level = (typeof LEVELS)[number];

const MIN_LAUGHS_BY_LEVEL = [0, 10, 50, 150, 400, 1000] as const;

export interface LevelProgress {
  level: Level;
  /** Null at the highest level. */
  nextLevel: Level | null;
  remainingLaughCount: number;
  /** Progress from `level` to `nextLevel`, from 0 to 1. */
  fraction: number;
}

export function getLevel(laughsCaused: number): Level {
  const reachedLevels = LEVELS.filter(
    level => laughsCaused >= MIN_LAUGHS_BY_LEVEL[level],
  );
  return reachedLevels.at(-1) ?? 0;
}

export function getLevelProgress(laughsCaused: number): LevelProgress {
  const level = getLevel(laughsCaused);
  const nextLevel = LEVELS[level + 1];
  if (nextLevel === undefined) {
    return { level, nextLevel: null, remainingLaughCount: 0, fraction: 1 };
  }
  const start = MIN_LAUGHS_BY_LEVEL[level];
  const end = MIN_LAUGHS_BY_LEVEL[nextLevel];
  return {
    level,
    nextLevel,
    remainingLaughCount: end - laughsCaused,
    fraction: (laughsCaused - start) / (end - start),
  };
}
