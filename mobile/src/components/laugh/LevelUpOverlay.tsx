import { type ReactElement, useEffect, useState } from 'react';
import { useMe } from '../../hooks/account';
import { useIsForeground } from '../../hooks/foreground';
import { LevelUpCard } from './LevelUpCard';

const DISPLAY_DURATION_MS = 3_500;

/** Displays each rise above the level that was cached at launch, so also one that happened while the app was closed. */
export function LevelUpOverlay(): ReactElement | null {
  const { level } = useMe();
  const [displayedLevel, setDisplayedLevel] = useState(level);
  const isVisible = useIsForeground() && level > displayedLevel;

  useEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    const timer = setTimeout(
      () => setDisplayedLevel(level),
      DISPLAY_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [isVisible, level]);

  return isVisible ? <LevelUpCard key={level} level={level} /> : null;
}
