import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { type ColorName, ICON_SIZE, useColors } from '../../theme';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

function IconView({
  icon: Glyph,
  color = 'ink',
  size = ICON_SIZE,
}: IconProps): ReactElement {
  return <Glyph color={useColors()[color]} size={size} aria-hidden />;
}

/** Memoized because an SVG is slow to render, and every swipe re-renders several. */
export const Icon = memo(IconView);
